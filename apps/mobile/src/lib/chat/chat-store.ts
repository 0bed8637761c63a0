import type { Conversation, MemberSummary } from '@whiskerhood/shared'
import { createStore } from 'zustand'
import { unreadCountOf, withConversation, type Thread } from './thread'

/** By the other member's id, which is known before their conversation is. */
export type Threads = Record<string, Thread>

/** The conversation that is being looked at. */
interface Visit {
  memberId: string
  /** Where the "new messages" line stays. What arrives under the reader's eyes gets none. */
  newAfterSeq?: number
}

export interface ChatState {
  threads: Threads
  list: { isLoaded: boolean; nextCursor: string | null; error?: unknown }
  /** Who is typing, by their id. */
  typing: Record<string, boolean>
  visit?: Visit
  /** Whom the member last chose to write to, so that a first message can be written offline. */
  chosen?: MemberSummary
}

export type ChatStore = ReturnType<typeof createChatStore>

export function createChatStore(saved: Threads) {
  const store = createStore<ChatState>()(() => ({
    threads: saved,
    list: { isLoaded: Object.keys(saved).length > 0, nextCursor: null },
    typing: {},
  }))

  const threadOf = (memberId: string) => store.getState().threads[memberId]

  const put = (memberId: string, thread: Thread) =>
    store.setState(({ threads }) => ({ threads: { ...threads, [memberId]: thread } }))

  function startVisit(memberId: string): void {
    const thread = threadOf(memberId)
    const newAfterSeq = thread && unreadCountOf(thread) > 0 ? thread.readSeq : undefined
    store.setState({ visit: { memberId, newAfterSeq } })
  }

  return {
    ...store,
    threadOf,
    startVisit,

    endVisit(memberId: string): void {
      if (store.getState().visit?.memberId === memberId) store.setState({ visit: undefined })
    },

    change(memberId: string, change: (thread: Thread) => Thread): void {
      const thread = threadOf(memberId)
      if (thread) put(memberId, change(thread))
    },

    adopt(conversation: Conversation): void {
      const memberId = conversation.member.id
      put(memberId, withConversation(threadOf(memberId), conversation))
      const { visit } = store.getState()
      if (visit?.memberId === memberId && visit.newAfterSeq === undefined) startVisit(memberId)
    },

    forget(isGone: (memberId: string) => boolean): void {
      const kept = Object.entries(store.getState().threads).filter(([id]) => !isGone(id))
      store.setState({ threads: Object.fromEntries(kept) })
    },
  }
}
