import type { Point } from '@whiskerhood/shared'
import { View } from 'react-native'
import { useHasMap } from '../../hooks/use-place'
import { circleAround, pinMarker } from './markers'
import { ThemedMap } from './ThemedMap'

const STREETS_KM = 0.3

interface Props {
  point: Point
  /** Draws a circle of this radius around the snapped point, in place of the pin. */
  circleKm?: number
  /** Shows the pin inside the circle too, to the one who placed it. */
  hasPin?: boolean
}

/** A small map that does not move, so that the page around it scrolls. */
export function MapPreview({ point, circleKm, hasPin = !circleKm }: Props) {
  const circle = circleAround(point, circleKm)
  const { lat, lng, radiusKm } = circle ?? { ...point, radiusKm: STREETS_KM }
  if (!useHasMap()) return null
  return (
    <View aria-hidden className="pointer-events-none h-32 bg-tint">
      <ThemedMap
        key={[lat, lng, radiusKm].join()}
        startsAt={{ lat, lng, radiusKm: radiusKm * (hasPin ? 1.7 : 1.2) }}
        circle={circle}
        markers={hasPin ? [pinMarker(point)] : []}
      />
    </View>
  )
}
