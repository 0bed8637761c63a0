import { uploadPhoto } from '@whiskerhood/dev-server/actors'
import { expect, it } from 'vitest'
import { addComment, addPost, outcomeOf } from '../../apps/backend/test/support/calls'
import { addMessage, openLine } from '../../apps/backend/test/support/messages'
import { prepareDeployment } from './support/deployment'

const nested = (depth: number) => JSON.parse('['.repeat(depth) + ']'.repeat(depth))

it('with 128 MB of heap, refuses what is past a limit and still drains an honest backlog', async () => {
  const { start } = await prepareDeployment()
  const server = await start({ NODE_OPTIONS: '--max-old-space-size=128' })
  const [careless, maya] = await Promise.all([server.member(), server.member()])

  const excesses = [
    ['413 too_large', () => addPost(careless, { text: 'a'.repeat(10_000_000) })],
    ['413 photo_too_large', () => uploadPhoto(careless, Buffer.alloc(25_000_000))],
    ['400 invalid_input', () => addPost(careless, { photos: nested(2000) })],
    ['400 invalid_input', () => addPost(careless, { photos: Array(100_000).fill(0) })],
  ] as const
  for (const [refusal, send] of excesses) {
    const outcomes = await Promise.all(Array.from({ length: 12 }, () => outcomeOf(send())))
    expect(new Set(outcomes)).toEqual(new Set([refusal]))
  }

  const line = await openLine(server.url, careless)
  const flood = await Promise.all(
    Array.from({ length: 700 }, () => line.emitWithAck('message:send', {}))
  )
  expect(flood.at(-1).error.code).toBe('rate_limited')
  await expect(addPost(careless)).rejects.toMatchObject({
    status: 429,
    retryAfterSeconds: expect.any(Number),
  })

  const post = await addPost(maya)
  for (let sent = 0; sent < 100; sent++) {
    await Promise.all([addComment(maya, post.id), addMessage(maya, careless)])
  }
  expect((await maya.api.getPost(post)).commentCount).toBe(100)
}, 120_000)
