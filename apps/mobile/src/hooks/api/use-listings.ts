import { useQuery } from '@tanstack/react-query'
import { hasErrorCode, type ListingSummary, type Sent } from '@whiskerhood/shared'
import { useEffect, useMemo } from 'react'
import { api } from '../../lib/api'
import { lightTap } from '../../lib/haptics'
import type { SendableListing } from '../../lib/listings/form'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { keys } from '../../lib/queries/keys'
import { changeListing, findListed, forgetListing } from '../../lib/queries/listing-cache'
import { useAsWriter } from '../use-as-member'
import { enqueue, useQueued, type QueuedWrite } from '../use-outbox'
import { usePagedQuery, type PagedQuery } from './use-paged-query'
import { useUnsentRows } from './use-unsent-rows'

export type ShownListing = Omit<ListingSummary, 'photos'> & {
  photos: AnyPhoto[]
  queued?: QueuedWrite
}

/** Opens at once from any list that holds the listing, and waits while it is still in the outbox. */
export function useListing(id: string) {
  const query = useQuery({
    queryKey: keys.listings.detail(id),
    queryFn: () => api.getListing({ id }),
    initialData: () => findListed(id),
    enabled: useQueued('listing', listing => listing.id === id).length === 0,
    staleTime: 0,
  })
  const fetched = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined
  const isGone = hasErrorCode(query.error, 'not_found')

  useEffect(() => {
    if (isGone) forgetListing(id)
    else if (fetched) changeListing(id, fetched)
  }, [fetched, isGone, id])

  return query
}

export const useNearbyListings = (search: Sent<'listListings'>) =>
  usePagedQuery(keys.listings.nearby(search), cursor => api.listListings({ ...search, cursor }))

const PINS_AT_A_TIME = 100

export const useListingPins = (search: Sent<'listListingPins'>) =>
  usePagedQuery(keys.listings.map(search), cursor =>
    api.listListingPins({ ...search, cursor, limit: PINS_AT_A_TIME })
  )

export const useMyListings = () =>
  usePagedQuery(keys.listings.mine, cursor => api.listMyListings({ cursor }), { staleTime: 0 })

export const useSavedListings = () =>
  usePagedQuery(keys.listings.saved, cursor => api.listSavedListings({ cursor }), { staleTime: 0 })

const MATCHES_AT_A_TIME = 5

export const useListingMatches = (id: string) =>
  usePagedQuery(
    keys.listings.matches(id),
    cursor => api.listListingMatches({ id, cursor, limit: MATCHES_AT_A_TIME }),
    { staleTime: 0 }
  )

const untouched = { status: 'open', saved: false, endedAt: null } as const

const noneSent: ListingSummary[] = []

/** The member's listings that wait in the outbox, newest first. */
export function useUnsentListings(
  matches?: (listing: SendableListing) => boolean,
  sent = noneSent
): ShownListing[] {
  const unsent = useUnsentRows(useQueued('listing', matches), sent)
  return useMemo(() => unsent.map(listing => ({ ...listing, ...untouched })).reverse(), [unsent])
}

export function useWithUnsentListings(
  list: PagedQuery<ListingSummary>,
  matches?: (listing: SendableListing) => boolean
): PagedQuery<ShownListing> {
  const unsent = useUnsentListings(matches, list.items)
  return { ...list, items: useMemo(() => [...unsent, ...list.items], [unsent, list.items]) }
}

/** Whether a listing is saved, as the member last wished it. */
export function useSaved({ id, saved }: ShownListing) {
  const asWriter = useAsWriter()
  const isSaved = useQueued('savedListing', wish => wish.id === id).at(-1)?.payload.isOn ?? saved

  function toggle() {
    lightTap()
    asWriter(() => enqueue('savedListing', { id, isOn: !isSaved }))
  }
  return { isSaved, toggle }
}
