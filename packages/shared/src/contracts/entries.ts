import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { idField, instantField } from './fields'
import { memberSummarySchema } from './members'
import { reasonField } from './moderation'
import { pageInput, pageOf } from './paging'
import { photoSchema, photosField } from './photos'

const entrySchema = z
  .object({
    id: idField,
    competitionId: idField,
    owner: memberSummarySchema,
    catName: z.string(),
    photo: photoSchema,
    votes: z.int(),
    createdAt: instantField,
  })
  .meta({ id: 'Entry' })

export type Entry = z.infer<typeof entrySchema>

const rankedEntrySchema = entrySchema.extend({ rank: z.int() })

export type RankedEntry = z.infer<typeof rankedEntrySchema>

export const entryEndpoints = {
  listEntries: {
    summary: 'List the entries of a competition, newest first',
    method: 'GET',
    path: '/competitions/:competitionId/entries',
    access: 'member',
    input: pageInput.extend({ competitionId: idField }),
    output: pageOf(entrySchema),
  },
  listLeaderboard: {
    summary: 'List the entries of a competition by votes. A tie goes to the earlier entry',
    method: 'GET',
    path: '/competitions/:competitionId/leaderboard',
    access: 'member',
    input: pageInput.extend({ competitionId: idField }),
    output: pageOf(rankedEntrySchema),
  },
  enterCompetition: {
    summary: 'Enter one of your cats, with one photo',
    method: 'POST',
    path: '/competitions/:competitionId/entries',
    access: 'member',
    input: z.object({
      competitionId: idField,
      id: idField,
      catId: idField,
      photos: photosField({ min: 1, max: 1 }),
    }),
    output: entrySchema,
  },
  withdrawEntry: {
    summary: 'Withdraw your entry. Those who voted for it get their vote back',
    method: 'DELETE',
    path: '/entries/:id',
    access: 'member',
    input: z.object({ id: idField }),
  },
  castVote: {
    summary: 'Cast or move your one vote in a competition',
    method: 'PUT',
    path: '/competitions/:competitionId/vote',
    access: 'member',
    input: z.object({ competitionId: idField, entryId: idField }),
  },
  retractVote: {
    summary: 'Take back your vote',
    method: 'DELETE',
    path: '/competitions/:competitionId/vote',
    access: 'member',
    input: z.object({ competitionId: idField }),
  },
  removeEntry: {
    summary: 'Remove an entry from its competition',
    method: 'PUT',
    path: '/moderation/entries/:id/removal',
    access: 'moderator',
    input: z.object({ id: idField, reason: reasonField }),
  },
} satisfies EndpointGroup
