import type { Sandbox } from '@whiskerhood/dev-server/sandbox'
import { expect, onTestFinished } from 'vitest'

const waiting = `SELECT FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`

export const untilOneWaitsForLock = ({ query }: Sandbox) =>
  expect.poll(() => query(waiting)).toHaveLength(1)

/** A transaction that the test commits when it chooses, to stand for a slow call. */
export async function beginSlowly({ parts }: Sandbox) {
  const client = await parts.db.pool.connect()
  onTestFinished(() => client.release(true))
  await client.query('BEGIN')
  return client
}
