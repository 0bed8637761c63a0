import type { Area, Point } from '@whiskerhood/shared'
import type { ReactElement, Ref } from 'react'

/** The middle of what a map shows, and how many degrees it covers each way. */
export interface Viewport extends Point {
  latSpan: number
  lngSpan: number
}

export interface MapMarker {
  /** A phone draws a marker into a picture, so the key must change whenever its look does. */
  key: string
  point: Point
  label: string
  view: ReactElement
  /** The part of the view that lies on the point. */
  anchor: 'centre' | 'bottom'
  onPress?: () => void
}

export interface MapHandle {
  show(area: Area): void
}

/** A map that fills its parent. */
export interface MapProps {
  ref?: Ref<MapHandle>
  startsAt: Area
  scheme: 'light' | 'dark'
  markers?: MapMarker[]
  circle?: Area
  /** The circle's colour, as six hex digits. */
  tint: string
  onPress?: (point: Point) => void
  /** Called once it is first drawn, and whenever it comes to rest. */
  onSettle?: (viewport: Viewport) => void
}
