import type { Page, Post } from '@whiskerhood/shared'
import { oldestFirst } from './ordering'

/** Brings shown posts up to date from the newest page, and drops those that it shows are gone. */
export function refreshInPlace(shown: Post[], head: Page<Post>): Post[] {
  const fresh = new Map(head.items.map(post => [post.id, post]))
  const oldest = head.nextCursor ? head.items.at(-1) : undefined
  const isBeyondHead = (post: Post) => oldest !== undefined && oldestFirst(post, oldest) < 0
  return shown.flatMap(post => (isBeyondHead(post) ? post : (fresh.get(post.id) ?? [])))
}

/** Whether the newest page holds a post that scrolling on would not reach. */
export function hasNewPosts(shown: Post[], head: Page<Post>): boolean {
  const ids = new Set(shown.map(post => post.id))
  const last = shown.at(-1)
  return head.items.some(post => !ids.has(post.id) && last && oldestFirst(post, last) > 0)
}
