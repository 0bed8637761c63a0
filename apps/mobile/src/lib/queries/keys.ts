import type { FeedScope } from '@whiskerhood/shared'

/** Every query key. Those that share a prefix hold data of one shape, and are changed together. */
export const keys = {
  alerts: {
    list: ['alerts', 'list'],
    unread: ['alerts', 'unread'],
  },
  comments: {
    of: (postId: string) => ['comments', postId],
  },
  me: ['me'],
  passkeys: ['passkeys'],
  position: ['position'],
  posts: {
    lists: ['posts', 'list'],
    feed: (scope: FeedScope) => ['posts', 'list', 'feed', scope],
    feedHead: (scope: FeedScope) => ['posts', 'list', 'feed', scope, 'head'],
    by: (memberId: string) => ['posts', 'list', 'by', memberId],
    details: ['posts', 'detail'],
    detail: (id: string) => ['posts', 'detail', id],
    likes: (id: string) => ['posts', 'likes', id],
  },
  pushPermission: ['push-permission'],
}
