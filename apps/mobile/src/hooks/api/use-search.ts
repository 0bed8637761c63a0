import { cleanText, type Page } from '@whiskerhood/shared'
import { api } from '../../lib/api'
import { keys } from '../../lib/queries/keys'
import { useSettled } from '../use-settled'
import { usePagedQuery } from './use-paged-query'

function useSearch<Item extends { id: string }>(
  typed: string,
  keyOf: (q: string) => string[],
  search: (input: { q: string; cursor?: string }) => Promise<Page<Item>>
) {
  const q = useSettled(cleanText(typed))
  return usePagedQuery<Item>(keyOf(q), cursor => search({ q, cursor }), {
    enabled: q !== '',
    meta: { saved: 'never' },
  })
}

export const useMemberSearch = (typed: string) =>
  useSearch(typed, keys.members.search, api.searchMembers)

export const usePostSearch = (typed: string) => useSearch(typed, keys.posts.search, api.searchPosts)
