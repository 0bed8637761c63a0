import { ApiError, MAX_PHOTO_SIDE } from '@whiskerhood/shared'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

/** Saving these as JPEG would turn their clear parts black. The server puts them on white. */
const MAY_BE_TRANSPARENT = /png|gif|webp|avif/

/** Makes a picked or captured file, HEIC included, small enough and plain enough to upload. */
export async function convertPhoto({ uri, mimeType = '' }: { uri: string; mimeType?: string }) {
  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG
  const context = ImageManipulator.manipulate(uri)
  try {
    // Only the decoded image knows its upright size.
    let image = await context.renderAsync()
    if (Math.max(image.width, image.height) > MAX_PHOTO_SIDE) {
      const longerSide = image.width > image.height ? 'width' : 'height'
      image.release()
      image = await context.resize({ [longerSide]: MAX_PHOTO_SIDE }).renderAsync()
    }
    const saved = await image.saveAsync({ format, compress: 0.85 })
    image.release()
    return { uri: saved.uri, width: saved.width, height: saved.height, format }
  } catch (cause) {
    throw new ApiError('photo_unreadable', { cause })
  } finally {
    context.release()
  }
}
