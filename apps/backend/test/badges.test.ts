import type { Actor } from '@whiskerhood/dev-server/actors'
import { badgeCodes, type BadgeCode } from '@whiskerhood/shared'
import { expect, it } from 'vitest'
import { alertTitlesOf, finishJobs } from './support/alerts'
import { addComment, addPost, idsOf, outcomeOf } from './support/calls'
import { addCompetition, addEntry, addEvent, inHours, loggedAbout } from './support/community'
import { addListing } from './support/listings'
import { startTestServer } from './support/server'

const server = await startTestServer()
const [ruth, omar] = await Promise.all(['Ruth', 'Omar'].map(server.moderator))

const badgesOf = async ({ id }: Actor) =>
  (await omar.api.listMemberBadges({ id })).items.map(badge => badge.code)

async function progressOf({ api }: Actor, code: BadgeCode) {
  const { progress, goal } = (await api.listMyBadges()).items.find(badge => badge.code === code)
  return `${progress} of ${goal}`
}

async function addAdoption(author: Actor, name: string) {
  const { id } = await addListing(author, { kind: 'adoption', name, lastSeenOn: null })
  await author.api.setListingStatus({ id, status: 'adopted' })
  return id
}

it('starts with all six locked', async () => {
  const { api } = await server.member()
  expect((await api.listMyBadges()).items).toMatchObject(
    badgeCodes.map(code => ({ code, progress: 0, earnedAt: null }))
  )
})

it('awards First Post once, with one alert, and never takes it back', async () => {
  const maya = await server.member()
  const posts = await Promise.all([1, 2, 3].map(() => addPost(maya)))
  for (const { id } of posts) await maya.api.deletePost({ id })
  expect(await progressOf(maya, 'firstPost')).toBe('1 of 1')
  await addPost(maya)

  await finishJobs(server)
  expect(await badgesOf(maya)).toEqual(['firstPost'])
  expect(await alertTitlesOf(maya, 'badge')).toEqual(['You earned the First Post badge'])
})

it('awards Community Voice at the 50th comment, even if the last five come at once', async () => {
  const tom = await server.member()
  const posts = await Promise.all([1, 2, 3, 4, 5].map(() => addPost(ruth)))
  const commentOnEach = () => Promise.all(posts.map(post => addComment(tom, post.id)))
  await tom.api.deleteComment({ id: (await addComment(tom, posts[0].id)).id })
  for (let round = 0; round < 9; round++) await commentOnEach()
  expect(await progressOf(tom, 'communityVoice')).toBe('45 of 50')
  expect(await badgesOf(tom)).toEqual([])

  await commentOnEach()
  expect(await badgesOf(tom)).toEqual(['communityVoice'])
})

it('counts the events that a member attended, not those they joined', async () => {
  const priya = await server.member()
  const mark = (id: string, attended: boolean) =>
    ruth.api.markAttendance({ id, memberId: priya.id, attended })
  const events = await Promise.all(
    [1, 2, 3, 4, 5].map(() => addEvent(ruth, { startsAt: inHours(-1) }))
  )
  for (const { id } of events) await priya.api.joinEvent({ id })
  expect(await badgesOf(priya)).toEqual([])

  for (const { id } of events.slice(1)) await mark(id, true)
  await mark(events[1].id, false)
  await mark(events[1].id, true)
  expect(await badgesOf(priya)).toEqual(['volunteer'])
  expect(await progressOf(priya, 'dedicatedVolunteer')).toBe('4 of 5')

  await mark(events[0].id, true)
  expect(await badgesOf(priya)).toEqual(['volunteer', 'dedicatedVolunteer'])
})

it('awards Contender for a first entry, and shows no badge across a block', async () => {
  const [maya, blocked] = await Promise.all([server.member(), server.member()])
  await addEntry(maya, (await addCompetition(ruth)).id)
  expect(await badgesOf(maya)).toEqual(['contender'])
  await maya.api.blockMember({ id: blocked.id })
  expect(await outcomeOf(blocked.api.listMemberBadges({ id: maya.id }))).toBe('404 not_found')
})

it('awards Rescuer when another moderator confirms the adoption', async () => {
  const id = await addAdoption(ruth, 'Clover')
  const confirmation = { id, confirmed: true, reason: 'Met the adopter' }
  expect(idsOf(await ruth.api.listAdoptions({}))).toEqual([])
  expect(await outcomeOf(ruth.api.decideAdoption(confirmation))).toBe('403 own_adoption')
  expect(await badgesOf(ruth)).not.toContain('rescuer')
  expect((await omar.api.listAdoptions({})).items).toMatchObject([
    { listing: { id, name: 'Clover' } },
  ])

  await Promise.all([1, 2].map(() => omar.api.decideAdoption(confirmation)))
  expect(await badgesOf(ruth)).toContain('rescuer')
  expect(idsOf(await omar.api.listAdoptions({}))).toEqual([])
  expect(await loggedAbout(ruth, 'Clover')).toEqual(['Omar: confirmAdoption, Met the adopter'])
})

it('awards nothing for a declined adoption, or for a cat that is still listed', async () => {
  const tom = await server.member()
  const decide = (id: string, confirmed: boolean) =>
    outcomeOf(ruth.api.decideAdoption({ id, confirmed, reason: 'Asked around' }))
  const id = await addAdoption(tom, 'Moss')
  expect([await decide(id, false), await decide(id, true)]).toEqual(['ok', '409 already_decided'])

  const open = await addListing(tom, { kind: 'adoption', lastSeenOn: null })
  expect(await decide(open.id, true)).toBe('404 not_found')
  expect(await badgesOf(tom)).toEqual([])
})
