import { randomUUID } from 'node:crypto'
import { postSchema } from '@whiskerhood/shared'
import { describe, expect, it } from 'vitest'
import { addComment, addPhoto, addPost, idsOf, outcomeOf, readAllPages } from './support/calls'
import { beginSlowly, untilOneWaitsForLock } from './support/locks'
import { startTestServer } from './support/server'

const server = await startTestServer()
const [maya, tom] = await Promise.all([server.member('Maya'), server.member('Tom')])
const guest = server.guest()

describe('a post', () => {
  it('keeps its text as written and its photos in order', async () => {
    const [first, second] = [await addPhoto(maya), await addPhoto(maya)]
    const text = `<b>100%_</b>\n'); DROP TABLE posts; --`
    const { id } = await addPost(maya, {
      text: `  ${text}\r\n`,
      photos: [{ id: second.id, alt: 'Asleep, "again" {sic}' }, { id: first.id }],
    })
    const post = postSchema.strict().parse(await guest.getPost({ id }))
    expect(post).toMatchObject({ text, author: { displayName: 'Maya' }, editedAt: null })
    expect(post.photos).toEqual([{ ...second, alt: 'Asleep, "again" {sic}' }, first])
  })

  it('names each wrong field', async () => {
    const photos = Array.from({ length: 5 }, () => ({ id: randomUUID() }))
    await expect(addPost(maya, { text: ' \u200b ', photos })).rejects.toMatchObject({
      code: 'invalid_input',
      fields: { text: 'Fill this in.', photos: 'The most allowed is 4.' },
    })
  })

  it('is marked edited only when its text changes', async () => {
    const { id, text } = await addPost(maya)
    expect((await maya.api.editPost({ id, text })).editedAt).toBeNull()
    expect(await maya.api.editPost({ id, text: 'Better' })).toMatchObject({
      text: 'Better',
      editedAt: expect.any(String),
    })
  })

  it('is edited and deleted by its author alone', async () => {
    const post = await addPost(maya)
    expect(await outcomeOf(tom.api.editPost({ id: post.id, text: 'Mine' }))).toBe('403 forbidden')
    expect(await outcomeOf(tom.api.deletePost({ id: post.id }))).toBe('403 forbidden')
    expect(await guest.getPost({ id: post.id })).toEqual(post)
  })

  it('leaves none of its words behind when deleted', async () => {
    const { id } = await addPost(maya, { text: 'Regrettable' })
    await addComment(tom, id, { text: 'Regrettable too' })
    await maya.api.deletePost({ id })
    await maya.api.deletePost({ id })

    expect(await outcomeOf(maya.api.getPost({ id }))).toBe('404 not_found')
    expect(await outcomeOf(guest.listComments({ postId: id }))).toBe('404 not_found')
    expect(await outcomeOf(maya.api.editPost({ id, text: 'Regrettable' }))).toBe('404 not_found')
    const texts = await server.query('SELECT text FROM posts UNION SELECT text FROM comments')
    expect(JSON.stringify(texts)).not.toContain('Regrettable')
  })
})

describe('sending a post again', () => {
  it('gives the first result and no second row', async () => {
    const post = { id: randomUUID(), photos: [await addPhoto(maya)] }
    const [first, ...repeats] = await Promise.all([1, 2, 3, 4].map(() => addPost(maya, post)))
    expect(repeats).toEqual([first, first, first])
    expect(await addPost(maya, { id: post.id, text: 'Other words' })).toEqual(first)
  })

  it('does not bring back a deleted one', async () => {
    const { id } = await addPost(maya)
    await maya.api.deletePost({ id })
    expect(await outcomeOf(addPost(maya, { id }))).toBe('410 already_deleted')
  })

  it("does not hand over someone else's", async () => {
    const { id } = await addPost(maya)
    expect(await outcomeOf(addPost(tom, { id }))).toBe('409 id_taken')
  })
})

describe('likes', () => {
  it('count each member once, however they race', async () => {
    const { id } = await addPost(maya)
    const fans = await Promise.all(Array.from({ length: 8 }, () => server.member()))
    await Promise.all([...fans, ...fans].map(fan => fan.api.likePost({ id })))
    await Promise.all([1, 2].map(() => fans[0].api.unlikePost({ id })))

    expect(await fans[0].api.getPost({ id })).toMatchObject({ likeCount: 7, liked: false })
    expect(await fans[1].api.getPost({ id })).toMatchObject({ likeCount: 7, liked: true })
    const likers = await readAllPages(cursor => maya.api.listLikes({ id, cursor, limit: 3 }))
    expect(idsOf(likers).sort()).toEqual(idsOf({ items: fans.slice(1) }).sort())
  })
})

it('deletes a post while a like is being taken back', async () => {
  const { id } = await addPost(maya)
  await tom.api.likePost({ id })
  const unliking = await beginSlowly(server)
  await unliking.query('SELECT FROM likes WHERE post_id = $1 FOR UPDATE', [id])

  const deleting = outcomeOf(maya.api.deletePost({ id }))
  await untilOneWaitsForLock(server)
  await unliking.query('DELETE FROM likes WHERE post_id = $1', [id])
  await unliking.query('COMMIT')
  expect(await deleting).toBe('ok')
})

it('answers a like with 404 if a purge takes the post first', async () => {
  const { id } = await addPost(maya)
  const purging = await beginSlowly(server)
  await purging.query('DELETE FROM posts WHERE id = $1', [id])

  const liking = outcomeOf(tom.api.likePost({ id }))
  await untilOneWaitsForLock(server)
  await purging.query('COMMIT')
  expect(await liking).toBe('404 not_found')
})
