import { expect, it, vi } from 'vitest'
import { openLocalPhotos } from '../src/lib/photos/local-photos'
import { openShelf } from '../src/lib/storage'
import { createMemoryStore } from './support/memory-store'

vi.mock('expo-crypto', () => import('node:crypto'))

async function pickSix() {
  const uploads: { resolve: (photo: object) => void; reject: (error: Error) => void }[] = []
  const files = { keep: vi.fn(), remove: vi.fn(), formPartOf: () => new Blob() }
  const photos = await openLocalPhotos({
    shelf: openShelf(['photos'], { ...createMemoryStore(), onDamaged: expect.unreachable }),
    files,
    api: { uploadPhoto: () => new Promise((resolve, reject) => uploads.push({ resolve, reject })) },
  })
  const picked = [1, 2, 3, 4, 5, 6].map(number => ({ id: `${number}.jpeg`, visibility: 'public' }))
  for (const { id } of picked) await photos.keep('file:///picked', id)
  return { photos, picked, uploads, files }
}

it('uploads three photos at a time, and a failed one gives up its turn', async () => {
  const { photos, picked, uploads } = await pickSix()
  const startedCount = () => new Promise(resolve => setImmediate(() => resolve(uploads.length)))
  void Promise.allSettled(picked.map(photos.upload))
  expect(await startedCount()).toBe(3)

  uploads[0].reject(new Error('cut off'))
  uploads[1].resolve({ id: 'second' })
  expect(await startedCount()).toBe(5)
})

it('does not send what was discarded while its photo was uploading', async () => {
  const { photos, picked, uploads } = await pickSix()
  const send = vi.fn()
  const sending = photos.withUploads([picked[0]], send)
  await vi.waitUntil(() => uploads[0])
  await photos.release([picked[0]])
  uploads[0].resolve({ id: 'first' })

  await expect(sending).rejects.toThrow()
  expect(send).not.toHaveBeenCalled()
})

it('frees the files that no draft or queued write holds', async () => {
  const { photos, picked, files } = await pickSix()
  await photos.releaseAllBut([{ post: { photos: picked.slice(0, 4) } }, { photo: picked[5] }])
  expect(files.remove.mock.calls).toEqual([['5.jpeg']])
})
