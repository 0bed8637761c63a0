import { randomUUID } from 'node:crypto'
import type { Actor } from '@whiskerhood/dev-server/actors'
import type { Sandbox } from '@whiskerhood/dev-server/sandbox'
import type { Sent } from '@whiskerhood/shared'

const SOME_DAY = '2026-03-01'

export const addCat = ({ api }: Actor, cat: Partial<Sent<'createCat'>> = {}) =>
  api.createCat({ id: randomUUID(), name: 'Pepper', ...cat })

export const addVaccination = (
  { api }: Actor,
  catId: string,
  dose: Partial<Sent<'createVaccination'>> = {}
) =>
  api.createVaccination({ id: randomUUID(), catId, vaccine: 'FVRCP', givenOn: SOME_DAY, ...dose })

export const addWeight = (
  { api }: Actor,
  catId: string,
  weight: Partial<Sent<'createWeight'>> = {}
) => api.createWeight({ id: randomUUID(), catId, measuredOn: SOME_DAY, grams: 4000, ...weight })

export const addDailyLog = (
  { api }: Actor,
  catId: string,
  log: Partial<Sent<'createDailyLog'>> = {}
) =>
  api.createDailyLog({
    id: randomUUID(),
    catId,
    day: SOME_DAY,
    appetite: 'normal',
    mood: 'normal',
    ...log,
  })

/** Ten cats, each with a log for every day of two years. The 7,300 logs go in by SQL. */
export async function addFullHouse(server: Sandbox, owner: Actor, note: string) {
  const cats = []
  for (let number = 1; number <= 10; number++)
    cats.push(await addCat(owner, { name: `Cat ${number}` }))
  await server.query(
    `INSERT INTO daily_logs (id, owner_id, cat_id, revision, day, appetite, mood, note)
    SELECT gen_random_uuid(), owner_id, id, row_number() OVER (), current_date - age, 'normal', 'high', $2
    FROM cats, generate_series(1, 730) age WHERE owner_id = $1`,
    owner.id,
    note
  )
  return cats
}
