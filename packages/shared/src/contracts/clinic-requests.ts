import { z } from 'zod'
import { clinicInput, clinicSchema } from './clinics'
import type { EndpointGroup } from './endpoint'
import { idField, instantField } from './fields'
import { memberSummarySchema } from './members'
import { reasonField } from './moderation'
import { pageInput, pageOf } from './paging'

/** Two clinics this close may be one. */
export const SAME_PLACE_KM = 0.1

const similarClinicsSchema = z
  .array(clinicSchema.pick({ id: true, name: true, address: true }))
  .meta({ description: 'Clinics within 100 m that have a similar name.' })

const clinicDecisionField = z.enum(['approved', 'rejected'])

const clinicRequestSchema = clinicSchema
  .pick({ id: true, name: true, address: true, lat: true, lng: true, phone: true })
  .extend({
    status: z.enum(['pending', ...clinicDecisionField.options]),
    moderatorNote: z.string().nullable(),
    clinicId: idField.nullable().meta({ description: 'The clinic that its approval made.' }),
    createdAt: instantField,
  })
  .meta({ id: 'ClinicRequest' })

export type ClinicRequest = z.infer<typeof clinicRequestSchema>

const pendingClinicRequestSchema = clinicRequestSchema.extend({
  requester: memberSummarySchema,
  similar: similarClinicsSchema,
})

export type PendingClinicRequest = z.infer<typeof pendingClinicRequestSchema>

export const clinicRequestEndpoints = {
  findSimilarClinics: {
    summary: 'Check whether a clinic may be in the directory already',
    method: 'GET',
    path: '/clinics/similar',
    access: 'member',
    input: clinicInput.pick({ name: true, lat: true, lng: true }),
    output: z.object({ similar: similarClinicsSchema }),
  },
  requestClinic: {
    summary: 'Ask for a clinic to be added to the directory',
    method: 'POST',
    path: '/clinic-requests',
    access: 'member',
    input: clinicInput.omit({ hours: true }).extend({ id: idField }),
    output: clinicRequestSchema,
  },
  listMyClinicRequests: {
    summary: 'List your clinic requests, newest first',
    method: 'GET',
    path: '/clinic-requests',
    access: 'member',
    input: pageInput,
    output: pageOf(clinicRequestSchema),
  },
  withdrawClinicRequest: {
    summary: 'Withdraw your request, unless it has been decided',
    method: 'DELETE',
    path: '/clinic-requests/:id',
    access: 'member',
    input: z.object({ id: idField }),
  },
  listPendingClinicRequests: {
    summary: 'List the clinic requests that await a decision, oldest first',
    method: 'GET',
    path: '/moderation/clinic-requests',
    access: 'moderator',
    input: pageInput,
    output: pageOf(pendingClinicRequestSchema),
  },
  decideClinicRequest: {
    summary: 'Approve a request, which adds its clinic, or reject it. Its sender reads the reason',
    method: 'PUT',
    path: '/moderation/clinic-requests/:id/status',
    access: 'moderator',
    input: z.object({ id: idField, status: clinicDecisionField, reason: reasonField }),
    output: clinicRequestSchema,
  },
} satisfies EndpointGroup
