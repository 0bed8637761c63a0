import { judgeBreedScores, type BreedVerdict } from '@whiskerhood/shared'
import { ImageManipulator } from 'expo-image-manipulator'
import type { BreedModel } from '../../device/breed-model'
import type { Device } from '../../device/device'
import { openPicture } from './open-picture'
import { scorePicture } from './score-picture'

let loading: Promise<BreedModel> | undefined

/** The model loads on first use and stays. A load that failed is tried again at the next. */
export function prepareModel(device: Device): Promise<BreedModel> {
  if (!loading) {
    loading = device.loadBreedModel()
    loading.catch(() => (loading = undefined))
  }
  return loading
}

export async function detectBreed(device: Device, uri: string): Promise<BreedVerdict> {
  const model = await prepareModel(device)
  const context = ImageManipulator.manipulate(uri)
  try {
    return judgeBreedScores(await scorePicture(model, await openPicture(context)))
  } finally {
    context.release()
  }
}
