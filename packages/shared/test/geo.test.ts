import fc from 'fast-check'
import { expect, it } from 'vitest'
import { areaInput, distanceKm, issuesIn, pinField, pointInput, snapToGrid } from '../src'
import { anyPoint } from './support/points'

const seeded = { seed: 2027, numRuns: 3000 }

it('snaps to a valid point within 500 m, and snapping again changes nothing', () => {
  fc.assert(
    fc.property(anyPoint, point => {
      const snapped = snapToGrid(point)
      expect(distanceKm(point, snapped)).toBeLessThan(0.5)
      expect(pointInput.parse(snapped)).toEqual(snapped)
      expect(snapToGrid(snapped)).toEqual(snapped)
    }),
    seeded
  )
})

it.each([0, 51.45, -70, 85])('keeps cells about 500 m wide at latitude %d', lat => {
  const cells = Array.from({ length: 400 }, (_, step) => snapToGrid({ lat, lng: step / 2000 }))
  const neighbour = cells.find(cell => cell.lng !== cells[0].lng)
  expect(distanceKm(cells[0], neighbour)).toBeCloseTo(0.5, 2)
})

it('measures along the ground, over the date line and the poles too', () => {
  const [london, newYork] = [
    { lat: 51.5074, lng: -0.1278 },
    { lat: 40.7128, lng: -74.006 },
  ]
  expect(distanceKm(london, newYork)).toBeCloseTo(5570, 0)
  expect(distanceKm({ lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.99 })).toBeCloseTo(2.13)
  expect(distanceKm({ lat: 89.99, lng: 0 }, { lat: 89.99, lng: 180 })).toBeCloseTo(2.22)
  expect(distanceKm({ lat: 10, lng: 20 }, { lat: -10, lng: -160 })).toBeCloseTo(20_015, 0)
})

it('reads an area from a query, and takes no blank for the equator', () => {
  const area = { lat: '51.45', lng: '-2.6', radiusKm: '10' }
  expect(areaInput.parse(area)).toEqual({ lat: 51.45, lng: -2.6, radiusKm: 10 })
  for (const wrong of [{ lat: '' }, { lat: null }, { lat: 91 }, { lng: 'west' }, { radiusKm: 7 }]) {
    expect(areaInput.safeParse({ ...area, ...wrong }).success).toBe(false)
  }
})

it.each([null, { lat: 95, lng: 0 }])('explains a pin of %j at the pin', pin => {
  const { error } = pinField.safeParse(pin, issuesIn('en'))
  expect(error.issues).toMatchObject([{ path: [], message: 'Choose a place on the map.' }])
})
