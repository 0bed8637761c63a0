import type { SendableListing } from '../listings/form'
import { defineWrite } from '../outbox/write'
import { addToLists } from '../queries/cache'
import { keys } from '../queries/keys'
import { changeListing, storeListing } from '../queries/listing-cache'
import type { WriteContext } from './context'

export const createListingWrites = ({ api, photos }: WriteContext) => ({
  listing: defineWrite<SendableListing>({
    label: 'listings.one',
    text: listing => listing.description,
    lane: ({ id }) => `listing/${id}`,
    async send(listing) {
      const published = await photos.withUploads(listing.photos, ids =>
        api.createListing({ ...listing, photos: ids })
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
