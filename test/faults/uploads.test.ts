import { mkdir, rm, writeFile } from 'node:fs/promises'
import { request } from 'node:http'
import { bearer } from '@whiskerhood/dev-server/actors'
import { expect, it } from 'vitest'
import { addPhoto, statusOf } from '../../apps/backend/test/support/calls'
import { prepareDeployment } from './support/deployment'
import { filesIn } from './support/files'

it('says when the photo folder cannot be written, keeps nothing, and takes a retry', async () => {
  const { start, query, mediaDir, uploadsDir } = await prepareDeployment()
  const maya = await (await start()).member()
  // Permissions would not stop a test that runs as root. A file in the folder's place does.
  await rm(mediaDir, { recursive: true })
  await writeFile(mediaDir, '')

  await expect(addPhoto(maya)).rejects.toMatchObject({
    status: 503,
    message: 'The photo could not be stored.',
  })
  expect([await query('SELECT FROM photos'), await filesIn(uploadsDir)]).toEqual([[], []])

  await rm(mediaDir)
  await mkdir(mediaDir)
  expect(await statusOf((await addPhoto(maya)).url)).toBe(200)
})

it('keeps nothing of an upload that stops halfway', async () => {
  const { start, query, uploadsDir } = await prepareDeployment()
  const server = await start()
  const maya = await server.member()

  const upload = request(`${server.url}/api/v1/photos`, {
    method: 'POST',
    headers: { ...bearer(maya.token), 'content-type': 'multipart/form-data; boundary=edge' },
  }).on('error', () => undefined)
  upload.write('--edge\r\nContent-Disposition: form-data; name="photo"; filename="cat.jpg"\r\n\r\n')
  upload.write(Buffer.alloc(500_000))
  await expect.poll(() => filesIn(uploadsDir)).toHaveLength(1)
  upload.destroy()

  await expect.poll(() => filesIn(uploadsDir)).toEqual([])
  expect(await query('SELECT FROM photos')).toEqual([])
  expect(await statusOf((await addPhoto(maya)).url)).toBe(200)
})
