import type { VolunteerEvent } from '@whiskerhood/shared'
import { changeCached } from './cache'
import { keys } from './keys'
import { invalidate } from './query-client'

export function storeEvent(event: VolunteerEvent): void {
  changeCached(keys.events.detail(event.id), () => event)
  void invalidate(keys.events.lists)
}
