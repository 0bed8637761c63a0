import type { Sandbox } from '@whiskerhood/dev-server/sandbox'
import { expect } from 'vitest'

const waiting = `SELECT FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`

export const untilOneWaitsForLock = ({ query }: Sandbox) =>
  expect.poll(() => query(waiting)).toHaveLength(1)
