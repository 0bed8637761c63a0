import { randomUUID } from 'node:crypto'
import { endpoints, messageSchema } from '@whiskerhood/shared'
import { describe, expect, it } from 'vitest'
import { eraseDeletedMessages } from '../src/services/messages/deletion'
import { addPhoto, idsOf, outcomeOf, readAllPages, statusOf } from './support/calls'
import { addMessage, conversationOf, messageTo } from './support/messages'
import { startTestServer } from './support/server'

const server = await startTestServer()
const members = (count: number) => Promise.all(Array.from({ length: count }, () => server.member()))
const seqsOf = ({ items }: { items: { seq: number }[] }) => items.map(message => message.seq)
const upTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1)

describe('sending', () => {
  it('numbers without gaps when both write at once and every send is doubled', async () => {
    const [maya, tom] = await members(2)
    const sent = await Promise.all(
      upTo(12).flatMap(turn => {
        const [sender, recipient] = turn % 2 ? [maya, tom] : [tom, maya]
        const draft = messageTo(recipient)
        return [sender.api.sendMessage(draft), sender.api.sendMessage(draft)]
      })
    )
    const history = await tom.api.listMessages({ conversationId: sent[0].conversationId, after: 0 })
    expect(seqsOf(history)).toEqual(upTo(12))
    for (const message of sent) expect(history.items).toContainEqual(messageSchema.parse(message))
    const times = history.items.map(message => message.sentAt)
    expect(times).toEqual(times.toSorted())
  })

  it('refuses an empty or overlong message, a wrong recipient and another’s id', async () => {
    const [maya, tom] = await members(2)
    const { id } = await addMessage(maya, tom, { text: '🐈‍⬛'.repeat(2000) })
    expect(
      await Promise.all(
        [
          addMessage(maya, tom, { text: ' \n\u200b' }),
          addMessage(maya, tom, { text: '🐈‍⬛'.repeat(2001) }),
          addMessage(maya, maya),
          addMessage(maya, tom, { recipientId: randomUUID() }),
          addMessage(tom, maya, { id }),
        ].map(outcomeOf)
      )
    ).toEqual([...Array(3).fill('400 invalid_input'), '404 not_found', '409 id_taken'])
  })

  it('limits new conversations, and never those under way', async () => {
    const [maya, last, ...others] = await members(32)
    for (const other of others) await addMessage(maya, other)
    expect(await outcomeOf(addMessage(maya, last))).toBe('429 rate_limited')
    expect(await outcomeOf(addMessage(maya, others[0]))).toBe('ok')
    await addMessage(last, maya)
    expect(await outcomeOf(addMessage(maya, last))).toBe('ok')

    const listed = await readAllPages(cursor => maya.api.listConversations({ cursor, limit: 7 }))
    expect(listed.items.map(each => each.member.id).slice(0, 2)).toEqual([last.id, others[0].id])
    expect([listed.items.length, new Set(idsOf(listed)).size]).toEqual([31, 31])
  })

  it('shows a photo to the two members alone, and takes only the sender’s private one', async () => {
    const [maya, tom, priya] = await members(3)
    for (const { id } of [await addPhoto(maya), await addPhoto(tom, 'private')]) {
      expect(await outcomeOf(addMessage(maya, tom, { photoId: id }))).toBe('422 photo_missing')
    }
    expect((await tom.api.listConversations({})).items).toEqual([])

    const { id: photoId } = await addPhoto(maya, 'private')
    const { photo, seq } = await addMessage(maya, tom, { text: undefined, photoId })
    expect([seq, photo.restricted]).toEqual([1, true])
    const viewers = [maya, tom, priya, await server.moderator(), undefined]
    expect(await Promise.all(viewers.map(viewer => statusOf(photo.url, viewer)))).toEqual([
      200, 200, 404, 404, 404,
    ])
  })
})

describe('a conversation', () => {
  it('is read backwards by cursor, and forwards from a number', async () => {
    const [maya, tom] = await members(2)
    const { id: conversationId, lastMessage } = await conversationOf(tom, maya)
    expect(lastMessage).toBeNull()
    await Promise.all(upTo(25).map(() => addMessage(maya, tom)))

    const read = async (range: object) =>
      seqsOf(
        await readAllPages(cursor => tom.api.listMessages({ conversationId, cursor, ...range }))
      )
    expect(await read({})).toEqual(upTo(25).reverse())
    expect(await read({ after: 2 })).toEqual(upTo(25).slice(2))
    expect(await read({ before: 4 })).toEqual([3, 2, 1])
  })

  it('counts what is unread, with a mark that never goes back or past the end', async () => {
    const [maya, tom] = await members(2)
    const [{ conversationId }] = await Promise.all(upTo(3).map(() => addMessage(maya, tom)))
    for (const seq of [2, 1]) await tom.api.markConversationRead({ conversationId, seq })

    const unread = await tom.api.listConversations({ scope: 'unread' })
    expect(endpoints.listConversations.output.parse(unread).items).toMatchObject([
      { unreadCount: 1, readSeq: 2, lastMessage: { seq: 3 } },
    ])
    expect(await conversationOf(maya, tom)).toMatchObject({ unreadCount: 0, theirReadSeq: 2 })
    const { items } = await maya.api.listMessages({ conversationId })
    expect(items.map(message => message.readAt !== null)).toEqual([false, true, true])

    await tom.api.markConversationRead({ conversationId, seq: 1000 })
    expect((await tom.api.listConversations({ scope: 'unread' })).items).toEqual([])
    await addMessage(maya, tom)
    expect(await conversationOf(tom, maya)).toMatchObject({ unreadCount: 1, readSeq: 3 })
  })

  it('is cleared and muted for one member only, and returns with the next message', async () => {
    const [maya, tom] = await members(2)
    const { conversationId, seq } = await addMessage(maya, tom)
    await tom.api.muteConversation({ conversationId })
    await tom.api.clearConversation({ conversationId, seq })
    expect((await tom.api.listConversations({})).items).toEqual([])

    await addMessage(maya, tom)
    await tom.api.clearConversation({ conversationId, seq })
    expect(await conversationOf(tom, maya)).toMatchObject({ unreadCount: 1, muted: true })
    expect(await conversationOf(maya, tom)).toMatchObject({ theirReadSeq: 0, muted: false })
    expect(seqsOf(await tom.api.listMessages({ conversationId }))).toEqual([2])
    expect(seqsOf(await maya.api.listMessages({ conversationId }))).toEqual([2, 1])
  })

  it('is closed to a third member', async () => {
    const [maya, tom, { api }] = await members(3)
    const { id, conversationId, seq } = await addMessage(maya, tom)
    const calls = [
      api.listMessages({ conversationId }),
      api.markConversationRead({ conversationId, seq }),
      api.clearConversation({ conversationId, seq }),
      api.muteConversation({ conversationId }),
      api.deleteMessage({ id }),
    ]
    expect(await Promise.all(calls.map(outcomeOf))).toEqual(Array(5).fill('404 not_found'))
  })
})

it('takes a deleted message from both at once, and erases it after seven days', async () => {
  const [maya, tom] = await members(2)
  const draft = messageTo(tom, { text: 'Oops', photoId: (await addPhoto(maya, 'private')).id })
  const { id, photo } = await maya.api.sendMessage(draft)
  expect(await outcomeOf(tom.api.deleteMessage({ id }))).toBe('403 forbidden')
  await maya.api.deleteMessage({ id })
  await maya.api.deleteMessage({ id })

  expect(await conversationOf(tom, maya)).toMatchObject({
    unreadCount: 0,
    revision: 1,
    lastMessage: { text: '', photo: null, deletedAt: expect.any(String) },
  })
  expect([await statusOf(photo.url, maya), await statusOf(photo.url, tom)]).toEqual([404, 404])

  async function keptAfter(days: number) {
    const backdate = `UPDATE messages SET deleted_at = now() - $2 * interval '1 day' WHERE id = $1`
    await server.query(backdate, id, days)
    await eraseDeletedMessages(server.parts.db)
    const kept = `SELECT text, EXISTS (SELECT FROM photos WHERE id = $2) AS photo FROM messages WHERE id = $1`
    return server.query(kept, id, photo.id)
  }
  expect(await keptAfter(6.9)).toEqual([{ text: 'Oops', photo: true }])
  expect(await keptAfter(7.1)).toEqual([{ text: null, photo: false }])
  expect(await outcomeOf(maya.api.sendMessage(draft))).toBe('410 already_deleted')
})
