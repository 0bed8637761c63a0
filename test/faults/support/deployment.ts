import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { bearer, connect, signIn, type Actor } from '@whiskerhood/dev-server/actors'
import { withConnection } from '@whiskerhood/dev-server/database'
import { openInbox } from '@whiskerhood/dev-server/inbox'
import { LOOPBACK } from '@whiskerhood/dev-server/loopback'
import { createScratchStorage } from '@whiskerhood/dev-server/sandbox'
import {
  serverEntries,
  spawnServer,
  type ServerProcess,
} from '@whiskerhood/dev-server/server-process'
import pg from 'pg'
import { onTestFinished } from 'vitest'
import { layWire } from './wire'

async function wireTo(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl)
  const wire = await layWire(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  )
  const url = new URL(databaseUrl)
  url.searchParams.set('host', LOOPBACK)
  url.searchParams.set('port', String(wire.port))
  return { ...wire, url: url.href }
}

/**
 * An empty database, photo folder and inbox for one test, and a way to run the production build on
 * them. The servers reach the database and the inbox through wires that the test can break.
 */
export async function prepareDeployment() {
  const storage = await createScratchStorage()
  const { DATABASE_URL, MEDIA_DIR } = storage.environment
  const uploadsDir = await mkdtemp(join(tmpdir(), 'whiskerhood-uploads-'))
  const inbox = await openInbox()
  const databaseWire = await wireTo(DATABASE_URL)
  const mailWire = await layWire({ host: LOOPBACK, port: Number(new URL(inbox.url).port) })
  const servers: ServerProcess[] = []

  onTestFinished(async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')))
    databaseWire.remove()
    mailWire.remove()
    await Promise.all([inbox.close(), storage.remove(), rm(uploadsDir, { recursive: true })])
  })

  return {
    inbox,
    databaseWire,
    mailWire,
    mediaDir: MEDIA_DIR,
    uploadsDir,
    query: async (text: string, ...values: unknown[]) =>
      (await withConnection(DATABASE_URL, client => client.query(text, values))).rows,

    async start(environment: Record<string, string> = {}) {
      const server = await spawnServer(
        serverEntries.built,
        { url: `smtp://${LOOPBACK}:${mailWire.port}` },
        { DATABASE_URL: databaseWire.url, MEDIA_DIR, TMPDIR: uploadsDir, ...environment }
      )
      servers.push(server)
      const { url } = server
      return {
        ...server,
        member: () =>
          signIn({ url, inbox }, { email: `${randomUUID()}@example.com`, displayName: 'Member' }),
        /** The same member, calling this server. */
        as: (actor: Actor): Actor => ({ ...actor, api: connect(url, bearer(actor.token)) }),
      }
    },
  }
}
