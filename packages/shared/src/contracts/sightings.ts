import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { idField, instantField, optionalText, textField } from './fields'
import { memberSummarySchema } from './members'
import { pageInput, pageOf } from './paging'
import { photoSchema, photosField } from './photos'
import { pointInput, pointSchema } from './places'

export const MAX_SIGHTING_NOTE_LENGTH = 1000

export const sightingNoteField = optionalText(textField({ max: MAX_SIGHTING_NOTE_LENGTH }))

export const sightingSchema = z
  .object({
    id: idField,
    listingId: idField,
    received: z.boolean().meta({ description: 'True for the author of the listing.' }),
    author: memberSummarySchema.nullable().meta({ description: 'Null if sent from the web page.' }),
    pin: pointSchema.nullable().meta({ description: 'Exact. Only the app sends one.' }),
    place: z.string().nullable().meta({ description: 'In words. Only the web page sends one.' }),
    seenAt: instantField,
    note: z.string().nullable(),
    photos: z.array(photoSchema),
    phone: z.string().nullable(),
    email: z.string().nullable(),
  })
  .meta({ id: 'Sighting' })

export type Sighting = z.infer<typeof sightingSchema>

export const sightingEndpoints = {
  listSightings: {
    summary: "List the sightings or claims on your listing, or yours on another's, latest first",
    method: 'GET',
    path: '/listings/:listingId/sightings',
    access: 'member',
    input: pageInput.extend({ listingId: idField }),
    output: pageOf(sightingSchema),
  },
  checkTakesSightings: {
    summary: 'Succeed if the listing takes sightings, as one that is hidden for review still does',
    method: 'GET',
    path: '/listings/:listingId/takes-sightings',
    access: 'guest',
    input: z.object({ listingId: idField }),
  },
  createSighting: {
    summary: 'Tell the owner of a missing cat where you saw it. A time yet to come counts as now',
    method: 'POST',
    path: '/listings/:listingId/sightings',
    access: 'member',
    input: pointInput.extend({
      listingId: idField,
      id: idField,
      seenAt: instantField,
      note: sightingNoteField,
      photos: photosField({ max: 1 }).default([]),
    }),
    output: sightingSchema,
  },
  deleteSighting: {
    summary: 'Remove a sighting that you sent or received',
    method: 'DELETE',
    path: '/sightings/:id',
    access: 'member',
    input: z.object({ id: idField }),
  },
  blockSightingSender: {
    summary: 'Hide all that came from the address behind a sighting, and take no more from it',
    method: 'PUT',
    path: '/sightings/:id/block',
    access: 'member',
    input: z.object({ id: idField }),
  },
} satisfies EndpointGroup
