import { useQuery } from '@tanstack/react-query'
import type { Alert } from '@whiskerhood/shared'
import { useEffect, useMemo, useState } from 'react'
import { useDevice } from '../../device/device'
import { openActivity, readUntil } from '../../lib/alerts/activity'
import { isKnownAlert, notificationIdOf, recountUnreadAlerts } from '../../lib/alerts/live-alerts'
import { changeLists } from '../../lib/queries/cache'
import { keys } from '../../lib/queries/keys'
import { currentAccount, useMember } from '../../store/session'
import { useIsWatched } from '../use-is-watched'
import { usePagedQuery, type PagedQuery } from './use-paged-query'

function activity() {
  const { api, storage } = currentAccount()
  return openActivity(storage.shelf('activity'), api)
}

export const useUnreadAlertCount = (): number =>
  useQuery({
    queryKey: keys.alerts.unread,
    queryFn: () => activity().countUnread(),
    enabled: useMember() !== null,
  }).data?.count ?? 0

async function markAsRead(newest: Alert): Promise<void> {
  await activity().markRead(newest)
  changeLists<Alert>(keys.alerts.list, alerts => readUntil(newest.createdAt, alerts))
  await recountUnreadAlerts()
}

/** The ids of the alerts that have been unread at any time since the screen opened. */
function useNewIds(unread: Alert[]): Set<string> {
  const [ids, setIds] = useState(new Set<string>())
  const arrived = unread.map(alert => alert.id).filter(id => !ids.has(id))
  if (arrived.length > 0) setIds(new Set([...ids, ...arrived]))
  return ids
}

/** The Activity list. Looking at it marks it as read, though what was new looks new until it closes. */
export function useActivity(): PagedQuery<Alert> {
  const { push } = useDevice()
  const isWatched = useIsWatched()
  const list = usePagedQuery(keys.alerts.list, cursor => activity().list({ cursor }), {
    staleTime: 0,
  })
  const unread = useMemo(() => list.items.filter(alert => !alert.read), [list.items])
  const newIds = useNewIds(unread)

  // The badge may still count an alert whose subject has gone since.
  useEffect(() => void recountUnreadAlerts(), [])
  useEffect(() => {
    const [newest] = unread
    if (!isWatched || !newest) return
    for (const alert of unread) void push.cancel(notificationIdOf(alert))
    // If it fails they stay unread, and the next visit marks them.
    markAsRead(newest).catch(() => undefined)
  }, [unread, isWatched, push])

  const items = useMemo(
    () => list.items.filter(isKnownAlert).map(alert => ({ ...alert, read: !newIds.has(alert.id) })),
    [list.items, newIds]
  )
  return { ...list, items }
}
