import { parseCronItems, run, type TaskList } from 'graphile-worker'
import { JOB_TIMEOUT_MS, jobLogger } from '../db/job-queue'
import { closePool, createPool } from '../db/pool'
import type { Parts } from '../parts'
import { createTasks, schedule } from './tasks'

/** Jobs named `mail…` have workers of their own, so a hung mail server holds up nothing else. */
const crews = [
  { concurrency: 4, takes: (job: string) => job.startsWith('mail') },
  { concurrency: 2, takes: (job: string) => !job.startsWith('mail') },
]

export async function startJobs(parts: Parts): Promise<{ stop(): Promise<void> }> {
  // For each crew, one connection to listen on and one to take jobs with.
  const pgPool = createPool(parts.settings, parts.log, { max: crews.length * 2 })
  const tasks = createTasks({ ...parts, db: parts.db.withTimeout(JOB_TIMEOUT_MS) }) as TaskList

  const runners = await Promise.all(
    crews.map(({ concurrency, takes }) =>
      run({
        pgPool,
        concurrency,
        noHandleSignals: true,
        logger: jobLogger(parts.log),
        taskList: Object.fromEntries(Object.entries(tasks).filter(([task]) => takes(task))),
        parsedCronItems: parseCronItems(
          Object.entries(schedule)
            .filter(([task]) => takes(task))
            .map(([task, match]) => ({ task, match, options: { jobKey: task } }))
        ),
      })
    )
  )
  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()))
      await closePool(pgPool)
    },
  }
}
