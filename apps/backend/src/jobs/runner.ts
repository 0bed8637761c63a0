import { parseCronItems, run, type TaskList } from 'graphile-worker'
import { jobLogger } from '../db/job-queue'
import { createPool } from '../db/pool'
import type { Parts } from '../parts'
import { createTasks, schedule } from './tasks'

const CONCURRENT_JOBS = 3

export async function startJobs(parts: Parts): Promise<{ stop(): Promise<void> }> {
  // Its own pool, since the queue holds one connection for good to listen on.
  const pgPool = createPool(parts.settings, parts.log, { max: CONCURRENT_JOBS })
  const runner = await run({
    pgPool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    logger: jobLogger(parts.log),
    taskList: createTasks(parts) as TaskList,
    parsedCronItems: parseCronItems(
      Object.entries(schedule).map(([task, match]) => ({ task, match, options: { jobKey: task } }))
    ),
  })
  return {
    async stop() {
      await runner.stop()
      await pgPool.end()
    },
  }
}
