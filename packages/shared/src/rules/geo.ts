export interface Point {
  lat: number
  lng: number
}

/** Everywhere within `radiusKm` of a point. */
export interface Area extends Point {
  radiusKm: number
}

export const radiiKm = [5, 10, 25, 50] as const

export type RadiusKm = (typeof radiiKm)[number]

/** A true point is never further than this from its snapped one. */
export const GRID_KM = 0.5

const EARTH_RADIUS_KM = 6371

export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180

const GRID_ROWS = 40_000

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180

/** The same meridian, from -180 up to but not including 180. */
export const wrapLongitude = (lng: number) => lng - 360 * Math.floor((lng + 180) / 360)

/** As any map app takes it, to about a metre. */
export const describePoint = ({ lat, lng }: Point) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`

/** The great-circle distance. */
export function distanceKm(from: Point, to: Point): number {
  const haversine = (degrees: number) => Math.sin(toRadians(degrees) / 2) ** 2
  const narrowing = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat))
  const angle = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng)
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, angle)))
}

/** Cuts the degrees from `-limit` to `limit` into equal cells, and finds the middle of one. */
function middleOfCell(degrees: number, limit: number, cells: number): number {
  const width = (2 * limit) / cells
  const cell = Math.max(0, Math.min(cells - 1, Math.floor((degrees + limit) / width)))
  // Adding zero turns -0 into 0.
  return Number(((cell + 0.5) * width - limit).toFixed(5)) + 0
}

/**
 * The middle of the point's cell in one fixed grid. Rows have fewer cells towards the poles, so
 * that a cell is about 500 m each way at every latitude.
 */
export function snapToGrid(point: Point): Point {
  const lat = middleOfCell(point.lat, 90, GRID_ROWS)
  const rowKm = 360 * KM_PER_DEGREE * Math.cos(toRadians(lat))
  return { lat, lng: middleOfCell(wrapLongitude(point.lng), 180, Math.ceil(rowKm / GRID_KM)) }
}
