import { countBytes } from '@whiskerhood/shared'
import { z } from 'zod'
import type { Shelf } from '../storage'
import type { ChatStore, Threads } from './chat-store'
import type { Thread } from './thread'

const SAVED_THREADS = 20
const SAVED_MESSAGES = 60
const MAX_THREAD_BYTES = 80_000

const outline = z.object({
  conversation: z.object({ member: z.object({ id: z.string() }) }),
  messages: z.array(z.object({ seq: z.int() })),
})

export const readSavedThreads = (shelf: Shelf<Thread>) => shelf.all(outline)

const lastActiveAt = ({ messages }: Thread) => messages.at(-1)?.sentAt ?? ''

const mostRecent = (threads: Threads): Threads =>
  Object.fromEntries(
    Object.entries(threads)
      .sort(([, a], [, b]) => (lastActiveAt(a) < lastActiveAt(b) ? 1 : -1))
      .slice(0, SAVED_THREADS)
  )

function shorten(thread: Thread, count = SAVED_MESSAGES): Thread {
  const messages = thread.messages.slice(-count)
  const fits = count === 1 || countBytes(JSON.stringify(messages)) <= MAX_THREAD_BYTES
  return fits ? { ...thread, messages } : shorten(thread, Math.floor(count / 2))
}

/** Keeps the end of each recent conversation on the phone, for reading offline. */
export function keepThreadsSaved(store: ChatStore, shelf: Shelf<Thread>): void {
  let saved = store.getState().threads
  store.subscribe(({ threads }, before) => {
    if (threads === before.threads) return
    const recent = mostRecent(threads)
    for (const memberId of Object.keys({ ...saved, ...recent })) {
      const thread = recent[memberId]
      if (thread === saved[memberId]) continue
      const saving = thread ? shelf.set(memberId, shorten(thread)) : shelf.remove(memberId)
      // The server has all of it, so a full phone loses nothing.
      saving.catch(() => undefined)
    }
    saved = recent
  })
}
