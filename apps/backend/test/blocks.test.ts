import fc from 'fast-check'
import { expect, it } from 'vitest'
import { addComment, addPost, idsOf, outcomeOf } from './support/calls'
import { beginSlowly, untilOneWaitsForLock } from './support/locks'
import { report, reportByAll } from './support/reports'
import { startTestServer } from './support/server'

const server = await startTestServer()
const threeMembers = () => Promise.all(['Ana', 'Ben', 'Cy'].map(server.member))

it('ends both follows, and unblocking restores neither', async () => {
  const [ana, ben] = await threeMembers()
  await ana.api.followMember({ id: ben.id })
  await ben.api.followMember({ id: ana.id })
  await ana.api.blockMember({ id: ben.id })
  await ana.api.blockMember({ id: ben.id })
  expect(idsOf(await ana.api.listBlocked({}))).toEqual([ben.id])
  expect(idsOf(await ben.api.listBlocked({}))).toEqual([])

  await ana.api.unblockMember({ id: ben.id })
  expect(await ana.api.getMember({ id: ben.id })).toMatchObject({
    followed: false,
    followsYou: false,
    followerCount: 0,
    followingCount: 0,
  })
})

it('holds both ways in profiles, follow lists, their counts and search', async () => {
  const [ana, ben, cy] = await threeMembers()
  for (const member of [ana, ben]) await member.api.followMember({ id: cy.id })
  await ana.api.blockMember({ id: ben.id })

  for (const [{ api, ...viewer }, other] of [
    [ana, ben],
    [ben, ana],
  ]) {
    const post = await addPost(other, { text: 'Marmalade' })
    for (const read of [api.getMember, api.listFollowers, api.listFollowing]) {
      expect(await outcomeOf(read({ id: other.id }))).toBe('404 not_found')
    }
    expect(idsOf(await api.listFollowers({ id: cy.id }))).toEqual([viewer.id])
    expect((await api.getMember({ id: cy.id })).followerCount).toBe(1)
    expect(idsOf(await api.searchMembers({ q: other.displayName }))).not.toContain(other.id)
    expect(idsOf(await api.searchPosts({ q: 'marmalade' }))).not.toContain(post.id)
    expect(idsOf(await cy.api.searchPosts({ q: 'marmalade' }))).toContain(post.id)
  }
})

it('stands until both have lifted theirs', async () => {
  const [ana, ben] = await threeMembers()
  await ben.api.blockMember({ id: ana.id })
  await ana.api.blockMember({ id: ben.id })
  await ben.api.unblockMember({ id: ana.id })
  expect(await outcomeOf(ben.api.getMember({ id: ana.id }))).toBe('404 not_found')
})

it('is no escape from a report, and cannot be aimed at oneself', async () => {
  const [ana, ben] = await threeMembers()
  await ben.api.blockMember({ id: ana.id })
  expect(await outcomeOf(report(ana, 'profile', ben.id))).toBe('ok')
  expect(await outcomeOf(ana.api.blockMember({ id: ana.id }))).toBe('400 invalid_input')
})

it('leaves one of three comments when one is blocked and one hidden', async () => {
  const [ana, ben, cy] = await threeMembers()
  const { id } = await addPost(ana)
  await addComment(ben, id)
  const [hidden, kept] = [await addComment(cy, id), await addComment(cy, id)]
  await reportByAll([ana, ben, await server.member()], 'comment', hidden.id)
  await ana.api.blockMember({ id: ben.id })

  expect((await ana.api.getPost({ id })).commentCount).toBe(1)
  expect(idsOf(await ana.api.listComments({ postId: id }))).toEqual([kept.id])
})

it.each([
  ['blocks', 'followMember'],
  ['follows', 'blockMember'],
] as const)('leaves no follow when a row of %s commits during %s', async (table, call) => {
  const [ana, ben] = await threeMembers()
  const slow = await beginSlowly(server)
  await slow.query(`INSERT INTO ${table} VALUES ($1, $2)`, [ana.id, ben.id])
  const racing = ben.api[call]({ id: ana.id })
  await untilOneWaitsForLock(server)
  await slow.query('COMMIT')
  await racing

  const follows = 'SELECT FROM follows WHERE $1 IN (follower_id, followee_id)'
  expect(await server.query(follows, ana.id)).toEqual([])
})

it('keeps follows and their counts right under any burst of follows and blocks', async () => {
  const members = await threeMembers()
  const step = fc.tuple(
    fc.constantFrom(
      'followMember',
      'followMember',
      'unfollowMember',
      'blockMember',
      'unblockMember'
    ),
    fc.shuffledSubarray([0, 1, 2], { minLength: 2, maxLength: 2 })
  )
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), async steps => {
      await server.query('DELETE FROM blocks')
      const outcomes = await Promise.all(
        steps.map(([call, [by, of]]) => outcomeOf(members[by].api[call]({ id: members[of].id })))
      )
      expect(outcomes.filter(each => each !== 'ok' && each !== '404 not_found')).toEqual([])
      const faults = await server.query(`
        SELECT follower_id FROM follows WHERE followee_id = ANY (unseen_by(follower_id))
        UNION ALL SELECT id FROM members
        WHERE follower_count <> (SELECT count(*) FROM follows WHERE followee_id = id)
          OR following_count <> (SELECT count(*) FROM follows WHERE follower_id = id)`)
      expect(faults).toEqual([])
    }),
    { seed: 2027, numRuns: 25 }
  )
})
