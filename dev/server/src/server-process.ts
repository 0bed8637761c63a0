import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'
import type { Inbox } from './inbox'
import { reservePort, LOOPBACK } from './loopback'
import { localEnvironment } from './stack'

const START_TIMEOUT_MS = 60_000

/** Node's arguments, from the repository's root, for each way to run the server. */
export const serverEntries = {
  built: ['--enable-source-maps', 'apps/backend/dist/index.js'],
  source: ['--import', 'tsx', 'apps/backend/src/index.ts'],
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>

/** Runs a server as a process of its own, and resolves once it answers `/health`. */
export async function spawnServer(
  entry: string[],
  inbox: Pick<Inbox, 'url'>,
  environment: Record<string, string>
) {
  const port = Number(environment.PORT ?? (await reservePort()))
  const child = spawn(process.execPath, entry, {
    cwd: fileURLToPath(new URL('../../..', import.meta.url)),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      // As in `npm start`.
      MALLOC_ARENA_MAX: '2',
      NODE_OPTIONS: '--max-old-space-size=1024',
      ...localEnvironment(port, inbox),
      ...environment,
    },
  })
  const exited = once(child, 'exit') as Promise<[code: number | null]>
  const url = `http://${LOOPBACK}:${port}`

  const deadline = Date.now() + START_TIMEOUT_MS
  while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
    if (child.exitCode !== null || Date.now() > deadline) {
      child.kill('SIGKILL')
      throw new Error(`The server did not start: ${entry.join(' ')}`)
    }
    await sleep(100)
  }

  return {
    url,
    pid: child.pid,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal)
      return (await exited)[0]
    },
  }
}
