import { randomUUID } from 'node:crypto'
import { bearer } from '@whiskerhood/dev-server/actors'
import { buildRequest, endpoints, errorBodySchema, type Endpoint } from '@whiskerhood/shared'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { addPost } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()
const author = await server.member()
const post = await addPost(author)

const cursorOf = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url')

const anyValue = fc.oneof(
  fc.constantFrom(undefined, post.id, author.id, randomUUID(), 'Some words'),
  fc.constantFrom('', '\0', 'a\0b', '%', '../..', -1, 1e30, 2 ** 31, 0.5, [[]], [{ id: 1 }]),
  fc
    .constantFrom('0000-01-01T00:00:00Z', '2027-02-30T00:00:00Z', 7)
    .map(time => cursorOf([time, post.id])),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'grapheme' })
)

it.each(Object.entries<Endpoint>(endpoints).filter(([, endpoint]) => endpoint.input))(
  '%s answers any input with its declared reply or a 4xx',
  async (_, endpoint) => {
    const { token } = await server.moderator()
    const fields = Object.keys(endpoint.input.shape).map(name => [name, anyValue])
    await fc.assert(
      fc.asyncProperty(fc.record(Object.fromEntries(fields)), async input => {
        const { method, path, body } = buildRequest(endpoint, JSON.parse(JSON.stringify(input)))
        const reply = await fetch(server.url + path, { method, body, headers: bearer(token) })
        expect(reply.status).toBeLessThan(500)
        if (reply.status === 204) return
        const answer = await reply.json()
        // An empty or dotted id can turn the path into that of another endpoint.
        const isRerouted = /\/\.{0,2}(\/|\?|$)/.test(path)
        if (!reply.ok) errorBodySchema.parse(answer)
        else if (!isRerouted) endpoint.output.parse(answer)
      }),
      { seed: 2027, numRuns: 40 }
    )
  }
)

it.each([
  ['broken JSON', '/posts', '{"id":', 'invalid_input'],
  ['an array', '/posts', '[]', 'invalid_input'],
  [
    'deep nesting',
    '/posts',
    `{"text":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
    'invalid_input',
  ],
  ['a body of 1 MB', '/posts', JSON.stringify({ text: 'a'.repeat(1e6) }), 'too_large'],
  ['a broken escape in the path', '/posts/%E0%A4%A/comments', '{}', 'invalid_input'],
  ['an upload that is not multipart', '/photos', '{}', 'invalid_input'],
  ['an unknown path', '/kittens', '{}', 'not_found'],
])('refuses %s', async (_, path, body, code) => {
  const reply = await fetch(`${server.url}/api/v1${path}`, {
    method: 'POST',
    body,
    headers: { ...bearer(author.token), 'content-type': 'application/json' },
  })
  expect(await reply.json()).toMatchObject({ code, message: expect.any(String) })
})

it('lets a backlog of writes drain, then asks a flood to wait', async () => {
  const { api } = await server.member()
  for (let sent = 0; sent < 600; sent += 20) {
    await Promise.all(Array.from({ length: 20 }, () => api.unlikePost({ id: post.id })))
  }
  await expect(api.likePost({ id: post.id })).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: expect.any(Number),
  })
  expect((await api.getPost({ id: post.id })).liked).toBe(false)
})
