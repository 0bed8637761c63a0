import { randomUUID } from 'node:crypto'
import { bearer } from '@whiskerhood/dev-server/actors'
import { API_PREFIX, endpoints, fillPath, type Endpoint } from '@whiskerhood/shared'
import { describe, expect, it } from 'vitest'
import { startTestServer } from './support/server'

const server = await startTestServer()
const declared = Object.entries<Endpoint>(endpoints)
const where = (test: (endpoint: Endpoint) => unknown) => declared.filter(([, each]) => test(each))
const namesWhere = (test: (endpoint: Endpoint) => unknown) =>
  where(test)
    .map(([name]) => name)
    .sort()

const member = await server.member()
const suspended = await server.member()
await server.query(`UPDATE members SET status = 'suspended' WHERE id = $1`, suspended.id)

/** Sends no input at all, so a refusal of the caller has to come before validation. */
async function call(endpoint: Endpoint, token?: string) {
  const reply = await fetch(server.url + API_PREFIX + fillPath(endpoint, () => randomUUID()), {
    method: endpoint.method,
    headers: token ? bearer(token) : {},
  })
  return reply.ok ? 'ok' : (await reply.json()).code
}

describe('every endpoint', () => {
  it.each(declared)('%s declares who may call it, and refuses a bad token', async (_, endpoint) => {
    expect(['guest', 'member', 'moderator']).toContain(endpoint.access)
    expect(await call(endpoint, 'made-up')).toBe('unauthorized')
  })

  it.each(declared)('%s lets a guest in only if it says so', async (_, endpoint) => {
    expect((await call(endpoint)) !== 'unauthorized').toBe(endpoint.access === 'guest')
  })

  it.each(where(each => !each.allowSuspended))('%s checks role and status', async (_, endpoint) => {
    const isForModerators = endpoint.access === 'moderator'
    expect((await call(endpoint, member.token)) === 'forbidden').toBe(isForModerators)
    expect((await call(endpoint, suspended.token)) === 'suspended').toBe(
      endpoint.method !== 'GET' && !isForModerators
    )
  })
})

it('lets a guest write nothing but a sign-in', () => {
  expect(namesWhere(each => each.access === 'guest' && each.method !== 'GET')).toEqual([
    'requestCode',
    'signInWithPasskey',
    'startPasskeySignIn',
    'verifyCode',
  ])
})

it('lets a suspended member write only to leave', () => {
  expect(namesWhere(each => each.allowSuspended && each.access !== 'guest')).toEqual([
    'deleteMe',
    'signOut',
  ])
})
