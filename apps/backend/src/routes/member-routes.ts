import type { memberEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { followMember, unfollowMember } from '../services/members/follows'
import type { Handlers } from './handlers'

export const createMemberRoutes = ({ db }: Parts): Handlers<typeof memberEndpoints> => ({
  followMember: ({ viewer, input }) => followMember(db, viewer.id, input.id),
  unfollowMember: ({ viewer, input }) => unfollowMember(db, viewer.id, input.id),
})
