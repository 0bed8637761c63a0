import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type QueryKey,
  type QueryMeta,
} from '@tanstack/react-query'
import type { Page } from '@whiskerhood/shared'
import { useMemo } from 'react'
import { itemsOf } from '../../lib/queries/cache'
import { queryClient } from '../../lib/queries/query-client'

/** A list from the server, as `PagedList` draws it. */
export interface PagedQuery<Item> {
  items: Item[]
  /** Whether the first page has come, from the server or from the phone. */
  isLoaded: boolean
  /** Why the first or the next page did not come. */
  error: unknown
  hasMore: boolean
  loadMore: () => void
  /** Replaces the list with its newest page, and keeps it as it is if that fails. */
  refresh: () => Promise<unknown>
}

interface Options {
  enabled?: boolean
  staleTime?: number
  meta?: QueryMeta
}

export function usePagedQuery<Item extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  options?: Options
): PagedQuery<Item> {
  const definition = infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    ...options,
  })
  const query = useInfiniteQuery(definition)
  const { data, error, isFetching, isFetchNextPageError, hasNextPage } = query
  const items = useMemo(() => itemsOf(data), [data])

  return {
    items,
    isLoaded: data !== undefined,
    error: !isFetching && (!data || isFetchNextPageError) ? error : null,
    hasMore: hasNextPage,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
    async refresh() {
      await queryClient.cancelQueries({ queryKey, exact: true })
      return queryClient.infiniteQuery({ ...definition, pages: 1, staleTime: 0 })
    },
  }
}

export interface Refetchable {
  refetch: () => Promise<unknown>
}

/** For a list under a header: a pull then refreshes the header's query too. */
export const refreshingAlso = <Item>(list: PagedQuery<Item>, header: Refetchable) => ({
  ...list,
  refresh: () => Promise.all([list.refresh(), header.refetch()]),
})
