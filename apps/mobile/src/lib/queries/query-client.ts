import { notifyManager, QueryClient, type QueryKey } from '@tanstack/react-query'

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Whether it is saved on the phone: ahead of the rest, or never. By default, as room allows. */
      saved?: 'first' | 'never'
    }
  }
}

// A queued write leaves the outbox as its result enters the cache. Both must draw in one frame.
notifyManager.setScheduler(queueMicrotask)

/** By default, a reply is not fetched again for this long. */
export const FRESH_MS = 10_000

export const queryClient = new QueryClient({
  defaultOptions: {
    // Always try: the system can say "offline" while the server answers.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: FRESH_MS,
      gcTime: 24 * 60 * 60 * 1000,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
})

/** Marks everything under a key as outdated, and fetches again what is on screen. */
export const invalidate = (queryKey: QueryKey) => queryClient.invalidateQueries({ queryKey })
