import { addDays } from '@whiskerhood/shared'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { plotWeights } from '../src/lib/cats/weight-chart'

const weighing = fc.record({
  measuredOn: fc.nat(900).map(days => addDays('2024-01-01', days)),
  grams: fc.integer({ min: 100, max: 15_000 }),
})

it('puts a first weight in the middle of the chart', () => {
  const { points } = plotWeights([{ measuredOn: '2027-01-08', grams: 4200 }])
  expect(points).toEqual([{ x: 0.5, y: 0.5 }])
})

it('plots the last twelve weights inside the chart, each at the height that its scale reads', () => {
  fc.assert(
    fc.property(fc.array(weighing, { minLength: 1, maxLength: 20, size: 'max' }), weights => {
      weights.sort((a, b) => b.measuredOn.localeCompare(a.measuredOn))
      const { points, gridLines } = plotWeights(weights)
      const [bottom, , top] = gridLines.map(line => line.grams)

      const readings = points.map(({ y }) => Math.round(bottom + y * (top - bottom)))
      expect(readings.reverse()).toEqual(weights.slice(0, 12).map(({ grams }) => grams))
      expect(points.flatMap(({ x, y }) => [x, y]).filter(at => !(at >= 0 && at <= 1))).toEqual([])
    }),
    { seed: 2027 }
  )
})
