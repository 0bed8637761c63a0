import { fileURLToPath } from 'node:url'
import { createDatabaseIfMissing, databaseUrlFor, NoDatabaseError } from './database'
import { addDemoTown } from './demo'
import { createInboxSite } from './inbox-site'
import { findPort, listenOnLoopback } from './loopback'
import { startPreview } from './preview'
import { startStack } from './stack'

const { env } = process
const databaseUrl = env.DATABASE_URL ?? databaseUrlFor(env.PGDATABASE ?? 'whiskerhood_dev')

await createDatabaseIfMissing(databaseUrl).catch((error: unknown) => {
  if (!(error instanceof NoDatabaseError)) throw error
  console.error(error.message)
  process.exit(1)
})

const port = Number(env.PORT ?? (await findPort(4000)))
const previewPort = await findPort(port + 1)
const previewOrigin = `http://localhost:${previewPort}`

const stack = await startStack({
  previewOrigin,
  environment: {
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    MEDIA_DIR: env.MEDIA_DIR ?? fileURLToPath(new URL('../../../.data/photos', import.meta.url)),
    LOG_LEVEL: env.LOG_LEVEL ?? 'warn',
  },
})
const inboxSite = createInboxSite(stack.inbox, previewOrigin)
const inboxUrl = `http://localhost:${await listenOnLoopback(inboxSite, await findPort(port + 2))}`

const preview = startPreview({ port: previewPort, serverUrl: stack.url, inboxUrl })
process.on('exit', () => preview.kill())
const ended = new Promise(resolve => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve)
  preview.on('exit', resolve)
})

console.log('Starting Whiskerhood…')
await addDemoTown(stack, env.DEMO_PHOTOS_DIR)
console.log(`
  App     ${previewOrigin}   (the first load takes a minute to build)
  Mail    ${inboxUrl}
  Server  ${stack.url}/api/v1/openapi.json

Ctrl-C stops everything.`)

await ended
await stack.stop()
process.exit(preview.exitCode ?? 0)
