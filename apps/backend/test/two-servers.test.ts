import { serverEntries, spawnServer } from '@whiskerhood/dev-server/server-process'
import { countBytes, MAX_MESSAGE_LENGTH } from '@whiskerhood/shared'
import { afterAll, expect, it } from 'vitest'
import { addMessage, messageTo, openLine } from './support/messages'
import { startTestServer } from './support/server'

const server = await startTestServer()
const other = await spawnServer(serverEntries.source, server.inbox, {
  DATABASE_URL: server.parts.settings.databaseUrl,
  MEDIA_DIR: server.parts.settings.mediaDir,
})
afterAll(() => other.stop())

const pair = () => Promise.all([server.member(), server.member()])

it('delivers both ways between two processes, the largest message too', async () => {
  const [maya, tom] = await pair()
  const [here, there] = [await openLine(server.url, maya), await openLine(other.url, tom)]
  const largest = `\u00e9${'\u0301'.repeat(17)}`.repeat(MAX_MESSAGE_LENGTH)
  expect(countBytes(largest)).toBe(72_000)

  await here.emitWithAck('message:send', messageTo(tom, { text: 'Hello' }))
  await there.emitWithAck('message:send', messageTo(maya, { text: largest }))
  for (const line of [here, there]) {
    await expect
      .poll(() => line.heard('message:new').toSorted((a, b) => a.seq - b.seq))
      .toMatchObject([{ text: 'Hello' }, { text: largest, photo: null }])
  }
})

it('delivers an alert that was raised on the other server', async () => {
  const [maya, tom] = await pair()
  const there = await openLine(other.url, tom)
  await maya.api.followMember({ id: tom.id })
  await expect.poll(() => there.heard('alert:new')).toMatchObject([{ actor: { id: maya.id } }])
})

it('loses no event of a size near the limit of a NOTIFY', async () => {
  const tom = await server.member()
  const there = await openLine(other.url, tom)
  for (let size = 7600; size < 8000; size++) {
    server.parts.sockets.emit([tom.id], 'refused', { code: '', message: 'a'.repeat(size) })
  }
  await expect.poll(() => there.heard('refused').length).toBe(400)
})

it('closes a socket on one server when its member signs out on the other', async () => {
  const tom = await server.member()
  const there = await openLine(other.url, tom)
  await tom.api.signOut()
  await expect.poll(() => there.connected).toBe(false)
})

it('makes phones reconnect after each cut of its listening connection, then delivers', async () => {
  const [maya, tom] = await pair()
  for (let cut = 0; cut < 2; cut++) {
    const lines = [await openLine(server.url, maya), await openLine(other.url, tom)]
    await server.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query LIKE 'LISTEN "socket.io%'`)
    await expect.poll(() => lines.map(line => line.connected)).toEqual([false, false])
  }
  const there = await openLine(other.url, tom)
  const message = await addMessage(maya, tom)
  await expect.poll(() => there.heard('message:new')).toEqual([message])
})

it('stops cleanly with a socket open', async () => {
  const there = await openLine(other.url, await server.member())
  expect(await other.stop()).toBe(0)
  await expect.poll(() => there.connected).toBe(false)
})
