import { hasErrorCode, MAX_PAGE_SIZE, type Client } from '@whiskerhood/shared'
import type { ChatStore } from './chat-store'
import { hasOlder, lastUnbrokenSeq, withFetched } from './thread'

const HISTORY_PAGE = 30

export type ThreadSync = ReturnType<typeof createThreadSync>

/** Fetches over HTTP whatever a thread lacks. */
export function createThreadSync(store: ChatStore, api: Client) {
  const turns = new Map<string, Promise<unknown>>()

  /** A thread's fetches take turns, so that an older reply never overwrites a newer one. */
  const inTurn = (work: (memberId: string) => Promise<void>) => (memberId: string) => {
    const done = Promise.resolve(turns.get(memberId)).then(() => work(memberId))
    turns.set(memberId, Promise.allSettled([done]))
    return done
  }

  async function loadOlder(memberId: string): Promise<void> {
    const thread = store.threadOf(memberId)
    if (!thread || !hasOlder(thread)) return
    const { items } = await api.listMessages({
      conversationId: thread.conversation.id,
      before: thread.messages[0]?.seq,
      limit: HISTORY_PAGE,
    })
    store.change(memberId, current => withFetched(current, items))
  }

  /** Fetches on from the last unbroken number, less `overlap`. After a revision: all that is held. */
  async function catchUp(memberId: string, overlap = 0): Promise<void> {
    const thread = store.threadOf(memberId)
    const [first, last] = [thread?.messages[0], thread?.messages.at(-1)]
    if (!thread || !first || !last) return

    const { id: conversationId, revision } = thread.conversation
    const trustedSeq = revision === thread.checkedRevision ? lastUnbrokenSeq(thread) - overlap : 0
    let after = Math.max(trustedSeq, first.seq - 1)
    if (after < last.seq) {
      while (after < last.seq) {
        const { items } = await api.listMessages({ conversationId, after, limit: MAX_PAGE_SIZE })
        store.change(memberId, current => withFetched(current, items))
        after = items.at(-1)?.seq ?? last.seq
      }
      store.change(memberId, current => ({ ...current, checkedRevision: revision }))
    }
    if (thread.messages.length < HISTORY_PAGE) await loadOlder(memberId)
  }

  /** The overlap renews what no revision announces, such as anything that a message points to. */
  async function reload(memberId: string): Promise<void> {
    try {
      store.adopt(await api.getConversation({ memberId }))
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) store.forget(id => id === memberId)
      throw error
    }
    await catchUp(memberId, HISTORY_PAGE)
  }

  return { catchUp: inTurn(catchUp), loadOlder: inTurn(loadOlder), reload: inTurn(reload) }
}
