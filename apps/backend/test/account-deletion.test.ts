import { readdir } from 'node:fs/promises'
import { signIn, type Actor } from '@whiskerhood/dev-server/actors'
import sql from 'sql-template-tag'
import { describe, expect, it } from 'vitest'
import { clearCasesOfFormerMembers } from '../src/services/reports/departures'
import { alertTitlesOf, finishJobs } from './support/alerts'
import { addComment, addPhoto, addPost, outcomeOf, statusOf } from './support/calls'
import { addClinic } from './support/community'
import { openLine } from './support/messages'
import { caseOf, decide, report } from './support/reports'
import { startTestServer } from './support/server'
import { foundTown, useEveryFeature } from './support/whole-life'

const server = await startTestServer()
const town = await foundTown(server)
const { tom, moderator } = town

/** These hold keyed hashes, and events on their way to another server. Both expire by themselves. */
const PASSING_TABLES = ['rate_limits', 'socket_io_attachments']

/** Every row of every table in the catalogue, and every photo file. */
async function everythingStored(): Promise<Record<string, unknown[]>> {
  await finishJobs(server)
  const files = await readdir(server.parts.settings.mediaDir, { recursive: true })
  const stored: Record<string, unknown[]> = {
    files: files.filter(name => name.endsWith('.jpg')).sort(),
  }
  for (const { name } of await server.query(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1)`,
    PASSING_TABLES
  )) {
    stored[String(name)] = await server.query(`SELECT * FROM ${name} t ORDER BY t::text`)
  }
  return stored
}

it('leaves every table, count and file as if the member had never come', async () => {
  const before = await everythingStored()
  const maya = await server.member('Maya')
  await useEveryFeature(maya, town)

  // A new table fails here until the member's life includes its feature.
  const during = await everythingStored()
  const isUntouched = (name: string) =>
    JSON.stringify(during[name]) === JSON.stringify(before[name])
  expect(Object.keys(during).filter(isUntouched).sort()).toEqual(['badges', 'migrations'])

  await maya.api.deleteMe({ reviews: 'delete' })
  await finishJobs(server)
  // The alert of a sighting sent from the web names nobody, and now points at nothing.
  expect(await alertTitlesOf(tom, 'sighting')).toEqual([])
  await server.query(`DELETE FROM alerts WHERE kind = 'sighting' AND actor_id IS NULL`)
  expect(await everythingStored()).toEqual(before)
}, 120_000)

it('keeps reviews, with no author, unless asked not to', async () => {
  const maya = await server.member('Maya')
  const { id } = await addClinic(moderator)
  await maya.api.writeReview({ clinicId: id, stars: 4, text: 'Kind and quick.' })
  await maya.api.deleteMe({})

  expect(JSON.stringify(await everythingStored())).not.toMatch(
    new RegExp(`${maya.id}|${maya.email}`)
  )
  expect((await tom.api.listReviews({ clinicId: id })).items).toMatchObject([
    { author: null, text: 'Kind and quick.' },
  ])
  expect(await tom.api.getClinic({ id })).toMatchObject({ reviewCount: 1, avgRating: 4 })
})

it('ends sign-ins and hides everything at once, before the purge', async () => {
  const maya = await server.member('Maya')
  const otherPhone = await signIn(server, maya, server.guest())
  const line = await openLine(server.url, otherPhone)
  const [photo, unused] = [await addPhoto(maya), await addPhoto(maya)]
  const post = await addPost(maya, { photos: [photo] })
  await addComment(maya, town.post.id)

  await server.parts.db.transaction(async tx => {
    // This lock lets the account close, and makes its purge wait.
    await tx.run(sql`SELECT FROM members WHERE id = ${maya.id} FOR KEY SHARE`)
    await maya.api.deleteMe({})

    expect(await outcomeOf(otherPhone.api.getMe())).toBe('401 unauthorized')
    await expect.poll(() => line.connected).toBe(false)
    expect(await outcomeOf(tom.api.getPost({ id: post.id }))).toBe('404 not_found')
    expect(await outcomeOf(tom.api.getMember({ id: maya.id }))).toBe('404 not_found')
    expect([await statusOf(photo.url), await statusOf(unused.url)]).toEqual([404, 404])
    expect((await tom.api.getPost({ id: town.post.id })).commentCount).toBe(0)
    expect(await alertTitlesOf(tom, 'comment')).toEqual([])
    expect((await signIn(server, maya, server.guest())).id).not.toBe(maya.id)
  })
})

describe('an open report', () => {
  async function reportThenLeave(author: Actor) {
    const photo = await addPhoto(author)
    const { id } = await addPost(author, { text: 'Send me a deposit', photos: [photo] })
    await report(tom, 'post', id)
    await author.api.deleteMe({})
    await finishJobs(server)
    await clearCasesOfFormerMembers(server.parts.db)
    return { id, photo }
  }

  const endings = {
    'it is resolved': (id: string) => decide(moderator, id, 'hide'),
    'thirty days have passed': () =>
      server.query(`UPDATE report_cases SET author_left_at = author_left_at - interval '30 days'`),
  }

  it.each(Object.entries(endings))(
    'keeps its snapshot, for moderators, until %s',
    async (_, end) => {
      const { id, photo } = await reportThenLeave(await server.member())
      expect(await caseOf(moderator, id)).toMatchObject({
        author: null,
        snapshot: { text: 'Send me a deposit' },
      })
      expect([await statusOf(photo.url, moderator), await statusOf(photo.url, tom)]).toEqual([
        200, 404,
      ])

      await end(id)
      await clearCasesOfFormerMembers(server.parts.db)
      expect(JSON.stringify(await everythingStored())).not.toMatch(
        new RegExp(`deposit|${photo.id}`)
      )
    }
  )

  it('leaves the queue with its only reporter', async () => {
    const maya = await server.member()
    await report(maya, 'post', town.post.id)
    await maya.api.deleteMe({})
    expect(await caseOf(moderator, town.post.id)).toBeUndefined()
    expect(JSON.stringify(await everythingStored())).not.toContain(maya.id)
  })
})
