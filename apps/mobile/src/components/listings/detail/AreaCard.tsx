import { GRID_KM } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ShownListing } from '../../../hooks/api/use-listings'
import { useFormat } from '../../../hooks/use-format'
import { useDistanceTo } from '../../../hooks/use-place'
import { MapPreview } from '../../places/MapPreview'
import { Card } from '../../ui/Card'
import { Text } from '../../ui/Text'

export function AreaCard({ listing }: { listing: ShownListing }) {
  const { t } = useTranslation()
  const format = useFormat()
  const distance = useDistanceTo()(listing)
  const { kind, areaLabel, lastSeenOn, lat, lng } = listing

  return (
    <Card>
      <MapPreview point={{ lat, lng }} circleKm={GRID_KM} />
      <View className="gap-0.5 px-3.5 py-3">
        <Text variant="smallStrong">
          {t(`listings.where.${kind}`, { area: areaLabel })}
          {distance && ` · ${distance}`}
        </Text>
        <Text variant="caption" color="muted">
          {lastSeenOn && `${format.day(lastSeenOn)} · `}
          {t('listings.approximate')}
        </Text>
      </View>
    </Card>
  )
}
