import { z } from 'zod'
import { badgeCodes } from '../rules/badges'
import type { EndpointGroup } from './endpoint'
import { idField, instantField } from './fields'

export const badgeCodeField = z.enum(badgeCodes)

const badgeSchema = z
  .object({
    code: badgeCodeField,
    goal: z.int(),
    progress: z.int(),
    earnedAt: instantField.nullable(),
  })
  .meta({ id: 'Badge' })

export type Badge = z.infer<typeof badgeSchema>

export const badgeEndpoints = {
  listMyBadges: {
    summary: 'List every badge, with your progress towards it',
    method: 'GET',
    path: '/me/badges',
    access: 'member',
    output: z.object({ items: z.array(badgeSchema) }),
  },
  listMemberBadges: {
    summary: 'List the badges that a member has earned',
    method: 'GET',
    path: '/members/:id/badges',
    access: 'member',
    input: z.object({ id: idField }),
    output: z.object({
      items: z.array(z.object({ code: badgeCodeField, earnedAt: instantField })),
    }),
  },
} satisfies EndpointGroup
