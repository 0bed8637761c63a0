import type { Listing, ListingSummary } from '@whiskerhood/shared'
import { changeCached, changeLists, removeFromLists } from './cache'
import { keys } from './keys'
import { listedUnder } from './listed'
import { changePosts } from './post-cache'
import { invalidate, queryClient } from './query-client'

/** Changes a listing wherever it is cached, so that every screen agrees without a fetch. */
export function changeListing(id: string, fields: Partial<ListingSummary>): void {
  const change = (listing: ListingSummary) =>
    listing.id === id ? { ...listing, ...fields } : listing
  changeLists<ListingSummary>(keys.listings.lists, listings => listings.map(change))
  changeCached(keys.listings.detail(id), change)
}

/** Takes in the answer to a write. Only the server knows which lists now hold it, and where. */
export function storeListing(listing: Listing): void {
  const { id, status, name, areaLabel } = listing
  queryClient.setQueryData(keys.listings.detail(id), listing)
  changeListing(id, listing)
  changePosts(post => {
    if (post.listing?.id !== id) return post
    const [photo = post.listing.photo] = listing.photos
    return { ...post, listing: { ...post.listing, status, name, areaLabel, photo } }
  })
  void invalidate(keys.listings.all)
}

export function forgetListing(id: string): void {
  removeFromLists(keys.listings.lists, id)
  removeFromLists(keys.listings.maps, id)
  changePosts(post => (post.listing?.id === id ? { ...post, listing: null } : post))
}

/** The listing as far as a cached list knows it. */
export function findListed(id: string): Listing | undefined {
  const summary = listedUnder<ListingSummary>(keys.listings.lists).find(each => each.id === id)
  return summary && { phone: null, catId: null, relistedAsId: null, ...summary }
}
