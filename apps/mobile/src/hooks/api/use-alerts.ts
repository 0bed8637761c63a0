import { useQuery } from '@tanstack/react-query'
import type { Alert } from '@whiskerhood/shared'
import { useEffect, useMemo } from 'react'
import { useDevice } from '../../device/device'
import { isKnownAlert, notificationIdOf, recountUnreadAlerts } from '../../lib/alerts/live-alerts'
import { api } from '../../lib/api'
import { keys } from '../../lib/queries/keys'
import { useMember } from '../../store/session'
import { useIsWatched } from '../use-is-watched'
import { usePagedQuery, type PagedQuery } from './use-paged-query'

export const useUnreadAlertCount = (): number =>
  useQuery({
    queryKey: keys.alerts.unread,
    queryFn: () => api.countUnreadAlerts(),
    enabled: useMember() !== null,
  }).data?.count ?? 0

/** The rows keep their "new" mark for this visit, since only the server is told. */
function useMarkAsRead(alerts: Alert[]): void {
  const { push } = useDevice()
  const isWatched = useIsWatched()

  useEffect(() => {
    const unread = isWatched ? alerts.filter(alert => !alert.read) : []
    const [newest] = unread
    if (!newest) return
    for (const alert of unread) void push.cancel(notificationIdOf(alert))
    // If it fails they stay unread, and the next visit marks them.
    api.markAlertsRead({ id: newest.id }).then(recountUnreadAlerts, () => undefined)
  }, [alerts, isWatched, push])
}

/** The Activity list. Looking at it marks it as read. */
export function useActivity(): PagedQuery<Alert> {
  const list = usePagedQuery(keys.alerts.list, cursor => api.listAlerts({ cursor }), {
    staleTime: 0,
  })
  useMarkAsRead(list.items)
  // The badge may still count an alert whose subject has gone since.
  useEffect(() => void recountUnreadAlerts(), [])
  return { ...list, items: useMemo(() => list.items.filter(isKnownAlert), [list.items]) }
}
