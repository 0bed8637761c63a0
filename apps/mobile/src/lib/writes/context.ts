import type { Client } from '@whiskerhood/shared'
import type { LocalPhotos } from '../photos/local-photos'

/** What a write is sent with. All of it belongs to the account that queued the write. */
export interface WriteContext {
  api: Client
  photos: LocalPhotos
}
