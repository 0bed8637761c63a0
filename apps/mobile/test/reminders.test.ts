import { addDays } from '@whiskerhood/shared'
import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import type { PushChannel, PushMessage, PushPermission } from '../src/device/push-channel'
import { emptyBook } from '../src/lib/cats/records'
import { reconcileReminders, remindersOf } from '../src/lib/cats/reminders'
import { openStorage } from '../src/lib/storage'
import { createMemoryStore } from './support/memory-store'

beforeEach(() => void vi.setSystemTime('2027-01-01T12:00:00'))
afterEach(() => void vi.useRealTimers())

/** Eleven cats with three vaccines each, due on the 33 days from 1 March. */
const book = emptyBook()
for (let number = 0; number < 33; number++) {
  const catId = `cat${number % 11}`
  if (number < 11) book.cat.push({ id: catId, name: catId })
  book.vaccination.push({
    id: `dose${number}`,
    catId,
    vaccine: `Vaccine ${number}`,
    givenOn: '2026-03-01',
    nextDueOn: addDays('2027-03-01', number),
  })
}

function openPhone(permission: PushPermission = 'granted') {
  const waiting = new Map<string, PushMessage>()
  const push = {
    permission: async () => permission,
    register: vi.fn(async () => permission),
    schedule: vi.fn(async message => void waiting.set(message.id, message)),
    scheduled: async () => [...waiting.values()].filter(({ at }) => new Date(at) > new Date()),
    cancel: async id => void waiting.delete(id),
  } as PushChannel
  const lifetime = new AbortController()
  const { signal } = lifetime
  const shelf = openStorage({
    ...createMemoryStore(),
    owner: 'maya',
    signal,
    onDamaged: vi.fn(),
  }).shelf<boolean>('reminders')
  return {
    push,
    lifetime,
    reconcile: () => reconcileReminders({ push, shelf, signal }, remindersOf(book)),
  }
}

it('schedules the soonest 60 of 66, and tops them up as they pass', async () => {
  const { push, reconcile } = openPhone()
  const scheduledIds = async () => (await push.scheduled()).map(({ id }) => id)
  const lastSix = [27, 28, 29, 30, 31, 32].map(number => `vaccine/dose${number}/1`)
  await reconcile()
  expect(await scheduledIds()).toHaveLength(60)
  expect((await scheduledIds()).filter(id => lastSix.includes(id))).toEqual([])

  vi.setSystemTime('2027-03-01T12:00:00')
  await reconcile()
  expect(await scheduledIds()).toEqual(expect.arrayContaining(lastSix))
  expect(push.schedule).toHaveBeenCalledTimes(66)
})

it('asks once, though Android would allow asking again', async () => {
  const { push, reconcile } = openPhone('undetermined')
  await reconcile()
  await reconcile()
  expect(push.register).toHaveBeenCalledTimes(1)
  expect(await push.scheduled()).toEqual([])
})

it('leaves none behind when the member signs out meanwhile', async () => {
  const { push, lifetime, reconcile } = openPhone()
  const reconciling = reconcile()
  lifetime.abort()
  await reconciling
  expect(await push.scheduled()).toEqual([])
})
