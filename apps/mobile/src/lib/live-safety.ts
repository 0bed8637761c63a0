import { keys } from './queries/keys'
import { forgetMember } from './queries/member-cache'
import { invalidate } from './queries/query-client'
import type { AccountSocket } from './socket'

/** Applies a block made on the member's other phone, and a suspension missed while offline. */
export function followSafety(socket: AccountSocket): void {
  socket.on('member:blocked', ({ id }) => void forgetMember(id))
  socket.on('connect', () => void invalidate(keys.me))
}
