import { listingTitle } from '@whiskerhood/shared'
import type { PropsWithChildren, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import type { ShownListing } from '../../../hooks/api/use-listings'
import { useLanguage } from '../../../hooks/use-language'
import { viewPhotos } from '../../../store/overlays'
import { PhotoCarousel } from '../../photos/PhotoCarousel'
import { HiddenTag } from '../../ui/HiddenTag'
import { LinkedText } from '../../ui/LinkedText'
import { Text } from '../../ui/Text'
import { SaveButton } from '../SaveButton'
import { StatusTag } from '../StatusTag'
import { AreaCard } from './AreaCard'
import { FactTiles } from './FactTiles'

interface Props extends PropsWithChildren {
  listing: ShownListing
  /** Stands under the title. */
  notice: ReactNode
}

/** What a listing says, whether or not it has been published yet. The children follow it. */
export function ListingBody({ listing, notice, children }: Props) {
  const { photos, description, hidden } = listing
  const title = listingTitle(listing, useLanguage())
  return (
    <ScrollView>
      <PhotoCarousel photos={photos} size="display" onPress={index => viewPhotos(photos, index)} />
      <View className="gap-3 px-4 pb-6 pt-3">
        <View className="flex-row">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
            <Text role="heading" aria-level={2} variant="section" className="shrink">
              {title}
            </Text>
            <StatusTag listing={listing} />
          </View>
          <SaveButton listing={listing} className="-my-1.5 -mr-3" />
        </View>
        {hidden && <HiddenTag />}
        {notice}
        <FactTiles listing={listing} />
        <LinkedText text={description} />
        <AreaCard listing={listing} />
        {children}
      </View>
    </ScrollView>
  )
}
