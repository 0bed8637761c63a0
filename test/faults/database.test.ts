import { setTimeout as sleep } from 'node:timers/promises'
import { expect, it } from 'vitest'
import { addPhoto, addPost, outcomeOf } from '../../apps/backend/test/support/calls'
import { addMessage, openLine } from '../../apps/backend/test/support/messages'
import { prepareDeployment } from './support/deployment'
import { filesIn } from './support/files'

async function startTwoServers() {
  const deployment = await prepareDeployment()
  const [first, second] = await Promise.all([deployment.start(), deployment.start()])
  const [maya, tom] = await Promise.all([first.member(), second.member()])

  async function isDeliveredLive(): Promise<boolean> {
    const line = await openLine(second.url, tom)
    await addMessage(maya, tom)
    await sleep(500)
    return line.heard('message:new').length > 0
  }

  /** Requests, live delivery between the two, and jobs. */
  async function expectRecovery(): Promise<void> {
    await expect.poll(isDeliveredLive, { timeout: 40_000 }).toBe(true)
    await maya.api.deletePost(await addPost(maya, { photos: [await addPhoto(maya)] }))
    await expect.poll(() => filesIn(deployment.mediaDir), { timeout: 40_000 }).toEqual([])
  }

  return { ...deployment, first, maya, isDeliveredLive, expectRecovery }
}

it('recovers from having its connections cut more times than a pool has places', async () => {
  const { query, isDeliveredLive, expectRecovery } = await startTwoServers()
  for (let cuts = 0; cuts < 11; cuts++) {
    await query(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()`)
    await expect.poll(isDeliveredLive, { timeout: 40_000 }).toBe(true)
  }
  await expectRecovery()
}, 180_000)

it.each(['silent', 'cut'] as const)(
  'answers 503 while the database is %s for 10 s, and then recovers',
  async condition => {
    const { databaseWire, first, maya, expectRecovery } = await startTwoServers()
    databaseWire.set(condition)
    // They must answer during the outage: once the wire is mended, a waiting call would succeed.
    const outcomes = Promise.all([
      outcomeOf(maya.api.listFeed({})),
      outcomeOf(addPost(maya)),
      fetch(`${first.url}/health`).then(reply => reply.status),
    ])
    await sleep(10_000)
    databaseWire.set('sound')

    expect(await outcomes).toEqual(['503 unavailable', '503 unavailable', 503])
    await expectRecovery()
  },
  120_000
)
