import { ApiError, hasErrorCode } from '@whiskerhood/shared'
import { z } from 'zod'
import { createStore } from 'zustand'
import type { Shelf } from '../storage'
import type { Queued, WritesOf } from './write'

const FIRST_DELAY_MS = 1000
const LONGEST_DELAY_MS = 60_000

type Item<Payloads> = Queued<keyof Payloads, Payloads[keyof Payloads]>

interface OutboxOptions<Payloads> {
  shelf: Shelf<Item<NoInfer<Payloads>>>
  writes: WritesOf<Payloads>
  signal: AbortSignal
  onWishRefused: (error: unknown) => void
}

/** Doubles with each failure, spread at random so that phones do not all return together. */
function delayAfter(failures: number, { retryAfterSeconds = 0 }: ApiError): number {
  const ceiling = Math.min(FIRST_DELAY_MS * 2 ** failures, LONGEST_DELAY_MS)
  return Math.max(retryAfterSeconds * 1000, ceiling * (0.5 + Math.random() / 2))
}

/** One account's queue of writes. It sends what it restored once `sendNow` is called. */
export async function openOutbox<Payloads>(options: OutboxOptions<Payloads>) {
  const { shelf, writes, signal, onWishRefused } = options
  const laneOf = ({ kind, payload }: Item<Payloads>) => writes[kind].lane(payload)
  const outline = z.custom<Item<Payloads>>().refine(item => item.order > 0 && laneOf(item))
  const restored = Object.values(await shelf.all(outline)).sort((a, b) => a.order - b.order)
  const store = createStore(() => ({ items: restored }))
  let lastOrder = restored.at(-1)?.order ?? 0
  let lastSave: Promise<unknown> = Promise.resolve()
  const busyLanes = new Set<string>()
  const sleepers = new Set<() => void>()

  const items = () => store.getState().items
  const nextIn = (lane: string) => items().find(item => !item.refusal && laneOf(item) === lane)

  async function remove(item: Item<Payloads>): Promise<void> {
    store.setState({ items: items().filter(other => other !== item) })
    await shelf.remove(String(item.order))
    await writes[item.kind].release?.(item.payload)
  }

  async function setRefusal(item: Item<Payloads>, refusal: Item<Payloads>['refusal']) {
    const changed = { ...item, refusal }
    store.setState({ items: items().map(other => (other === item ? changed : other)) })
    await shelf.set(String(item.order), changed)
  }

  const sleep = (ms: number) =>
    new Promise<void>(resolve => {
      const wake = () => {
        clearTimeout(timer)
        sleepers.delete(wake)
        resolve()
      }
      const timer = setTimeout(wake, ms)
      sleepers.add(wake)
    })

  /** Sends one item. Resolves with the error if it should be tried again. */
  async function attempt(item: Item<Payloads>): Promise<ApiError | undefined> {
    const write = writes[item.kind]
    try {
      await write.send(item.payload)
    } catch (error) {
      if (signal.aborted || !items().includes(item)) return
      const isKnown = error instanceof ApiError
      if (isKnown && (error.isTemporary || error.status === 401)) return error
      if (write.isWish) onWishRefused(error)
      else if (!hasErrorCode(error, 'already_deleted')) {
        await setRefusal(item, isKnown ? error.code : 'internal')
        return
      }
    }
    if (!signal.aborted) await remove(item)
  }

  async function drain(lane: string): Promise<void> {
    if (busyLanes.has(lane)) return
    busyLanes.add(lane)
    let failures = 0
    for (let item = nextIn(lane); item && !signal.aborted; item = nextIn(lane)) {
      // If the phone cannot record an outcome, the item is sent again at the next start: no harm.
      const setback = await attempt(item).catch(() => undefined)
      if (setback) await sleep(delayAfter(failures++, setback))
      else failures = 0
    }
    busyLanes.delete(lane)
  }

  function sendNow(): void {
    for (const wake of sleepers) wake()
    for (const item of items()) void drain(laneOf(item))
  }
  signal.addEventListener('abort', sendNow)

  async function save(item: Item<Payloads>): Promise<void> {
    await shelf.set(String(item.order), item)
    const lane = laneOf(item)
    const outdated = writes[item.kind].isWish
      ? items().filter(other => other.kind === item.kind && laneOf(other) === lane)
      : []
    store.setState({ items: [...items(), item] })
    await Promise.allSettled(outdated.map(remove))
    void drain(lane)
  }

  return {
    store,
    writes,
    /** Ends every backoff. */
    sendNow,

    /** Resolves once the write is safe on the phone, and rejects if it could not be saved. */
    add<Kind extends keyof Payloads>(kind: Kind, payload: Payloads[Kind]): Promise<void> {
      const item = { order: ++lastOrder, kind, payload, queuedAt: new Date().toISOString() }
      // One at a time, so that a quick save cannot overtake a slow one.
      const saved = lastSave.then(() => save(item))
      lastSave = saved.catch(() => undefined)
      return saved
    },

    async retry(order: number): Promise<void> {
      const item = items().find(each => each.order === order)
      if (item?.refusal) await setRefusal(item, undefined).finally(sendNow)
    },

    async discard(order: number): Promise<void> {
      const item = items().find(each => each.order === order)
      if (item) await remove(item)
    },
  }
}
