import { MAX_PAGE_SIZE, type Client } from '@whiskerhood/shared'
import type { ChatState, ChatStore } from './chat-store'
import type { ThreadSync } from './thread-sync'

/** Fetches the list of conversations. */
export function createListSync(store: ChatStore, api: Client, threads: ThreadSync) {
  const setList = (change: Partial<ChatState['list']>) =>
    store.setState(({ list }) => ({ list: { ...list, ...change } }))

  function track<Reply>(fetching: Promise<Reply>): Promise<Reply> {
    setList({ error: undefined })
    fetching.catch((error: unknown) => setList({ error }))
    return fetching
  }

  /** Starts again from the newest page, and catches its conversations up. */
  async function refresh(): Promise<void> {
    const before = store.getState().threads
    // Older conversations with something unread count towards the total too.
    const [newest, unread] = await track(
      Promise.all([
        api.listConversations({}),
        api.listConversations({ scope: 'unread', limit: MAX_PAGE_SIZE }),
      ])
    )
    const listed = [...unread.items, ...newest.items]
    // What is no longer listed may have been cleared on another phone, or lost its member.
    store.forget(
      id =>
        store.threadOf(id) === before[id] &&
        id !== store.getState().visit?.memberId &&
        !listed.some(({ member }) => member.id === id)
    )
    for (const conversation of listed) store.adopt(conversation)
    setList({ isLoaded: true, nextCursor: newest.nextCursor })

    for (const { member } of newest.items) await threads.catchUp(member.id)
  }

  async function loadMore(): Promise<void> {
    const cursor = store.getState().list.nextCursor
    if (!cursor) return refresh()
    const { items, nextCursor } = await track(api.listConversations({ cursor }))
    for (const conversation of items) store.adopt(conversation)
    if (store.getState().list.nextCursor === cursor) setList({ nextCursor })
  }

  return { refresh, loadMore }
}
