import { listingStatusName, listingTitle } from '@whiskerhood/shared'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { PropsWithChildren } from 'react'
import { Pressable, View } from 'react-native'
import { useLanguage } from '../../hooks/use-language'
import type { ShownCard } from '../../lib/listings/card'
import { PhotoImage } from '../photos/PhotoImage'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

interface Props extends PropsWithChildren {
  listing: Omit<ShownCard, 'id'>
  /** By default, its status and area. Empty entries are left out. */
  details?: (string | null | undefined)[]
  onPress: () => void
}

/** A listing's first photo and title in one line. Any children stand at its end. */
export function ListingLine({ listing, details, onPress, children }: Props) {
  const language = useLanguage()
  const parts = details ?? [listingStatusName(listing)[language], listing.areaLabel]
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 p-2 active:opacity-70"
      >
        <View className="h-14 w-14 overflow-hidden rounded-control bg-track">
          {listing.photo && <PhotoImage photo={listing.photo} />}
        </View>
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={1}>
            {listingTitle(listing, language)}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {parts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {!children && <Icon of={ChevronRight} color="muted" />}
      </Pressable>
      {children}
    </View>
  )
}
