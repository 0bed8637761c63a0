import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { idField, instantField } from './fields'
import { pageInput, pageOf } from './paging'
import { photoSchema } from './photos'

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

export const memberStatusField = z.enum(['active', 'suspended'])

const memberProfileSchema = memberSummarySchema
  .extend({
    bio: z.string().nullable(),
    avatar: photoSchema.nullable(),
    followerCount: z.int(),
    followingCount: z.int(),
    followed: z.boolean().meta({ description: 'Whether the viewer follows them.' }),
    followsYou: z.boolean(),
    hidden: z.boolean().meta({ description: 'Only its owner sees a hidden bio and avatar.' }),
    status: memberStatusField,
    createdAt: instantField,
  })
  .meta({ id: 'MemberProfile' })

export type MemberProfile = z.infer<typeof memberProfileSchema>

const memberInput = z.object({ id: idField })

const relatedMembers = pageOf(memberSummarySchema.extend({ since: instantField }))

export const memberEndpoints = {
  getMember: {
    summary: "Read a member's profile",
    method: 'GET',
    path: '/members/:id',
    access: 'member',
    input: memberInput,
    output: memberProfileSchema,
  },
  listFollowers: {
    summary: 'List who follows a member, latest first',
    method: 'GET',
    path: '/members/:id/followers',
    access: 'member',
    input: pageInput.extend({ id: idField }),
    output: relatedMembers,
  },
  listFollowing: {
    summary: 'List whom a member follows, latest first',
    method: 'GET',
    path: '/members/:id/following',
    access: 'member',
    input: pageInput.extend({ id: idField }),
    output: relatedMembers,
  },
  followMember: {
    summary: 'Follow a member',
    method: 'PUT',
    path: '/members/:id/follow',
    access: 'member',
    input: memberInput,
  },
  unfollowMember: {
    summary: 'Stop following a member',
    method: 'DELETE',
    path: '/members/:id/follow',
    access: 'member',
    input: memberInput,
  },
  blockMember: {
    summary: 'Block a member. It works both ways, and ends any follow between you',
    method: 'PUT',
    path: '/members/:id/block',
    access: 'member',
    input: memberInput,
  },
  unblockMember: {
    summary: 'Lift your block. It restores no follow',
    method: 'DELETE',
    path: '/members/:id/block',
    access: 'member',
    input: memberInput,
  },
  listBlocked: {
    summary: 'List whom you have blocked, latest first',
    method: 'GET',
    path: '/me/blocks',
    access: 'member',
    input: pageInput,
    output: relatedMembers,
  },
} satisfies EndpointGroup
