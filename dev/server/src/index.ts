import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'
import { createDatabaseIfMissing, databaseUrlFor } from './database'
import { addDemoTown } from './demo'
import { createInboxSite } from './inbox-site'
import { findLanAddress, lanEnvironment } from './lan'
import { findPort, listenOnLoopback } from './loopback'
import { servePhoneApp, servePreview } from './metro'
import { startStack } from './stack'

/** Where a development build looks first. */
const METRO_PORT = 8081

const { env } = process
const databaseUrl = env.DATABASE_URL ?? databaseUrlFor(env.PGDATABASE ?? 'whiskerhood_dev')

let lanAddress: string | undefined
try {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } })
  if (values.lan) lanAddress = findLanAddress(env.LAN_ADDRESS)
  await createDatabaseIfMissing(databaseUrl)
} catch (error) {
  console.error(error instanceof Error ? error.message : error)
  process.exit(1)
}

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
    ...(lanAddress && lanEnvironment(lanAddress, port)),
  },
})
const inboxSite = createInboxSite(stack.inbox, previewOrigin)
const inboxUrl = `http://localhost:${await listenOnLoopback(inboxSite, await findPort(port + 2))}`

const bundlers = [servePreview(previewPort, stack.url, inboxUrl)]
const addresses = [
  `App     ${previewOrigin}   (the first load takes a minute to build)`,
  `Mail    ${inboxUrl}`,
  `Server  ${stack.url}/api/v1/openapi.json`,
]
if (lanAddress) {
  const metroPort = await findPort(METRO_PORT)
  bundlers.push(servePhoneApp(metroPort, stack.url))
  addresses.push(
    `Phone   http://${lanAddress}:${metroPort}   (enter it in the development build)`,
    '        Anyone on this network can reach Server and Phone.'
  )
}

const ended = new Promise<number>(resolve => {
  process.on('SIGINT', () => resolve(0)).on('SIGTERM', () => resolve(0))
  for (const bundler of bundlers) {
    bundler.on('exit', code => resolve(code ?? 0))
    process.on('exit', () => bundler.kill())
  }
})

console.log('Starting Whiskerhood…')
await addDemoTown(stack, env.DEMO_PHOTOS_DIR)
console.log(`\n  ${addresses.join('\n  ')}\n\nCtrl-C stops everything.`)

const exitCode = await ended
await stack.stop()
process.exit(exitCode)
