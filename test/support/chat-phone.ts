import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Actor } from '@whiskerhood/dev-server/actors'
import { openChat } from '@whiskerhood/mobile/src/lib/chat/chat'
import { showMessages } from '@whiskerhood/mobile/src/lib/chat/shown-messages'
import { openOutbox } from '@whiskerhood/mobile/src/lib/outbox/outbox'
import { openLocalPhotos } from '@whiskerhood/mobile/src/lib/photos/local-photos'
import { openSocket } from '@whiskerhood/mobile/src/lib/socket'
import { openStorage } from '@whiskerhood/mobile/src/lib/storage'
import { createMessageWrites } from '@whiskerhood/mobile/src/lib/writes/message-writes'
import { createMemoryStore } from '@whiskerhood/mobile/test/support/memory-store'
import { ApiError } from '@whiskerhood/shared'
import { onTestFinished, vi } from 'vitest'

// These two need React Native. The tests themselves say when a phone comes back.
vi.mock('expo-crypto', () => import('node:crypto'))
vi.mock('@whiskerhood/mobile/src/lib/connection', () => ({
  onResume: vi.fn(),
  probeServer: vi.fn(),
}))

/** What the network does to one call or event. An event has no reply to lose. */
export const fates = ['arrives', 'late', 'lost', 'reply lost'] as const

type Fate = (typeof fates)[number]

/** The app's own socket, outbox and chat, wired as an account wires them, on a faulty network. */
async function startApp(url: string, owner: Actor, store, nextFate: () => Fate) {
  const lifetime = new AbortController()
  const { signal } = lifetime
  onTestFinished(() => lifetime.abort())

  const faulty =
    call =>
    async (...values) => {
      const fate = nextFate()
      if (fate === 'lost' || signal.aborted) throw new ApiError('offline')
      const reply = await call(...values)
      if (fate === 'reply lost') throw new ApiError('offline')
      if (fate === 'late') await sleep(25)
      return reply
    }

  const line = openSocket({ serverUrl: url, token: owner.token, signal, onTokenRefused: vi.fn() })
  const socket = {
    ask: faulty(line.ask),
    on: (name, listener) =>
      line.on(name, async payload => {
        const fate = nextFate()
        if (fate === 'late') await sleep(25)
        if (fate !== 'lost') listener(payload)
      }),
  }
  const api = new Proxy(owner.api, { get: (calls, name) => faulty(calls[name]) })

  const { shelf } = openStorage({ store, owner: owner.id, signal, onDamaged: vi.fn() })
  const shared = { api, socket, signal, onUnseen: vi.fn(), onWishRefused: vi.fn() }
  const chat = await openChat({ ...shared, ownId: owner.id, shelf: shelf('threads') })
  const photos = await openLocalPhotos({ api, shelf: shelf('photos'), files: undefined })
  const writes = createMessageWrites({ chat, photos, socket })
  const outbox = await openOutbox({ ...shared, writes, shelf: shelf('outbox') })

  line.start()
  await new Promise(resolve => line.on('connect', resolve))
  outbox.sendNow()
  return { chat, outbox, kill: () => lifetime.abort() }
}

/** One of `owner`'s phones, with the conversation with `other` on it. */
export async function openChatPhone(
  url: string,
  [owner, other]: Actor[],
  nextFate: () => Fate = () => 'arrives'
) {
  const { store } = createMemoryStore()
  let isCutOff = false
  const start = () => startApp(url, owner, store, () => (isCutOff ? 'lost' : nextFate()))
  let app = await start()

  const thread = () => app.chat.store.threadOf(other.id)
  const unsent = () => app.outbox.store.getState().items
  const recipient = { id: other.id }

  return {
    owner,
    other,
    thread,
    unsent,
    shown: () => showMessages(thread(), unsent()),
    write: (text: string) =>
      app.outbox.add('message', { id: randomUUID(), recipient, text, photo: null }),
    loadOlder: () => app.chat.threads.loadOlder(other.id),
    cutOff: () => (isCutOff = true),
    /** Events reach it again, though it never noticed that they had stopped. */
    reconnectSilently: () => (isCutOff = false),
    comeBack() {
      isCutOff = false
      app.chat.resume()
      app.outbox.sendNow()
    },
    sendNow: () => app.outbox.sendNow(),
    async restart() {
      app.kill()
      app = await start()
    },
    kill: () => app.kill(),
  }
}
