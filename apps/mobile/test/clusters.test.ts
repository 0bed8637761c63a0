import { distanceKm } from '@whiskerhood/shared'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { pointAround } from '../../../packages/shared/test/support/points'
import { areaAround, indexClusters } from '../src/lib/places/clusters'

const bristol = { lat: 51.45, lng: -2.6 }
const dateLine = { lat: -16.8, lng: 179.99 }
const viewOf = (centre: typeof bristol, span: number) => ({
  ...centre,
  latSpan: span,
  lngSpan: span,
})

it.each([bristol, dateLine])('puts each item around %j in exactly one marker', centre => {
  const anyItems = fc.array(pointAround(centre), { minLength: 1, maxLength: 60, size: 'max' })
  fc.assert(
    fc.property(anyItems, fc.integer({ min: 1, max: 60 }), (items, span) => {
      const held = indexClusters(items)(viewOf(centre, span), 390).flatMap(each => each.items)
      expect(held).toHaveLength(items.length)
      expect(new Set(held).size).toBe(items.length)

      const area = areaAround(items)
      expect(items.every(item => distanceKm(area, item) <= area.radiusKm)).toBe(true)
      expect(area.radiusKm).toBeLessThan(120)
    }),
    { seed: 2027, numRuns: 100 }
  )
})

it('parts neighbours on zooming in, and never items on one spot', () => {
  const clustersIn = indexClusters([bristol, bristol, { lat: 51.45, lng: -2.593 }])
  const seen = (span: number) =>
    clustersIn(viewOf(bristol, span), 390).map(({ items, canSplit }) => [items.length, canSplit])

  expect(seen(1)).toEqual([[3, true]])
  expect(seen(0.02).sort()).toEqual([
    [1, false],
    [2, false],
  ])
  expect(seen(0.0002)).toEqual([[2, false]])
})
