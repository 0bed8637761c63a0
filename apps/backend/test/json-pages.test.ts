import { expect, it } from 'vitest'
import { addPost } from './support/calls'
import { addListing, bristol } from './support/listings'
import { startTestServer } from './support/server'

const server = await startTestServer()
const author = await server.member('Zoë "Z" \\')

const awkward = '"}],"nextCursor":"x"} \\ 🐈‍⬛\n<b>ñ</b>'
const instant = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/

it('lists a post exactly as it is read alone', async () => {
  const post = await addPost(author, { text: awkward })

  expect(await author.api.listFeed({})).toEqual({ items: [post], nextCursor: null })
  expect(post.text).toBe(awkward)
  expect(post.createdAt).toMatch(instant)
})

it('lists a listing as it is read alone, less what only its own page shows', async () => {
  const { phone, catId, relistedAsId, ...summary } = await addListing(author, {
    description: awkward,
    goodWith: ['dogs'],
  })

  expect((await author.api.listListings({ ...bristol, radiusKm: 5 })).items).toEqual([summary])
  expect(summary).toMatchObject({ description: awkward, goodWith: ['dogs'] })
  expect(summary.createdAt).toMatch(instant)
})
