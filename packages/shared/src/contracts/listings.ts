import { z } from 'zod'
import { coats } from '../rules/coats'
import { companions, contactModes, listingKinds, listingStatuses } from '../rules/listings'
import { sexField } from './cat-fields'
import { dayField } from './day-fields'
import type { EndpointGroup } from './endpoint'
import { idField, instantField } from './fields'
import { listingInput, listingOrders, listingSearchInput } from './listing-fields'
import { memberSummarySchema } from './members'
import { pageInput, pageOf } from './paging'
import { photoSchema } from './photos'
import { pointSchema } from './places'

export const listingHead = z.object({
  id: idField,
  kind: z.enum(listingKinds),
  status: z.enum(listingStatuses),
  name: z.string().nullable(),
  areaLabel: z.string(),
})

export type ListingHead = z.infer<typeof listingHead>

/** A listing as shown inside something else, such as a post or a message. */
export const listingCardSchema = listingHead
  .extend({ authorId: idField, photo: photoSchema })
  .meta({ id: 'ListingCard' })

const listingPinSchema = listingHead.extend(pointSchema.shape).meta({ id: 'ListingPin' })

export type ListingPin = z.infer<typeof listingPinSchema>

/** A listing as a list holds it, which is never with its phone number. */
const listingSummarySchema = listingPinSchema
  .extend({
    author: memberSummarySchema,
    description: z.string(),
    photos: z.array(photoSchema),
    contactMode: z.enum(contactModes),
    lastSeenOn: dayField.nullable(),
    breed: z.string().nullable(),
    coat: z.enum(coats).nullable(),
    sex: sexField,
    ageMonths: z.int().nullable(),
    neutered: z.boolean().nullable(),
    vaccinated: z.boolean().nullable(),
    chipped: z.boolean().nullable(),
    goodWith: z.array(z.enum(companions)),
    saved: z.boolean(),
    hidden: z.boolean().meta({ description: 'Only its author sees a hidden listing.' }),
    createdAt: instantField,
    endedAt: instantField.nullable(),
  })
  .meta({ id: 'ListingSummary' })

export type ListingSummary = z.infer<typeof listingSummarySchema>

export const listingSchema = listingSummarySchema
  .extend({
    phone: z.string().nullable().meta({ description: 'Only while the listing is open.' }),
    catId: idField.nullable().meta({ description: 'Only its author sees the linked cat.' }),
    relistedAsId: idField.nullable(),
  })
  .meta({ id: 'Listing' })

export type Listing = z.infer<typeof listingSchema>

const byId = z.object({ id: idField })

export const listingEndpoints = {
  listListings: {
    summary: 'List the listings in an area, nearest or newest first',
    method: 'GET',
    path: '/listings',
    access: 'guest',
    input: listingSearchInput.extend({ sort: z.enum(listingOrders).default('nearest') }),
    output: pageOf(listingSummarySchema),
  },
  listListingPins: {
    summary: 'List what a map needs of the listings in an area, nearest first',
    method: 'GET',
    path: '/listings/pins',
    access: 'guest',
    input: listingSearchInput,
    output: pageOf(listingPinSchema),
  },
  listMyListings: {
    summary: 'List your listings: the open ones, then the ended ones, each newest first',
    method: 'GET',
    path: '/me/listings',
    access: 'member',
    input: pageInput,
    output: pageOf(listingSummarySchema),
  },
  listSavedListings: {
    summary: 'List the listings that you saved, latest first',
    method: 'GET',
    path: '/me/saved-listings',
    access: 'member',
    input: pageInput,
    output: pageOf(listingSummarySchema.extend({ savedAt: instantField })),
  },
  listListingMatches: {
    summary: 'List the strays that may be this missing cat, or the other way round',
    method: 'GET',
    path: '/listings/:id/matches',
    access: 'guest',
    input: pageInput.extend({ id: idField }),
    output: pageOf(listingSummarySchema),
  },
  getListing: {
    summary: 'Read a listing',
    method: 'GET',
    path: '/listings/:id',
    access: 'guest',
    input: byId,
    output: listingSchema,
  },
  createListing: {
    summary: 'Publish a listing. Its point is snapped to a 500 m grid, and the exact one dropped',
    method: 'POST',
    path: '/listings',
    access: 'member',
    input: listingInput.safeExtend({ catId: idField.nullish(), relistedFromId: idField.nullish() }),
    output: listingSchema,
  },
  editListing: {
    summary: 'Replace the content of your open listing. Its kind cannot change',
    method: 'PUT',
    path: '/listings/:id',
    access: 'member',
    input: listingInput,
    output: listingSchema,
  },
  setListingStatus: {
    summary: 'End your listing: an adoption as adopted, another kind as found, or any as closed',
    method: 'PUT',
    path: '/listings/:id/status',
    access: 'member',
    input: byId.extend({ status: z.enum(listingStatuses) }),
    output: listingSchema,
  },
  deleteListing: {
    summary: 'Delete your listing, with its photos',
    method: 'DELETE',
    path: '/listings/:id',
    access: 'member',
    input: byId,
  },
  saveListing: {
    summary: 'Save a listing, and hear when it ends',
    method: 'PUT',
    path: '/listings/:id/save',
    access: 'member',
    input: byId,
  },
  unsaveListing: {
    summary: 'Take a listing out of your saved ones',
    method: 'DELETE',
    path: '/listings/:id/save',
    access: 'member',
    input: byId,
  },
} satisfies EndpointGroup
