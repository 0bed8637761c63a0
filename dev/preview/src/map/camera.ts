import type { Viewport } from '@whiskerhood/mobile/src/device/map'
import { KM_PER_DEGREE, toRadians, wrapLongitude, type Area, type Point } from '@whiskerhood/shared'

export type Pair = [x: number, y: number]

export interface Size {
  width: number
  height: number
}

/** Looks at `x`, `y` in a Mercator world that is one unit wide, and draws it `scale` pixels wide. */
export interface Camera extends Size {
  x: number
  y: number
  scale: number
}

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value))
const limitScale = (scale: number) => clamp(scale, 2 ** 10, 2 ** 27)

export const toWorld = ({ lat, lng }: Point): Pair => [
  lng / 360,
  -Math.asinh(Math.tan(toRadians(clamp(lat, -85, 85)))) / (2 * Math.PI),
]

export const pixelsPerKm = (scale: number, { lat }: Point) =>
  scale / (360 * KM_PER_DEGREE * Math.cos(toRadians(lat)))

export function cameraOver(area: Area, { width, height }: Size): Camera {
  const [x, y] = toWorld(area)
  const scale = Math.min(width, height) / (2 * area.radiusKm * pixelsPerKm(1, area))
  return { x, y, width, height, scale: limitScale(scale) }
}

export const worldToScreen = (camera: Camera, [x, y]: Pair): Pair => [
  (x - camera.x) * camera.scale + camera.width / 2,
  (y - camera.y) * camera.scale + camera.height / 2,
]

/** The world repeats sideways, and this finds the copy of the point nearest to the middle. */
export function toScreen(camera: Camera, point: Point): Pair {
  const [x, y] = toWorld(point)
  return worldToScreen(camera, [x - Math.round(x - camera.x), y])
}

export function pointAt({ x, y, scale, width, height }: Camera, [left, top]: Pair): Point {
  const north = -(y + (top - height / 2) / scale) * 2 * Math.PI
  return {
    lat: Math.atan(Math.sinh(north)) / toRadians(1),
    lng: wrapLongitude((x + (left - width / 2) / scale) * 360),
  }
}

export const pan = (camera: Camera, [right, down]: Pair): Camera => ({
  ...camera,
  x: camera.x - right / camera.scale,
  y: clamp(camera.y - down / camera.scale, -0.5, 0.5),
})

export const zoom = (camera: Camera, factor: number): Camera => ({
  ...camera,
  scale: limitScale(camera.scale * factor),
})

export const viewportOf = (camera: Camera): Viewport => ({
  ...pointAt(camera, [camera.width / 2, camera.height / 2]),
  latSpan: pointAt(camera, [0, 0]).lat - pointAt(camera, [0, camera.height]).lat,
  lngSpan: (camera.width / camera.scale) * 360,
})
