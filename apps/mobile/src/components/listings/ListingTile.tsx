import { useNavigation } from '@react-navigation/native'
import {
  careFacts,
  coatNames,
  describeAge,
  describeBreed,
  listingFactNames,
  listingTitle,
  sexNames,
} from '@whiskerhood/shared'
import MapPin from 'lucide-react-native/icons/map-pin'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import type { ShownListing } from '../../hooks/api/use-listings'
import { useLanguage } from '../../hooks/use-language'
import { useDistanceTo } from '../../hooks/use-place'
import { QueuedStatus } from '../outbox/QueuedStatus'
import { PhotoCarousel } from '../photos/PhotoCarousel'
import { Card } from '../ui/Card'
import { HiddenTag } from '../ui/HiddenTag'
import { IconLine } from '../ui/IconLine'
import { Bone } from '../ui/Skeleton'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'
import { SaveButton } from './SaveButton'
import { StatusTag } from './StatusTag'

const dotted = (...parts: (string | null | false)[]) => parts.filter(Boolean).join(' · ')

function Summary({ listing }: { listing: ShownListing }) {
  const { t } = useTranslation()
  const language = useLanguage()
  const distanceTo = useDistanceTo()
  const { ageMonths, sex, breed, coat, goodWith, areaLabel } = listing

  const ageAndSex = dotted(
    ageMonths !== null && describeAge({ months: ageMonths })[language],
    sex !== 'unknown' && sexNames[sex][language]
  )
  const looks = dotted(breed && describeBreed(breed)[language], coat && coatNames[coat][language])
  const merits = [
    ...careFacts.filter(fact => listing[fact]).map(fact => listingFactNames[fact][language]),
    ...goodWith.map(companion => t(`listings.goodWith.${companion}`)),
  ]

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1 pr-9">
        <Text variant="title" numberOfLines={2} className="shrink">
          {listingTitle(listing, language)}
        </Text>
        {ageAndSex ? <Tag isPill tone="accent" label={ageAndSex} /> : null}
      </View>
      <Text variant="small" color="muted" numberOfLines={2}>
        {looks || listing.description}
      </Text>
      <IconLine isSmall icon={MapPin} parts={[areaLabel, distanceTo(listing)]} />
      {merits.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          {merits.map(merit => (
            <Tag key={merit} tone="success" label={merit} />
          ))}
        </View>
      )}
      {listing.hidden && <HiddenTag />}
    </>
  )
}

/** A listing as a list shows it, photo first. */
export const ListingTile = memo(function ListingTile({ listing }: { listing: ShownListing }) {
  const navigation = useNavigation()
  const { id, photos, queued } = listing
  const open = () => navigation.navigate('Listing', { id })

  return (
    <Card role="article" className="mb-3">
      <PhotoCarousel key={id} photos={photos} onPress={open} />
      <View className="pointer-events-none absolute inset-x-3 top-3 flex-row">
        {queued && !queued.refusal ? (
          <QueuedStatus queued={queued} />
        ) : (
          <StatusTag listing={listing} />
        )}
      </View>
      <View>
        <Pressable role="button" onPress={open} className="gap-1.5 p-3.5 active:opacity-70">
          <Summary listing={listing} />
        </Pressable>
        <SaveButton listing={listing} className="absolute right-1 top-1.5" />
      </View>
      {queued?.refusal && (
        <View className="px-3.5 pb-3.5">
          <QueuedStatus queued={queued} />
        </View>
      )}
    </Card>
  )
})

export const ListingBones = () => (
  <Card className="mb-3">
    <Bone className="aspect-[8/5] w-full" />
    <View className="gap-3 p-4">
      <Bone className="h-5 w-2/5 rounded-tag" />
      <Bone className="h-3.5 w-3/5 rounded-tag" />
      <Bone className="h-3.5 w-1/2 rounded-tag" />
    </View>
  </Card>
)
