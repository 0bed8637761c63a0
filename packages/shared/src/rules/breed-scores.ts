import { breeds, type Breed } from './breeds'

/** What the model scores, in the order of its output. */
export const breedModelClasses = [...breeds, 'not_a_cat'] as const

export type BreedModelClass = (typeof breedModelClasses)[number]

const MIN_CONFIDENCE = 0.4

export interface Likeness<Class = Breed> {
  breed: Class
  /** From 0 to 1. Calibrated: of the answers given at 0.7, about seven in ten are right. */
  confidence: number
}

export type BreedVerdict =
  { kind: 'match'; best: Likeness; runnersUp: Likeness[] } | { kind: 'unsure' } | { kind: 'noCat' }

/** Every class, the likeliest first. */
export function rankBreedScores(scores: readonly number[]): Likeness<BreedModelClass>[] {
  if (scores.length !== breedModelClasses.length || !scores.every(Number.isFinite)) {
    throw new Error(`The breed model must give ${breedModelClasses.length} finite scores.`)
  }
  return breedModelClasses
    .map((breed, index) => ({ breed, confidence: scores[index] ?? 0 }))
    .sort((a, b) => b.confidence - a.confidence)
}

const isCat = (likeness: Likeness<BreedModelClass>): likeness is Likeness =>
  likeness.breed !== 'not_a_cat'

export function judgeBreedScores(scores: readonly number[]): BreedVerdict {
  const [best, ...others] = rankBreedScores(scores)
  if (!best || best.confidence < MIN_CONFIDENCE) return { kind: 'unsure' }
  if (!isCat(best)) return { kind: 'noCat' }
  return { kind: 'match', best, runnersUp: others.filter(isCat).slice(0, 2) }
}
