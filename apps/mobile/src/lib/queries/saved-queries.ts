import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { hydrate, type InfiniteData } from '@tanstack/react-query'
import {
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client'
import { countBytes, hasErrorCode } from '@whiskerhood/shared'
import type { Shelf } from '../storage'
import { FRESH_MS, queryClient } from './query-client'

/** Leaves the stored value, which is quoted once more, under 1 MB. */
const MAX_BYTES = 700_000
const SAVED_PAGES = 2

/** The oldest release whose replies the screens can read. Raising it drops the saved ones. */
const REPLY_FORMAT = '1.0.0'

type SavedQuery = PersistedClient['clientState']['queries'][number]

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data

function shorten({ state, ...query }: SavedQuery): SavedQuery {
  const data = isPaged(state.data)
    ? {
        pages: state.data.pages.slice(0, SAVED_PAGES),
        pageParams: state.data.pageParams.slice(0, SAVED_PAGES),
      }
    : state.data
  // The app may end before a later reply is saved, so a saved one never counts as fresh.
  const dataUpdatedAt = state.dataUpdatedAt - FRESH_MS
  // Data whose last refresh failed is still worth showing.
  return {
    ...query,
    state: {
      ...state,
      data,
      dataUpdatedAt,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }
}

const rankOf = ({ meta, state }: SavedQuery) =>
  meta?.saved === 'first' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt

/** Keeps the start of each list, and the most recent queries that fit. */
function serialize(client: PersistedClient): string {
  let room = MAX_BYTES
  const queries = client.clientState.queries
    .map(shorten)
    .sort((a, b) => rankOf(b) - rankOf(a))
    .filter(query => {
      const size = countBytes(JSON.stringify(query))
      if (size > room) return false
      room -= size
      return true
    })
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } })
}

/** One account's copy of what the server last said, for a warm start and for reading offline. */
export async function openSavedQueries(shelf: Shelf<string>, signal: AbortSignal) {
  const persister = createAsyncStoragePersister({
    key: 'cache',
    serialize,
    storage: {
      getItem: key => shelf.get(key),
      setItem: (key, value) => shelf.set(key, value),
      removeItem: key => shelf.remove(key),
    },
  })
  const saved = await Promise.resolve(persister.restoreClient()).catch(() => undefined)

  return {
    /** Replaces whatever the previous account left in memory. */
    start() {
      queryClient.removeQueries({ predicate: query => query.getObserversCount() === 0 })
      for (const query of queryClient.getQueryCache().getAll()) query.reset()
      if (saved?.buster === REPLY_FORMAT) hydrate(queryClient, saved.clientState)

      const stop = persistQueryClientSubscribe({
        queryClient,
        persister,
        buster: REPLY_FORMAT,
        dehydrateOptions: {
          shouldDehydrateQuery: ({ state, meta }) =>
            state.data !== undefined &&
            meta?.saved !== 'never' &&
            !hasErrorCode(state.error, 'not_found'),
        },
      })
      signal.addEventListener('abort', stop)
    },
  }
}
