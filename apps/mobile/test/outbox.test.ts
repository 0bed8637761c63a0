import { ApiError } from '@whiskerhood/shared'
import fc from 'fast-check'
import { beforeEach, expect, it, vi } from 'vitest'
import { openOutbox } from '../src/lib/outbox/outbox'
import { openStorage } from '../src/lib/storage'
import { createMemoryStore } from './support/memory-store'

beforeEach(() => void vi.useFakeTimers())

/** A payload such as `'a1'` is in lane `a`. */
async function startApp(send: (payload: string) => Promise<void>, phone = createMemoryStore()) {
  const lifetime = new AbortController()
  const { signal } = lifetime
  const heard = { onDamaged: vi.fn(), onWishRefused: vi.fn(), release: vi.fn() }
  const note = {
    label: 'posts.title',
    lane: ([lane]: string) => lane,
    send,
    release: heard.release,
  }
  const outbox = await openOutbox({
    shelf: openStorage({ store: phone.store, owner: 'maya', signal, ...heard }).shelf('outbox'),
    writes: { note, wish: { ...note, isWish: true } },
    signal,
    ...heard,
  })
  outbox.sendNow()
  const items = () => outbox.store.getState().items
  return { ...outbox, ...heard, phone, items, kill: () => lifetime.abort() }
}

const settle = (ms = 0) => vi.advanceTimersByTimeAsync(ms)
const failWith = (...error: ConstructorParameters<typeof ApiError>) =>
  vi.fn().mockRejectedValue(new ApiError(...error))

it('delivers every write in its lane’s order, through any faults and restarts', async () => {
  const step = fc.constantFrom('a', 'b', 'c', 'wait', 'restart')
  const fate = fc.constantFrom('arrives', 'offline', 'reply lost', 'busy', 'slow')
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { size: 'medium' }),
      fc.array(fate, { size: 'medium' }),
      async (steps, fates) => {
        const arrived = new Set<string>()
        const coming = [...fates]
        async function send(payload: string) {
          const next = coming.pop()
          if (next === 'offline') throw new ApiError('offline')
          if (next === 'busy') throw new ApiError('rate_limited')
          arrived.add(payload)
          if (next === 'slow') await new Promise(resolve => setTimeout(resolve, 5000))
          if (next === 'reply lost') throw new ApiError('timeout')
        }

        const written: string[] = []
        let app = await startApp(send)
        for (const each of steps) {
          if (each === 'wait') {
            await settle(2000)
          } else if (each === 'restart') {
            app.kill()
            app = await startApp(send, app.phone)
          } else {
            written.push(each + written.length)
            await app.add('note', written.at(-1))
          }
        }
        await vi.runAllTimersAsync()

        const byLane = (payloads: string[]) => payloads.toSorted((a, b) => a[0].localeCompare(b[0]))
        expect(byLane([...arrived])).toEqual(byLane(written))
        expect(app.phone.values.size).toBe(0)
      }
    ),
    { seed: 2027, numRuns: 100 }
  )
})

it('lets one lane pass another that is stuck', async () => {
  const app = await startApp(payload =>
    payload === 'a1' ? new Promise(vi.fn()) : Promise.resolve()
  )
  for (const payload of ['a1', 'a2', 'b1']) await app.add('note', payload)
  await settle()
  expect(app.items().map(item => item.payload)).toEqual(['a1', 'a2'])
  expect(app.release.mock.calls).toEqual([['b1']])
})

it('waits as long as the server asks', async () => {
  const send = failWith('rate_limited', { retryAfterSeconds: 40 })
  await (await startApp(send)).add('note', 'a1')
  await settle(39_000)
  expect(send).toHaveBeenCalledTimes(1)
  await settle(1000)
  expect(send).toHaveBeenCalledTimes(2)
})

it('keeps a refused write through a restart, and sends it only on Retry', async () => {
  const before = await startApp(failWith('suspended'))
  await before.add('note', 'a1')
  await settle()
  before.kill()

  const send = vi.fn()
  const app = await startApp(send, before.phone)
  await app.add('note', 'a2')
  await settle(120_000)
  expect(app.items()).toMatchObject([{ payload: 'a1', refusal: 'suspended' }])

  await app.retry(app.items()[0].order)
  await settle()
  expect(send.mock.calls).toEqual([['a2'], ['a1']])
})

it.each([
  ['unauthorized', [{ payload: 'a1' }]],
  ['already_deleted', []],
] as const)('does not take %s for a refusal', async (code, left) => {
  const app = await startApp(failWith(code))
  await app.add('note', 'a1')
  await settle()
  expect(app.items().map(({ payload, refusal }) => ({ payload, refusal }))).toEqual(left)
})

it('keeps only the last wish, and drops one that is refused', async () => {
  const send = failWith('offline')
  const app = await startApp(send)
  for (const wish of ['a on', 'a off', 'a on again']) await app.add('wish', wish)
  expect(app.items()).toMatchObject([{ payload: 'a on again' }])

  send.mockRejectedValue(new ApiError('not_found'))
  await settle(60_000)
  expect(app.phone.values.size).toBe(0)
  expect(app.onWishRefused).toHaveBeenCalledOnce()
})

it('neither shows nor sends a write that the phone could not save', async () => {
  const send = vi.fn()
  const app = await startApp(send)
  app.phone.store.multiSet = () => Promise.reject(new Error('disk full'))
  await expect(app.add('note', 'a1')).rejects.toMatchObject({ code: 'storage_full' })
  expect([app.items(), send.mock.calls]).toEqual([[], []])
})

it('reports a damaged record, and sends the rest', async () => {
  const before = await startApp(failWith('offline'))
  for (const payload of ['a1', 'a2']) await before.add('note', payload)
  before.kill()
  before.phone.values.set('v1/maya/outbox/1', '{"order":')

  const send = vi.fn()
  const app = await startApp(send, before.phone)
  expect(send.mock.calls).toEqual([['a2']])
  expect(app.onDamaged).toHaveBeenCalledOnce()
})
