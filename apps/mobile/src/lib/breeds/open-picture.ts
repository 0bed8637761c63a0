import { ApiError } from '@whiskerhood/shared'
import { SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator'
import type { Picture } from './score-picture'

export async function openPicture(context: ImageManipulatorContext): Promise<Picture> {
  // Only the decoded image knows its upright size.
  const whole = await context.renderAsync().catch((cause: unknown) => {
    throw new ApiError('photo_unreadable', { cause })
  })
  const size = { width: whole.width, height: whole.height }
  whole.release()

  return {
    ...size,
    async toJpeg({ crop: { left, top, side }, steps }) {
      context.crop({ originX: left, originY: top, width: side, height: side })
      for (const step of steps) context.resize({ width: step, height: step })
      const square = await context.renderAsync()
      const { base64 = '' } = await square
        .saveAsync({ format: SaveFormat.JPEG, compress: 1, base64: true })
        .finally(() => square.release())
      return Uint8Array.from(atob(base64), byte => byte.charCodeAt(0))
    },
  }
}
