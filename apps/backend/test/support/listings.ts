import { randomUUID } from 'node:crypto'
import type { Actor } from '@whiskerhood/dev-server/actors'
import { KM_PER_DEGREE, today, type Point, type Sent } from '@whiskerhood/shared'
import { addPhoto } from './calls'

export const bristol = { lat: 51.4545, lng: -2.5879 }

export const northOf = ({ lat, lng }: Point, km: number) => ({ lat: lat + km / KM_PER_DEGREE, lng })

type Overrides = Partial<Sent<'createListing'>>

/** A missing cat in Bristol, unless the overrides say otherwise. */
export const listingBody = async (
  author: Actor,
  overrides: Overrides = {}
): Promise<Sent<'createListing'>> => ({
  id: randomUUID(),
  kind: 'missing',
  description: 'Shy with strangers.',
  photos: overrides.photos ?? [await addPhoto(author)],
  ...bristol,
  areaLabel: 'Southville',
  contactMode: 'message',
  lastSeenOn: today(),
  ...overrides,
})

export const addListing = async (author: Actor, overrides?: Overrides) =>
  author.api.createListing(await listingBody(author, overrides))
