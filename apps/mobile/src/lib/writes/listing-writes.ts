import { ApiError } from '@whiskerhood/shared'
import type { SendableListing } from '../listings/form'
import { defineWrite } from '../outbox/write'
import { addToLists } from '../queries/cache'
import { keys } from '../queries/keys'
import { changeListing, storeListing } from '../queries/listing-cache'
import type { WriteContext } from './context'

const LONGEST_SILENT_WAIT_SECONDS = 600

/** The daily limit can mean hours, which "Waiting" alone would not explain. */
function explainLongWait(error: unknown): never {
  const wait = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0
  throw wait > LONGEST_SILENT_WAIT_SECONDS ? new ApiError('too_many_listings') : error
}

export const createListingWrites = ({ api, photos }: WriteContext) => ({
  listing: defineWrite<SendableListing>({
    label: 'listings.one',
    text: listing => listing.description,
    lane: ({ id }) => `listing/${id}`,
    async send(listing) {
      const published = await photos.withUploads(listing.photos, ids =>
        api.createListing({ ...listing, photos: ids }).catch(explainLongWait)
      )
      addToLists(keys.listings.mine, published, 'first')
      storeListing(published)
    },
    release: listing => photos.release(listing.photos),
  }),

  savedListing: defineWrite<{ id: string; isOn: boolean }>({
    label: 'savedListings.title',
    isWish: true,
    lane: ({ id }) => `listing/${id}`,
    async send({ id, isOn }) {
      await (isOn ? api.saveListing({ id }) : api.unsaveListing({ id }))
      changeListing(id, { saved: isOn })
    },
  }),
})
