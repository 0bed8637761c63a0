import { useQuery } from '@tanstack/react-query'
import { hasErrorCode, type Post } from '@whiskerhood/shared'
import { useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import { lightTap } from '../../lib/haptics'
import type { ShownCard } from '../../lib/listings/card'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { replaceInLists } from '../../lib/queries/cache'
import { keys } from '../../lib/queries/keys'
import { changePost, findListedPost, forgetPost, withLike } from '../../lib/queries/post-cache'
import { useAsWriter } from '../use-as-member'
import { enqueue, useQueued, type QueuedWrite } from '../use-outbox'
import { useAction } from './use-action'
import { usePagedQuery, type PagedQuery } from './use-paged-query'
import { useReport } from './use-reports'
import { useUnsentRows } from './use-unsent-rows'

/** Opens at once from any list that holds the post, and passes what it then learns to them all. */
export function usePost(id: string) {
  const query = useQuery({
    queryKey: keys.posts.detail(id),
    queryFn: () => api.getPost({ id }),
    initialData: () => findListedPost(id),
    staleTime: 0,
  })
  const fetched = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined
  const isGone = hasErrorCode(query.error, 'not_found')

  useEffect(() => {
    if (isGone) forgetPost(id)
    else if (fetched) replaceInLists(keys.posts.lists, fetched)
  }, [fetched, isGone, id])

  return query
}

export const useMemberPosts = (id: string) =>
  usePagedQuery(keys.posts.by(id), cursor => api.listMemberPosts({ id, cursor }))

export type ShownPost = Omit<Post, 'photos' | 'listing'> & {
  photos: AnyPhoto[]
  listing: ShownCard | null
  queued?: QueuedWrite
}

const untouched = { likeCount: 0, liked: false, commentCount: 0, followingAuthor: false }

/** A list of posts with the member's unsent ones on top. */
export function useWithUnsentPosts(list: PagedQuery<Post>): PagedQuery<ShownPost> {
  const unsent = useUnsentRows(useQueued('post'), list.items)
  const items = useMemo(
    () => [...unsent.map(post => ({ ...post, ...untouched })).reverse(), ...list.items],
    [unsent, list.items]
  )
  return { ...list, items }
}

export const useLikers = (id: string) =>
  usePagedQuery(keys.posts.likes(id), cursor => api.listLikes({ id, cursor }), { staleTime: 0 })

/** A post's like as the member last wished it, whether or not the server has heard yet. */
export function useLike(post: ShownPost) {
  const asWriter = useAsWriter()
  const wish = useQueued('like', like => like.id === post.id).at(-1)
  const { liked, likeCount } = withLike(post, wish?.payload.isOn ?? post.liked)

  function toggle() {
    lightTap()
    asWriter(() => enqueue('like', { id: post.id, isOn: !liked }))
  }
  return { liked, likeCount, toggle }
}

export const useEditPost = (id: string) =>
  useAction(async (text: string) => {
    const edited = await api.editPost({ id, text })
    changePost(id, () => edited)
  })

export function useDeletePost(id: string) {
  const { t } = useTranslation()
  return useAction(
    async () => {
      await api.deletePost({ id })
      forgetPost(id)
    },
    {
      question: {
        title: t('posts.deleteTitle'),
        body: t('posts.deleteBody'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      done: t('posts.deleted'),
    }
  )
}

export const useReportPost = (id: string, onHidden?: () => void) =>
  useReport({
    targetType: 'post',
    targetId: id,
    onHidden() {
      forgetPost(id)
      onHidden?.()
    },
  })
