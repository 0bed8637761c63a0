import type { Client } from '@whiskerhood/shared'
import type { AlertToggles } from '../alerts/toggles'
import type { SyncedRecords } from '../cats/synced-records'
import type { Chat } from '../chat/chat'
import type { LocalPhotos } from '../photos/local-photos'
import type { AccountSocket } from '../socket'

/** What a write is sent with. All of it belongs to the account that queued the write. */
export interface WriteContext {
  alertToggles: AlertToggles
  api: Client
  catRecords: SyncedRecords
  chat: Chat
  photos: LocalPhotos
  socket: AccountSocket
}
