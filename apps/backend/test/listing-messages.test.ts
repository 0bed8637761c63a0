import { randomUUID } from 'node:crypto'
import type { Actor } from '@whiskerhood/dev-server/actors'
import { expect, it } from 'vitest'
import { addListing } from './support/listings'
import { startTestServer } from './support/server'

const server = await startTestServer()

const write = (from: Actor, to: Actor, listingId?: string) =>
  from.api.sendMessage({ id: randomUUID(), recipientId: to.id, text: 'Hello', listingId })

async function minutesUntilMail({ id }: { id: string }) {
  const [{ minutes }] = await server.query(
    `SELECT date_part('minute', mail_due_at - created_at) AS minutes FROM messages WHERE id = $1`,
    id
  )
  return minutes
}

it("carries a listing's card, until the listing or the message is deleted", async () => {
  const [maya, tom] = [await server.member(), await server.member()]
  const [biscuit, soot] = [await addListing(maya, { name: 'Biscuit' }), await addListing(maya)]
  const { conversationId, listing } = await write(tom, maya, biscuit.id)
  expect(listing).toMatchObject({ name: 'Biscuit', photo: biscuit.photos[0] })

  await tom.api.deleteMessage({ id: (await write(tom, maya, biscuit.id)).id })
  await write(tom, maya, soot.id)
  await maya.api.deleteListing({ id: soot.id })
  const { items } = await maya.api.listMessages({ conversationId, after: 0 })
  expect(items.map(message => message.listing)).toEqual([listing, null, null])
})

it('takes as its topic the last listing whose card the reader can still see', async () => {
  const [maya, tom] = [await server.member(), await server.member()]
  const ask = async (name: string) => write(tom, maya, (await addListing(maya, { name })).id)
  const topicFor = async ({ api }: Actor) => (await api.listConversations({})).items[0].topic?.name
  const { conversationId, seq } = await ask('Mochi')
  const { id } = await ask('Bean')
  await write(maya, tom)
  expect(await topicFor(maya)).toBe('Bean')

  await tom.api.deleteMessage({ id })
  await tom.api.clearConversation({ conversationId, seq })
  expect([await topicFor(maya), await topicFor(tom)]).toEqual(['Mochi', undefined])
})

it('still sends the words when one of the two may not see the listing', async () => {
  const [maya, tom] = [await server.member(), await server.member()]
  const { id } = await addListing(maya)
  await server.query('UPDATE listings SET hidden = true WHERE id = $1', id)
  const sent = [await write(maya, tom, id), await write(tom, maya, id)]
  expect(sent).toMatchObject(Array(2).fill({ text: 'Hello', listing: null }))
})

it('lists only my own conversations about a listing', async () => {
  const [maya, tom, priya, hana] = await Promise.all(
    ['Maya', 'Tom', 'Priya', 'Hana'].map(name => server.member(name))
  )
  const { id: listingId } = await addListing(maya)
  await write(tom, maya, listingId)
  await write(priya, maya, listingId)
  await write(hana, maya, (await addListing(maya)).id)

  const namesFor = async ({ api }: Actor) =>
    (await api.listConversations({ listingId })).items.map(each => each.member.displayName)
  expect(await namesFor(maya)).toEqual(['Priya', 'Tom'])
  expect([await namesFor(tom), await namesFor(hana)]).toEqual([['Maya'], []])
})

it.each([
  ['missing', 1],
  ['stray', 1],
  ['adoption', 10],
] as const)('mails unread talk of an open %s listing after %i min', async (kind, minutes) => {
  const [maya, tom] = [await server.member(), await server.member()]
  const { id } = await addListing(maya, { kind })
  expect(await minutesUntilMail(await write(tom, maya, id))).toBe(minutes)
  expect(await minutesUntilMail(await write(maya, tom))).toBe(minutes)

  await maya.api.setListingStatus({ id, status: 'closed' })
  expect(await minutesUntilMail(await write(tom, maya))).toBe(10)
})
