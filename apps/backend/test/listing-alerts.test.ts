import { randomUUID } from 'node:crypto'
import type { Actor } from '@whiskerhood/dev-server/actors'
import { addDays, snapToGrid, today, type Area } from '@whiskerhood/shared'
import { describe, expect, it } from 'vitest'
import { createTasks } from '../src/jobs/tasks'
import { alertTitlesOf, finishJobs } from './support/alerts'
import { idsOf, outcomeOf, statusOf } from './support/calls'
import { addListing, listingBody, northOf } from './support/listings'
import { startTestServer } from './support/server'

const server = await startTestServer()
const guest = server.guest()

let towns = 0
/** Somewhere far from every other test's listings. */
const newTown = () => ({ lat: 40, lng: (towns += 3) })

const alertMailTo = ({ email }: Actor) =>
  server.inbox.mailTo(email).filter(mail => mail.headers['list-unsubscribe'])

async function neighbour(area: Area) {
  const member = await server.member()
  await member.api.setAlertArea(area)
  return member
}

const nearbyTitlesOf = (member: Actor) => alertTitlesOf(member, 'adoptionNearby', 'lostCatNearby')

describe('an alert area', () => {
  it('is stored snapped, replaced and removed', async () => {
    const town = newTown()
    const { api } = await neighbour({ ...newTown(), radiusKm: 5 })
    await api.setAlertArea({ ...town, radiusKm: 25 })
    expect(await api.getAlertArea()).toEqual({ area: { ...snapToGrid(town), radiusKm: 25 } })
    await api.removeAlertArea()
    expect(await api.getAlertArea()).toEqual({ area: null })
  })

  it('hears once of each listing inside it, and by mail of lost and found cats', async () => {
    const town = newTown()
    const near = await neighbour({ ...northOf(town, 24), radiusKm: 25 })
    const outside = await neighbour({ ...northOf(town, 6), radiusKm: 5 })
    const [maya, blocker] = [
      await neighbour({ ...town, radiusKm: 5 }),
      await neighbour({ ...town, radiusKm: 5 }),
    ]
    await blocker.api.blockMember({ id: maya.id })

    const body = await listingBody(maya, { ...town, name: 'Biscuit\r\nBcc: <b>' })
    await maya.api.createListing(body)
    await maya.api.createListing(body)
    await finishJobs(server)
    await createTasks(server.parts).spreadListing({ id: body.id })
    await addListing(maya, { ...town, kind: 'adoption' })
    await finishJobs(server)

    const subject = 'Missing cat near Southville: Biscuit Bcc: <b>'
    expect(await nearbyTitlesOf(near)).toEqual(['Cat for adoption near Southville', subject])
    expect(alertMailTo(near)).toMatchObject([
      { subject, text: expect.stringContaining(`${server.url}/listings/${body.id}`) },
    ])
    for (const other of [outside, maya, blocker]) {
      expect([...(await nearbyTitlesOf(other)), ...alertMailTo(other)]).toEqual([])
    }
  })

  it('gets no mail while its toggle is off', async () => {
    const town = newTown()
    const quiet = await neighbour({ ...town, radiusKm: 5 })
    await quiet.api.setAlertToggle({ toggle: 'listingsNearby', isOn: false })
    const keen = await neighbour({ ...town, radiusKm: 5 })
    await keen.api.updateMe({ language: 'es' })
    await addListing(await server.member(), { ...town, kind: 'stray' })
    await finishJobs(server)
    expect(alertMailTo(quiet)).toEqual([])
    expect(alertMailTo(keen)).toMatchObject([{ subject: 'Gato encontrado cerca de Southville' }])
  })

  it('hears of a pin that is corrected into it, but not of one dragged on and on', async () => {
    const maya = await server.member()
    const body = await listingBody(maya, newTown())
    await maya.api.createListing(body)
    const heard = []
    for (const town of [newTown(), newTown(), newTown(), newTown()]) {
      const local = await neighbour({ ...town, radiusKm: 5 })
      await maya.api.editListing({ ...body, ...town })
      await maya.api.editListing({ ...body, ...town, description: 'Other words' })
      await finishJobs(server)
      heard.push((await nearbyTitlesOf(local)).length)
    }
    expect(heard).toEqual([1, 1, 1, 0])
  })

  it('is reached among 10,000 others by one job', async () => {
    const town = newTown()
    await server.query(
      `WITH crowd AS (
        INSERT INTO members (email, display_name)
        SELECT n || '@example.com', 'Neighbour' FROM generate_series(1, 10000) n RETURNING id
      ) INSERT INTO alert_areas (member_id, lat, lng, radius_km) SELECT id, $1, $2, 5 FROM crowd`,
      town.lat,
      town.lng
    )
    const { id } = await addListing(await server.member(), { ...town, kind: 'adoption' })
    await finishJobs(server)
    expect(await server.query('SELECT count(*) FROM alerts WHERE subject_id = $1', id)).toEqual([
      { count: 10_000 },
    ])
  })
})

describe('a possible match', () => {
  const lastSeenOn = addDays(today(), -200)
  const matchesOf = async ({ id }: { id: string }) => idsOf(await guest.listListingMatches({ id }))

  it.each([
    [true, 9, 0, 'ginger'],
    [true, 1, -2, 'tabby'],
    [true, 1, 180, null],
    [false, 11, 0, 'ginger'],
    [false, 1, -3, 'ginger'],
    [false, 1, 181, 'ginger'],
    [false, 1, 0, 'black'],
  ] as const)(
    'is %s for a ginger cat and a stray %i km and %i days on, %s',
    async (fits, km, days, coat) => {
      const town = newTown()
      const [owner, finder] = [await server.member(), await server.member()]
      const missing = await addListing(owner, {
        ...town,
        name: 'Biscuit',
        coat: 'ginger',
        lastSeenOn,
      })
      await finishJobs(server)
      const found = { ...northOf(town, km), coat, lastSeenOn: addDays(lastSeenOn, days) }
      const stray = await addListing(finder, { kind: 'stray', areaLabel: 'Totterdown', ...found })
      await finishJobs(server)

      const ifItFits = (...items: string[]) => (fits ? items : [])
      expect(await matchesOf(missing)).toEqual(ifItFits(stray.id))
      expect(await matchesOf(stray)).toEqual(ifItFits(missing.id))
      const news = ifItFits('A cat found near Totterdown could be Biscuit')
      expect(await alertTitlesOf(owner, 'listingMatch')).toEqual(news)
      expect(alertMailTo(owner).map(mail => mail.subject)).toEqual(news)
    }
  )

  it('reaches both when the stray was listed first, and goes once either listing ends', async () => {
    const town = newTown()
    const [owner, finder] = [await server.member(), await server.member()]
    const stray = await addListing(finder, { ...town, kind: 'stray' })
    await finishJobs(server)
    const missing = await addListing(owner, town)
    await finishJobs(server)
    expect(await alertTitlesOf(owner, 'listingMatch')).toEqual([
      'A cat found near Southville could be yours',
    ])
    expect(await alertTitlesOf(finder, 'listingMatch')).toEqual([
      'The cat that you found could be one missing near Southville',
    ])

    await owner.api.setListingStatus({ id: missing.id, status: 'found' })
    expect([await matchesOf(missing), await matchesOf(stray)]).toEqual([[], []])
  })

  it('does not cross a block', async () => {
    const town = newTown()
    const [owner, finder] = [await server.member(), await server.member()]
    await owner.api.blockMember({ id: finder.id })
    const { id } = await addListing(owner, town)
    await addListing(finder, { ...town, kind: 'stray' })
    await finishJobs(server)
    expect(idsOf(await owner.api.listListingMatches({ id }))).toEqual([])
    expect([...alertMailTo(owner), ...alertMailTo(finder)]).toEqual([])
  })
})

it('tells those who saved a listing how it ended, once and without mail', async () => {
  const [maya, tom] = [await server.member(), await server.member()]
  const { id } = await addListing(maya, { ...newTown(), name: 'Biscuit' })
  await tom.api.saveListing({ id })
  await maya.api.setListingStatus({ id, status: 'found' })
  await maya.api.setListingStatus({ id, status: 'found' })
  await finishJobs(server)
  expect(await alertTitlesOf(tom, 'listingEnded')).toEqual([
    'Cat home again near Southville: Biscuit',
  ])
  expect(alertMailTo(tom)).toEqual([])
})

it('hides a missing cat after three reports, and mails the moderators', async () => {
  const [maya, moderator] = [await server.member(), await server.moderator()]
  const town = newTown()
  const { id, photos } = await addListing(maya, town)
  const mailBefore = server.inbox.mailTo(moderator.email).length
  for (let count = 0; count < 3; count++) {
    const { api } = await server.member()
    await api.createReport({
      id: randomUUID(),
      targetType: 'listing',
      targetId: id,
      reason: 'scam',
    })
  }
  await finishJobs(server)

  expect(await outcomeOf(guest.getListing({ id }))).toBe('404 not_found')
  expect(idsOf(await guest.listListings({ ...town, radiusKm: 5 }))).toEqual([])
  expect(await statusOf(photos[0].url)).toBe(404)
  expect((await maya.api.getListing({ id })).hidden).toBe(true)
  expect(server.inbox.mailTo(moderator.email)).toHaveLength(mailBefore + 1)
})
