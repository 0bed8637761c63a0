import type { Day } from './days'

export const MIN_GRAMS = 100
export const MAX_GRAMS = 15_000

/** Kilograms with a point or a comma, down to the gram, and perhaps the unit after them. */
const TYPED_KILOGRAMS = /^(?=[.,]?\d)(\d*)(?:[.,](\d{0,3}))?\s*(?:kgs?|kilos?)?$/i

/** The whole grams that a person means by "4.5", "4,5" or "4.5 kg". */
export function readKilograms(typed: string): number | undefined {
  const match = TYPED_KILOGRAMS.exec(typed.normalize('NFKC').trim())
  if (!match) return undefined
  const [, whole, fraction = ''] = match
  return Number(whole) * 1000 + Number(fraction.padEnd(3, '0'))
}

/** What a weight on `day` is compared with: the latest of `newestFirst` up to that day. */
export const weightBefore = <Weight extends { measuredOn: Day }>(day: Day, newestFirst: Weight[]) =>
  newestFirst.find(weight => weight.measuredOn <= day)

/** More than 20%. In whole numbers, because 3.6 / 3.0 - 1 is not 0.2 in floating point. */
export const isBigWeightChange = (previousGrams: number, grams: number) =>
  Math.abs(grams - previousGrams) * 5 > previousGrams
