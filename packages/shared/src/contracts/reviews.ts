import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { idField, instantField, optionalText, textField } from './fields'
import { memberSummarySchema } from './members'
import { pageInput, pageOf } from './paging'
import { explain } from './validation'

export const MAX_REVIEW_LENGTH = 1000

export const starChoices = [1, 2, 3, 4, 5]

export const reviewInput = z.object({
  stars: z
    .number()
    .refine(
      stars => starChoices.includes(stars),
      explain({ en: 'Choose from 1 to 5 stars.', es: 'Elige de 1 a 5 estrellas.' })
    )
    .meta({ enum: starChoices }),
  text: optionalText(textField({ max: MAX_REVIEW_LENGTH })),
})

export const reviewSchema = z
  .object({
    id: idField,
    clinicId: idField,
    author: memberSummarySchema.nullable().meta({ description: 'Null for a former member.' }),
    stars: z.int(),
    text: z.string().nullable(),
    hidden: z.boolean().meta({ description: 'Only its author sees a hidden review.' }),
    createdAt: instantField,
    updatedAt: instantField,
  })
  .meta({ id: 'Review' })

export type Review = z.infer<typeof reviewSchema>

export const reviewEndpoints = {
  listReviews: {
    summary: 'List the reviews of a clinic, newest first',
    method: 'GET',
    path: '/clinics/:clinicId/reviews',
    access: 'guest',
    input: pageInput.extend({ clinicId: idField }),
    output: pageOf(reviewSchema),
  },
  writeReview: {
    summary: 'Write or replace your one review of a clinic',
    method: 'PUT',
    path: '/clinics/:clinicId/review',
    access: 'member',
    input: reviewInput.extend({ clinicId: idField }),
    output: reviewSchema,
  },
  deleteReview: {
    summary: 'Delete your review of a clinic',
    method: 'DELETE',
    path: '/clinics/:clinicId/review',
    access: 'member',
    input: z.object({ clinicId: idField }),
  },
} satisfies EndpointGroup
