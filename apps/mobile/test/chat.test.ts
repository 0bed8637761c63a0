import { countBytes, type Conversation, type Message } from '@whiskerhood/shared'
import { expect, it, vi } from 'vitest'
import { createChatStore } from '../src/lib/chat/chat-store'
import { keepThreadsSaved } from '../src/lib/chat/saved-threads'
import { toRows, unansweredOpening } from '../src/lib/chat/shown-messages'
import {
  unreadCountOf,
  withConversation,
  withFetched,
  withReadMark,
  type Thread,
} from '../src/lib/chat/thread'
import { openStorage } from '../src/lib/storage'
import { createMemoryStore } from './support/memory-store'

const message = (seq: number, senderId = 'tom', day = 1, text = 'Hello') =>
  ({
    id: `m${seq}`,
    seq,
    senderId,
    text,
    sentAt: new Date(2027, 2, day, 12).toISOString(),
  }) as Message

const conversationEndingIn = (lastMessage: Message, id = 'tom') =>
  ({
    member: { id },
    lastMessage,
    readSeq: 0,
    theirReadSeq: 0,
    clearedSeq: 0,
    revision: 0,
  }) as Conversation

const threadOf = (...messages: Message[]) =>
  withFetched(withConversation(undefined, conversationEndingIn(messages.at(-1))), messages)

it('labels each day once, and never goes back a day for a phone whose clock is behind', () => {
  const thread = threadOf(message(1), message(2), message(3, 'tom', 2))
  const unsent = { order: 1, kind: 'message', payload: { id: 'new' }, queuedAt: message(0).sentAt }
  expect(toRows(thread, [unsent]).map(row => row.startsDay)).toEqual([
    '2027-03-01',
    undefined,
    '2027-03-02',
    undefined,
  ])
})

it('draws the "new messages" line above their first unread one, once that is loaded', () => {
  const lineAbove = (thread: Thread) => toRows(thread, [], 1).find(row => row.isFirstNew)?.id
  expect(lineAbove(threadOf(message(4), message(5)))).toBeUndefined()
  expect(lineAbove(threadOf(message(2, 'maya'), message(3), message(4)))).toBe('m3')
})

it.each([
  [['tom', 'tom'], 'm2'],
  [['maya', 'tom'], 'm2'],
  [['maya'], undefined],
  [['tom', 'maya', 'tom'], undefined],
])('finds the unanswered opening of %j', (senders, id) => {
  const thread = threadOf(...senders.map((sender, index) => message(index + 1, sender)))
  expect(unansweredOpening(toRows(thread, []))?.id).toBe(id)
})

it('does not count again what was read under a mark that the server lacks', () => {
  const read = withReadMark(threadOf(message(1), message(2)), 'maya', 2)
  const onServer = { ...conversationEndingIn(message(3)), unreadCount: 3 }
  expect(unreadCountOf(withConversation(read, onServer))).toBe(1)
})

it('offers a message for reporting only once', () => {
  const thread = threadOf(message(1), { ...message(2), hidden: true })
  expect(unansweredOpening(toRows(thread, []))?.id).toBe('m1')
})

it('saves the end of the twenty latest conversations, within a size that any phone stores', async () => {
  const { store: phone, values } = createMemoryStore()
  const { signal } = new AbortController()
  const storage = openStorage({ store: phone, owner: 'maya', signal, onDamaged: vi.fn() })
  const shelf = storage.shelf<Thread>('threads')
  const store = createChatStore({})
  keepThreadsSaved(store, shelf)

  for (let day = 1; day <= 25; day++) {
    const id = `day ${day}`
    const text = '🐈'.repeat(2000)
    const messages = Array.from({ length: 100 }, (_, index) => message(index + 1, id, day, text))
    store.adopt(conversationEndingIn(messages.at(-1), id))
    store.change(id, thread => withFetched(thread, messages))
  }

  const saved = await shelf.all()
  expect([values.size, saved['day 5'], saved['day 6'].messages.at(-1).seq]).toEqual([
    20,
    undefined,
    100,
  ])
  expect(Math.max(...[...values.values()].map(countBytes))).toBeLessThan(100_000)
})
