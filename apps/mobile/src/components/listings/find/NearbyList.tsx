import type { Point } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useNearbyListings, useWithUnsentListings } from '../../../hooks/api/use-listings'
import { useBrowsing, useListingSearch } from '../../../hooks/use-browsing'
import { segmentOf } from '../../../lib/listings/browsing'
import { useMember } from '../../../store/session'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { PagedList } from '../../ui/PagedList'
import { ListingBones, ListingTile } from '../ListingTile'
import { useNewListingMenu } from '../use-new-listing-menu'
import { AlertAreaOffer } from './AlertAreaOffer'
import { ListControls } from './ListControls'
import { Shortcuts } from './Shortcuts'
import { useWaysToFindMore } from './use-ways-to-find-more'

function NoListings() {
  const { t } = useTranslation()
  const publish = { label: t('listings.new'), onPress: useNewListingMenu() }
  const { title, body, offers } = useWaysToFindMore()
  const [first = publish, second] = offers
  return (
    <EmptyState scene="nap" title={title} body={body} action={first}>
      {second && <Button variant="link" {...second} />}
    </EmptyState>
  )
}

export function NearbyList({ place }: { place: Point }) {
  const { segment, sort } = useBrowsing()
  const search = { ...useListingSearch(place), sort }
  const list = useWithUnsentListings(
    useNearbyListings(search),
    listing => segmentOf(listing.kind) === segment
  )
  const member = useMember()
  const hasReported = list.items.some(
    ({ kind, author }) => kind === 'missing' && author.id === member?.id
  )
  return (
    <PagedList
      key={JSON.stringify(search)}
      list={list}
      header={
        <View className="-mt-3">
          <ListControls />
          <Shortcuts offersReport={segment === 'missing' && !hasReported} />
          <AlertAreaOffer area={search} />
        </View>
      }
      renderItem={listing => <ListingTile listing={listing} />}
      bones={<ListingBones />}
      empty={<NoListings />}
      hasFloatingButton
    />
  )
}
