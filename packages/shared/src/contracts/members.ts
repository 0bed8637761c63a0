import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { idField } from './fields'

/** A member as shown beside something they wrote, or in a list of people. */
export const memberSummarySchema = z
  .object({
    id: idField,
    displayName: z.string(),
    city: z.string().nullable(),
    avatarUrl: z.string().nullable(),
  })
  .meta({ id: 'MemberSummary' })

export type MemberSummary = z.infer<typeof memberSummarySchema>

export const memberEndpoints = {
  followMember: {
    summary: 'Follow a member',
    method: 'PUT',
    path: '/members/:id/follow',
    access: 'member',
    input: z.object({ id: idField }),
  },
  unfollowMember: {
    summary: 'Stop following a member',
    method: 'DELETE',
    path: '/members/:id/follow',
    access: 'member',
    input: z.object({ id: idField }),
  },
} satisfies EndpointGroup
