import { keys } from './queries/keys'
import { forgetMember } from './queries/member-cache'
import { invalidate } from './queries/query-client'
import type { AccountSocket } from './socket'

/** Applies a suspension, or a block made on the member's other phone, while the app is open. */
export function followSafety(socket: AccountSocket): void {
  socket.on('member:blocked', ({ id }) => void forgetMember(id))
  socket.on('connect', () => void invalidate(keys.me))
  socket.on('alert:new', ({ kind }) => {
    if (kind === 'suspended' || kind === 'reinstated') void invalidate(keys.me)
  })
}
