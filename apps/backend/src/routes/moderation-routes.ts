import type { moderationEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { getCase, listHiddenCases, listOpenCases } from '../services/moderation/cases'
import { decideCase } from '../services/moderation/decisions'
import { listModerationLog } from '../services/moderation/log'
import { getSuspension, listSuspended, setMemberStatus } from '../services/moderation/suspensions'
import type { Handlers } from './handlers'

export const createModerationRoutes = (parts: Parts): Handlers<typeof moderationEndpoints> => ({
  listOpenCases: ({ viewer, input }) => listOpenCases(parts.db, viewer.id, input),
  listHiddenCases: ({ viewer, input }) => listHiddenCases(parts.db, viewer.id, input),
  getCase: ({ viewer, input }) => getCase(parts.db, viewer.id, input.id),
  decideCase: ({ viewer, input }) => decideCase(parts.db, viewer.id, input),
  listSuspended: ({ input }) => listSuspended(parts.db, input),
  setMemberStatus: ({ viewer, input }) => setMemberStatus(parts.db, viewer.id, input),
  listModerationLog: ({ input }) => listModerationLog(parts.db, input),
  getSuspension: ({ viewer }) => getSuspension(parts, viewer.id),
})
