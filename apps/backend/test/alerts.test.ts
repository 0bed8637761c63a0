import { expect, it } from 'vitest'
import { alertTitlesOf } from './support/alerts'
import { addComment, addPost } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()

it('tells of a comment and a follow', async () => {
  const [maya, tom] = await Promise.all([server.member('Maya'), server.member('Tom')])
  await addComment(tom, (await addPost(maya)).id)
  await tom.api.followMember({ id: maya.id })
  expect(await alertTitlesOf(maya, 'comment', 'follow')).toEqual([
    'Tom started following you',
    'Tom commented on your post',
  ])
})
