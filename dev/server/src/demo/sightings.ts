import { randomUUID } from 'node:crypto'
import { visitListing } from '../visitor'
import type { Town } from './town'

const hoursAgo = (hours: number) => new Date(Date.now() - hours * 3_600_000).toISOString()

/** Maya's missing cat is seen by two neighbours, and by a passer-by who scanned the poster. */
export async function addSightings({ stack, residents, picture }: Town): Promise<void> {
  const { maya, priya, ruth } = residents
  const missing = (await maya.api.listMyListings({})).items.find(({ kind }) => kind === 'missing')
  if (!missing) throw new Error('The demo town has no missing cat of Maya’s to be seen')

  await ruth.api.createSighting({
    id: randomUUID(),
    listingId: missing.id,
    lat: 51.4409,
    lng: -2.6121,
    seenAt: hoursAgo(27),
    note: 'A ginger cat ran under a parked van as I cycled past. Too quick for a photo.',
  })
  await visitListing(stack, missing.id, {
    place: 'North Street, by the bakery bins',
    minutesAgo: '720',
    note: 'He looked hungry but well.',
    phone: '07700 900318',
  }).report()
  await priya.api.createSighting({
    id: randomUUID(),
    listingId: missing.id,
    lat: 51.4392,
    lng: -2.6022,
    seenAt: hoursAgo(1.4),
    note: 'I think he is under our decking. Ginger, with a white chin?',
    photos: [await picture(priya, { coat: 'ginger', pose: 'loaf' }, 'private')],
  })
}
