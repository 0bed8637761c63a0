import { randomUUID } from 'node:crypto'
import { endpoints } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import { describe, expect, it } from 'vitest'
import { clearOldAlerts } from '../src/services/alerts/activity'
import { raiseAlert } from '../src/services/alerts/raise'
import { alertTitlesOf, finishJobs } from './support/alerts'
import { addComment, addPost, idsOf, readAllPages } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()

/** Maya has a post and an empty Activity, without the badge that a first post earns. */
async function neighbours() {
  const [maya, tom, ana] = await Promise.all([
    server.member('Maya'),
    server.member('Tom'),
    server.member('Ana'),
  ])
  const post = await addPost(maya)
  await finishJobs(server)
  await server.query('DELETE FROM alerts WHERE recipient_id = $1', maya.id)
  const activity = async () => ({
    titles: await alertTitlesOf(maya, 'comment', 'reply', 'follow'),
    unread: (await maya.api.countUnreadAlerts()).count,
  })
  return { maya, tom, ana, post, activity }
}

const NOTHING = { titles: [], unread: 0 }

it('lists a comment and a follow, newest first, as the contract describes them', async () => {
  const { maya, tom, post } = await neighbours()
  await addComment(tom, post.id, { text: 'Lovely' })
  await tom.api.followMember({ id: maya.id })

  const page = await maya.api.listAlerts({})
  expect(endpoints.listAlerts.output.parse(page)).toEqual(page)
  expect(page.items).toMatchObject([
    { kind: 'follow', actor: { id: tom.id }, details: { followerId: tom.id }, read: false },
    { kind: 'comment', actor: { id: tom.id }, details: { postId: post.id, text: 'Lovely' } },
  ])
})

it('tells each person of a reply once, and nobody of their own words', async () => {
  const { maya, tom, ana, post, activity } = await neighbours()
  const toms = await addComment(tom, post.id)
  const mayas = await addComment(maya, post.id, { replyToId: toms.id })
  await addComment(ana, post.id, { replyToId: toms.id })
  await addComment(tom, post.id, { replyToId: mayas.id })

  expect(await alertTitlesOf(tom, 'comment', 'reply')).toEqual([
    'Ana replied to you',
    'Maya replied to you',
  ])
  expect((await activity()).titles).toEqual([
    'Tom replied to you',
    'Ana commented on your post',
    'Tom commented on your post',
  ])
})

it('alerts once, however often the cause is repeated', async () => {
  const { maya, tom, post, activity } = await neighbours()
  const id = randomUUID()
  await Promise.all([1, 2, 3].map(() => addComment(tom, post.id, { id })))
  await Promise.all([1, 2, 3].map(() => tom.api.followMember({ id: maya.id })))
  await tom.api.unfollowMember({ id: maya.id })
  await tom.api.followMember({ id: maya.id })

  expect(await activity()).toEqual({
    titles: ['Tom started following you', 'Tom commented on your post'],
    unread: 2,
  })
})

describe('an alert follows its subject', () => {
  it('through an edit and a deletion', async () => {
    const { maya, tom, post, activity } = await neighbours()
    const { id } = await addComment(tom, post.id, { text: 'Call 07700 900123' })
    await tom.api.editComment({ id, text: 'Message me' })
    expect((await maya.api.listAlerts({})).items).toMatchObject([
      { details: { text: 'Message me' } },
    ])

    await tom.api.deleteComment({ id })
    expect(await activity()).toEqual(NOTHING)
  })

  it('while it is hidden, and once it is restored', async () => {
    const { tom, post, activity } = await neighbours()
    const { id } = await addComment(tom, post.id)
    await server.query('UPDATE comments SET hidden = true WHERE id = $1', id)
    expect(await activity()).toEqual(NOTHING)
    await server.query('UPDATE comments SET hidden = false WHERE id = $1', id)
    expect((await activity()).unread).toBe(1)
  })

  it('when its post is deleted, or the follow ends', async () => {
    const { maya, tom, post, activity } = await neighbours()
    await addComment(tom, post.id)
    await tom.api.followMember({ id: maya.id })
    await maya.api.deletePost({ id: post.id })
    await tom.api.unfollowMember({ id: maya.id })
    expect(await activity()).toEqual(NOTHING)
  })
})

it.each(['recipient', 'cause'])('crosses no block made by its %s', async blocker => {
  const { maya, tom, ana, post, activity } = await neighbours()
  await addComment(tom, post.id)
  const elsewhere = await addComment(maya, (await addPost(ana)).id)
  const [one, other] = blocker === 'recipient' ? [maya, tom] : [tom, maya]

  await one.api.blockMember({ id: other.id })
  await addComment(tom, elsewhere.postId, { replyToId: elsewhere.id })
  expect(await activity()).toEqual(NOTHING)

  await one.api.unblockMember({ id: other.id })
  expect((await activity()).titles).toEqual(['Tom commented on your post'])
})

it('marks as read only what its own member had seen', async () => {
  const { maya, tom, post, activity } = await neighbours()
  await addComment(tom, post.id)
  await addComment(tom, post.id)
  const [id = ''] = idsOf(await maya.api.listAlerts({}))
  await addComment(tom, post.id)

  await tom.api.markAlertsRead({ id })
  expect((await activity()).unread).toBe(3)
  await maya.api.markAlertsRead({ id })
  expect((await maya.api.listAlerts({})).items.map(each => each.read)).toEqual([false, true, true])
  expect((await activity()).unread).toBe(1)
})

it('pages with no gap or repeat, past alerts that have gone and ones of the same instant', async () => {
  const { maya, tom, post } = await neighbours()
  const comments = await Promise.all(Array.from({ length: 9 }, () => addComment(tom, post.id)))
  for (const { id } of comments.slice(0, 4)) await tom.api.deleteComment({ id })
  await server.query('UPDATE alerts SET created_at = now() WHERE recipient_id = $1', maya.id)

  const ids = idsOf(await readAllPages(cursor => maya.api.listAlerts({ cursor, limit: 2 })))
  expect([ids.length, new Set(ids).size]).toEqual([5, 5])
})

it('clears an alert after ninety days', async () => {
  const { maya, tom, post, activity } = await neighbours()
  await addComment(tom, post.id)
  await tom.api.followMember({ id: maya.id })
  await server.query(
    `UPDATE alerts SET created_at = now() - interval '1 day' * CASE kind WHEN 'follow' THEN 89 ELSE 91 END
    WHERE recipient_id = $1`,
    maya.id
  )
  await clearOldAlerts(server.parts.db)
  expect((await activity()).titles).toEqual(['Tom started following you'])
})

it('alerts 10,000 members from one query, each once', async () => {
  const { id } = await server.member()
  await server.query(`
    INSERT INTO members (email, display_name) SELECT n || '@example.com', 'Crowd'
    FROM generate_series(1, 10000) n`)
  const to = sql`SELECT id FROM members, generate_series(1, 2) WHERE display_name = 'Crowd'`
  const raise = () =>
    raiseAlert(server.parts.db, { kind: 'follow', to, subjectId: id, actorId: id })
  await raise()
  await raise()
  expect(await server.query('SELECT count(*) FROM alerts WHERE actor_id = $1', id)).toEqual([
    { count: 10_000 },
  ])
})
