import { expect, it } from 'vitest'
import { hasNewPosts, refreshInPlace } from '../src/lib/feed-head'

/** A higher number is a newer post. */
const posts = (...numbers: number[]) =>
  numbers.map(number => ({ id: `${number}`, createdAt: `2027-01-0${number}`, likeCount: 0 }))

it('updates what is shown and drops what is gone, but leaves posts beyond the head', () => {
  const head = {
    items: posts(6, 5, 3).map(post => ({ ...post, likeCount: 9 })),
    nextCursor: 'more',
  }
  expect(refreshInPlace(posts(5, 4, 3, 2), head)).toEqual([...head.items.slice(1), ...posts(2)])
})

it.each([
  ['a newer post', posts(6, 5, 3), true],
  ["one that came just before the reader's own", posts(5, 4, 3), true],
  ['only an older one, which moved up after a deletion', posts(5, 2), false],
])('with %s in the head, offers new posts: %s', (_, items, isOffered) => {
  expect(hasNewPosts(posts(5, 3), { items, nextCursor: 'more' })).toBe(isOffered)
})
