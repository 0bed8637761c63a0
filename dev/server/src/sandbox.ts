import { randomBytes, randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setRole } from '@whiskerhood/backend/services/accounts/roles'
import { connect, signIn } from './actors'
import { createDatabase, databaseUrlFor, dropDatabase } from './database'
import { startStack } from './stack'

/** An empty database and photo folder, and the settings that name them. */
export async function createScratchStorage(template?: string) {
  const name = `whiskerhood_test_${randomUUID().slice(0, 8)}`
  await createDatabase(name, template)
  const mediaDir = await mkdtemp(join(tmpdir(), `${name}-`))
  return {
    environment: { DATABASE_URL: databaseUrlFor(name), MEDIA_DIR: mediaDir },
    async remove() {
      await dropDatabase(name)
      await rm(mediaDir, { recursive: true, force: true })
    },
  }
}

/** What a proxy adds for a client that nobody else shares, from the range kept for examples. */
export const newClientHeaders = () => ({
  'x-forwarded-for': `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`,
})

interface SandboxOptions {
  template?: string
  environment?: Record<string, string>
  previewOrigin?: string
}

export type Sandbox = Awaited<ReturnType<typeof startSandbox>>

/** The real server for a test: its own database, photo folder and inbox, all gone once it stops. */
export async function startSandbox({ template, environment, previewOrigin }: SandboxOptions = {}) {
  const storage = await createScratchStorage(template)
  const logLines: string[] = []
  const stack = await startStack({
    environment: { ...storage.environment, TRUST_PROXY: '1', ...environment },
    previewOrigin,
    logTo: { write: line => logLines.push(line) },
  })

  const guest = () => connect(stack.url, newClientHeaders())
  const member = (displayName = 'Member') =>
    signIn(stack, { email: `${randomUUID()}@example.com`, displayName }, guest())

  return {
    ...stack,
    logLines,
    guest,
    member,
    async moderator(displayName = 'Moderator') {
      const actor = await member(displayName)
      await setRole(stack.parts.db, actor.email, 'moderator')
      return { ...actor, role: 'moderator' as const }
    },
    /** For what the API cannot do or show, such as moving a clock. */
    query: async (text: string, ...values: unknown[]) => {
      const query = { text, values, query_timeout: 60_000 }
      return (await stack.parts.db.pool.query<Record<string, unknown>>(query)).rows
    },
    async stop() {
      await stack.stop()
      await storage.remove()
    },
  }
}
