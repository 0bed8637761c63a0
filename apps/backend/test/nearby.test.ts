import { randomUUID } from 'node:crypto'
import { distanceKm, radiiKm, snapToGrid, type Area, type Point } from '@whiskerhood/shared'
import fc from 'fast-check'
import sql from 'sql-template-tag'
import { expect, it } from 'vitest'
import { anyPoint, pointAround } from '../../../packages/shared/test/support/points'
import { listNearest } from '../src/db/nearby'
import { idsOf, readAllPages } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()
await server.query(`
  CREATE TABLE pins (
    id uuid PRIMARY KEY, lat float8, lng float8,
    spot cube GENERATED ALWAYS AS (spot_at(lat, lng)) STORED
  );
  CREATE INDEX ON pins USING gist (spot)`)

async function store(points: Point[]) {
  const items = points.map(point => ({ id: randomUUID(), ...point }))
  await server.query('DELETE FROM pins')
  await server.query(
    'INSERT INTO pins SELECT id, lat, lng FROM json_populate_recordset(null::pins, $1)',
    JSON.stringify(items)
  )
  return items
}

const search = { table: 'pins', alias: 'p', columns: sql`p.id, p.lat, p.lng`, where: sql`TRUE` }
const findAll = (area: Area) =>
  readAllPages(cursor =>
    listNearest<Point & { id: string }>(server.parts.db, search, { ...area, cursor, limit: 7 })
  )

it('finds what great-circle distance finds, nearest first, anywhere on Earth', async () => {
  const scene = anyPoint.chain(centre =>
    fc.record({
      centre: fc.constant(centre),
      radiusKm: fc.constantFrom(...radiiKm),
      points: fc.array(pointAround(centre).map(snapToGrid), { minLength: 40, maxLength: 40 }),
    })
  )
  await fc.assert(
    fc.asyncProperty(scene, async ({ centre, radiusKm, points }) => {
      const items = (await store(points)).filter(pin => distanceKm(centre, pin) <= radiusKm)
      const found = await findAll({ ...centre, radiusKm })
      expect(idsOf(found).sort()).toEqual(idsOf({ items }).sort())

      const metres = found.items.map(pin => Math.round(distanceKm(centre, pin) * 1000))
      expect(metres).toEqual(metres.toSorted((a, b) => a - b))
    }),
    { seed: 2027, numRuns: 60 }
  )
})

it('pages through one crowded cell without a repeat or a gap', async () => {
  const cell = snapToGrid({ lat: 51.45, lng: -2.6 })
  const items = await store(Array.from({ length: 50 }, () => cell))
  items.sort((a, b) => (a.id < b.id ? -1 : 1))
  expect(await findAll({ lat: 51.46, lng: -2.6, radiusKm: 5 })).toEqual({ items })
})
