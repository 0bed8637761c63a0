import fc from 'fast-check'
import { wrapLongitude, type Point } from '../../src'

/** Spread evenly: `fc.double` would crowd around zero. */
const between = (min: number, max: number) =>
  fc.integer({ min: min * 1e7, max: max * 1e7 }).map(value => value / 1e7)

const nearEither = (edge: number, reach: number) =>
  fc.tuple(fc.constantFrom(-1, 1), between(0, reach)).map(([side, gap]) => side * (edge - gap))

/** Anywhere on Earth, and often at or beside a pole or the date line. */
export const anyPoint: fc.Arbitrary<Point> = fc.record({
  lat: fc.oneof(between(-90, 90), nearEither(90, 0.02), nearEither(90, 0)),
  lng: fc.oneof(between(-180, 180), nearEither(180, 0.02), nearEither(180, 0)),
})

/** Up to half a degree away, carrying on over a pole or the date line. */
export const pointAround = (centre: Point): fc.Arbitrary<Point> =>
  fc.tuple(between(-0.5, 0.5), between(-0.5, 0.5)).map(([north, east]) => {
    const lat = centre.lat + north
    return Math.abs(lat) > 90
      ? { lat: Math.sign(lat) * 180 - lat, lng: wrapLongitude(centre.lng + east + 180) }
      : { lat, lng: wrapLongitude(centre.lng + east) }
  })
