import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { addPost, outcomeOf } from './support/calls'
import { addListing, listingBody } from './support/listings'
import { addMessage } from './support/messages'
import { report } from './support/reports'
import { startTestServer } from './support/server'
import { addSighting } from './support/sightings'

const server = await startTestServer()
const [maya, tom, priya] = await Promise.all(['Maya', 'Tom', 'Priya'].map(server.member))

async function outcomesOf(count: number, call: () => Promise<unknown>) {
  return [...new Set(await Promise.all(Array.from({ length: count }, () => outcomeOf(call()))))]
}

it('counts a backlog of messages to someone new as one conversation', async () => {
  expect(await outcomesOf(60, () => addMessage(maya, tom))).toEqual(['ok'])
  expect(await outcomeOf(addMessage(maya, priya))).toBe('ok')
})

it('starts no conversation with a message that is refused', async () => {
  const refused = addMessage(priya, tom, { photoId: randomUUID() })
  expect(await outcomeOf(refused)).toBe('422 photo_missing')
  expect(await server.query('SELECT FROM conversations WHERE starter_id = $1', priya.id)).toEqual(
    []
  )
})

it('counts copies of a listing that arrive together as one', async () => {
  const listing = await listingBody(maya)
  expect(await outcomesOf(20, () => maya.api.createListing(listing))).toEqual(['ok'])
  expect(await outcomeOf(addListing(maya))).toBe('ok')
})

it('counts copies of a sighting that arrive together as one', async () => {
  const [listing, id] = [await addListing(tom), randomUUID()]
  expect(await outcomesOf(30, () => addSighting(maya, listing.id, { id }))).toEqual(['ok'])
  expect(await outcomeOf(addSighting(maya, listing.id))).toBe('ok')
})

it('counts repeats of a report as one', async () => {
  const [post, id] = [await addPost(tom), randomUUID()]
  expect(await outcomesOf(61, () => report(maya, 'post', post.id, { id }))).toEqual(['ok'])
})
