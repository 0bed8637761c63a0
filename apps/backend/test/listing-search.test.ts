import { distanceKm, radiiKm, snapToGrid, type Sent } from '@whiskerhood/shared'
import fc from 'fast-check'
import { beforeAll, describe, expect, it } from 'vitest'
import { anyPoint, pointAround } from '../../../packages/shared/test/support/points'
import { addPhoto, idsOf, outcomeOf, readAllPages } from './support/calls'
import { addListing, bristol, northOf } from './support/listings'
import { startTestServer } from './support/server'

const server = await startTestServer()
const maya = await server.member()
const guest = server.guest()
const photos = [await addPhoto(maya)]

const cats: Partial<Sent<'createListing'>>[] = [
  { name: 'Clover', breed: 'Siamese cross', sex: 'f', ageMonths: 11, goodWith: ['cats', 'dogs'] },
  { name: 'Otis', breed: 'Siamés', sex: 'm', ageMonths: 12, goodWith: ['dogs'], coat: 'white' },
  { name: 'Olive', breed: 'White domestic', ageMonths: 120, description: '100% lap_cat' },
  { name: 'Biscuit', kind: 'missing', coat: 'ginger', description: 'Seen by the CAFÉ' },
  { name: 'Visitor', kind: 'stray' },
  { name: 'Homed' },
]
for (const [index, cat] of cats.entries()) {
  const place = northOf(bristol, index * 1.5)
  const { id } = await addListing(maya, { kind: 'adoption', photos, ...place, ...cat })
  if (cat.name === 'Homed') await maya.api.setListingStatus({ id, status: 'adopted' })
}

describe('a search', () => {
  it.each<[Partial<Sent<'listListings'>>, string]>([
    [{}, 'Clover Otis Olive Biscuit Visitor Homed'],
    [{ sort: 'newest' }, 'Homed Visitor Biscuit Olive Otis Clover'],
    [{ sort: 'newest', radiusKm: 5 }, 'Biscuit Olive Otis Clover'],
    [{ kind: 'missing,stray' }, 'Biscuit Visitor'],
    [{ kind: 'adoption', status: 'open' }, 'Clover Otis Olive'],
    [{ status: ['adopted', 'closed'] }, 'Homed'],
    [{ breed: 'SIAMES' }, 'Clover Otis'],
    [{ breed: 'Doméstico (mestizo)' }, 'Olive'],
    [{ breed: `a' | 'open\\` }, ''],
    [{ sex: 'm' }, 'Otis'],
    [{ coat: 'white' }, 'Otis'],
    [{ age: 'kitten' }, 'Clover'],
    [{ age: 'young' }, 'Otis'],
    [{ age: 'adult' }, ''],
    [{ age: 'senior' }, 'Olive'],
    [{ goodWith: ['dogs', 'cats'] }, 'Clover'],
    [{ words: 'cafe, naranja' }, 'Biscuit'],
    [{ words: '%' }, 'Olive'],
    [{ words: '_' }, 'Olive'],
    [{ words: '\\' }, ''],
  ])('for %j finds "%s", page by page', async (filters, names) => {
    const search = { ...bristol, radiusKm: 10, limit: 2, ...filters }
    const { items } = await readAllPages(cursor => guest.listListings({ ...search, cursor }))
    expect(items.map(listing => listing.name).join(' ')).toBe(names)
  })

  it('reaches across the date line', async () => {
    const { id } = await addListing(maya, { photos, lat: -16.8, lng: -179.99 })
    expect(idsOf(await guest.listListings({ lat: -16.8, lng: 179.99, radiusKm: 5 }))).toEqual([id])
  })

  it.each(['blocker', 'blocked'])('shows the %s none of the other’s listings', async side => {
    const tom = await server.member()
    const area = { ...bristol, radiusKm: 10 }
    const [{ id }] = (await tom.api.listListings(area)).items
    await tom.api.saveListing({ id })
    const pair = side === 'blocker' ? [tom.id, maya.id] : [maya.id, tom.id]
    await server.query('INSERT INTO blocks VALUES ($1, $2)', ...pair)

    expect(idsOf(await tom.api.listListings(area))).toEqual([])
    expect(idsOf(await tom.api.listListingPins(area))).toEqual([])
    expect(idsOf(await tom.api.listSavedListings({}))).toEqual([])
    expect(await outcomeOf(tom.api.getListing({ id }))).toBe('404 not_found')
  })

  it('agrees with great-circle distance to the snapped point, anywhere on Earth', async () => {
    const published = await server.query('SELECT id, lat, lng FROM listings')
    const scene = anyPoint.chain(centre =>
      fc.record({
        centre: fc.constant(centre),
        radiusKm: fc.constantFrom(...radiiKm),
        points: fc.array(pointAround(centre), { minLength: 4, maxLength: 4 }),
      })
    )
    let found = 0
    await fc.assert(
      fc.asyncProperty(scene, async ({ centre, radiusKm, points }) => {
        await server.query('DELETE FROM rate_limits')
        for (const point of points) {
          const { id } = await addListing(maya, { kind: 'adoption', photos, ...point })
          published.push({ id, ...snapToGrid(point) })
        }
        const items = published.filter(each => distanceKm(centre, each) <= radiusKm)
        const pins = await guest.listListingPins({ ...centre, radiusKm, limit: 100 })
        expect(idsOf(pins).sort()).toEqual(idsOf({ items }).sort())
        found += items.length
      }),
      { seed: 2027, numRuns: 20 }
    )
    expect(found).toBeGreaterThan(20)
  })
})

describe('a search of a crowded town', () => {
  const area = { lat: 40.4, lng: -3.7, radiusKm: 5 }

  beforeAll(async () => {
    const near = (degrees: number) =>
      fc.noBias(fc.integer({ min: -200, max: 200 })).map(step => degrees + step / 10_000)
    const points = fc.record({ lat: near(area.lat), lng: near(area.lng) }).map(snapToGrid)
    // Toms fill a wide ring, which a search for queens has to cross.
    const listings = fc.sample(points, { seed: 2027, numRuns: 1200 }).map(point => ({
      ...point,
      sex: Math.abs(distanceKm(area, point) - 1.4) < 0.4 ? 'm' : 'f',
    }))
    await server.query(
      `INSERT INTO listings (id, author_id, kind, area_label, description, lat, lng, sex, hidden)
        SELECT gen_random_uuid(), $1, 'adoption', '', '', lat, lng, sex, ordinality % 10 = 0
        FROM json_populate_recordset(null::listings, $2) WITH ORDINALITY`,
      maya.id,
      JSON.stringify(listings)
    )
    await server.query(
      'UPDATE listings SET lat = lat + 0.01, lng = lng + 0.001 WHERE (lat, lng) = ($1, $2)',
      ...Object.values(snapToGrid(area))
    )
  })

  it.each([undefined, 'f'])('gives each cat of sex %s once, nearest first', async sex => {
    const expected = await server.query(
      `SELECT id FROM listings WHERE description = '' AND NOT hidden AND sex = coalesce($3, sex)
        ORDER BY spot <-> spot_at($1, $2), id`,
      area.lat,
      area.lng,
      sex
    )
    const found = await readAllPages(cursor => guest.listListings({ ...area, sex, cursor }))
    expect(expected.length).toBeGreaterThan(500)
    expect(idsOf(found)).toEqual(idsOf({ items: expected }))
  })
})
