import { connectSocket } from '@whiskerhood/dev-server/sockets'
import { expect, it } from 'vitest'
import { addMessage, messageTo, openLine } from './support/messages'
import { startTestServer } from './support/server'

const server = await startTestServer()

async function connectedMember() {
  const member = await server.member()
  return { ...member, line: await openLine(server.url, member) }
}
const connectedPair = () => Promise.all([connectedMember(), connectedMember()])

it.each([undefined, 'made-up', { length: 1 }])('refuses the token %j', async token => {
  await expect(connectSocket(server.url, token as string)).rejects.toMatchObject({
    data: { code: 'unauthorized' },
  })
})

it('tells both members’ phones of a message once, however often it is sent', async () => {
  const [maya, tom] = await connectedPair()
  const [mayasTablet, priya] = [await openLine(server.url, maya), await connectedMember()]
  const draft = messageTo(tom)

  const { message } = await maya.line.emitWithAck('message:send', draft)
  expect(await maya.line.emitWithAck('message:send', draft)).toEqual({ message })
  expect(await maya.api.sendMessage(draft)).toEqual(message)
  const overHttp = await addMessage(maya, tom)

  for (const line of [tom.line, mayasTablet]) {
    await expect.poll(() => line.heard('message:new')).toEqual([message, overHttp])
  }
  expect(priya.line.heard('message:new')).toEqual([])
})

it('passes on typing and read marks, from the conversation’s members only', async () => {
  const [maya, tom] = await connectedPair()
  const priya = await connectedMember()
  const { conversationId, seq } = await addMessage(maya, tom)

  for (const name of ['typing', 'message:read']) {
    const refusal = await priya.line.emitWithAck(name, { conversationId, seq })
    expect(refusal.error.code).toBe('not_found')
    expect(await tom.line.emitWithAck(name, { conversationId, seq })).toEqual({})
  }

  const fromTom = { conversationId, memberId: tom.id }
  await expect.poll(() => maya.line.heard('typing')).toEqual([fromTom])
  for (const { line } of [maya, tom]) {
    await expect.poll(() => line.heard('message:read')).toEqual([{ ...fromTom, seq }])
  }
  expect(tom.line.heard('typing')).toEqual([])
})

it('refuses sends on a socket that was open before a suspension, and closes it on sign-out', async () => {
  const [maya, tom] = await connectedPair()
  await server.query(`UPDATE members SET status = 'suspended' WHERE id = $1`, maya.id)
  expect((await maya.line.emitWithAck('message:send', messageTo(tom))).error.code).toBe('suspended')
  await addMessage(tom, maya)
  await expect.poll(() => maya.line.heard('message:new')).toHaveLength(1)

  await maya.api.signOut()
  await expect.poll(() => [maya.line.connected, tom.line.connected]).toEqual([false, true])
})

it('answers a malformed event with an error, and keeps the connection', async () => {
  const [maya, tom] = await connectedPair()
  const tooLong = messageTo(tom, { text: 'a'.repeat(500_000) })
  for (const name of ['message:send', 'message:read', 'typing']) {
    for (const values of [[], [null], ['text'], [[]], [Buffer.from('cat')], [tooLong]]) {
      expect(await maya.line.emitWithAck(name, ...values)).toMatchObject({
        error: { code: 'invalid_input', message: expect.any(String) },
      })
    }
  }
  for (const name of ['purr', 'constructor', 'error']) {
    expect((await maya.line.emitWithAck(name, {})).error.code).toBe('not_found')
  }
  maya.line.emit('message:send', 7)
  await expect.poll(() => maya.line.heard('refused')).toMatchObject([{ code: 'invalid_input' }])
  expect(await maya.line.emitWithAck('message:send', messageTo(tom))).toHaveProperty('message')
})

it.each([
  ['an oversized frame', `2["typing","${'a'.repeat(2_000_000)}"]`],
  ['a frame that is no event', '2{"broken'],
])('closes only the connection that sent %s', async (_, frame) => {
  const [maya, tom] = await connectedPair()
  maya.line.io.engine.send(frame)
  await expect.poll(() => maya.line.connected).toBe(false)
  expect(await tom.line.emitWithAck('message:send', messageTo(maya))).toHaveProperty('message')
})

it('numbers messages in the order of their sending, even if none waits for its answer', async () => {
  const [maya, tom] = await connectedPair()
  const numbers = Array.from({ length: 40 }, (_, index) => index + 1)
  const replies = await Promise.all(
    numbers.map(() => maya.line.emitWithAck('message:send', messageTo(tom)))
  )
  expect(replies.map(({ message }) => message?.seq)).toEqual(numbers)
})
