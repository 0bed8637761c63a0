import type { adoptionEndpoints, badgeEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { listMemberBadges, listMyBadges } from '../services/badges'
import { decideAdoption, listAdoptions } from '../services/moderation/adoptions'
import type { Handlers } from './handlers'

type Group = typeof badgeEndpoints & typeof adoptionEndpoints

export const createBadgeRoutes = ({ db }: Parts): Handlers<Group> => ({
  listMyBadges: ({ viewer }) => listMyBadges(db, viewer.id),
  listMemberBadges: ({ viewer, input }) => listMemberBadges(db, viewer.id, input.id),
  listAdoptions: ({ viewer, input }) => listAdoptions(db, viewer.id, input),
  decideAdoption: ({ viewer, input }) => decideAdoption(db, viewer.id, input),
})
