import { setTimeout as sleep } from 'node:timers/promises'
import { unreadCountOf } from '@whiskerhood/mobile/src/lib/chat/thread'
import fc from 'fast-check'
import { expect, it, onTestFinished, vi } from 'vitest'
import { addMessage, conversationOf } from '../apps/backend/test/support/messages'
import { startTestServer } from '../apps/backend/test/support/server'
import { fates, openChatPhone } from './support/chat-phone'

type Phone = Awaited<ReturnType<typeof openChatPhone>>

const server = await startTestServer()
const pair = () => Promise.all([server.member('Maya'), server.member('Tom')])
const textsOn = (phone: Phone) => phone.shown().map(message => message.text)

async function historyOf({ owner, other }: Phone) {
  const { id: conversationId, unreadCount } = await conversationOf(owner, other)
  const { items } = await owner.api.listMessages({ conversationId, after: 0, limit: 100 })
  return { unreadCount, texts: items.map(message => message.text) }
}

it('delivers every message once and in order, through lost replies, drops and restarts', async () => {
  const writes = ['write', 'write', 'write'] as const
  const action = fc.constantFrom(...writes, 'wait', 'delete', 'cutOff', 'comeBack', 'restart')
  const steps = fc.array(fc.tuple(fc.nat(2), action), { minLength: 15, maxLength: 45, size: 'max' })
  const network = fc.array(fc.constantFrom('arrives', ...fates), { minLength: 200, maxLength: 200 })

  const property = fc.asyncProperty(steps, network, async (script, fatesInStore) => {
    const [maya, tom] = await pair()
    let coming = [...fatesInStore]
    const phones = await Promise.all(
      [
        [maya, tom],
        [tom, maya],
        [tom, maya],
      ].map(members => openChatPhone(server.url, members, () => coming.pop() ?? 'arrives'))
    )

    let written: string[] = []
    for (const [turn, [number, step]] of [[0, 'write'] as const, ...script].entries()) {
      const phone = phones[number]
      if (step === 'write') {
        written.push(`${number}: ${turn}`)
        await phone.write(written.at(-1))
      } else if (step === 'delete') {
        const message = phone.shown().find(({ status, text }) => status === 'sent' && text)
        if (message) await phone.owner.api.deleteMessage({ id: message.id })
        written = written.filter(text => text !== message?.text)
      } else {
        await (step === 'wait' ? sleep(30) : phone[step]())
      }
      const ids = phone.shown().map(message => message.id)
      expect(ids).toEqual([...new Set(ids)])
    }

    coming = []
    for (const phone of phones) phone.comeBack()
    await vi.waitUntil(() => {
      for (const phone of phones) phone.sendNow()
      return phones.every(phone => phone.unsent().length === 0)
    }, 15_000)

    const byPhone = (texts: string[]) => texts.toSorted((a, b) => a[0].localeCompare(b[0]))
    for (const phone of phones) {
      const { texts, unreadCount } = await historyOf(phone)
      expect(byPhone(texts.filter(Boolean))).toEqual(byPhone(written))
      await expect.poll(() => phone.loadOlder().then(() => textsOn(phone))).toEqual(texts)
      await expect.poll(() => unreadCountOf(phone.thread())).toBe(unreadCount)
      phone.kill()
    }
  })
  // Each run talks to a real server, so a failure is reported as it is, without shrinking.
  await fc.assert(property, { seed: 2027, numRuns: 20, endOnFailure: true })
}, 180_000)

it('fills a gap of 120 messages when the next one arrives live', async () => {
  const [maya, tom] = await pair()
  const phone = await openChatPhone(server.url, [tom, maya])
  const texts = Array.from({ length: 131 }, (_, index) => String(index + 1))
  async function send(from: number, to: number) {
    for (const text of texts.slice(from - 1, to)) await addMessage(maya, tom, { text })
  }

  await send(1, 10)
  await expect.poll(() => textsOn(phone)).toHaveLength(10)
  phone.cutOff()
  await send(11, 130)
  expect(textsOn(phone)).toHaveLength(10)
  phone.reconnectSilently()
  await send(131, 131)

  await expect.poll(() => textsOn(phone)).toEqual(texts)
  expect(unreadCountOf(phone.thread())).toBe(131)
})

it('keeps answers after their question throughout, on a phone whose clock is slow', async () => {
  const [maya, tom] = await pair()
  // The server's times come from PostgreSQL, which this does not reach.
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() - 30_000, shouldAdvanceTime: true })
  onTestFinished(() => void vi.useRealTimers())
  const mayas = await openChatPhone(server.url, [maya, tom])
  const toms = await openChatPhone(server.url, [tom, maya])
  await mayas.write('q')
  await expect.poll(() => textsOn(toms)).toEqual(['q'])

  for (const text of ['1', '2', '3']) await toms.write(text)
  const [question, answer] = toms.shown()
  expect(answer.sentAt < question.sentAt).toBe(true)
  do {
    expect(textsOn(toms)).toEqual(['q', '1', '2', '3'])
    await sleep(1)
  } while (toms.unsent().length > 0)
  for (const phone of [mayas, toms]) {
    await expect.poll(() => textsOn(phone)).toEqual(['q', '1', '2', '3'])
  }
})

it('still says "waiting" after being killed mid-request, and then sends once', async () => {
  const [maya, tom] = await pair()
  let fate: (typeof fates)[number] = 'reply lost'
  const phone = await openChatPhone(server.url, [maya, tom], () => fate)
  await phone.write('On my way')
  await expect.poll(() => conversationOf(tom, maya)).toMatchObject({ unreadCount: 1 })

  phone.cutOff()
  await phone.restart()
  expect(phone.shown()).toMatchObject([{ text: 'On my way', status: 'waiting' }])

  fate = 'arrives'
  phone.comeBack()
  await expect.poll(() => phone.unsent()).toEqual([])
  expect(phone.shown()).toMatchObject([{ status: 'sent' }])
  expect((await historyOf(phone)).texts).toEqual(['On my way'])
})

it('says why one new conversation too many is not sent', async () => {
  const [maya, tom] = await pair()
  for (let begun = 0; begun < 30; begun++)
    await server.parts.limits.spend('newConversations', maya.id)
  const phone = await openChatPhone(server.url, [maya, tom])
  await phone.write('Hello')
  await expect
    .poll(phone.shown)
    .toMatchObject([{ text: 'Hello', queued: { refusal: 'too_many_conversations' } }])
})

it('catches up on a deletion, a read mark and a clearing that it missed', async () => {
  const [maya, tom] = await pair()
  const phone = await openChatPhone(server.url, [maya, tom])
  const { conversationId } = await addMessage(tom, maya, { text: 'Cleared' })
  const { id } = await addMessage(tom, maya, { text: 'Deleted' })
  await addMessage(maya, tom, { text: 'Read' })
  await expect.poll(() => textsOn(phone)).toHaveLength(3)

  phone.cutOff()
  await tom.api.deleteMessage({ id })
  await tom.api.markConversationRead({ conversationId, seq: 3 })
  await maya.api.clearConversation({ conversationId, seq: 1 })
  await phone.restart()
  expect(textsOn(phone)).toEqual(['Cleared', 'Deleted', 'Read'])

  phone.comeBack()
  await expect.poll(phone.shown).toMatchObject([
    { text: '', deletedAt: expect.any(String) },
    { text: 'Read', status: 'read' },
  ])
})
