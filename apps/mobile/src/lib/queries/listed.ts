import type { QueryKey } from '@tanstack/react-query'
import { itemsOf, type Pages } from './cache'
import { queryClient } from './query-client'

/** The items of every list under a key, each once, as the latest fetch had it. */
export function listedUnder<Item extends { id: string }>(queryKey: QueryKey): Item[] {
  const pages = queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Pages<Item> | undefined)?.pages ?? [])
  return itemsOf({ pages, pageParams: [] })
}
