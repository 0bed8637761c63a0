import { alertKinds, describeAlert, type Alert, type AlertToggle } from '@whiskerhood/shared'
import type { PushChannel, PushMessage } from '../../device/push-channel'
import { currentLanguage } from '../../i18n'
import { addToLists } from '../queries/cache'
import { keys } from '../queries/keys'
import { invalidate, queryClient } from '../queries/query-client'
import type { AccountSocket } from '../socket'
import { refreshSubjectOf } from './subjects'
import type { AlertToggles } from './toggles'

/** Shows a notification now, if the member has its toggle on. */
export type Notify = (toggle: AlertToggle, message: PushMessage) => void

export const createNotify =
  (push: PushChannel, toggles: AlertToggles): Notify =>
  (toggle, message) => {
    // The system may refuse it, and the app shows the same news anyway.
    if (toggles.store.getState()[toggle]) push.schedule(message).catch(() => undefined)
  }

/** A newer server may send kinds that this release has no words for. */
export const isKnownAlert = ({ kind }: Alert) => kind in alertKinds

export const notificationIdOf = ({ id }: Alert) => `alert/${id}`

/** A count already on its way may be older than the news that prompts this. */
export async function recountUnreadAlerts(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: keys.alerts.unread })
  await invalidate(keys.alerts.unread)
}

/** Keeps Activity and its badge current, and raises a notification for each new alert. */
export function followAlerts(socket: AccountSocket, notify: Notify): void {
  socket.on('connect', () => {
    void recountUnreadAlerts()
    void invalidate(keys.alerts.list)
  })
  socket.on('alert:read', () => void recountUnreadAlerts())
  socket.on('alert:new', alert => {
    void recountUnreadAlerts()
    addToLists(keys.alerts.list, alert, 'first')
    if (!isKnownAlert(alert)) return
    refreshSubjectOf(alert)
    const { toggle, ...message } = describeAlert(alert, currentLanguage())
    if (toggle) notify(toggle, { id: notificationIdOf(alert), ...message })
  })
}
