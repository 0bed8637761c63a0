import type { Client } from '@whiskerhood/shared'
import { keys } from './queries/keys'
import { forgetMember, removeWritingBy } from './queries/member-cache'
import { invalidate } from './queries/query-client'
import type { AccountSocket } from './socket'

/** Applies a suspension, or a block made on the member's other phone, as soon as it can be known. */
export function followSafety(socket: AccountSocket, api: Client): void {
  socket.on('member:blocked', ({ id }) => void forgetMember(id))
  socket.on('connect', () => {
    void invalidate(keys.me)
    // Of all that is cached, only the feed's older pages would never be fetched again.
    api.listBlocked({}).then(
      ({ items }) => removeWritingBy(items.map(member => member.id)),
      () => undefined
    )
  })
}
