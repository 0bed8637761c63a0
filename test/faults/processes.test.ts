import { randomUUID } from 'node:crypto'
import { readdir } from 'node:fs/promises'
import { packageFolder } from '@whiskerhood/backend/paths'
import type { Actor } from '@whiskerhood/dev-server/actors'
import { ApiError } from '@whiskerhood/shared'
import { expect, it } from 'vitest'
import { addComment, addPost } from '../../apps/backend/test/support/calls'
import { addMessage } from '../../apps/backend/test/support/messages'
import { prepareDeployment } from './support/deployment'

it('migrates once when two servers start together on an empty database', async () => {
  const { start, query } = await prepareDeployment()
  const [first, second] = await Promise.all([start(), start()])

  const applied = await query(`SELECT name || '.sql' AS file FROM migrations ORDER BY id`)
  expect(applied.map(row => row.file)).toEqual(await readdir(packageFolder('migrations')))
  const member = await first.member()
  expect((await second.as(member).api.getMe()).id).toBe(member.id)
})

it('keeps each acknowledged write once and in order while a server is killed again and again', async () => {
  const { start, query } = await prepareDeployment()
  const steady = await start()
  const [reader, ...writers] = await Promise.all([1, 2, 3, 4, 5].map(steady.member))
  const post = await addPost(reader)
  const sent = new Map(writers.map(writer => [writer, [] as string[]]))
  let resent = 0

  for (let kills = 1; kills <= 4; kills++) {
    const doomed = await start()
    let answered = 0

    /** As a phone does: without an answer, the same write goes again. */
    async function write(writer: Actor, call: (actor: Actor) => Promise<unknown>) {
      try {
        await call(doomed.as(writer))
        if (++answered === kills * 13) void doomed.stop('SIGKILL')
      } catch (error) {
        if (error instanceof ApiError) throw error
        resent++
        await call(writer)
      }
    }

    await Promise.all(
      writers.map(async writer => {
        for (let round = 0; round < 8; round++) {
          const id = randomUUID()
          await write(writer, actor => addMessage(actor, reader, { id }))
          await write(writer, actor => addComment(actor, post.id, { id }))
          await write(writer, ({ api }) =>
            (round % 2 ? api.likePost : api.unlikePost)({ id: post.id })
          )
          sent.get(writer).push(id)
        }
      })
    )
  }

  expect(resent).toBeGreaterThan(100)
  for (const [writer, ids] of sent) {
    const thread = await query(
      'SELECT id, seq::int FROM messages WHERE sender_id = $1 ORDER BY seq',
      writer.id
    )
    expect(thread).toEqual(ids.map((id, index) => ({ id, seq: index + 1 })))
  }
  const { items } = await reader.api.listConversations({})
  expect(items.map(each => each.unreadCount)).toEqual([32, 32, 32, 32])
  expect(await reader.api.getPost(post)).toMatchObject({ commentCount: 128, likeCount: 4 })
  expect(await query('SELECT FROM comments')).toHaveLength(128)
  expect(await query(`SELECT FROM alerts WHERE kind = 'comment'`)).toHaveLength(128)
}, 180_000)

it('answers every write that it stores when told to stop under load', async () => {
  const { start, query } = await prepareDeployment()
  const server = await start()
  const maya = await server.member()
  const post = await addPost(maya)
  let answered = 0
  let exitCode: Promise<number | null>

  async function writeUntilRefused() {
    for (let sent = 0; sent < 30; sent++) {
      await addComment(maya, post.id)
      if (++answered === 50) exitCode = server.stop()
    }
  }
  const endings = await Promise.allSettled(Array.from({ length: 16 }, writeUntilRefused))

  expect(await exitCode).toBe(0)
  expect(endings.filter(ending => ending.reason instanceof TypeError)).toHaveLength(16)
  expect(await query('SELECT FROM comments')).toHaveLength(answered)
})

it('runs a job that a killed server had taken', async () => {
  const { start, query } = await prepareDeployment()
  await (await start()).stop()
  await query(`SELECT graphile_worker.add_job('removePhotoFiles', $1)`, { id: randomUUID() })
  await query(`
    UPDATE graphile_worker._private_jobs SET locked_by = 'killed', locked_at = now() - interval '3 minutes'`)
  // The clock would add this one within a minute.
  await query(`SELECT graphile_worker.add_job('releaseAbandonedJobs')`)

  await start()
  await expect
    .poll(() =>
      query(`SELECT FROM graphile_worker.jobs WHERE task_identifier = 'removePhotoFiles'`)
    )
    .toEqual([])
})
