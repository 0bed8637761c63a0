import {
  listingFacts,
  listingStatusName,
  listingTitle,
  type Language,
  type Listing,
  type ListingKind,
  type Translated,
} from '@whiskerhood/shared'

const areaLines: Record<ListingKind, Translated> = {
  adoption: { en: 'Near', es: 'Cerca de' },
  missing: { en: 'Last seen near', es: 'Se le vio por última vez cerca de' },
  stray: { en: 'Found near', es: 'Apareció cerca de' },
}

const dayFormats: Translated<Intl.DateTimeFormat> = {
  en: new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' }),
  es: new Intl.DateTimeFormat('es', { dateStyle: 'long', timeZone: 'UTC' }),
}

/** What the page and the poster both say of a listing. */
export const wordsOf = (listing: Listing, language: Language) => ({
  name: listingTitle(listing, language),
  status: listingStatusName(listing)[language],
  area: `${areaLines[listing.kind][language]} ${listing.areaLabel}`,
  day: listing.lastSeenOn && dayFormats[language].format(new Date(listing.lastSeenOn)),
  facts: listingFacts(listing, language),
})
