import { randomUUID } from 'node:crypto'
import { setImmediate } from 'node:timers/promises'
import type { Actor } from '@whiskerhood/dev-server/actors'
import { openCatBook } from '@whiskerhood/mobile/src/lib/cats/cat-book'
import type { Change } from '@whiskerhood/mobile/src/lib/cats/changes'
import type { OwnRecord } from '@whiskerhood/mobile/src/lib/cats/records'
import { openSyncedRecords } from '@whiskerhood/mobile/src/lib/cats/synced-records'
import { openOutbox } from '@whiskerhood/mobile/src/lib/outbox/outbox'
import { openStorage } from '@whiskerhood/mobile/src/lib/storage'
import { createCatWrites } from '@whiskerhood/mobile/src/lib/writes/cat-writes'
import { createMemoryStore } from '@whiskerhood/mobile/test/support/memory-store'
import { ApiError, type Client } from '@whiskerhood/shared'
import { expect } from 'vitest'

export type Phone = Awaited<ReturnType<typeof openPhone>>

/** The browser tests cover photos. */
const noPhotos = { withUploads: (_photos, send) => send([]), release: async () => undefined }

/** The app's own storage, outbox and sync, without its screens. It is offline except while it syncs. */
export async function openPhone(owner: Actor, disk = createMemoryStore()) {
  const offline = () => Promise.reject(new ApiError('offline'))
  let carry: (call: () => Promise<unknown>) => Promise<unknown> = offline
  const api = new Proxy({} as Client, {
    get: (_, name) => input => carry(() => owner.api[name](input)),
  })

  async function start() {
    const lifetime = new AbortController()
    const { signal } = lifetime
    const storage = openStorage({ store: disk.store, owner: owner.id, signal, onDamaged() {} })
    const catRecords = openSyncedRecords(storage, api)
    const writes = createCatWrites({ api, catRecords, photos: noPhotos })
    const outbox = await openOutbox({ shelf: storage.shelf('outbox'), writes, signal })
    const book = openCatBook(catRecords.store, outbox.store)
    await expect(catRecords.pull()).rejects.toMatchObject({ code: 'offline' })
    return { lifetime, catRecords, outbox, book }
  }

  let app = await start()
  const unsent = () => app.outbox.store.getState().items

  async function connect(through: typeof carry) {
    await setImmediate()
    carry = through
    app.outbox.sendNow()
  }

  return {
    disk,
    book: () => app.book.getState(),
    close: () => app.lifetime.abort(),

    change: (action: Change['action'], record: OwnRecord, edits?: Change['edits']) =>
      app.outbox.add(record.kind, { id: randomUUID(), action, record, edits }),

    async restart() {
      app.lifetime.abort()
      app = await start()
    },

    async sync() {
      await connect(call => call())
      await expect.poll(unsent, { interval: 5 }).toEqual([])
      await app.catRecords.pull()
      carry = offline
    },

    /** One change reaches the server, and the signal goes before the reply. */
    async loseReply() {
      if (unsent().length === 0) return
      await new Promise(onServed =>
        connect(call => {
          carry = offline
          return call().finally(onServed).then(offline, offline)
        })
      )
    },
  }
}
