import { listingKinds, snapToGrid, type Point, type Sent } from '@whiskerhood/shared'
import { segmentOf, type Browsing, type ListingFilters } from '../lib/listings/browsing'
import { changeSettings, useSettings } from '../store/settings'

export const changeBrowsing = (change: Partial<Browsing>) =>
  changeSettings({ browsing: { ...useSettings.getState().browsing, ...change } })

export function changeFilters(change: Partial<ListingFilters>): void {
  const { segment, filters } = useSettings.getState().browsing
  changeBrowsing({ filters: { ...filters, [segment]: { ...filters[segment], ...change } } })
}

/** The remembered choices of the Adopt & Missing tab, with the filters of its chosen segment. */
export function useBrowsing() {
  const browsing = useSettings(state => state.browsing)
  return { ...browsing, filters: browsing.filters[browsing.segment] }
}

/** Those choices as the server takes them. */
export function useListingSearch(place: Point): Sent<'listListingPins'> {
  const { segment, radiusKm, filters } = useBrowsing()
  const { goodWith, ...choices } = filters
  return {
    ...snapToGrid(place),
    radiusKm,
    kind: listingKinds.filter(kind => segmentOf(kind) === segment),
    ...Object.fromEntries(Object.entries(choices).filter(([, choice]) => choice)),
    ...(goodWith.length > 0 && { goodWith }),
  }
}
