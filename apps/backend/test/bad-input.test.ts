import { bearer } from '@whiskerhood/dev-server/actors'
import {
  buildRequest,
  clientEvents,
  endpoints,
  errorBodySchema,
  errors,
  type Endpoint,
  type EndpointName,
} from '@whiskerhood/shared'
import fc from 'fast-check'
import { expect, it, vi } from 'vitest'
import type { z } from 'zod'
import { addPost, plainImage } from './support/calls'
import { watchTables } from './support/changed-tables'
import { openLine } from './support/messages'
import { setFullScene, setScene, type Scene } from './support/scene'
import { startTestServer } from './support/server'
import { fieldPaths, oddValuesFor, SEED, valueAt, withValueAt } from './support/spoiling'
import { validInput } from './support/valid-input'

// With no job running, whatever changes in a table is the doing of the last call.
vi.mock('../src/jobs/runner', () => ({ startJobs: () => ({ stop: vi.fn() }) }))

const server = await startTestServer()
const author = await server.member()
const post = await addPost(author)
const [sceneToRead, strangers] = [await setFullScene(server), await setFullScene(server)]
const changedTables = await watchTables(server)
const upload = new FormData()
upload.append('photo', new Blob([await plainImage().jpeg().toBuffer()]), 'photo')

/** A mailed code and a passkey cannot be made up, so these get no further than checking one. */
const furthestOutcome = {
  addPasskey: 'passkey_refused',
  changeEmail: 'code_expired',
  signInWithPasskey: 'passkey_refused',
  verifyCode: 'code_expired',
}

/** Resolves with `'ok'`, or the code of the refusal. */
type Send = (input: object) => Promise<string>

async function sendOverHttp(endpoint: Endpoint, { caller }: Scene, input: object) {
  const { method, path, body = endpoint.fileField && upload } = buildRequest(endpoint, input)
  const reply = await fetch(server.url + path, { method, body, headers: bearer(caller.token) })
  if (!reply.ok) return errorBodySchema.parse(await reply.json()).code
  // An empty id turns the path into that of another endpoint.
  if (!/\/(\/|\?|$)/.test(path)) endpoint.output?.parse(await reply.json())
  return 'ok'
}

/** Every odd value that gets past validation, and a few of the many that do not. */
function worthSending(values: unknown[], passes: (value: unknown) => boolean, seed: number) {
  const refused = values.filter(value => !passes(value))
  const [few] = fc.sample(fc.shuffledSubarray(refused, { minLength: refused.length }), {
    seed,
    numRuns: 1,
  })
  return [...values.filter(passes), ...few.slice(0, 2)]
}

async function spoilEachField(name: EndpointName, schema: z.ZodType, scene: Scene, send: Send) {
  const [valid, notOwn] = [await validInput(name, scene), await validInput(name, strangers)]
  await changedTables()
  for (const [index, path] of fieldPaths(valid).entries()) {
    const values = oddValuesFor(valueAt(valid, path), [valueAt(notOwn, path), scene.caller.id])
    const passes = (value: unknown) => schema.safeParse(withValueAt(valid, path, value)).success

    for (const value of worthSending(values, passes, SEED + name.length + index)) {
      const input = withValueAt(await validInput(name, scene), path, value)
      const outcome = await send(input)
      const changed = (await changedTables()).filter(table => table !== 'rate_limits')
      if (outcome === 'ok') continue
      const about = `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 80)}: ${outcome}`
      expect.soft(errors[outcome].status, about).toBeLessThan(500)
      expect.soft(changed, about).toEqual([])
    }
  }
}

it.each(Object.entries<Endpoint>(endpoints).filter(([, endpoint]) => endpoint.input))(
  '%s gives its declared reply, or a 4xx that changes nothing',
  async (name, endpoint) => {
    await server.query('DELETE FROM rate_limits')
    const newScene = () => (endpoint.method === 'GET' ? sceneToRead : setScene(server, author))
    const [first, second] = await Promise.all([newScene(), newScene()])
    const outcome = await sendOverHttp(endpoint, first, await validInput(name, first))
    expect(outcome).toBe(furthestOutcome[name] ?? 'ok')
    await spoilEachField(name, endpoint.input, second, input =>
      sendOverHttp(endpoint, second, input)
    )
  }
)

it.each(Object.entries(clientEvents))(
  'the event %s is acknowledged, or refused and changes nothing',
  async (event, schema) => {
    const name = event === 'message:send' ? 'sendMessage' : 'markConversationRead'
    const scene = await setScene(server, author)
    const line = await openLine(server.url, scene.caller)
    const send: Send = async input => (await line.emitWithAck(event, input)).error?.code ?? 'ok'
    await spoilEachField(name, schema, scene, send)
    expect(await send(await validInput(name, scene))).toBe('ok')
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
