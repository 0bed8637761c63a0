import type { sightingEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { getOpenAppeal } from '../services/sightings/appeals'
import {
  blockSightingSender,
  createSighting,
  deleteSighting,
  listSightings,
} from '../services/sightings/sightings'
import type { Handlers } from './handlers'

export function createSightingRoutes(parts: Parts): Handlers<typeof sightingEndpoints> {
  const { db } = parts
  return {
    listSightings: ({ viewer, input }) => listSightings(db, viewer.id, input),
    async checkTakesSightings({ viewer, input }) {
      await getOpenAppeal(db, viewer?.id, input.listingId)
    },
    createSighting: ({ viewer, input }) => createSighting(parts, viewer.id, input),
    deleteSighting: ({ viewer, input }) => deleteSighting(db, viewer.id, input.id),
    blockSightingSender: ({ viewer, input }) => blockSightingSender(db, viewer.id, input.id),
  }
}
