import sql from 'sql-template-tag'
import { expect, it } from 'vitest'
import { authenticate } from '../src/services/accounts/sessions'
import { startTestServer } from './support/server'

const server = await startTestServer()
const { db } = server.parts

it.each([
  '2027-01-08T20:09:19.000Z',
  '2027-01-08T20:09:19.500Z',
  '2027-01-08T20:09:19.010Z',
  '0999-12-31T23:59:59.999Z',
])('reads the instant %s back as it was written', async instant => {
  expect(await db.one(sql`SELECT ${instant}::timestamptz AS instant`)).toEqual({ instant })
})

it('drops the microseconds of an instant', async () => {
  expect(await db.one(sql`SELECT '2027-06-08 21:09:19.123987+01'::timestamptz AS instant`)).toEqual(
    { instant: '2027-06-08T20:09:19.123Z' }
  )
})

it('gives each of the tokens that arrive together its own answer', async () => {
  const [maya, tom, gone] = await Promise.all([server.member(), server.member(), server.member()])
  await gone.api.signOut()
  const tokens = ['unknown', tom.token, gone.token, maya.token, tom.token]
  const refused = { reason: { code: 'unauthorized' } }
  expect(await Promise.allSettled(tokens.map(token => authenticate(db, token)))).toMatchObject([
    refused,
    { value: { id: tom.id } },
    refused,
    { value: { id: maya.id } },
    { value: { id: tom.id } },
  ])
})
