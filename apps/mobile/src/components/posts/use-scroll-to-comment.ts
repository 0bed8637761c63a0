import { useEffect, useRef } from 'react'
import type { ShownComment } from '../../hooks/api/use-comments'
import type { PagedQuery } from '../../hooks/api/use-paged-query'
import type { ListRef } from '../ui/PagedList'

/** A comment that was deleted meanwhile must not make a phone load thousands. */
const MAX_SEARCHED_COMMENTS = 500

/** Loads comments as far as one of them. Once that is laid out, the function given scrolls to it. */
export function useScrollToComment(
  listRef: ListRef<ShownComment>,
  { items, hasMore, error, loadMore }: PagedQuery<ShownComment>,
  commentId: string | undefined
) {
  const reachedId = useRef<string>(undefined)
  const index = items.findIndex(comment => comment.id === commentId)
  const canSearchOn = hasMore && !error && items.length < MAX_SEARCHED_COMMENTS

  useEffect(() => {
    if (commentId && commentId !== reachedId.current && index < 0 && canSearchOn) loadMore()
  }, [commentId, index, canSearchOn, loadMore])

  return () => {
    if (index < 0 || commentId === reachedId.current || !listRef.current) return
    reachedId.current = commentId
    void listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: false })
  }
}
