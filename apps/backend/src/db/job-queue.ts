import { Logger as JobLogger } from 'graphile-worker'
import type { Logger } from 'pino'
import sql from 'sql-template-tag'
import type { Queries } from './database'

/** Each job's payload. It holds ids, never personal data, and a job must be safe to run twice. */
export interface JobPayloads {
  announceBadge: { id: string }
  announceStages: undefined
  clearExpired: undefined
  clearOldAlerts: undefined
  mailAlert: { id: string }
  mailUnreadMessages: { conversationId: string; memberId: string }
  mailUrgentCase: { caseId: string; moderatorId: string }
  purgeAccount: { id: string }
  releaseAbandonedJobs: undefined
  removePhotoFiles: { id: string }
  spreadListing: { id: string }
  sweepUnreadMessages: undefined
}

/** Call it in the transaction that causes the job, so that both happen or neither does. */
export async function addJob<Name extends keyof JobPayloads>(
  tx: Queries,
  name: Name,
  payload: JobPayloads[Name]
): Promise<void> {
  await tx.run(sql`SELECT FROM graphile_worker.add_job(${name}, ${JSON.stringify(payload)})`)
}

/** Like `addJob`. The more there are, the later they run, so that a fan-out holds nothing else up. */
export async function addJobs<Name extends keyof JobPayloads>(
  tx: Queries,
  name: Name,
  payloads: JobPayloads[Name][]
): Promise<void> {
  const priority = Math.floor(Math.log2(payloads.length))
  const specs = payloads.map(payload => ({ identifier: name, payload, priority }))
  await tx.run(sql`
    SELECT FROM graphile_worker.add_jobs(ARRAY(
      SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${JSON.stringify(specs)})))`)
}

/** The longest that a job, or any one of its queries, is expected to take. */
export const JOB_TIMEOUT_MS = 120_000

/** Left to itself, the queue would keep the jobs of a killed server locked for four hours. */
export async function releaseAbandonedJobs(db: Queries): Promise<void> {
  await db.run(sql`
    SELECT graphile_worker.force_unlock_workers(ARRAY(
      SELECT locked_by FROM graphile_worker.jobs
      WHERE locked_at < now() - make_interval(secs => ${JOB_TIMEOUT_MS / 1000})))`)
}

export const jobLogger = (log: Logger) =>
  new JobLogger(() => (level: string, message) => {
    // The text of a failure quotes the job's error, so it goes through the log's error filter.
    if (level === 'error' || level === 'warning') log.warn({ err: new Error(message) }, 'job fault')
    else log.debug(message)
  })
