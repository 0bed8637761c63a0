export const listingKinds = ['adoption', 'missing', 'stray'] as const

export type ListingKind = (typeof listingKinds)[number]

export const listingStatuses = ['open', 'adopted', 'found', 'closed'] as const

export type ListingStatus = (typeof listingStatuses)[number]

export type ListingEnding = Exclude<ListingStatus, 'open'>

/** The ending that a listing hopes for. */
export const happyEndingOf = (kind: ListingKind) => (kind === 'adoption' ? 'adopted' : 'found')

export const statusesOf = (kind: ListingKind): ListingStatus[] => [
  'open',
  happyEndingOf(kind),
  'closed',
]

export const contactModes = ['message', 'phone'] as const

export const companions = ['children', 'cats', 'dogs'] as const

export type Companion = (typeof companions)[number]

/** The facts that are true, false or not known. */
export const careFacts = ['neutered', 'vaccinated', 'chipped'] as const

export type CareFact = (typeof careFacts)[number]

export const ageGroups = ['kitten', 'young', 'adult', 'senior'] as const

export type AgeGroup = (typeof ageGroups)[number]

export const monthsOfAgeGroup: Record<AgeGroup, { from: number; below: number }> = {
  kitten: { from: 0, below: 12 },
  young: { from: 12, below: 36 },
  adult: { from: 36, below: 120 },
  senior: { from: 120, below: 1200 },
}

/** The listing's public page, which is also its deep link. */
export const listingPath = (id: string) => `/listings/${id}`
