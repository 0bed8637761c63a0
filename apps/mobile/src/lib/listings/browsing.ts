import {
  ageGroups,
  coats,
  companions,
  listingOrders,
  listingStatuses,
  radiiKm,
  sexField,
  type ListingKind,
} from '@whiskerhood/shared'
import { z } from 'zod'

export const segments = ['adoption', 'missing'] as const

type Segment = (typeof segments)[number]

export const segmentOf = (kind: ListingKind): Segment => (kind === 'stray' ? 'missing' : kind)

/** `null` lets everything through. */
export const filtersSchema = z.object({
  status: z.enum(listingStatuses).nullable(),
  breed: z.string().nullable(),
  sex: sexField.nullable(),
  age: z.enum(ageGroups).nullable(),
  coat: z.enum(coats).nullable(),
  goodWith: z.array(z.enum(companions)),
  words: z.string().nullable(),
})

export type ListingFilters = z.infer<typeof filtersSchema>

export const noMoreFilters = { sex: null, age: null, coat: null, goodWith: [], words: null }

export const noFilters: ListingFilters = { status: 'open', breed: null, ...noMoreFilters }

export const countMoreFilters = ({ sex, age, coat, goodWith, words }: ListingFilters) =>
  [sex, age, coat, words, ...goodWith].filter(Boolean).length

export const isFiltered = (filters: ListingFilters) =>
  (filters.status ?? 'open') !== 'open' || filters.breed !== null || countMoreFilters(filters) > 0

/** How the Adopt & Missing tab was left. */
export const browsingSchema = z.object({
  segment: z.enum(segments),
  showsMap: z.boolean(),
  radiusKm: z.literal(radiiKm),
  sort: z.enum(listingOrders),
  /** Kept apart, so that looking for a kitten to adopt never hides a neighbour's missing cat. */
  filters: z.record(z.enum(segments), filtersSchema),
  wasOfferedAlerts: z.boolean(),
})

export type Browsing = z.infer<typeof browsingSchema>

export const firstBrowsing: Browsing = {
  segment: 'adoption',
  showsMap: false,
  radiusKm: 10,
  sort: 'nearest',
  filters: { adoption: noFilters, missing: noFilters },
  wasOfferedAlerts: false,
}
