import type { Point } from '@whiskerhood/shared'
import { useEffect, useState } from 'react'
import { Marker, type LatLng } from 'react-native-maps'
import type { MapMarker } from '../src/device/map'

const DRAWING_MS = 600

const anchors = { centre: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } }

export const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng })

export function GoogleMarker({ point, label, view, anchor, onPress }: Omit<MapMarker, 'key'>) {
  // A tracked view is copied at every frame, and one that is never tracked can stay blank.
  const [isDrawing, setIsDrawing] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawing(false), DRAWING_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <Marker
      coordinate={toLatLng(point)}
      anchor={anchors[anchor]}
      accessibilityLabel={label}
      tracksViewChanges={isDrawing}
      stopPropagation
      onPress={() => onPress?.()}
    >
      {view}
    </Marker>
  )
}
