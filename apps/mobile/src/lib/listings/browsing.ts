import type {
  AgeGroup,
  Coat,
  Companion,
  Input,
  ListingKind,
  ListingStatus,
  RadiusKm,
  Sex,
} from '@whiskerhood/shared'

export const segments = ['adoption', 'missing'] as const

type Segment = (typeof segments)[number]

export const segmentOf = (kind: ListingKind): Segment => (kind === 'stray' ? 'missing' : kind)

/** `null` lets everything through. */
export interface ListingFilters {
  status: ListingStatus | null
  breed: string | null
  sex: Sex | null
  age: AgeGroup | null
  coat: Coat | null
  goodWith: Companion[]
  words: string | null
}

export const noMoreFilters = { sex: null, age: null, coat: null, goodWith: [], words: null }

export const noFilters: ListingFilters = { status: 'open', breed: null, ...noMoreFilters }

export const countMoreFilters = ({ sex, age, coat, goodWith, words }: ListingFilters) =>
  [sex, age, coat, words, ...goodWith].filter(Boolean).length

export const isFiltered = (filters: ListingFilters) =>
  (filters.status ?? 'open') !== 'open' || filters.breed !== null || countMoreFilters(filters) > 0

/** How the Adopt & Missing tab was left. */
export interface Browsing {
  segment: Segment
  showsMap: boolean
  radiusKm: RadiusKm
  sort: Input<'listListings'>['sort']
  /** Kept apart, so that looking for a kitten to adopt never hides a neighbour's missing cat. */
  filters: Record<Segment, ListingFilters>
  wasOfferedAlerts: boolean
}

export const firstBrowsing: Browsing = {
  segment: 'adoption',
  showsMap: false,
  radiusKm: 10,
  sort: 'nearest',
  filters: { adoption: noFilters, missing: noFilters },
  wasOfferedAlerts: false,
}
