import type { ListingHead } from '@whiskerhood/shared'
import type { AnyPhoto } from '../photos/local-photos'

export type ShownCard = ListingHead & { photo?: AnyPhoto }

export function cardOf(listing: ListingHead & { photos: AnyPhoto[] }): ShownCard {
  const { id, kind, status, name, areaLabel, photos } = listing
  return { id, kind, status, name, areaLabel, photo: photos[0] }
}
