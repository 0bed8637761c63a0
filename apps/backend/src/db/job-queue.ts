import { Logger as JobLogger } from 'graphile-worker'
import type { Logger } from 'pino'

/** Each job's payload. It holds ids, never personal data, and a job must be safe to run twice. */
export interface JobPayloads {
  clearExpired: undefined
  removePhotoFiles: { id: string }
}

export const jobLogger = (log: Logger) =>
  new JobLogger(() => (level: string, message) => {
    // The text of a failure quotes the job's error, so it goes through the log's error filter.
    if (level === 'error' || level === 'warning') log.warn({ err: new Error(message) }, 'job fault')
    else log.debug(message)
  })
