import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { alertTitlesOf, finishJobs } from './support/alerts'
import { addPhoto, outcomeOf, statusOf } from './support/calls'
import { addListing, bristol } from './support/listings'
import { startTestServer } from './support/server'
import { addSighting, sightingsSeenBy } from './support/sightings'

const server = await startTestServer()

async function search() {
  const [maya, tom, priya] = await Promise.all(['Maya', 'Tom', 'Priya'].map(server.member))
  return { maya, tom, priya, id: (await addListing(maya, { name: 'Biscuit' })).id }
}

it('shows a sighting, its exact pin and its photo to the owner and its sender alone', async () => {
  const { maya, tom, priya, id } = await search()
  const photo = await addPhoto(tom, 'private')
  const sighting = await addSighting(tom, id, { note: 'On our shed', photos: [photo] })

  expect(sighting).toMatchObject({ pin: bristol, author: { id: tom.id }, note: 'On our shed' })
  expect(await sightingsSeenBy(maya, id)).toEqual([{ ...sighting, received: true }])
  expect(await sightingsSeenBy(tom, id)).toEqual([sighting])
  expect(await sightingsSeenBy(priya, id)).toEqual([])
  const readers = [maya, tom, priya, undefined]
  expect(await Promise.all(readers.map(each => statusOf(photo.url, each)))).toEqual([
    200, 200, 404, 404,
  ])
  expect(await outcomeOf(priya.api.deleteSighting(sighting))).toBe('404 not_found')
  expect(await outcomeOf(tom.api.blockSightingSender(sighting))).toBe('404 not_found')
  expect(await outcomeOf(addSighting(tom, id, { photos: [await addPhoto(tom)] }))).toBe(
    '422 photo_missing'
  )
})

it('alerts and mails the owner once, with a caution about money', async () => {
  const { maya, tom, id } = await search()
  const sighting = { id: randomUUID(), note: 'I have him. Send £50 first.' }
  await Promise.all([1, 2].map(() => addSighting(tom, id, sighting)))
  await finishJobs(server)

  expect(await alertTitlesOf(maya, 'sighting')).toEqual(['Tom may have seen Biscuit'])
  const mails = server.inbox.mailTo(maya.email).filter(mail => mail.subject.includes('Biscuit'))
  expect(mails).toHaveLength(1)
  expect(mails[0].text).toMatch(/common scam[^]*When: Just now[^]*Send £50 first/)
})

it('orders by when the cat was seen, and takes a fast clock for now', async () => {
  const { tom, id } = await search()
  const ahead = await addSighting(tom, id, { seenAt: '2099-01-01T00:00:00Z' })
  const earlier = await addSighting(tom, id, { seenAt: '2020-01-01T00:00:00Z' })
  expect(Date.parse(ahead.seenAt)).toBeLessThanOrEqual(Date.now())
  expect(await sightingsSeenBy(tom, id)).toEqual([ahead, earlier])
})

it('takes a removed sighting’s alert and photo with it, for good', async () => {
  const { maya, tom, id } = await search()
  const photo = await addPhoto(tom, 'private')
  const sighting = await addSighting(tom, id, { photos: [photo] })
  await maya.api.deleteSighting({ id: sighting.id })

  expect(await sightingsSeenBy(maya, id)).toEqual([])
  expect(await alertTitlesOf(maya, 'sighting')).toEqual([])
  expect(await statusOf(photo.url, tom)).toBe(404)
  expect(await outcomeOf(addSighting(tom, id, { id: sighting.id }))).toBe('410 already_deleted')
})

it('hides a blocked member’s sightings, and takes no more', async () => {
  const { maya, tom, id } = await search()
  await addSighting(tom, id)
  await maya.api.blockMember({ id: tom.id })
  expect(await sightingsSeenBy(maya, id)).toEqual([])
  expect(await outcomeOf(addSighting(tom, id))).toBe('403 sender_refused')
})

it('tells senders once that the listing has ended, takes no more, yet answers a repeat', async () => {
  const { maya, tom, id } = await search()
  const sighting = await addSighting(tom, id)
  await addSighting(tom, id)
  await maya.api.setListingStatus({ id, status: 'found' })
  expect(await alertTitlesOf(tom, 'listingEnded')).toEqual([expect.stringContaining('Biscuit')])
  expect(await outcomeOf(addSighting(tom, id))).toBe('409 search_over')
  expect(await addSighting(tom, id, { id: sighting.id })).toEqual(sighting)
})

it('takes none for an adoption, and erases them with their listing', async () => {
  const { maya, tom, id } = await search()
  const adoption = await addListing(maya, { kind: 'adoption' })
  expect(await outcomeOf(addSighting(tom, adoption.id))).toBe('404 not_found')

  await addSighting(tom, id)
  await maya.api.deleteListing({ id })
  expect(await server.query('SELECT FROM sightings WHERE listing_id = $1', id)).toEqual([])
  expect(await outcomeOf(addSighting(tom, id))).toBe('404 not_found')
})

it('limits one sender, and counts no refused try', async () => {
  const { tom, priya, id } = await search()
  await outcomeOf(addSighting(tom, randomUUID()))
  for (let count = 0; count < 10; count++) await addSighting(tom, id)
  expect(await outcomeOf(addSighting(tom, id))).toBe('429 rate_limited')
  expect(await outcomeOf(addSighting(priya, id))).toBe('ok')
})
