import type { memberEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { blockMember, listBlocked, unblockMember } from '../services/members/blocks'
import { listFollowers, listFollowing } from '../services/members/follow-lists'
import { followMember, unfollowMember } from '../services/members/follows'
import { getProfile } from '../services/members/profiles'
import type { Handlers } from './handlers'

export const createMemberRoutes = ({ db, sockets }: Parts): Handlers<typeof memberEndpoints> => ({
  getMember: ({ viewer, input }) => getProfile(db, viewer.id, input.id),
  listFollowers: ({ viewer, input }) => listFollowers(db, viewer.id, input),
  listFollowing: ({ viewer, input }) => listFollowing(db, viewer.id, input),
  followMember: ({ viewer, input }) => followMember(db, viewer.id, input.id),
  unfollowMember: ({ viewer, input }) => unfollowMember(db, viewer.id, input.id),
  async blockMember({ viewer, input }) {
    await blockMember(db, viewer.id, input.id)
    sockets.emit([viewer.id], 'member:blocked', input)
  },
  unblockMember: ({ viewer, input }) => unblockMember(db, viewer.id, input.id),
  listBlocked: ({ viewer, input }) => listBlocked(db, viewer.id, input),
})
