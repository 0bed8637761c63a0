import { describe, expect, it } from 'vitest'
import { addComment, addPost, idsOf, outcomeOf } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()
const threeMembers = () => Promise.all(['Ana', 'Ben', 'Cy'].map(server.member))
const block = (blockerId: string, blockedId: string) =>
  server.query('INSERT INTO blocks VALUES ($1, $2)', blockerId, blockedId)

describe.each([
  ['the viewer blocked', (viewerId: string, otherId: string) => block(viewerId, otherId)],
  ['blocked the viewer', (viewerId: string, otherId: string) => block(otherId, viewerId)],
  [
    'deleted their account',
    (_viewerId: string, otherId: string) =>
      server.query('UPDATE members SET deleted_at = now() WHERE id = $1', otherId),
  ],
])('a member who %s', (_, separate) => {
  it('has no post that the viewer can list, open, like or comment on', async () => {
    const [viewer, other] = await threeMembers()
    const { id } = await addPost(other)
    await addComment(viewer, id)
    await separate(viewer.id, other.id)

    expect(idsOf(await viewer.api.listFeed({}))).not.toContain(id)
    const calls = [
      viewer.api.getPost({ id }),
      viewer.api.likePost({ id }),
      viewer.api.listLikes({ id }),
      viewer.api.listComments({ postId: id }),
      viewer.api.listMemberPosts({ id: other.id }),
      viewer.api.followMember({ id: other.id }),
      addComment(viewer, id),
    ]
    expect(await Promise.all(calls.map(outcomeOf))).toEqual(calls.map(() => '404 not_found'))
  })

  it.each([0, 5])('is in no list or count, with %i other blocks', async otherBlocks => {
    const [viewer, other, author] = await threeMembers()
    const { id } = await addPost(author)
    const theirs = await addComment(other, id)
    const hidden = await addComment(author, id)
    const reply = await addComment(author, id, { replyToId: theirs.id })
    await server.query('UPDATE comments SET hidden = true WHERE id = $1', hidden.id)
    await Promise.all([other, author].map(({ api }) => api.likePost({ id })))
    await separate(viewer.id, other.id)
    for (let count = 0; count < otherBlocks; count++) {
      await block(viewer.id, (await server.member()).id)
    }

    expect(await viewer.api.getPost({ id })).toMatchObject({ commentCount: 1, likeCount: 1 })
    const { items } = await viewer.api.listComments({ postId: id })
    expect(items).toEqual([{ ...reply, replyTo: null }])
    expect(idsOf(await viewer.api.listLikes({ id }))).toEqual([author.id])
  })

  it('is in neither count of a popular post', async () => {
    const [viewer, other, author] = await threeMembers()
    const { id } = await addPost(author)
    const fans = await Promise.all(Array.from({ length: 12 }, () => server.member()))
    for (const member of [...fans, other, other]) {
      await Promise.all([addComment(member, id), member.api.likePost({ id })])
    }
    await separate(viewer.id, other.id)

    expect(await viewer.api.getPost({ id })).toMatchObject({ commentCount: 12, likeCount: 12 })
  })
})

it('shows a hidden post to its author alone, marked', async () => {
  const [author, other] = await threeMembers()
  const { id } = await addPost(author)
  await server.query('UPDATE posts SET hidden = true WHERE id = $1', id)

  expect((await author.api.getPost({ id })).hidden).toBe(true)
  expect(await outcomeOf(other.api.getPost({ id }))).toBe('404 not_found')
  expect(idsOf(await server.guest().listFeed({}))).not.toContain(id)
})
