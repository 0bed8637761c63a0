import { bearer, connect } from '@whiskerhood/dev-server/actors'
import { serverEntries, spawnServer } from '@whiskerhood/dev-server/server-process'
import sql from 'sql-template-tag'
import { expect, it } from 'vitest'
import { addPost, outcomeOf } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()

it('finishes a request in flight on SIGTERM, then exits cleanly', async () => {
  const { databaseUrl, mediaDir } = server.parts.settings
  const other = await spawnServer(serverEntries.source, server.inbox, {
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDir,
  })
  const maya = await server.member()
  const { id } = await addPost(maya)

  const { liking, exiting } = await server.parts.db.transaction(async tx => {
    await tx.run(sql`LOCK TABLE likes`)
    const held = outcomeOf(connect(other.url, bearer(maya.token)).likePost({ id }))
    await expect
      .poll(() =>
        server.query(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'`
        )
      )
      .toHaveLength(1)
    const stopped = other.stop()
    await expect.poll(() => fetch(`${other.url}/health`).catch(() => 'closed')).toBe('closed')
    return { liking: held, exiting: stopped }
  })

  expect(await liking).toBe('ok')
  expect(await exiting).toBe(0)
})
