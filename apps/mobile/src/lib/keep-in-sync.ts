import type { PushChannel } from '../device/push-channel'
import type { AccountParts } from './account-parts'
import { followAlerts } from './alerts/live-alerts'
import { withdrawOutdatedNotifications } from './chat/notifications'
import { onResume } from './connection'
import { followSafety } from './live-safety'

/** Sends what waits and fetches what was missed: now, and each time the server is in reach again. */
export function keepInSync(parts: AccountParts, push: PushChannel, signal: AbortSignal): void {
  const { alertToggles, api, cats, chat, notify, outbox, socket } = parts
  for (const resume of [outbox.sendNow, chat.resume]) {
    resume()
    onResume(signal, resume)
  }
  for (const catchUp of [outbox.sendNow, alertToggles.refresh, cats.refresh]) {
    socket.on('connect', catchUp)
  }
  cats.start()
  followAlerts(socket, notify)
  followSafety(socket, api)
  withdrawOutdatedNotifications(chat.store, push)
  socket.start()
}
