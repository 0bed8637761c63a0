import type { VolunteerEvent } from '@whiskerhood/shared'
import { changeCached } from './cache'
import { keys } from './keys'
import { listedUnder } from './listed'
import { invalidate } from './query-client'

export const findListedEvent = (id: string) =>
  listedUnder<VolunteerEvent>(keys.events.lists).find(event => event.id === id)

export function storeEvent(event: VolunteerEvent): void {
  changeCached(keys.events.detail(event.id), () => event)
  void invalidate(keys.events.lists)
}
