import { GRID_KM, type Point } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { MapProps } from '../../device/map'
import type { ShownSighting } from '../../hooks/api/use-sightings'
import { useHasMap } from '../../hooks/use-place'
import { areaAround } from '../../lib/places/clusters'
import { circleAround, discMarker } from '../places/markers'
import { ThemedMap } from '../places/ThemedMap'

interface Props extends Pick<MapProps, 'ref'> {
  lastSeen: Point
  sightings: ShownSighting[]
  selectedId?: string
  onSelect: (sighting: ShownSighting) => void
}

/** Where the cat went missing, and each pinned sighting by its number. */
export function SightingsMap({ ref, lastSeen, sightings, selectedId, onSelect }: Props) {
  const { t } = useTranslation()
  if (!useHasMap() || !sightings.some(sighting => sighting.pin)) return null

  const markers = sightings.flatMap(sighting => {
    const { id, pin, number } = sighting
    if (!pin) return []
    return discMarker({
      key: id,
      point: pin,
      label: t('sightings.marker', { number }),
      shows: number,
      isSelected: id === selectedId,
      onPress: () => onSelect(sighting),
    })
  })

  return (
    <View className="h-1/3 border-b border-divider bg-tint">
      <ThemedMap
        // A new sighting may lie outside the view.
        key={markers.length}
        ref={ref}
        startsAt={areaAround([lastSeen, ...markers.map(marker => marker.point)], GRID_KM * 1.5)}
        circle={circleAround(lastSeen, GRID_KM)}
        markers={markers}
      />
    </View>
  )
}
