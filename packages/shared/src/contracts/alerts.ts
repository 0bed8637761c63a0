import { z } from 'zod'
import type { Language } from '../rules/languages'
import { alertKinds, type AlertDetails, type AlertKind } from './alert-kinds'
import type { EndpointGroup } from './endpoint'
import { idField, instantField } from './fields'
import { memberSummarySchema } from './members'
import { pageInput, pageOf } from './paging'

/** Unread alerts are counted this far, which is further than a badge shows. */
export const MAX_UNREAD_ALERTS = 100

const commonFields = z.object({
  id: idField,
  actor: memberSummarySchema.nullable().meta({ description: 'The member who caused it.' }),
  read: z.boolean(),
  createdAt: instantField,
})

export type Alert<Kind extends AlertKind = AlertKind> = {
  [Each in Kind]: z.infer<typeof commonFields> & { kind: Each; details: AlertDetails[Each] }
}[Kind]

const alertSchema = z
  .union(
    Object.entries(alertKinds).map(([kind, { details }]) =>
      commonFields.extend({ kind: z.literal(kind), details })
    )
  )
  .meta({ id: 'Alert' }) as z.ZodType as z.ZodType<Alert>

/** What an alert says and opens, the same under Activity, in a notification and in a mail. */
export function describeAlert<Kind extends AlertKind>(
  { kind, details }: { kind: Kind; details: AlertDetails[Kind] },
  language: Language
) {
  const { toggle, link, wording } = alertKinds[kind]
  return { toggle, link: link(details), ...wording[language](details) }
}

export const alertEndpoints = {
  listAlerts: {
    summary: 'List your Activity, newest first',
    method: 'GET',
    path: '/notifications',
    access: 'member',
    input: pageInput,
    output: pageOf(alertSchema),
  },
  countUnreadAlerts: {
    summary: `Count your unread alerts, up to ${MAX_UNREAD_ALERTS}`,
    method: 'GET',
    path: '/notifications/unread',
    access: 'member',
    output: z.object({ count: z.int() }),
  },
  markAlertsRead: {
    summary: 'Mark an alert, and every older one, as read',
    method: 'PUT',
    path: '/notifications/:id/read',
    access: 'member',
    input: z.object({ id: idField }),
  },
} satisfies EndpointGroup
