import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import type { FeedScope, Page, Post } from '@whiskerhood/shared'
import { useEffect } from 'react'
import { api } from '../../lib/api'
import { hasNewPosts, refreshInPlace } from '../../lib/feed-head'
import type { Pages } from '../../lib/queries/cache'
import { keys } from '../../lib/queries/keys'
import { queryClient } from '../../lib/queries/query-client'
import { usePagedQuery } from './use-paged-query'

const HEAD_INTERVAL_MS = 30_000

const asPages = (page: Page<Post>): Pages<Post> => ({ pages: [page], pageParams: [null] })

/**
 * The feed never reloads under its reader. Its newest page, the head, is fetched apart: it updates
 * the posts already shown, and new ones wait until the reader asks for them.
 */
export function useFeed(scope: FeedScope) {
  const feed = usePagedQuery(
    keys.posts.feed(scope),
    async cursor => {
      const page = await api.listFeed({ scope, cursor })
      if (!cursor)
        queryClient.setQueryData(keys.posts.feedHead(scope), { pages: [], pageParams: [] })
      return page
    },
    { staleTime: Infinity, meta: { saved: 'first' } }
  )

  const head = useQuery({
    queryKey: keys.posts.feedHead(scope),
    queryFn: async () => asPages(await api.listFeed({ scope })),
    enabled: useIsFocused() && feed.isLoaded,
    refetchInterval: HEAD_INTERVAL_MS,
    meta: { saved: 'never' },
  }).data?.pages[0]

  useEffect(() => {
    if (!head) return
    queryClient.setQueryData<Pages<Post>>(keys.posts.feed(scope), shown => {
      if (!shown) return undefined
      const pages = shown.pages.map(page => ({ ...page, items: refreshInPlace(page.items, head) }))
      return pages.some(page => page.items.length > 0) ? { ...shown, pages } : asPages(head)
    })
  }, [head, scope])

  async function showNewPosts(): Promise<void> {
    await queryClient.cancelQueries({ queryKey: keys.posts.feed(scope), exact: true })
    if (head) queryClient.setQueryData(keys.posts.feed(scope), asPages(head))
  }

  return { feed, hasNewPosts: head !== undefined && hasNewPosts(feed.items, head), showNewPosts }
}
