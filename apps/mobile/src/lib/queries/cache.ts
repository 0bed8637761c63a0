import type { InfiniteData, QueryKey } from '@tanstack/react-query'
import { hasErrorCode, type Page } from '@whiskerhood/shared'
import { queryClient } from './query-client'

export type Pages<Item> = InfiniteData<Page<Item>, string | null>

/**
 * Changes the data of every query under a key. A fetch under way may bring back what was true
 * before, so the change is applied again after it: making it twice must equal making it once.
 */
export function changeCached<Data>(queryKey: QueryKey, change: (data: Data) => Data): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const apply = () => {
      const { data, error, dataUpdatedAt, isInvalidated } = query.state
      // Setting data clears the error, which would bring back what the server says is gone.
      if (data === undefined || hasErrorCode(error, 'not_found')) return
      queryClient.setQueryData(query.queryKey, change(data as Data), { updatedAt: dataUpdatedAt })
      if (isInvalidated) query.invalidate()
    }
    apply()
    if (query.state.fetchStatus === 'fetching') query.promise?.then(apply, () => undefined)
  }
}

/** Changes the items of each page of every list under a key. */
export function changeLists<Item>(
  queryKey: QueryKey,
  change: (items: Item[], page: { isFirst: boolean; isLast: boolean }) => Item[]
): void {
  changeCached<Pages<Item>>(queryKey, list => ({
    ...list,
    pages: list.pages.map((page, index) => ({
      ...page,
      items: change(page.items, { isFirst: index === 0, isLast: index === list.pages.length - 1 }),
    })),
  }))
}

const without = <Item extends { id: string }>(items: Item[], id: string) =>
  items.filter(item => item.id !== id)

export const removeFromLists = (queryKey: QueryKey, id: string) =>
  changeLists<{ id: string }>(queryKey, items => without(items, id))

export const replaceInLists = (queryKey: QueryKey, item: { id: string }) =>
  changeLists<typeof item>(queryKey, items => items.map(old => (old.id === item.id ? item : old)))

export const addToLists = (queryKey: QueryKey, item: { id: string }, end: 'first' | 'last') =>
  changeLists<typeof item>(queryKey, (items, { isFirst, isLast }) => [
    ...(end === 'first' && isFirst ? [item] : []),
    ...without(items, item.id),
    ...(end === 'last' && isLast ? [item] : []),
  ])

/** A list's items, each once: one added here may come again in a later page. */
export const itemsOf = <Item extends { id: string }>(list?: InfiniteData<Page<Item>>): Item[] => [
  ...new Map(list?.pages.flatMap(page => page.items.map(item => [item.id, item]))).values(),
]
