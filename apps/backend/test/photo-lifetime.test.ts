import { randomUUID } from 'node:crypto'
import { readdir } from 'node:fs/promises'
import { bearer } from '@whiskerhood/dev-server/actors'
import { expect, it } from 'vitest'
import { createTasks } from '../src/jobs/tasks'
import { addPhoto, addPost, outcomeOf, statusOf } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()
const [maya, tom] = await Promise.all([server.member(), server.member()])

const filesOf = async (photoId: string) =>
  (await readdir(server.parts.settings.mediaDir, { recursive: true })).filter(name =>
    name.includes(photoId)
  )

it('keeps a shared photo until its last post is deleted, then removes its files', async () => {
  const photo = await addPhoto(maya)
  const first = await addPost(maya, { photos: [photo] })
  const second = await addPost(maya, { photos: [photo] })

  await maya.api.deletePost({ id: first.id })
  expect(await statusOf(photo.url)).toBe(200)
  expect(await filesOf(photo.id)).toHaveLength(2)

  await maya.api.deletePost({ id: second.id })
  expect([await statusOf(photo.url, maya), await statusOf(photo.thumbUrl)]).toEqual([404, 404])
  await expect.poll(() => filesOf(photo.id)).toEqual([])
})

it("serves a hidden post's photo to its author alone, until it is restored", async () => {
  const photo = await addPhoto(maya)
  const { id } = await addPost(maya, { photos: [photo] })

  await server.query('UPDATE posts SET hidden = true WHERE id = $1', id)
  const statuses = [undefined, tom, maya].map(viewer => statusOf(photo.url, viewer))
  expect(await Promise.all(statuses)).toEqual([404, 404, 200])
  expect((await maya.api.getPost({ id })).photos[0].restricted).toBe(true)

  await server.query('UPDATE posts SET hidden = false WHERE id = $1', id)
  expect(await statusOf(photo.url)).toBe(200)
})

it('serves a private upload to its owner alone', async () => {
  const { url } = await addPhoto(maya, 'private')
  const statuses = [undefined, tom, maya].map(viewer => statusOf(url, viewer))
  expect(await Promise.all(statuses)).toEqual([404, 404, 200])
  const { headers } = await fetch(url, { headers: bearer(maya.token) })
  expect(headers.get('cache-control')).toBe('no-store')
})

it.each([
  ["someone else's", () => addPhoto(tom)],
  ['a private', () => addPhoto(maya, 'private')],
  ['an unknown', async () => ({ id: randomUUID() })],
])('refuses a post with %s photo, and lets it be sent again put right', async (_, makePhoto) => {
  const id = randomUUID()
  const photos = [await addPhoto(maya), await makePhoto()]
  expect(await outcomeOf(addPost(maya, { id, photos }))).toBe('422 photo_missing')
  expect((await addPost(maya, { id, photos: photos.slice(0, 1) })).photos).toHaveLength(1)
})

it('clears an upload that nothing attached within a day', async () => {
  const [abandoned, attached, fresh] = await Promise.all([1, 2, 3].map(() => addPhoto(maya)))
  await addPost(maya, { photos: [attached] })
  await server.query(
    `UPDATE photos SET created_at = now() - interval '25 hours' WHERE id = ANY ($1)`,
    [abandoned.id, attached.id]
  )
  await createTasks(server.parts).clearExpired()

  const statuses = [abandoned, attached, fresh].map(photo => statusOf(photo.url))
  expect(await Promise.all(statuses)).toEqual([404, 200, 200])
  await expect.poll(() => filesOf(abandoned.id)).toEqual([])
})
