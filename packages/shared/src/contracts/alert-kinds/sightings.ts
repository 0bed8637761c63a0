import { z } from 'zod'
import { listingPath } from '../../rules/listings'
import { sightingSchema } from '../sightings'
import { defineAlertKind } from './kind'

const details = sightingSchema
  .pick({ listingId: true, place: true, note: true, phone: true, email: true })
  .extend({
    catName: z.string().nullable(),
    authorName: z.string().nullable(),
    minutesEarlier: z.int().meta({ description: 'From the sighting until it was sent.' }),
  })

type Details = z.infer<typeof details>

const link = ({ listingId }: Details) => `${listingPath(listingId)}/sightings`

const titled = (title: (sighting: Details) => string) => (sighting: Details) => ({
  title: title(sighting),
  body: sighting.place ?? sighting.note ?? undefined,
})

export const sightingAlertKinds = {
  sighting: defineAlertKind({
    toggle: 'myListings',
    details,
    link,
    wording: {
      en: titled(
        each => `${each.authorName ?? 'Someone'} may have seen ${each.catName ?? 'your cat'}`
      ),
      es: titled(
        each => `${each.authorName ?? 'Alguien'} cree haber visto a ${each.catName ?? 'tu gato'}`
      ),
    },
  }),
  claim: defineAlertKind({
    toggle: 'myListings',
    details,
    link,
    wording: {
      en: titled(() => 'Someone says that the cat you found is theirs'),
      es: titled(() => 'Alguien dice que el gato que encontraste es suyo'),
    },
  }),
}
