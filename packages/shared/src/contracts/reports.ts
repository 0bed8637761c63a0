import { z } from 'zod'
import type { Translated } from '../rules/languages'
import type { EndpointGroup } from './endpoint'
import { idField, optionalText, textField } from './fields'

export const MAX_REPORT_NOTE_LENGTH = 1000

const reportTargetTypes = ['comment', 'listing', 'message', 'post', 'profile', 'review'] as const

export const reportTargetTypeField = z.enum(reportTargetTypes)

export type ReportTargetType = z.infer<typeof reportTargetTypeField>

export const reportTargetNames = {
  comment: { en: 'Comment', es: 'Comentario' },
  listing: { en: 'Listing', es: 'Anuncio' },
  message: { en: 'Message', es: 'Mensaje' },
  post: { en: 'Post', es: 'Publicación' },
  profile: { en: 'Profile', es: 'Perfil' },
  review: { en: 'Review', es: 'Reseña' },
} satisfies Record<string, Translated>

export const reportReasonField = z.enum(['spam', 'abuse', 'scam', 'other'])

/** What the person who reports has to say. */
export const complaintInput = z.object({
  reason: reportReasonField,
  note: optionalText(textField({ max: MAX_REPORT_NOTE_LENGTH })),
})

const reportSchema = z
  .object({
    id: idField,
    targetType: reportTargetTypeField,
    targetId: idField,
    reason: reportReasonField,
    note: z.string().nullable(),
    status: z.enum(['open', 'actioned', 'dismissed']),
    targetHidden: z.boolean(),
  })
  .meta({ id: 'Report' })

export type Report = z.infer<typeof reportSchema>

export const reportEndpoints = {
  createReport: {
    summary: 'Report something to the moderators. Reports from three members hide it',
    method: 'POST',
    path: '/reports',
    access: 'member',
    input: complaintInput.extend({
      id: idField,
      targetType: reportTargetTypeField,
      targetId: idField,
    }),
    output: reportSchema,
  },
} satisfies EndpointGroup
