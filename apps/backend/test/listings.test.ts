import { randomUUID } from 'node:crypto'
import { addDays, listingSchema, today } from '@whiskerhood/shared'
import { describe, expect, it } from 'vitest'
import { addPhoto, addPost, idsOf, outcomeOf, readAllPages, statusOf } from './support/calls'
import { addCat } from './support/cats'
import { addListing, bristol, listingBody } from './support/listings'
import { startTestServer } from './support/server'

const server = await startTestServer()
const tom = await server.member('Tom')
const guest = server.guest()
const everywhere = { ...bristol, radiusKm: 50, limit: 100 }
const byPhone = { contactMode: 'phone', phone: '+447700900123' } as const

describe('publishing', () => {
  it('keeps every fact that was given', async () => {
    const facts = {
      kind: 'adoption',
      name: 'Clover',
      description: `<b>100%_</b>\n'); DROP TABLE listings; --`,
      coat: 'calico',
      sex: 'f',
      ageMonths: 17,
      neutered: false,
      vaccinated: true,
      ...byPhone,
    } as const
    const { id } = await addListing(await server.member('Maya'), {
      ...facts,
      breed: ' siamés',
      goodWith: ['dogs', 'children', 'dogs'],
    })
    expect(listingSchema.strict().parse(await guest.getListing({ id }))).toMatchObject({
      ...facts,
      status: 'open',
      breed: 'Siamese',
      goodWith: ['children', 'dogs'],
      chipped: null,
      lastSeenOn: null,
      author: { displayName: 'Maya' },
    })
  })

  it.each([
    ['\u202D +44 7700 900123 \u202C', '+447700900123'],
    ['(415) 555-0132', '4155550132'],
    ['+44 (0)117 496\u20110123', '+441174960123'],
  ])('reads the phone number %j as %s', async (phone, stored) => {
    const listing = await addListing(await server.member(), { contactMode: 'phone', phone })
    expect(listing.phone).toBe(stored)
  })

  it.each([
    ['phone', { contactMode: 'phone', phone: '123456' }],
    ['phone', { contactMode: 'phone', phone: '1234567890123456' }],
    ['phone', { contactMode: 'phone', phone: ' ' }],
    ['lastSeenOn', { lastSeenOn: undefined }],
    ['lastSeenOn', { lastSeenOn: '2026-02-30' }],
    ['lastSeenOn', { lastSeenOn: addDays(today(), 3) }],
    ['lat', { lat: 90.1 }],
    ['lng', { lng: null }],
    ['photos', { photos: [] }],
  ])('names %s, and no other field, for %j', async (field, fault) => {
    const { fields } = await addListing(tom, fault).catch(error => error)
    expect(Object.keys(fields)).toEqual([field])
  })

  it('gives a repeat the first result, and does not bring back a deleted listing', async () => {
    const maya = await server.member()
    const body = await listingBody(maya)
    const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => maya.api.createListing(body)))
    expect(repeats).toEqual([first, first])
    expect(await outcomeOf(addListing(tom, { id: body.id }))).toBe('409 id_taken')

    await maya.api.deleteListing({ id: body.id })
    expect(await outcomeOf(maya.api.createListing(body))).toBe('410 already_deleted')
  })

  it("links the author's own cat alone, in private, and outlives it with its photo", async () => {
    const [maya, priya] = [await server.member(), await server.member()]
    const photo = await addPhoto(maya)
    const cat = await addCat(maya, { photoId: photo.id })
    const { id, catId } = await addListing(maya, { catId: cat.id, photos: [photo] })
    expect(catId).toBe(cat.id)
    expect((await guest.getListing({ id })).catId).toBeNull()
    expect((await addListing(priya, { catId: cat.id })).catId).toBeNull()

    await maya.api.deleteCat({ id: cat.id })
    expect((await guest.getListing({ id })).photos).toEqual([photo])
    expect(await statusOf(photo.url)).toBe(200)
  })

  it('stops a flood of mailed listings, counting neither repeats nor refusals', async () => {
    const maya = await server.member()
    const photos = [await addPhoto(maya)]
    for (let count = 0; count < 8; count++) {
      const unusable = addListing(maya, { photos: [{ id: randomUUID() }] })
      expect(await outcomeOf(unusable)).toBe('422 photo_missing')
      const { id } = await addListing(maya, { photos, kind: count % 2 ? 'missing' : 'stray' })
      await addListing(maya, { id, photos })
      if (count > 0) await maya.api.deleteListing({ id })
    }
    expect(await outcomeOf(addListing(maya, { photos }))).toBe('429 rate_limited')
    expect(await outcomeOf(addListing(maya, { photos, kind: 'adoption' }))).toBe('ok')
  })
})

describe('editing', () => {
  it('replaces the content, and drops a number and a photo that are no longer used', async () => {
    const maya = await server.member()
    const { id, photos } = await addListing(maya, { name: 'Biscuit', ...byPhone })
    const change = await listingBody(maya, { id, description: 'Red collar', phone: byPhone.phone })

    expect(await maya.api.editListing(change)).toMatchObject({
      name: null,
      description: 'Red collar',
      photos: change.photos,
    })
    expect(await server.query('SELECT phone FROM listings WHERE id = $1', id)).toEqual([
      { phone: null },
    ])
    expect(await statusOf(photos[0].url)).toBe(404)
  })

  it('is for the author of an open listing, and keeps its kind', async () => {
    const maya = await server.member()
    const body = await listingBody(maya)
    const { id } = await maya.api.createListing(body)
    const intrusions = [
      tom.api.editListing(body),
      tom.api.setListingStatus({ id, status: 'closed' }),
      tom.api.deleteListing({ id }),
    ]
    expect(await Promise.all(intrusions.map(outcomeOf))).toEqual(Array(3).fill('403 forbidden'))
    const asStray = maya.api.editListing({ ...body, kind: 'stray' })
    expect(await outcomeOf(asStray)).toBe('422 wrong_listing_kind')

    await maya.api.setListingStatus({ id, status: 'found' })
    expect(await outcomeOf(maya.api.editListing(body))).toBe('409 listing_ended')
  })
})

describe('ending', () => {
  it.each([
    ['adoption', 'adopted', 'found'],
    ['missing', 'found', 'adopted'],
    ['stray', 'found', 'adopted'],
  ] as const)('takes %s one way, to %s and never %s', async (kind, ending, other) => {
    const maya = await server.member()
    const { id } = await addListing(maya, { kind })
    const outcomes = []
    for (const status of [other, ending, ending, 'closed', 'open'] as const) {
      outcomes.push(await outcomeOf(maya.api.setListingStatus({ id, status })))
    }
    const tooLate = '409 listing_ended'
    expect(outcomes).toEqual(['422 wrong_listing_kind', 'ok', 'ok', tooLate, tooLate])
  })

  it('leaves a listing in lists for 30 days, and at its link for good', async () => {
    const maya = await server.member()
    const { id } = await addListing(maya)
    await maya.api.setListingStatus({ id, status: 'closed' })
    const endAgo = (time: string) =>
      server.query('UPDATE listings SET ended_at = now() - $2::interval WHERE id = $1', id, time)

    await endAgo('29 days 23 hours')
    expect(idsOf(await guest.listListings(everywhere))).toContain(id)
    await endAgo('30 days 1 hour')
    expect(idsOf(await guest.listListings(everywhere))).not.toContain(id)
    expect((await guest.getListing({ id })).status).toBe('closed')
    expect(idsOf(await maya.api.listMyListings({}))).toEqual([id])
  })

  it("links an ended listing to its author's relisting, and to nobody else's", async () => {
    const maya = await server.member()
    const { id, photos } = await addListing(maya)
    await maya.api.setListingStatus({ id, status: 'closed' })
    const again = await addListing(maya, { relistedFromId: id, photos })
    await addListing(await server.member(), { relistedFromId: id })
    expect((await guest.getListing({ id })).relistedAsId).toBe(again.id)

    await maya.api.deleteListing({ id })
    expect(await statusOf(photos[0].url)).toBe(200)
    await maya.api.deleteListing({ id: again.id })
    expect(await statusOf(photos[0].url)).toBe(404)
  })

  it('erases the words, number and place of a deleted listing', async () => {
    const maya = await server.member()
    const { id } = await addListing(maya, { name: 'Biscuit', breed: 'Manx', ...byPhone })
    await maya.api.deleteListing({ id })
    await maya.api.deleteListing({ id })

    expect(await outcomeOf(maya.api.getListing({ id }))).toBe('404 not_found')
    const [{ row }] = await server.query('SELECT l::text AS row FROM listings l WHERE id = $1', id)
    expect(row).not.toMatch(/biscuit|manx|strangers|southville|7700900123|,51\.4/i)
  })
})

describe('a phone number', () => {
  it('shows in the detail alone, while the listing is open and its author active', async () => {
    const maya = await server.member()
    const { id } = await addListing(maya, byPhone)
    await tom.api.saveListing({ id })
    const lists = await Promise.all([
      guest.listListings(everywhere),
      guest.listListingPins(everywhere),
      maya.api.listMyListings({}),
      tom.api.listSavedListings({}),
    ])
    for (const list of lists) expect(idsOf(list)).toContain(id)
    expect(JSON.stringify(lists)).not.toContain('7700900123')

    const shownWhen = async (status: string) => {
      await server.query('UPDATE members SET status = $2 WHERE id = $1', maya.id, status)
      return (await guest.getListing({ id })).phone
    }
    expect([await shownWhen('suspended'), await shownWhen('active')]).toEqual([null, byPhone.phone])
    await maya.api.setListingStatus({ id, status: 'found' })
    expect(await shownWhen('active')).toBeNull()
  })
})

it('lists my open listings before my ended ones', async () => {
  const maya = await server.member()
  const items = [await addListing(maya), await addListing(maya), await addListing(maya)]
  await maya.api.setListingStatus({ id: items[2].id, status: 'found' })
  const mine = await readAllPages(cursor => maya.api.listMyListings({ cursor, limit: 1 }))
  expect(idsOf(mine)).toEqual([items[1].id, items[0].id, items[2].id])
})

it('saves a listing for one member, once', async () => {
  const [maya, priya] = [await server.member(), await server.member()]
  const [first, second] = [await addListing(maya), await addListing(maya)]
  for (const { id } of [second, first, first]) await priya.api.saveListing({ id })
  expect(idsOf(await priya.api.listSavedListings({}))).toEqual([first.id, second.id])
  expect((await priya.api.getListing({ id: first.id })).saved).toBe(true)
  expect((await tom.api.getListing({ id: first.id })).saved).toBe(false)

  await priya.api.unsaveListing({ id: first.id })
  await maya.api.deleteListing({ id: second.id })
  expect(idsOf(await priya.api.listSavedListings({}))).toEqual([])
  expect(await outcomeOf(priya.api.saveListing({ id: second.id }))).toBe('404 not_found')
})

it("shares a listing to the feed as a card that follows the listing's fate", async () => {
  const maya = await server.member()
  const { id, photos } = await addListing(maya, { name: 'Biscuit', ...byPhone })
  const post = await addPost(tom, { listingId: id })
  const card = {
    id,
    authorId: maya.id,
    kind: 'missing',
    name: 'Biscuit',
    areaLabel: 'Southville',
    photo: photos[0],
  }
  expect(post.listing).toEqual({ ...card, status: 'open' })

  await maya.api.setListingStatus({ id, status: 'found' })
  expect((await guest.getPost({ id: post.id })).listing).toEqual({ ...card, status: 'found' })
  await maya.api.deleteListing({ id })
  expect((await guest.getPost({ id: post.id })).listing).toBeNull()
  expect(await outcomeOf(addPost(tom, { listingId: id }))).toBe('404 not_found')
})
