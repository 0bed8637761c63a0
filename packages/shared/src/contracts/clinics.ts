import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { idField, lineField, optionalText, textField } from './fields'
import { reasonField } from './moderation'
import { pageInput, pageOf } from './paging'
import { phoneField } from './phone'
import { areaInput, pointInput, pointSchema } from './places'
import { reviewSchema } from './reviews'

export const MAX_CLINIC_NAME_LENGTH = 100
export const MAX_ADDRESS_LENGTH = 200
export const MAX_HOURS_LENGTH = 300

/** A clinic as a request, a moderator or an imported file describes it. */
export const clinicInput = z.object({
  name: lineField({ min: 2, max: MAX_CLINIC_NAME_LENGTH }),
  address: lineField({ min: 1, max: MAX_ADDRESS_LENGTH }),
  ...pointInput.shape,
  phone: phoneField,
  hours: optionalText(textField({ max: MAX_HOURS_LENGTH })),
})

export const clinicSchema = pointSchema
  .extend({
    id: idField,
    name: z.string(),
    address: z.string(),
    phone: z.string().nullable(),
    hours: z.string().nullable(),
    avgRating: z.number().meta({ description: 'From 1 to 5, or 0 without a review.' }),
    reviewCount: z.int(),
  })
  .meta({ id: 'Clinic' })

export type Clinic = z.infer<typeof clinicSchema>

const clinicDetailSchema = clinicSchema.extend({ myReview: reviewSchema.nullable() })

export type ClinicDetail = z.infer<typeof clinicDetailSchema>

export const clinicSorts = ['distance', 'rating'] as const

export type ClinicSort = (typeof clinicSorts)[number]

export const clinicEndpoints = {
  listClinics: {
    summary: 'List the clinics in an area, nearest or best rated first',
    method: 'GET',
    path: '/clinics',
    access: 'guest',
    input: pageInput.extend({ ...areaInput.shape, sort: z.enum(clinicSorts).default('distance') }),
    output: pageOf(clinicSchema),
  },
  getClinic: {
    summary: 'Read a clinic',
    method: 'GET',
    path: '/clinics/:id',
    access: 'guest',
    input: z.object({ id: idField }),
    output: clinicDetailSchema,
  },
  correctClinic: {
    summary: 'Replace the details of a clinic',
    method: 'PUT',
    path: '/moderation/clinics/:id',
    access: 'moderator',
    input: clinicInput.extend({ id: idField, reason: reasonField }),
    output: clinicDetailSchema,
  },
  removeClinic: {
    summary: 'Take a clinic out of the directory',
    method: 'PUT',
    path: '/moderation/clinics/:id/removal',
    access: 'moderator',
    input: z.object({ id: idField, reason: reasonField }),
  },
} satisfies EndpointGroup
