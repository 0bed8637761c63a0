import { randomUUID } from 'node:crypto'
import type { Actor } from '@whiskerhood/dev-server/actors'
import type { Sent } from '@whiskerhood/shared'
import { bristol } from './listings'

export const addSighting = (
  { api }: Actor,
  listingId: string,
  sighting: Partial<Sent<'createSighting'>> = {}
) =>
  api.createSighting({
    id: randomUUID(),
    listingId,
    ...bristol,
    seenAt: new Date().toISOString(),
    ...sighting,
  })

export const sightingsSeenBy = async ({ api }: Actor, listingId: string) =>
  (await api.listSightings({ listingId })).items
