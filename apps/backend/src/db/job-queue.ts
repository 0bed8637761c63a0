import { Logger as JobLogger } from 'graphile-worker'
import type { Logger } from 'pino'
import sql from 'sql-template-tag'
import type { Queries } from './database'

/** Each job's payload. It holds ids, never personal data, and a job must be safe to run twice. */
export interface JobPayloads {
  clearExpired: undefined
  removePhotoFiles: { id: string }
}

/** Call it in the transaction that causes the job, so that both happen or neither does. */
export async function addJob<Name extends keyof JobPayloads>(
  tx: Queries,
  name: Name,
  payload: JobPayloads[Name]
): Promise<void> {
  await tx.run(sql`SELECT FROM graphile_worker.add_job(${name}, ${JSON.stringify(payload)})`)
}

export const jobLogger = (log: Logger) =>
  new JobLogger(() => (level: string, message) => {
    // The text of a failure quotes the job's error, so it goes through the log's error filter.
    if (level === 'error' || level === 'warning') log.warn({ err: new Error(message) }, 'job fault')
    else log.debug(message)
  })
