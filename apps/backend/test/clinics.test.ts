import { expect, it } from 'vitest'
import { finishJobs } from './support/alerts'
import { idsOf, outcomeOf, readAllPages } from './support/calls'
import { addClinic, loggedAbout } from './support/community'
import { northOf } from './support/listings'
import { reportByAll } from './support/reports'
import { startTestServer } from './support/server'

const server = await startTestServer()
const ruth = await server.moderator('Ruth')
const [maya, tom, priya] = await Promise.all(['Maya', 'Tom', 'Priya'].map(server.member))
const guest = server.guest()

async function ratingOf(id: string, api = guest) {
  const { avgRating, reviewCount } = await api.getClinic({ id })
  return { avgRating, reviewCount }
}

it('lists the clinics of an area to a guest, by distance or by rating, page by page', async () => {
  const madrid = { lat: 40.4168, lng: -3.7038 }
  const [near, middle, far] = await Promise.all(
    [1, 3, 9, 11].map(km => addClinic(ruth, northOf(madrid, km)))
  )
  await maya.api.writeReview({ clinicId: near.id, stars: 5 })
  for (const { api } of [maya, tom]) await api.writeReview({ clinicId: middle.id, stars: 5 })
  for (const [{ api }, stars] of [
    [maya, 5],
    [tom, 4],
    [priya, 4],
  ] as const) {
    await api.writeReview({ clinicId: far.id, stars })
  }

  const list = async (sort: 'distance' | 'rating') =>
    idsOf(
      await readAllPages(cursor =>
        guest.listClinics({ ...madrid, radiusKm: 10, sort, cursor, limit: 1 })
      )
    )
  expect(await list('distance')).toEqual([near.id, middle.id, far.id])
  expect(await list('rating')).toEqual([middle.id, near.id, far.id])
})

it('keeps one review a member, and the average follows each change', async () => {
  const { id: clinicId } = await addClinic(ruth)
  const first = await maya.api.writeReview({ clinicId, stars: 2, text: 'A long wait' })
  expect(await maya.api.writeReview({ clinicId, stars: 2, text: 'A long wait' })).toEqual(first)
  await tom.api.writeReview({ clinicId, stars: 5 })
  expect(await ratingOf(clinicId)).toEqual({ avgRating: 3.5, reviewCount: 2 })

  await maya.api.writeReview({ clinicId, stars: 4, text: ' ' })
  expect((await maya.api.getClinic({ id: clinicId })).myReview).toMatchObject({
    id: first.id,
    createdAt: first.createdAt,
    stars: 4,
    text: null,
  })
  expect(await ratingOf(clinicId)).toEqual({ avgRating: 4.5, reviewCount: 2 })

  await tom.api.deleteReview({ clinicId })
  await tom.api.deleteReview({ clinicId })
  expect(idsOf(await guest.listReviews({ clinicId }))).toEqual([first.id])
  expect(await ratingOf(clinicId)).toEqual({ avgRating: 4, reviewCount: 1 })
})

it.each([{ stars: 0 }, { stars: 6 }, { stars: 4.5 }, { stars: 3, text: 'a'.repeat(1001) }])(
  'refuses a review that is out of bounds (%#)',
  async review => {
    const { id: clinicId } = await addClinic(ruth)
    expect(await outcomeOf(maya.api.writeReview({ clinicId, ...review }))).toBe('400 invalid_input')
  }
)

it('has exact totals after members write, change and delete reviews all at once', async () => {
  const { id: clinicId } = await addClinic(ruth)
  const members = await Promise.all(Array.from({ length: 15 }, () => server.member()))
  await Promise.all(
    members.flatMap(({ api }, index) => [
      api.writeReview({ clinicId, stars: 1 }),
      api.deleteReview({ clinicId }),
      api.writeReview({ clinicId, stars: 5 }),
      api.writeReview({ clinicId, stars: 1 + (index % 5) }),
    ])
  )
  const { items } = await guest.listReviews({ clinicId })
  const total = items.reduce((sum, review) => sum + review.stars, 0)
  expect(new Set(items.map(review => review.author.id)).size).toBe(items.length)
  expect(await ratingOf(clinicId)).toEqual({
    avgRating: total / items.length,
    reviewCount: items.length,
  })
})

it('leaves a hidden review out of the average, even when it is written again', async () => {
  const { id: clinicId } = await addClinic(ruth)
  await tom.api.writeReview({ clinicId, stars: 5 })
  const { id: targetId } = await maya.api.writeReview({ clinicId, stars: 1, text: 'Buy my pills' })
  await reportByAll([tom, priya, ruth], 'review', targetId)
  expect(idsOf(await guest.listReviews({ clinicId }))).not.toContain(targetId)

  await maya.api.deleteReview({ clinicId })
  expect((await maya.api.writeReview({ clinicId, stars: 1 })).hidden).toBe(true)
  expect(await ratingOf(clinicId)).toEqual({ avgRating: 5, reviewCount: 1 })
})

it('neither lists nor counts the review of a blocked member', async () => {
  const { id: clinicId } = await addClinic(ruth)
  const blocked = await server.member()
  await blocked.api.writeReview({ clinicId, stars: 3 })
  await maya.api.blockMember({ id: blocked.id })
  expect(idsOf(await maya.api.listReviews({ clinicId }))).toEqual([])
  expect((await ratingOf(clinicId, maya.api)).reviewCount).toBe(0)
  expect((await ratingOf(clinicId)).reviewCount).toBe(1)
})

it("keeps a former member's review without their name, unless they delete it too", async () => {
  const { id: clinicId } = await addClinic(ruth)
  for (const [reviews, stars] of [
    ['keep', 4],
    ['delete', 1],
  ] as const) {
    const { api } = await server.member()
    await api.writeReview({ clinicId, stars })
    await api.deleteMe({ reviews })
  }
  await finishJobs(server)
  expect((await maya.api.listReviews({ clinicId })).items).toMatchObject([
    { author: null, stars: 4 },
  ])
  expect(await ratingOf(clinicId, maya.api)).toEqual({ avgRating: 4, reviewCount: 1 })
})

it('lets a moderator correct and remove a clinic, and records each once', async () => {
  const oslo = { lat: 59.9139, lng: 10.7522 }
  const clinic = await addClinic(ruth, oslo)
  const { id } = clinic
  const correction = { ...clinic, name: 'Fjord Vets', hours: '8–18', reason: 'Renamed' }
  await ruth.api.correctClinic(correction)
  await ruth.api.correctClinic(correction)
  expect(await guest.getClinic({ id })).toMatchObject({ name: 'Fjord Vets', hours: '8–18' })

  await ruth.api.removeClinic({ id, reason: 'Closed down' })
  await ruth.api.removeClinic({ id, reason: 'Closed down' })
  expect(idsOf(await guest.listClinics({ ...oslo, radiusKm: 5 }))).toEqual([])
  expect(await outcomeOf(guest.listReviews({ clinicId: id }))).toBe('404 not_found')
  expect(await outcomeOf(tom.api.writeReview({ clinicId: id, stars: 3 }))).toBe('404 not_found')
  expect(await loggedAbout(ruth, 'Fjord Vets')).toEqual([
    'Ruth: correctClinic, Renamed',
    'Ruth: removeClinic, Closed down',
  ])
})
