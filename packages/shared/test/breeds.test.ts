import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  BREED_MODEL_SIDE,
  breedModelClasses,
  frameForBreedModel,
  judgeBreedScores,
  type BreedModelClass,
} from '../src'

const seeded = { seed: 2027, numRuns: 300 }

/** The named scores, with what is left of 100% spread over the other classes. */
function scoresWith(named: Partial<Record<BreedModelClass, number>>) {
  const given = Object.values(named)
  const left = 1 - given.reduce((sum, score) => sum + score, 0)
  return breedModelClasses.map(
    name => named[name] ?? left / (breedModelClasses.length - given.length)
  )
}

describe('reading the scores', () => {
  it('names the three likeliest breeds, passing over "not a cat"', () => {
    const scores = scoresWith({ birman: 0.15, not_a_cat: 0.2, ragdoll: 0.5, siamese: 0.1 })
    expect(judgeBreedScores(scores)).toEqual({
      kind: 'match',
      best: { breed: 'ragdoll', confidence: 0.5 },
      runnersUp: [
        { breed: 'birman', confidence: 0.15 },
        { breed: 'siamese', confidence: 0.1 },
      ],
    })
  })

  it.each([
    [{ bengal: 0.4 }, 'match'],
    [{ bengal: 0.399 }, 'unsure'],
    [{ not_a_cat: 0.5, bengal: 0.45 }, 'noCat'],
    [{ not_a_cat: 0.399 }, 'unsure'],
  ])('judges %o as %s', (named, kind) => {
    expect(judgeBreedScores(scoresWith(named)).kind).toBe(kind)
  })

  it('refuses the output of another model, or of a broken run', () => {
    expect(() => judgeBreedScores([0.9, 0.1])).toThrow('14 finite scores')
    expect(() => judgeBreedScores(scoresWith({ bengal: NaN }))).toThrow('14 finite scores')
  })
})

describe('framing a photo of any size', () => {
  const length = fc.integer({ min: 1, max: 12_000 })
  const size = fc.record({ width: length, height: length })

  it('crops the largest square, from the centre', () => {
    fc.assert(
      fc.property(size, ({ width, height }) => {
        const { left, top, side } = frameForBreedModel({ width, height }).crop
        expect([width, height]).toContain(side)
        expect(Math.min(left, top)).toBe(0)
        expect([0, 1]).toContain(width - side - 2 * left)
        expect([0, 1]).toContain(height - side - 2 * top)
      }),
      seeded
    )
  })

  it("reaches the model's size, never more than halving at once", () => {
    fc.assert(
      fc.property(size, photo => {
        const { crop, steps } = frameForBreedModel(photo)
        const before = [crop.side, ...steps]
        expect(steps.at(-1)).toBe(BREED_MODEL_SIDE)
        expect(steps.filter((side, index) => side * 2 < before[index])).toEqual([])
      }),
      seeded
    )
  })
})
