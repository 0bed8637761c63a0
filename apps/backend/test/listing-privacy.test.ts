import { uploadPhoto } from '@whiskerhood/dev-server/actors'
import { distanceKm, GRID_KM, snapToGrid } from '@whiskerhood/shared'
import fc from 'fast-check'
import sharp from 'sharp'
import { expect, it } from 'vitest'
import { anyPoint } from '../../../packages/shared/test/support/points'
import { addPhoto, idsOf, plainImage } from './support/calls'
import { addListing, bristol, listingBody, northOf } from './support/listings'
import { startTestServer } from './support/server'

const server = await startTestServer({ LOG_LEVEL: 'debug' })
const guest = server.guest()

/** Every row of every table, the job queue's too, as text. */
async function dumpDatabase(): Promise<string> {
  const tables = await server.query(`
    SELECT query_to_xml(format('TABLE %I.%I', schemaname, tablename), false, false, '') AS rows
    FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')`)
  return tables.map(table => table.rows).join()
}

/** Last digits that no snapped coordinate has, by which an exact one is recognised. */
const TELLTALE = '7310946'
const marked = (degrees: number) => Number((degrees * 0.999_999).toFixed(5) + TELLTALE)

it("keeps a listing's exact point out of every table, log and reply", async () => {
  const maya = await server.member()
  const photos = [await addPhoto(maya)]
  const exactPoint = anyPoint.map(({ lat, lng }) => ({ lat: marked(lat), lng: marked(lng) }))
  await fc.assert(
    fc.asyncProperty(exactPoint, exactPoint, async (first, moved) => {
      const body = await listingBody(maya, { kind: 'adoption', photos, ...first })
      const created = await maya.api.createListing(body)
      const afterCreating = await dumpDatabase()
      const edited = await maya.api.editListing({ ...body, ...moved })
      const listed = await guest.listListings({ ...moved, radiusKm: 5, limit: 100 })

      expect(distanceKm(created, first)).toBeLessThan(GRID_KM)
      expect(distanceKm(edited, moved)).toBeLessThan(GRID_KM)
      expect(idsOf(listed)).toContain(body.id)
      expect(afterCreating).toContain(body.id)
      const traces = [created, edited, listed, afterCreating, await dumpDatabase(), server.logLines]
      expect(JSON.stringify(traces)).not.toContain(TELLTALE)
    }),
    { seed: 2027, numRuns: 12 }
  )
})

it('cannot tell two points of one cell apart, wherever it is asked from', async () => {
  const maya = await server.member()
  const cell = snapToGrid(bristol)
  const pair = [
    await addListing(maya, northOf(cell, 0.24)),
    await addListing(maya, northOf(cell, -0.24)),
  ]
  expect(pair).toMatchObject([cell, cell])

  const both = idsOf({ items: pair }).sort()
  for (const km of [-5.1, -4.9, -1, 1, 4.9, 5.1]) {
    const found = await guest.listListings({ ...northOf(cell, km), radiusKm: 5 })
    expect(idsOf(found)).toEqual(Math.abs(km) < 5 ? both : [])
  }
})

it("serves a listing's photo without the place where it was taken", async () => {
  const maya = await server.member()
  const taken = await plainImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 1620/100' } })
    .jpeg()
    .toBuffer()
  expect((await sharp(taken).metadata()).exif).toBeDefined()

  const { photos } = await addListing(maya, { photos: [await uploadPhoto(maya, taken)], lat: 10 })
  for (const url of [photos[0].url, photos[0].thumbUrl]) {
    const served = await (await fetch(url)).arrayBuffer()
    expect((await sharp(served).metadata()).exif).toBeUndefined()
  }
})
