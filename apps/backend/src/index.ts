import { createLog } from './log'
import { openParts } from './parts'
import { startServer } from './server'
import { readSettings, SettingsError } from './settings'

try {
  const settings = readSettings(process.env)
  const log = createLog(settings)
  // graphile-worker rejects unhandled when its connection is cut just as a job completes.
  process.on('unhandledRejection', err => log.error({ err }, 'unhandled rejection'))

  const server = await startServer(await openParts(settings, log))
  log.info({ port: server.port }, 'listening')

  await new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve))
  await server.stop()
  log.info('stopped')
} catch (error) {
  if (!(error instanceof SettingsError)) throw error
  // A start that failed halfway has connections open, which would keep the process alive.
  process.stderr.write(`${error.message}\n`, () => process.exit(1))
}
