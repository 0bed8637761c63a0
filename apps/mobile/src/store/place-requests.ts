import type { Area, Point } from '@whiskerhood/shared'
import { create } from 'zustand'
import type { City } from '../lib/places/city-list'

export interface PinRequest {
  pin: Point | null
  startsAt: Area
  /** Draws a circle of this radius around the pin's snapped point. */
  circleKm?: number
  onPick: (pin: Point) => void
}

interface PlaceRequests {
  city?: { onPick: (city: City) => void }
  pin?: PinRequest
}

/** Who is waiting for the city or the pin screen. A route's parameters cannot hold a function. */
export const usePlaceRequests = create<PlaceRequests>(() => ({}))
