import { listingFacts } from '@whiskerhood/shared'
import { View } from 'react-native'
import type { ShownListing } from '../../../hooks/api/use-listings'
import { useLanguage } from '../../../hooks/use-language'
import { Text } from '../../ui/Text'

export function FactTiles({ listing }: { listing: ShownListing }) {
  const facts = listingFacts(listing, useLanguage())
  if (facts.length === 0) return null
  return (
    <View className="flex-row flex-wrap gap-2">
      {facts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          className="min-w-[22%] max-w-full grow gap-0.5 rounded-control bg-tint px-2.5 py-2"
        >
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="smallStrong">{value}</Text>
        </View>
      ))}
    </View>
  )
}
