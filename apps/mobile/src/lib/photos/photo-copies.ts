import type { Photo } from '@whiskerhood/shared'
import type { PhotoFiles } from '../../device/photo-files'
import type { Shelf } from '../storage'

interface Options {
  /** Has a key for each photo whose copy is complete. */
  shelf: Shelf<true>
  files: PhotoFiles
  authHeaders: Record<string, string>
}

const fileNameOf = (id: string) => `copy-${id}.jpg`

export type PhotoCopies = Awaited<ReturnType<typeof openPhotoCopies>>

/** Thumbnails that must show offline. The image cache holds only what was seen, and gets cleared. */
export async function openPhotoCopies({ shelf, files, authHeaders }: Options) {
  const copied = new Set(Object.keys(await shelf.all()))

  async function add({ id, thumbUrl, restricted }: Photo): Promise<void> {
    try {
      await files.download(thumbUrl, restricted ? authHeaders : {}, fileNameOf(id))
      await shelf.set(id, true)
      copied.add(id)
    } catch {
      // Android leaves half a file behind. The next call tries again.
      files.remove(fileNameOf(id))
    }
  }

  async function remove(id: string): Promise<void> {
    copied.delete(id)
    files.remove(fileNameOf(id))
    await shelf.remove(id)
  }

  return {
    uriOf: ({ id }: Photo) => (copied.has(id) ? files.uriOf(fileNameOf(id)) : undefined),

    async keepOnly(photos: Photo[]): Promise<void> {
      const unwanted = [...copied].filter(id => !photos.some(photo => photo.id === id))
      await Promise.all(unwanted.map(remove))
      for (const photo of photos) if (!copied.has(photo.id)) await add(photo)
    },

    removeAllFiles(): void {
      for (const id of copied) files.remove(fileNameOf(id))
    },
  }
}
