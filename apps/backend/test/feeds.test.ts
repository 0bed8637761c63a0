import { expect, it } from 'vitest'
import { addPost, idsOf, outcomeOf, readAllPages } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()

// 700 authors with 6,000 posts, which share their timestamps in sevens.
await server.query(`
  INSERT INTO members (id, email, display_name)
  SELECT md5('member' || n)::uuid, n || '@example.com', 'Author' FROM generate_series(0, 699) n`)
await server.query(`
  INSERT INTO posts (id, author_id, text, created_at, hidden, deleted_at)
  SELECT md5('post' || n)::uuid, md5('member' || (n * n + n / 3) % 700)::uuid, 'Old',
    '2020-01-01'::timestamptz + n / 7 * interval '1 minute',
    n % 41 = 0, CASE WHEN n % 37 = 0 THEN now() END
  FROM generate_series(1, 6000) n`)

const shownPosts = 'SELECT id FROM posts WHERE NOT hidden AND deleted_at IS NULL'
const newestFirst = 'ORDER BY created_at DESC, id DESC'

it('pages with no repeat or gap while new posts arrive', async () => {
  const reader = await server.member()
  const expected = await server.query(`${shownPosts} ${newestFirst} LIMIT 40`)

  const first = await reader.api.listFeed({})
  for (let count = 0; count < 3; count++) await addPost(reader)
  const second = await reader.api.listFeed({ cursor: first.nextCursor })
  expect([...idsOf(first), ...idsOf(second)]).toEqual(idsOf({ items: expected }))
})

it.each([
  [0, 20],
  [5, 3],
  [60, 20],
  [650, 100],
])('gives the same following feed as a plain join, at %i follows', async (follows, limit) => {
  const { id, api } = await server.member()
  await server.query(
    `INSERT INTO follows SELECT $1, md5('member' || n)::uuid FROM generate_series(1, $2::int) n`,
    id,
    follows
  )
  await server.query(`INSERT INTO blocks VALUES (md5('member2')::uuid, $1)`, id)
  const expected = await server.query(
    `${shownPosts} AND author_id <> md5('member2')::uuid
      AND author_id IN (SELECT followee_id FROM follows WHERE follower_id = $1) ${newestFirst}`,
    id
  )
  const feed = await readAllPages(cursor => api.listFeed({ scope: 'following', cursor, limit }))
  expect(idsOf(feed)).toEqual(idsOf({ items: expected }))
})

it('follows and unfollows, as often as asked', async () => {
  const [reader, author] = await Promise.all([server.member(), server.member()])
  const post = await addPost(author)
  const following = async () => (await reader.api.listFeed({ scope: 'following' })).items

  await reader.api.followMember({ id: author.id })
  await reader.api.followMember({ id: author.id })
  expect(await following()).toEqual([{ ...post, followingAuthor: true }])

  await reader.api.unfollowMember({ id: author.id })
  await reader.api.unfollowMember({ id: author.id })
  expect(await following()).toEqual([])
  expect((await reader.api.listMemberPosts({ id: author.id })).items).toEqual([post])
})

it('refuses to follow oneself, and asks a guest to sign in for Following', async () => {
  const { id, api } = await server.member()
  expect(await outcomeOf(api.followMember({ id }))).toBe('400 invalid_input')
  expect(await outcomeOf(server.guest().listFeed({ scope: 'following' }))).toBe('401 unauthorized')
})
