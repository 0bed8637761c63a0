import { addDays, daysBetween, type Weight } from '@whiskerhood/shared'

const PLOTTED_ENTRIES = 12
const MOST_DAY_LABELS = 4

/** Round distances between the three grid lines. The last spans any two weights. */
const GRAM_STEPS = [50, 100, 250, 500, 1000, 2000, 5000]
const WIDEST_STEP = 7500

type Weighing = Pick<Weight, 'measuredOn' | 'grams'>

/** Where everything stands on the chart: `x` runs from 0 to 1 rightwards, and `y` upwards. */
export function plotWeights(newestFirst: [Weighing, ...Weighing[]]) {
  const [newest] = newestFirst
  const plotted = newestFirst.slice(0, PLOTTED_ENTRIES).reverse()
  const [oldest = newest] = plotted
  const spanInDays = daysBetween(oldest.measuredOn, newest.measuredOn)
  const xOf = (daysIn: number) => (spanInDays === 0 ? 0.5 : daysIn / spanInDays)

  const grams = plotted.map(weight => weight.grams)
  const highest = Math.max(...grams)
  // Always below the highest, or a lone or steady weight would lie on the floor like a zero.
  const lowest = Math.min(...grams, highest - 1)
  const floorFor = (step: number) => Math.floor(lowest / step) * step
  const step = GRAM_STEPS.find(each => floorFor(each) + 2 * each >= highest) ?? WIDEST_STEP
  const floor = floorFor(step)

  const gaps = Math.min(MOST_DAY_LABELS - 1, spanInDays)
  return {
    spanInDays,
    points: plotted.map(weight => ({
      x: xOf(daysBetween(oldest.measuredOn, weight.measuredOn)),
      y: (weight.grams - floor) / (2 * step),
    })),
    gridLines: [0, 1, 2].map(line => ({ y: line / 2, grams: floor + line * step })),
    dayLabels: Array.from({ length: gaps + 1 }, (_, index) => {
      const daysIn = Math.round((index * spanInDays) / Math.max(gaps, 1))
      return { x: xOf(daysIn), day: addDays(oldest.measuredOn, daysIn) }
    }),
  }
}
