import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { idField, instantField, textField } from './fields'
import { memberStatusField, memberSummarySchema } from './members'
import { pageInput, pageOf } from './paging'
import { photoSchema } from './photos'
import { reportReasonField, reportTargetTypeField } from './reports'

export const MAX_REASON_LENGTH = 1000

/** Why a moderator did something. */
export const reasonField = textField({ min: 1, max: MAX_REASON_LENGTH })

/** Everything that the moderation log records. */
const moderationActions = [
  'advanceCompetition',
  'approveClinic',
  'cancelEvent',
  'confirmAdoption',
  'correctClinic',
  'createCompetition',
  'createEvent',
  'declineAdoption',
  'deleteCompetition',
  'dismiss',
  'editCompetition',
  'editEvent',
  'hide',
  'markAbsent',
  'markAttended',
  'reinstate',
  'rejectClinic',
  'removeClinic',
  'removeEntry',
  'restore',
  'suspend',
] as const

export type ModerationAction = (typeof moderationActions)[number]

const logEntrySchema = z
  .object({
    id: idField,
    action: z.enum(moderationActions),
    moderator: memberSummarySchema.nullable(),
    member: memberSummarySchema.nullable().meta({ description: 'Whom it concerned.' }),
    subjectName: z.string().nullable(),
    reason: z.string().nullable(),
    createdAt: instantField,
  })
  .meta({ id: 'ModerationLogEntry' })

export type ModerationLogEntry = z.infer<typeof logEntrySchema>

const contentSchema = z
  .object({ text: z.string(), photos: z.array(photoSchema) })
  .meta({ id: 'ReportedContent' })

export type ReportedContent = z.infer<typeof contentSchema>

const caseSummarySchema = z
  .object({
    id: idField,
    targetType: reportTargetTypeField,
    targetId: idField,
    author: memberSummarySchema.nullable(),
    current: contentSchema.nullable().meta({ description: 'The item now, unless it is deleted.' }),
    snapshot: contentSchema.nullable().meta({ description: 'That of its first open report.' }),
    reporterCount: z.int(),
    reasons: z.array(reportReasonField),
    urgent: z.boolean(),
    openedAt: instantField.nullable().meta({ description: 'Set while it awaits a decision.' }),
    hiddenAt: instantField.nullable(),
  })
  .meta({ id: 'ReportCaseSummary' })

export type ReportCaseSummary = z.infer<typeof caseSummarySchema>

const caseSchema = caseSummarySchema
  .extend({
    authorStatus: memberStatusField.nullable(),
    reports: z.array(
      z.object({
        id: idField,
        reporter: memberSummarySchema,
        reason: reportReasonField,
        note: z.string().nullable(),
        snapshot: contentSchema,
        createdAt: instantField,
      })
    ),
    history: z.array(logEntrySchema),
    authorHistory: z
      .array(logEntrySchema)
      .meta({ description: "The latest decisions on its author's account and other items." }),
  })
  .meta({ id: 'ReportCase' })

export type ReportCase = z.infer<typeof caseSchema>

const caseDecisionField = z.enum(['hide', 'restore', 'dismiss'])

export type CaseDecision = z.infer<typeof caseDecisionField>

const suspension = { reason: z.string().nullable(), since: instantField }

export const moderationEndpoints = {
  listOpenCases: {
    summary: 'List the reported items that await a decision: urgent ones, then the oldest',
    method: 'GET',
    path: '/moderation/reports',
    access: 'moderator',
    input: pageInput,
    output: pageOf(caseSummarySchema),
  },
  listHiddenCases: {
    summary: 'List the hidden items, latest first',
    method: 'GET',
    path: '/moderation/hidden',
    access: 'moderator',
    input: pageInput,
    output: pageOf(caseSummarySchema),
  },
  getCase: {
    summary: 'Read a reported or hidden item, with its open reports and earlier decisions',
    method: 'GET',
    path: '/moderation/reports/:id',
    access: 'moderator',
    input: z.object({ id: idField }),
    output: caseSchema,
  },
  decideCase: {
    summary: 'Hide or restore an item, or dismiss its reports. Each resolves every open report',
    method: 'PUT',
    path: '/moderation/reports/:id/decision',
    access: 'moderator',
    input: z.object({ id: idField, decision: caseDecisionField, reason: reasonField }),
  },
  listSuspended: {
    summary: 'List the suspended members, latest first',
    method: 'GET',
    path: '/moderation/suspended',
    access: 'moderator',
    input: pageInput,
    output: pageOf(memberSummarySchema.extend(suspension)),
  },
  setMemberStatus: {
    summary: 'Suspend or reinstate a member. A suspended member is shown the reason',
    method: 'PUT',
    path: '/moderation/members/:id/status',
    access: 'moderator',
    input: z.object({ id: idField, status: memberStatusField, reason: reasonField }),
  },
  listModerationLog: {
    summary: 'List what moderators have done and why, latest first',
    method: 'GET',
    path: '/moderation/log',
    access: 'moderator',
    input: pageInput,
    output: pageOf(logEntrySchema),
  },
  getSuspension: {
    summary: 'Read why your account is suspended, and whom to write to',
    method: 'GET',
    path: '/me/suspension',
    access: 'member',
    output: z.object({ ...suspension, contactEmail: z.string() }),
  },
} satisfies EndpointGroup
