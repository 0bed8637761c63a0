import type { Actor } from '@whiskerhood/dev-server/actors'
import type { Sandbox } from '@whiskerhood/dev-server/sandbox'
import { describeAlert, type AlertKind } from '@whiskerhood/shared'
import { expect } from 'vitest'

/** The titles in a member's Activity of the given kinds, newest first. */
export async function alertTitlesOf({ api }: Actor, ...kinds: AlertKind[]) {
  const { items } = await api.listAlerts({ limit: 100 })
  return items
    .filter(({ kind }) => kinds.includes(kind))
    .map(each => describeAlert(each, 'en').title)
}

/** Waits until every job that is due has run, so that "no mail" means something. */
export const finishJobs = ({ query }: Sandbox) =>
  expect
    .poll(
      () =>
        query(
          'SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE run_at <= now() OR attempts > 0'
        ),
      { timeout: 20_000 }
    )
    .toEqual([])
