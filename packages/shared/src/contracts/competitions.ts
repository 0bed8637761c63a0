import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { idField, instantField, lineField, textField } from './fields'
import { reasonField } from './moderation'
import { pageInput, pageOf } from './paging'
import { photoSchema } from './photos'
import { comesAfter, scheduledField } from './schedule'

export const MAX_COMPETITION_TITLE_LENGTH = 80
export const MAX_THEME_LENGTH = 500

/** In the order in which a competition passes through them. */
export const competitionStatuses = ['draft', 'entries', 'voting', 'closed'] as const

export type CompetitionStatus = (typeof competitionStatuses)[number]

const statusField = z.enum(competitionStatuses)

export const competitionInput = z
  .object({
    title: lineField({ min: 1, max: MAX_COMPETITION_TITLE_LENGTH }),
    theme: textField({ min: 1, max: MAX_THEME_LENGTH }),
    entryOpensAt: scheduledField,
    votingOpensAt: scheduledField,
    votingEndsAt: scheduledField,
    published: z.boolean(),
  })
  .check(
    comesAfter('votingOpensAt', 'entryOpensAt', {
      en: 'Choose a time after entries open.',
      es: 'Elige un momento posterior a la apertura de inscripciones.',
    }),
    comesAfter('votingEndsAt', 'votingOpensAt', {
      en: 'Choose a time after voting opens.',
      es: 'Elige un momento posterior al inicio de la votación.',
    })
  )

const competitionSchema = z
  .object({
    id: idField,
    title: z.string(),
    theme: z.string(),
    status: statusField.meta({ description: 'A draft until it is published and entries open.' }),
    published: z.boolean(),
    entryOpensAt: instantField,
    votingOpensAt: instantField,
    votingEndsAt: instantField,
    entryCount: z.int(),
    cover: photoSchema.nullable().meta({ description: 'The photo of the leading entry.' }),
  })
  .meta({ id: 'Competition' })

export type Competition = z.infer<typeof competitionSchema>

const competitionDetailSchema = competitionSchema.extend({
  votedEntryId: idField.nullable(),
  enteredCatIds: z.array(idField),
})

export type CompetitionDetail = z.infer<typeof competitionDetailSchema>

export const competitionScopes = ['open', 'past'] as const

export type CompetitionScope = (typeof competitionScopes)[number]

export const competitionEndpoints = {
  listCompetitions: {
    summary: 'List open competitions, soonest to end first, or past ones, latest first',
    method: 'GET',
    path: '/competitions',
    access: 'member',
    input: pageInput.extend({ scope: z.enum(competitionScopes).default('open') }),
    output: pageOf(competitionSchema),
  },
  getCompetition: {
    summary: 'Read a competition. Only moderators see a draft',
    method: 'GET',
    path: '/competitions/:id',
    access: 'member',
    input: z.object({ id: idField }),
    output: competitionDetailSchema,
  },
  listAllCompetitions: {
    summary: 'List every competition, drafts too, last to end first',
    method: 'GET',
    path: '/moderation/competitions',
    access: 'moderator',
    input: pageInput,
    output: pageOf(competitionSchema),
  },
  createCompetition: {
    summary: 'Create a competition',
    method: 'POST',
    path: '/moderation/competitions',
    access: 'moderator',
    input: competitionInput.safeExtend({ id: idField }),
    output: competitionDetailSchema,
  },
  editCompetition: {
    summary: 'Replace the details of a competition. It cannot return to an earlier stage',
    method: 'PUT',
    path: '/moderation/competitions/:id',
    access: 'moderator',
    input: competitionInput.safeExtend({ id: idField, reason: reasonField }),
    output: competitionDetailSchema,
  },
  advanceCompetition: {
    summary: 'Move a competition on before its time',
    method: 'PUT',
    path: '/moderation/competitions/:id/status',
    access: 'moderator',
    input: z.object({ id: idField, status: statusField.exclude(['draft']), reason: reasonField }),
    output: competitionDetailSchema,
  },
  deleteCompetition: {
    summary: 'Delete a competition that has no entries',
    method: 'PUT',
    path: '/moderation/competitions/:id/removal',
    access: 'moderator',
    input: z.object({ id: idField, reason: reasonField }),
  },
} satisfies EndpointGroup
