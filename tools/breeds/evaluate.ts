import { scorePicture } from '@whiskerhood/mobile/src/lib/breeds/score-picture'
import { breedModelClasses } from '@whiskerhood/shared'
import { figuresByClass, figuresByConfidence, headlineFigures, type ScoredPhoto } from './figures'
import { listLabelledPhotos } from './labelled-photos'
import { loadBundledModel } from './node-model'
import { openWithSharp } from './sharp-picture'

const [folder] = process.argv.slice(2)
const photos = folder ? listLabelledPhotos(folder) : []
if (photos.length === 0) {
  console.error('Usage: npm run eval:breeds -- FOLDER')
  console.error(`FOLDER must hold photos in subfolders named ${breedModelClasses.join(', ')}.`)
  process.exit(1)
}

const model = await loadBundledModel()
const scored: ScoredPhoto[] = []
console.log(`Scoring ${photos.length} photos…`)
for (const { label, path } of photos) {
  try {
    scored.push({ label, scores: await scorePicture(model, await openWithSharp(path)) })
  } catch (cause) {
    throw new Error(`Could not score ${path}.`, { cause })
  }
}

console.table(figuresByClass(scored))
console.table(figuresByConfidence(scored))
console.log(JSON.stringify(headlineFigures(scored)))
