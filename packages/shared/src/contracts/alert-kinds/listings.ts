import { z } from 'zod'
import type { Language, Translated } from '../../rules/languages'
import { listingHeadline } from '../../rules/listing-wording'
import { listingPath } from '../../rules/listings'
import { listingHead } from '../listings'
import { defineAlertKind } from './kind'

const details = listingHead.extend({ description: z.string() })

type Details = z.infer<typeof details>

const link = ({ id }: Details) => listingPath(id)

const newsIn = (language: Language) => (listing: Details) => ({
  title: listingHeadline(listing)[language],
  body: listing.status === 'open' ? listing.description : undefined,
})

/** Says how the listing stands now, so that an old alert never keeps a neighbour looking. */
const news = { details, link, wording: { en: newsIn('en'), es: newsIn('es') } }

const matchDetails = details.extend({ ownName: z.string().nullable() })

function matchTitle({ kind, areaLabel, ownName }: z.infer<typeof matchDetails>): Translated {
  return kind === 'stray'
    ? {
        en: `A cat found near ${areaLabel} could be ${ownName ?? 'yours'}`,
        es: `Un gato encontrado cerca de ${areaLabel} podría ser ${ownName ?? 'el tuyo'}`,
      }
    : {
        en: `The cat that you found could be one missing near ${areaLabel}`,
        es: `El gato que encontraste podría ser uno perdido cerca de ${areaLabel}`,
      }
}

export const listingAlertKinds = {
  adoptionNearby: defineAlertKind({ ...news, toggle: 'listingsNearby' }),
  lostCatNearby: defineAlertKind({ ...news, toggle: 'listingsNearby' }),
  listingEnded: defineAlertKind(news),
  listingMatch: defineAlertKind<z.infer<typeof matchDetails>>({
    toggle: 'myListings',
    details: matchDetails,
    link,
    wording: {
      en: match => ({ title: matchTitle(match).en, body: match.description }),
      es: match => ({ title: matchTitle(match).es, body: match.description }),
    },
  }),
}
