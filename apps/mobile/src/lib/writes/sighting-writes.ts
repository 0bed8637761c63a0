import type { Point, Sighting } from '@whiskerhood/shared'
import { defineWrite } from '../outbox/write'
import type { AnyPhoto } from '../photos/local-photos'
import { addToLists } from '../queries/cache'
import { keys } from '../queries/keys'
import type { WriteContext } from './context'

type Report = Pick<Sighting, 'id' | 'listingId' | 'seenAt' | 'note'> & {
  pin: Point
  photos: AnyPhoto[]
}

export const createSightingWrites = ({ api, photos }: WriteContext) => ({
  sighting: defineWrite<Report>({
    label: 'sightings.one',
    text: sighting => sighting.note ?? undefined,
    lane: ({ id }) => `sighting/${id}`,
    async send({ pin, ...sighting }) {
      const sent = await photos.withUploads(sighting.photos, ids =>
        api.createSighting({ ...sighting, ...pin, photos: ids })
      )
      addToLists(keys.sightings.of(sent.listingId), sent, 'first')
    },
    release: sighting => photos.release(sighting.photos),
  }),
})
