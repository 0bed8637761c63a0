import { frameForBreedModel, type Framing } from '@whiskerhood/shared'
import { decode } from 'jpeg-js'
import type { BreedModel } from '../../device/breed-model'

/** An upright photo that an imaging library holds, so that its pixels stay out of JavaScript. */
export interface Picture {
  width: number
  height: number
  toJpeg(framing: Framing): Promise<Uint8Array>
}

export async function scorePicture(model: BreedModel, picture: Picture): Promise<number[]> {
  const square = await picture.toJpeg(frameForBreedModel(picture))
  const { data } = decode(square, { useTArray: true, formatAsRGBA: false })
  return model.score(new Uint8Array(data))
}
