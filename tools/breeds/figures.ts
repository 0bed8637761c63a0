import {
  breedModelClasses,
  judgeBreedScores,
  rankBreedScores,
  type BreedModelClass,
} from '@whiskerhood/shared'

export interface ScoredPhoto {
  label: BreedModelClass
  scores: number[]
}

/** The mean of a measure or the share of a condition, and null without photos. */
function average(photos: ScoredPhoto[], measure: (photo: ScoredPhoto) => number | boolean) {
  const total = photos.reduce((sum, photo) => sum + Number(measure(photo)), 0)
  return photos.length > 0 ? Number((total / photos.length).toFixed(4)) : null
}

const rankOfLabel = ({ label, scores }: ScoredPhoto) =>
  rankBreedScores(scores).findIndex(({ breed }) => breed === label)
const isFirst = (photo: ScoredPhoto) => rankOfLabel(photo) === 0
const isInThree = (photo: ScoredPhoto) => rankOfLabel(photo) < 3
const isRefused = ({ scores }: ScoredPhoto) => judgeBreedScores(scores).kind !== 'match'
const confidence = ({ scores }: ScoredPhoto) => Math.max(...scores)

const labelled = (photos: ScoredPhoto[], name: BreedModelClass) =>
  photos.filter(({ label }) => label === name)

export function headlineFigures(photos: ScoredPhoto[]) {
  const pedigree = photos.filter(({ label }) => label !== 'domestic' && label !== 'not_a_cat')
  return {
    breedTop1: average(pedigree, isFirst),
    breedTop3: average(pedigree, isInThree),
    domesticRecall: average(labelled(photos, 'domestic'), cat => isFirst(cat) && !isRefused(cat)),
    notACatRefused: average(labelled(photos, 'not_a_cat'), isRefused),
  }
}

export const figuresByClass = (photos: ScoredPhoto[]) =>
  breedModelClasses.map(name => {
    const group = labelled(photos, name)
    return {
      class: name,
      photos: group.length,
      first: average(group, isFirst),
      inThree: average(group, isInThree),
      refused: average(group, isRefused),
    }
  })

const CONFIDENCE_FLOORS = [0.4, 0.6, 0.8, 0.95]

/** Sets the percentages that the app would show beside how often those answers are right. */
export function figuresByConfidence(photos: ScoredPhoto[]) {
  const floorOf = (photo: ScoredPhoto) =>
    CONFIDENCE_FLOORS.findLast(floor => floor <= confidence(photo))
  return CONFIDENCE_FLOORS.map(from => {
    const group = photos.filter(photo => !isRefused(photo) && floorOf(photo) === from)
    return {
      from,
      answers: group.length,
      shown: average(group, confidence),
      right: average(group, isFirst),
    }
  })
}
