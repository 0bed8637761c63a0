import type { Comment } from '@whiskerhood/shared'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import { oldestFirst } from '../../lib/ordering'
import { replaceInLists } from '../../lib/queries/cache'
import { keys } from '../../lib/queries/keys'
import { removeComment } from '../../lib/queries/post-cache'
import { useQueued, type QueuedWrite } from '../use-outbox'
import { useAction } from './use-action'
import { usePagedQuery, type PagedQuery } from './use-paged-query'
import { useReport } from './use-reports'
import { useUnsentRows } from './use-unsent-rows'

export type ShownComment = Comment & { queued?: QueuedWrite }

/** A post's comments, oldest first, and after them the member's unsent ones. */
export function useComments(postId: string): PagedQuery<ShownComment> {
  const list = usePagedQuery(
    keys.comments.of(postId),
    cursor => api.listComments({ postId, cursor }),
    { staleTime: 0 }
  )
  const queued = useQueued('comment', comment => comment.postId === postId)
  const unsent = useUnsentRows(queued, list.items)
  // Sorted, since one's own new comment is cached before the pages that lead up to it.
  const items = useMemo(
    () => [...[...list.items].sort(oldestFirst), ...unsent],
    [list.items, unsent]
  )
  return { ...list, items }
}

export const useEditComment = ({ id, postId }: Pick<Comment, 'id' | 'postId'>) =>
  useAction(async (text: string) => {
    replaceInLists(keys.comments.of(postId), await api.editComment({ id, text }))
  })

export function useDeleteComment(comment: Comment) {
  const { t } = useTranslation()
  return useAction(
    async () => {
      await api.deleteComment({ id: comment.id })
      removeComment(api, comment)
    },
    {
      question: {
        title: t('comments.deleteTitle'),
        body: t('comments.deleteBody'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      done: t('comments.deleted'),
    }
  )
}

export const useReportComment = (comment: Comment) =>
  useReport({
    targetType: 'comment',
    targetId: comment.id,
    onHidden: () => removeComment(api, comment),
  })
