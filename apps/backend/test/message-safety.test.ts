import { describe, expect, it } from 'vitest'
import { eraseDeletedMessages } from '../src/services/messages/deletion'
import { finishJobs } from './support/alerts'
import { addPhoto, outcomeOf, statusOf } from './support/calls'
import { addMessage, conversationOf, messageTo, openLine } from './support/messages'
import { caseOf, decide, report } from './support/reports'
import { startTestServer } from './support/server'

const server = await startTestServer()
const moderator = await server.moderator()
const pair = () => Promise.all([server.member(), server.member()])

async function pairWithPhotoMessage() {
  const [maya, tom] = await pair()
  const photoId = (await addPhoto(tom, 'private')).id
  return { maya, tom, ...(await addMessage(tom, maya, { text: 'Pay first', photoId })) }
}

describe('a block', () => {
  it('refuses sends both ways, empties the count and leaves the history', async () => {
    const [maya, tom] = await pair()
    const draft = messageTo(maya)
    const { id, conversationId } = await tom.api.sendMessage(draft)
    await maya.api.blockMember({ id: tom.id })

    const line = await openLine(server.url, tom)
    expect((await line.emitWithAck('message:send', messageTo(maya))).error.code).toBe('blocked')
    expect(await outcomeOf(addMessage(maya, tom))).toBe('403 blocked')
    expect(await outcomeOf(tom.api.sendMessage(draft))).toBe('ok')

    expect((await maya.api.listConversations({})).items).toMatchObject([
      { blockedBy: 'you', unreadCount: 0 },
    ])
    const unread = async () => (await maya.api.listConversations({ scope: 'unread' })).items
    expect(await unread()).toEqual([])
    expect((await conversationOf(tom, maya)).blockedBy).toBe('them')
    expect((await tom.api.listMessages({ conversationId })).items).toHaveLength(1)
    expect(await outcomeOf(report(maya, 'message', id))).toBe('ok')

    await maya.api.unblockMember({ id: tom.id })
    expect((await addMessage(tom, maya)).seq).toBe(2)
    expect(await unread()).toMatchObject([{ unreadCount: 1 }])
  })

  it('lets no conversation begin', async () => {
    const [maya, tom] = await pair()
    await maya.api.blockMember({ id: tom.id })
    expect(await outcomeOf(addMessage(tom, maya))).toBe('403 blocked')
    expect(await outcomeOf(conversationOf(tom, maya))).toBe('404 not_found')
  })

  it('stops typing and read marks', async () => {
    const [maya, tom] = await pair()
    const { conversationId, seq } = await addMessage(tom, maya)
    await maya.api.blockMember({ id: tom.id })
    const [mayas, toms] = [await openLine(server.url, maya), await openLine(server.url, tom)]
    await mayas.emitWithAck('typing', { conversationId })
    await mayas.emitWithAck('message:read', { conversationId, seq })

    const later = await addMessage(moderator, tom)
    await expect.poll(() => toms.heard('message:new')).toEqual([later])
    expect([toms.heard('typing'), toms.heard('message:read')]).toEqual([[], []])
    expect((await conversationOf(tom, maya)).theirReadSeq).toBe(0)
  })
})

describe('a report', () => {
  it('comes from the recipient alone, hides it from them, and shows it to moderators', async () => {
    const { maya, tom, id, photo } = await pairWithPhotoMessage()
    for (const other of [tom, moderator]) {
      expect(await outcomeOf(report(other, 'message', id))).toBe('404 not_found')
    }
    expect(await statusOf(photo.url, moderator)).toBe(404)

    await report(maya, 'message', id)
    expect(await conversationOf(maya, tom)).toMatchObject({
      unreadCount: 0,
      revision: 1,
      lastMessage: { hidden: true, text: '', photo: null },
    })
    expect((await conversationOf(tom, maya)).lastMessage).toMatchObject({ hidden: false, photo })
    expect([await statusOf(photo.url, maya), await statusOf(photo.url, moderator)]).toEqual([
      404, 200,
    ])

    await decide(moderator, id, 'dismiss')
    expect((await conversationOf(maya, tom)).lastMessage.text).toBe('Pay first')
    expect(await statusOf(photo.url, moderator)).toBe(404)
  })

  it('reaches a deleted message for seven days, and keeps it past its erasure', async () => {
    const { maya, tom, id, photo } = await pairWithPhotoMessage()
    const second = await addMessage(tom, maya)
    for (const each of [id, second.id]) await tom.api.deleteMessage({ id: each })
    const backdate = (days: number) =>
      server.query(
        `UPDATE messages SET deleted_at = now() - $2 * interval '1 day' WHERE sender_id = $1`,
        tom.id,
        days
      )

    await backdate(6.9)
    await report(maya, 'message', id)
    await backdate(7.1)
    expect(await outcomeOf(report(maya, 'message', second.id))).toBe('404 not_found')

    await eraseDeletedMessages(server.parts.db)
    expect((await caseOf(moderator, id)).reports).toMatchObject([
      { snapshot: { text: 'Pay first', photos: [{ id: photo.id }] } },
    ])
    const viewers = [moderator, maya, tom]
    expect(await Promise.all(viewers.map(each => statusOf(photo.url, each)))).toEqual([
      200, 404, 404,
    ])
  })
})

it('takes a deleted account’s conversations, photos and sockets with it', async () => {
  const { maya, tom, conversationId, photo } = await pairWithPhotoMessage()
  const line = await openLine(server.url, tom)
  await tom.api.deleteMe({})

  expect((await maya.api.listConversations({})).items).toEqual([])
  expect(await outcomeOf(maya.api.listMessages({ conversationId }))).toBe('404 not_found')
  expect(await outcomeOf(addMessage(maya, tom))).toBe('404 not_found')
  expect(await statusOf(photo.url, maya)).toBe(404)
  await expect.poll(() => line.connected).toBe(false)

  await server.query('UPDATE graphile_worker._private_jobs SET run_at = now()')
  await finishJobs(server)
  const left =
    'SELECT FROM messages WHERE sender_id = $1 UNION ALL SELECT FROM photos WHERE id = $2'
  expect(await server.query(left, tom.id, photo.id)).toEqual([])
})

it('keeps a reported photo from a moderator who is suspended', async () => {
  const { maya, id, photo } = await pairWithPhotoMessage()
  const suspended = await server.moderator()
  await report(maya, 'message', id)
  expect(await statusOf(photo.url, suspended)).toBe(200)
  await server.query(`UPDATE members SET status = 'suspended' WHERE id = $1`, suspended.id)
  expect(await statusOf(photo.url, suspended)).toBe(404)
})
