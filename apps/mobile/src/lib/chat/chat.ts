import { ApiError, type Client, type Conversation, type Message } from '@whiskerhood/shared'
import type { AccountSocket } from '../socket'
import type { Shelf } from '../storage'
import { createChatStore } from './chat-store'
import { createListSync } from './list-sync'
import { keepThreadsSaved, readSavedThreads } from './saved-threads'
import { lastSeqOf, withAnnounced, withReadMark, type Thread } from './thread'
import { createThreadSync } from './thread-sync'
import { trackTyping } from './typing'

const RETRY_DELAY_MS = 10_000

interface ChatOptions {
  /** A guest has none, and no conversations. */
  ownId: string | undefined
  api: Client
  socket: Pick<AccountSocket, 'on' | 'ask'>
  shelf: Shelf<Thread>
  signal: AbortSignal
  /** Hears of each message that arrives live in a conversation that is neither open nor muted. */
  onUnseen: (message: Message, conversation: Conversation) => void
}

export type Chat = Awaited<ReturnType<typeof openChat>>

/** One account's conversations: saved on the phone, moved on by events, and mended over HTTP. */
export async function openChat({ ownId, api, socket, shelf, signal, onUnseen }: ChatOptions) {
  const store = createChatStore(await readSavedThreads(shelf))
  const threads = createThreadSync(store, api)
  const list = createListSync(store, api, threads)
  keepThreadsSaved(store, shelf)

  let retry: ReturnType<typeof setTimeout> | undefined
  signal.addEventListener('abort', () => clearTimeout(retry))

  /** Being offline needs no timer, since coming back resumes. */
  function retryLater(error: unknown): void {
    if (!(error instanceof ApiError) || !error.isTemporary || error.code === 'offline') return
    clearTimeout(retry)
    retry = setTimeout(resume, RETRY_DELAY_MS)
  }

  const recheck = (memberId: string) => void threads.reload(memberId).catch(retryLater)

  /** Fetches all that may have been missed. */
  function resume(): void {
    if (!ownId) return
    const { visit } = store.getState()
    if (visit) recheck(visit.memberId)
    list.refresh().catch(retryLater)
  }

  /** Resolves once the message is in its thread. A gap before it is filled afterwards. */
  async function receive(message: Message): Promise<void> {
    const memberId = message.senderId === ownId ? message.recipientId : message.senderId
    const known = store.threadOf(memberId)?.conversation
    // A message across what was a block means that the block has ended.
    if (!known || known.blockedBy) await threads.reload(memberId)
    store.change(memberId, thread => withAnnounced(thread, message))
    threads.catchUp(memberId).catch(retryLater)
  }

  function announce(message: Message): void {
    const conversation = store.threadOf(message.senderId)?.conversation
    const isOpen = store.getState().visit?.memberId === message.senderId
    if (conversation && !conversation.muted && !isOpen) onUnseen(message, conversation)
  }

  socket.on('connect', resume)
  socket.on('conversation:changed', ({ memberId }) => recheck(memberId))
  socket.on('member:blocked', ({ id }) => recheck(id))
  socket.on('message:new', message => {
    receive(message).then(() => announce(message), retryLater)
  })
  socket.on('message:read', ({ conversationId, memberId: readerId, seq }) => {
    const conversation = Object.values(store.getState().threads)
      .map(thread => thread.conversation)
      .find(({ id }) => id === conversationId)
    if (!conversation) return resume()
    const memberId = conversation.member.id
    store.change(memberId, thread => withReadMark(thread, readerId, seq))
    // Only the server can count what is left when another phone has read part of the way.
    const isPartRead = readerId === ownId && seq < lastSeqOf(conversation)
    if (isPartRead) recheck(memberId)
  })

  return {
    store,
    list,
    threads,
    resume,
    recheck,
    receive,
    signalTyping: trackTyping(store, socket),

    /** Counts messages as read on this phone at once, while the mark waits in the outbox. */
    noteRead(memberId: string, seq: number): void {
      if (ownId) store.change(memberId, thread => withReadMark(thread, ownId, seq))
    },
  }
}
