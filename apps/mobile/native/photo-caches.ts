import { Directory, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { getPendingResultAsync } from 'expo-image-picker'

/** Those of three Expo modules and, on Android, of the viewer. None has a call that clears it. */
const FOLDERS = ['Camera', 'ImageManipulator', 'ImagePicker', 'image_cache']

export async function clearPhotoCaches(): Promise<void> {
  // Asking for an interrupted pick forgets it, so the next account is not offered it.
  await Promise.allSettled([
    getPendingResultAsync(),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ])
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name)
    if (folder.exists) folder.delete()
  }
}
