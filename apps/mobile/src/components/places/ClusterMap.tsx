import type { Area, Point } from '@whiskerhood/shared'
import type { LucideIcon } from 'lucide-react-native'
import Cat from 'lucide-react-native/icons/cat'
import { useMemo, useState, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import type { MapHandle, Viewport } from '../../device/map'
import { areaAround, indexClusters, type Cluster } from '../../lib/places/clusters'
import { discMarker } from './markers'
import { ThemedMap } from './ThemedMap'

interface Props<Item> extends PropsWithChildren {
  area: Area
  items: readonly Item[]
  /** What a screen reader says of a marker that holds one item. */
  labelOf: (item: Item) => string
  icon?: LucideIcon
  selectedIds?: readonly string[]
  /** Gets every item at the tapped spot, or none for a tap elsewhere. */
  onSelect: (items: Item[]) => void
}

/** A map of an area that fills its parent. Its children lie over its lower edge. */
export function ClusterMap<Item extends Point & { id: string }>(props: Props<Item>) {
  const { area, items, labelOf, icon = Cat, selectedIds, onSelect, children } = props
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  const [map, setMap] = useState<MapHandle | null>(null)
  const [viewport, setViewport] = useState<Viewport>()
  const clustersIn = useMemo(() => indexClusters(items), [items])

  function markerOf({ items: held, canSplit, ...point }: Cluster<Item>) {
    const count = held.length
    return discMarker({
      key: held[0].id,
      point,
      label: count > 1 ? t('places.cluster', { count }) : labelOf(held[0]),
      shows: count > 1 ? count : icon,
      isSelected: held.some(item => selectedIds?.includes(item.id)),
      onPress: () => (canSplit ? map?.show(areaAround(held)) : onSelect(held)),
    })
  }

  return (
    <View className="flex-1 bg-tint">
      <ThemedMap
        key={[area.lat, area.lng, area.radiusKm].join()}
        ref={setMap}
        startsAt={area}
        markers={viewport && clustersIn(viewport, width).map(markerOf)}
        onPress={() => onSelect([])}
        onSettle={setViewport}
      />
      {/* Google's logo, in the corner below, must stay in view. */}
      <View className="absolute inset-x-0 bottom-6">{children}</View>
    </View>
  )
}
