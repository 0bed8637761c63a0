import { randomUUID } from 'node:crypto'
import { expect, it } from 'vitest'
import { alertTitlesOf } from './support/alerts'
import { addComment, addPost, idsOf, outcomeOf, readAllPages } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()
const [maya, tom, priya] = await Promise.all(['Maya', 'Tom', 'Priya'].map(server.member))
const guest = server.guest()
const countOn = async (id: string) => (await guest.getPost({ id })).commentCount

it('lists comments oldest first, page by page', async () => {
  const { id: postId } = await addPost(maya)
  const items = []
  for (let count = 0; count < 45; count++) items.push(await addComment(tom, postId))
  items.sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1))

  expect(await readAllPages(cursor => guest.listComments({ postId, cursor }))).toEqual({ items })
  expect(await countOn(postId)).toBe(45)
})

it('takes 500 black cats and refuses 501', async () => {
  const { id } = await addPost(maya)
  expect((await addComment(tom, id, { text: '🐈‍⬛'.repeat(500) })).text).toHaveLength(2000)
  expect(await outcomeOf(addComment(tom, id, { text: '🐈‍⬛'.repeat(501) }))).toBe('400 invalid_input')
})

it('counts a repeated comment once, and never revives a deleted one', async () => {
  const post = await addPost(maya)
  const id = randomUUID()
  const [first, second] = await Promise.all([1, 2].map(() => addComment(tom, post.id, { id })))
  expect(second).toEqual(first)
  expect(await countOn(post.id)).toBe(1)

  await tom.api.deleteComment({ id })
  expect(await outcomeOf(addComment(tom, post.id, { id }))).toBe('410 already_deleted')
  expect(await countOn(post.id)).toBe(0)
})

it('shows whom a reply answers, until that comment goes', async () => {
  const { id: postId } = await addPost(maya)
  const question = await addComment(tom, postId)
  const answer = await addComment(maya, postId, { replyToId: question.id })
  expect(answer.replyTo).toEqual({ id: question.id, authorName: 'Tom' })

  await tom.api.deleteComment({ id: question.id })
  expect((await guest.listComments({ postId })).items).toEqual([{ ...answer, replyTo: null }])
})

it('does not answer a comment of another post', async () => {
  const elsewhere = await addComment(tom, (await addPost(tom)).id)
  const { id } = await addPost(maya)
  expect((await addComment(maya, id, { replyToId: elsewhere.id })).replyTo).toBeNull()
})

it('does not answer a comment that is deleted, or across a block', async () => {
  const [ana, ben] = await Promise.all([server.member(), server.member()])
  const { id: postId } = await addPost(maya)
  const [deleted, blocked] = [await addComment(ana, postId), await addComment(ben, postId)]
  await ana.api.deleteComment({ id: deleted.id })
  await ben.api.blockMember({ id: tom.id })

  for (const { id } of [deleted, blocked]) await addComment(tom, postId, { replyToId: id })
  const { items } = await guest.listComments({ postId })
  expect(items.map(comment => comment.replyTo)).toEqual([null, null, null])
  expect(await alertTitlesOf(ana, 'reply')).toEqual([])
})

it("lets a post's author remove a comment but not reword it", async () => {
  const { id: postId } = await addPost(maya)
  const { id } = await addComment(tom, postId)
  expect((await tom.api.editComment({ id, text: 'Fixed' })).editedAt).not.toBeNull()
  expect(await outcomeOf(maya.api.editComment({ id, text: 'Praise' }))).toBe('403 forbidden')
  expect(await outcomeOf(priya.api.deleteComment({ id }))).toBe('403 forbidden')

  await maya.api.deleteComment({ id })
  await maya.api.deleteComment({ id })
  expect(idsOf(await guest.listComments({ postId }))).toEqual([])
  expect(await countOn(postId)).toBe(0)
})

it('refuses a comment on a post that is not there', async () => {
  expect(await outcomeOf(addComment(tom, randomUUID()))).toBe('404 not_found')
})

it('lets a blocked member delete their comment, but not reword it unseen', async () => {
  const ben = await server.member()
  const { id: postId } = await addPost(maya)
  const { id, text } = await addComment(ben, postId)
  await maya.api.blockMember({ id: ben.id })

  expect(await outcomeOf(ben.api.editComment({ id, text: 'An insult' }))).toBe('404 not_found')
  expect((await guest.listComments({ postId })).items).toMatchObject([{ text }])
  expect(await outcomeOf(ben.api.deleteComment({ id }))).toBe('ok')
})

it("deletes all of a blocked member's comments on one's own posts, and no others", async () => {
  const ben = await server.member()
  const posts = await Promise.all([maya, maya, priya].map(author => addPost(author)))
  for (const { id } of posts) await Promise.all([ben, ben, tom].map(each => addComment(each, id)))
  await maya.api.blockMember({ id: ben.id })

  await maya.api.deleteCommentsBy({ id: ben.id })
  await maya.api.deleteCommentsBy({ id: ben.id })
  expect(await Promise.all(posts.map(({ id }) => countOn(id)))).toEqual([1, 1, 3])
  const { items } = await guest.listComments({ postId: posts[0].id })
  expect(items).toMatchObject([{ author: { id: tom.id } }])
})
