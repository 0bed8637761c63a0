import type { Picture } from '@whiskerhood/mobile/src/lib/breeds/score-picture'
import sharp, { type Sharp } from 'sharp'

/** Runs a pipeline and starts another from its pixels, as sharp resizes only once in each. */
async function settle(pipeline: Sharp): Promise<Sharp> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true })
  return sharp(data, { raw: info })
}

export async function openWithSharp(photo: string | Buffer): Promise<Picture> {
  const upright = sharp(photo, { autoOrient: true }).flatten()
  const { autoOrient: size } = await upright.metadata()
  return {
    ...size,
    async toJpeg({ crop: { left, top, side }, steps }) {
      let square = upright.clone().extract({ left, top, width: side, height: side })
      for (const step of steps) square = await settle(square.resize(step, step))
      return square.jpeg({ quality: 100 }).toBuffer()
    },
  }
}
