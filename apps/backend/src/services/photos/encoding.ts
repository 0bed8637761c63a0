import { ApiError, MAX_PHOTO_SIDE } from '@whiskerhood/shared'
import { encode as encodeBlurhash } from 'blurhash'
import pLimit from 'p-limit'
import sharp from 'sharp'
import type { PhotoSize } from './files'

const MAX_PIXELS = 64_000_000
const THUMB_SIDE = 800

/** AVIF is read as `heif`. Formats outside this list, such as SVG, are not photos. */
const ACCEPTED_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif', 'gif'])

// Decoding takes far more memory than anything else here, so a burst of uploads forms a queue.
sharp.concurrency(1)
sharp.cache(false)
const inTurn = pLimit(2)

interface EncodedPhoto {
  files: Record<PhotoSize, Buffer>
  width: number
  height: number
  blurhash: string
}

function refuseAsUnreadable(cause: unknown): never {
  throw new ApiError('photo_unreadable', { cause })
}

/** Reads the header alone, so a refusal costs no decoding and waits in no queue. */
async function checkHeader(path: string): Promise<void> {
  const { format, compression, width, height } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsUnreadable)
  if (!ACCEPTED_FORMATS.has(format)) throw new ApiError('photo_unreadable')
  if (compression === 'hevc') throw new ApiError('photo_heic')
  if (width * height > MAX_PIXELS) throw new ApiError('photo_too_many_pixels')
}

const within = (side: number) =>
  ({ width: side, height: side, fit: 'inside', withoutEnlargement: true }) as const

async function reencode(path: string): Promise<EncodedPhoto> {
  // Cameras write small faults that every viewer ignores, so only real damage is refused.
  const { data, info } = await sharp(path, { autoOrient: true, failOn: 'error' })
    .resize(within(MAX_PHOTO_SIDE))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsUnreadable)

  const { width, height, channels } = info
  const pixels = () => sharp(data, { raw: { width, height, channels } })
  const sketch = await pixels().resize(16, 16, { fit: 'fill' }).ensureAlpha().raw().toBuffer()
  return {
    files: {
      display: await pixels().jpeg({ quality: 82 }).toBuffer(),
      thumb: await pixels().resize(within(THUMB_SIDE)).jpeg({ quality: 70 }).toBuffer(),
    },
    width,
    height,
    blurhash: encodeBlurhash(new Uint8ClampedArray(sketch), 16, 16, 3, 3),
  }
}

/** Makes new JPEGs from a file's bare pixels: upright, sRGB, on white and with no metadata. */
export async function encodePhoto(path: string): Promise<EncodedPhoto> {
  await checkHeader(path)
  return inTurn(reencode, path)
}
