import { listingTitle, type ListingPin, type Point } from '@whiskerhood/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { useListing, useListingPins } from '../../../hooks/api/use-listings'
import type { PagedQuery } from '../../../hooks/api/use-paged-query'
import { useListingSearch } from '../../../hooks/use-browsing'
import { useLanguage } from '../../../hooks/use-language'
import { describeError } from '../../../i18n'
import { ClusterMap } from '../../places/ClusterMap'
import { Button, type ButtonProps } from '../../ui/Button'
import { Notice } from '../../ui/Notice'
import { ListingCardLink } from '../ListingCardLink'
import { useWaysToFindMore } from './use-ways-to-find-more'

/** A pin has no photo, so that a map loads quickly. Its card fetches one. */
function PinCard({ pin }: { pin: ListingPin }) {
  const photo = useListing(pin.id).data?.photos[0]
  return <ListingCardLink listing={{ ...pin, photo }} className="mt-2" />
}

/** Says so whenever the markers are not the whole answer. */
function MapNotice({ pins }: { pins: PagedQuery<ListingPin> }) {
  const { t } = useTranslation()
  const none = useWaysToFindMore()
  const { items, error, isLoaded, hasMore, loadMore: onPress } = pins

  const notice = (text: string, actions: ButtonProps[]) => (
    <View className="absolute inset-x-4 top-3">
      <Notice text={text}>
        {actions.length > 0 &&
          actions.map(action => <Button key={action.label} isCompact variant="link" {...action} />)}
      </Notice>
    </View>
  )

  if (error) return notice(describeError(error), [{ label: t('common.retry'), onPress }])
  if (!isLoaded) return notice(t('common.loading'), [])
  if (items.length === 0) return notice(none.title, none.offers)
  const more = { label: t('common.showMore'), onPress }
  return hasMore && notice(t('listings.nearestShown', { value: items.length }), [more])
}

export function NearbyMap({ place }: { place: Point }) {
  const language = useLanguage()
  const search = useListingSearch(place)
  const pins = useListingPins(search)
  const [selectedIds, setSelectedIds] = useState<string[]>([])
  const selected = pins.items.filter(pin => selectedIds.includes(pin.id))

  return (
    <View className="mt-2 flex-1">
      <ClusterMap
        area={search}
        items={pins.items}
        labelOf={pin => listingTitle(pin, language)}
        selectedIds={selectedIds}
        onSelect={tapped => setSelectedIds(tapped.map(pin => pin.id))}
      >
        {selected.length > 0 && (
          <View className="mb-16 max-h-44 px-4">
            <FlatList
              data={selected}
              renderItem={({ item }) => <PinCard pin={item} />}
              initialNumToRender={3}
              windowSize={3}
            />
          </View>
        )}
      </ClusterMap>
      <MapNotice pins={pins} />
    </View>
  )
}
