import { access, constants, mkdir, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'

export const photoSizes = ['display', 'thumb'] as const

export type PhotoSize = (typeof photoSizes)[number]

/** From the photo folder. Subfolders by the id's start keep any one of them small. */
export const photoFileName = (id: string, size: PhotoSize) =>
  join(id.slice(0, 2), `${id}-${size}.jpg`)

export async function preparePhotoFolder(mediaDir: string): Promise<void> {
  await mkdir(mediaDir, { recursive: true })
  await access(mediaDir, constants.W_OK)
}

export async function writePhotoFiles(
  mediaDir: string,
  id: string,
  files: Record<PhotoSize, Buffer>
): Promise<void> {
  for (const size of photoSizes) {
    const path = join(mediaDir, photoFileName(id, size))
    await mkdir(dirname(path), { recursive: true })
    await writeFile(path, files[size], { flush: true })
  }
}

export async function removePhotoFiles(mediaDir: string, id: string): Promise<void> {
  for (const size of photoSizes) await rm(join(mediaDir, photoFileName(id, size)), { force: true })
}
