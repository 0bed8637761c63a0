import type { ListingCard } from '@whiskerhood/shared'
import type { AnyPhoto } from '../photos/local-photos'

type Head = Omit<ListingCard, 'photo'>

export type ShownCard = Head & { photo?: AnyPhoto }

export function cardOf(listing: Head & { photos: AnyPhoto[] }): ShownCard {
  const { id, kind, status, name, areaLabel, photos } = listing
  return { id, kind, status, name, areaLabel, photo: photos[0] }
}
