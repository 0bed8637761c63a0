import type { FeedScope } from '@whiskerhood/shared'

/** Every query key. Those that share a prefix hold data of one shape, and are changed together. */
export const keys = {
  alertArea: ['alert-area'],
  alerts: {
    list: ['alerts', 'list'],
    unread: ['alerts', 'unread'],
  },
  cats: { of: (memberId: string) => ['cats', memberId] },
  comments: {
    all: ['comments'],
    of: (postId: string) => ['comments', postId],
  },
  listings: {
    all: ['listings'],
    lists: ['listings', 'list'],
    matches: (id: string) => ['listings', 'list', 'matches', id],
    mine: ['listings', 'list', 'mine'],
    nearby: (search: object) => ['listings', 'list', 'nearby', search],
    saved: ['listings', 'list', 'saved'],
    maps: ['listings', 'map'],
    map: (search: object) => ['listings', 'map', search],
    detail: (id: string) => ['listings', 'detail', id],
    toEdit: (id: string) => ['listings', 'to-edit', id],
  },
  me: ['me'],
  members: {
    all: ['members'],
    blocked: ['members', 'blocked'],
    follows: (id: string, side: string) => ['members', side, id],
    profile: (id: string) => ['members', 'profile', id],
    search: (words: string) => ['members', 'search', words],
  },
  moderation: {
    all: ['moderation'],
    case: (id: string) => ['moderation', 'case', id],
    hidden: ['moderation', 'hidden'],
    log: ['moderation', 'log'],
    open: ['moderation', 'open'],
    suspended: ['moderation', 'suspended'],
  },
  operator: ['operator'],
  passkeys: ['passkeys'],
  position: ['position'],
  posts: {
    lists: ['posts', 'list'],
    feed: (scope: FeedScope) => ['posts', 'list', 'feed', scope],
    feedHead: (scope: FeedScope) => ['posts', 'list', 'feed', scope, 'head'],
    by: (memberId: string) => ['posts', 'list', 'by', memberId],
    search: (words: string) => ['posts', 'list', 'search', words],
    details: ['posts', 'detail'],
    detail: (id: string) => ['posts', 'detail', id],
    likes: (id: string) => ['posts', 'likes', id],
  },
  pushPermission: ['push-permission'],
  suspension: ['suspension'],
}
