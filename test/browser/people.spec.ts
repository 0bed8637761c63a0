import { randomUUID } from 'node:crypto'
import { addComment, addPost } from '../../apps/backend/test/support/calls'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import {
  answerDialog,
  article,
  button,
  catPhotos,
  enterMailedCode,
  field,
  heading,
  option,
  pickFromGallery,
  storedData,
  text,
} from './support/screen'

test('a member edits their profile, and a failed save loses nothing', async ({
  server,
  openApp,
}) => {
  const ana = await server.member('Ana')
  await addPost(ana, { text: 'Hello' })
  const page = await openApp({ as: ana, at: '/profile' })
  await button(page, 'Edit profile').click()
  await field(page, 'Display name').fill('Ana Ruiz')
  await field(page, 'City (optional)').fill('Bath')
  await field(page, 'Bio (optional)').fill('Two tabbies')
  await button(page, 'Add a photo').click()
  await pickFromGallery(page, await catPhotos(1))

  const reconnect = await goOffline(page, server)
  await button(page, 'Save').click()
  await expect(text(page, /^No connection/)).toBeVisible()
  await reconnect()
  await button(page, 'Save').click()

  await expect(button(page, 'Photo of Ana Ruiz')).toBeVisible()
  await expect(text(page, 'Two tabbies')).toBeVisible()
  await expect(article(page, 'Hello')).toContainText('Ana RuizBath')
  await expect.poll(async () => (await storedData(page)).photoFiles).toBe(0)
})

test('search finds people and posts, and a profile can be followed', async ({
  server,
  openApp,
}) => {
  const lucia = await server.member('Lucía Fernández')
  await addPost(lucia, { text: 'Recién llegada de Málaga' })
  const page = await openApp({ as: await server.member('Ana') })
  await button(page, 'Search').click()
  await field(page, 'Search people and posts').fill('MALAGA')
  await expect(heading(page, 'No matches')).toBeVisible()
  await option(page, 'Posts').click()
  await expect(article(page, 'Recién llegada')).toBeVisible()

  await option(page, 'People').click()
  await field(page, 'Search people and posts').fill('fernan')
  await button(page, 'Lucía Fernández').click()
  await button(page, 'Follow').click()
  await expect(button(page, 'Unfollow')).toBeVisible()
  await button(page, '1 Follower').click()
  await button(page, 'Ana').click()
  await expect(button(page, '1 Following')).toBeVisible()
})

test('a guest who taps an author signs in and arrives at the profile', async ({
  server,
  openApp,
}) => {
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.member))
  await addPost(ben)
  const page = await openApp()
  await button(page, /^Ben/).click()
  await enterMailedCode(page, server, ana.email)
  await expect(heading(page, 'Ben')).toBeVisible()
})

test('a block clears a member from both of the phones, until Unblock', async ({
  server,
  openApp,
}) => {
  const [ana, ben, cy] = await Promise.all(['Ana', 'Ben', 'Cy'].map(server.member))
  await addComment(ben, (await addPost(cy, { text: 'A kind post' })).id, { text: 'A rude comment' })
  await addPost(ben, { text: 'A rude post' })
  const [page, otherPhone] = [await openApp({ as: ana }), await openApp({ as: ana })]
  await expect(article(otherPhone, 'A rude post')).toBeVisible()
  for (const opener of [/^Ben/, '0 comments']) {
    await button(page, opener).click()
    await expect(article(page, 'A rude post')).toBeVisible()
    await button(page, 'Back').click()
  }
  const saved = async () => (await storedData(page)).values
  await expect.poll(saved).toContain(ben.id)

  await button(page, '1 comment').click()
  await button(page, 'Options for the comment by Ben').click()
  await button(page, 'Block Ben').click()
  await answerDialog(page, 'Block')
  await expect(text(page, /^No comments yet/)).toBeVisible()
  await button(page, 'Back').click()
  for (const phone of [page, otherPhone]) {
    await expect(button(article(phone, 'A kind post'), '0 comments')).toBeVisible()
    await expect(article(phone, 'A rude post')).toBeHidden()
  }
  await expect.poll(saved).not.toContain(ben.id)

  await page.goto('/settings')
  await button(page, 'Blocked members').click()
  await button(page, 'Ben').click()
  await button(page, 'Report profile').click()
  await option(page, 'Abuse').click()
  await button(page, 'Send report').click()
  await expect(text(page, /^Thank you/)).toBeVisible()
  await button(page, 'Unblock Ben').click()
  await answerDialog(page, 'Unblock')
  await expect(heading(page, 'You have blocked nobody')).toBeVisible()
  await button(page, 'Back').click()
  await button(page, 'Back').click()
  await expect(article(page, 'A rude post')).toBeVisible()
})

test('a member can be blocked from their profile or their post', async ({ server, openApp }) => {
  const [ana, ben, cy] = await Promise.all(['Ana', 'Ben', 'Cy'].map(server.member))
  await Promise.all([addPost(ben), addPost(cy)])
  const page = await openApp({ as: ana })
  await button(page, /^Ben/).click()
  await button(page, 'More options').click()
  await button(page, 'Block Ben').click()
  await answerDialog(page, 'Block')

  await button(page, 'Options for the post by Cy').click()
  await button(page, 'Block Cy').click()
  await answerDialog(page, 'Block')
  await expect(heading(page, 'No posts yet')).toBeVisible()
  expect((await ana.api.listBlocked({})).items).toHaveLength(2)
})

test("a blocked member's comments on one's posts go without unblocking them", async ({
  server,
  openApp,
}) => {
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.member))
  const { id: postId } = await addPost(ana)
  await addComment(ben, postId)
  await ana.api.blockMember({ id: ben.id })
  const page = await openApp({ as: ana, at: '/settings/blocked' })
  await button(page, 'Ben').click()
  await button(page, 'Delete their comments').click()
  await answerDialog(page, 'Delete')
  await expect(text(page, 'Your posts now have no comments by Ben')).toBeVisible()
  expect((await server.guest().listComments({ postId })).items).toEqual([])
})

test('a block empties both badges of three messages and a comment', async ({ server, openApp }) => {
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.member))
  const post = await addPost(ben)
  await addComment(ben, post.id, { replyToId: (await addComment(ana, post.id)).id })
  for (const words of ['Hello', 'Hello?', 'Answer me']) {
    await ben.api.sendMessage({ id: randomUUID(), recipientId: ana.id, text: words })
  }
  const page = await openApp({ as: ana })
  await expect(button(page, 'Messages, 3 unread')).toBeVisible()
  await expect(button(page, 'Activity, 1 unread')).toBeVisible()

  await button(page, 'Options for the post by Ben').click()
  await button(page, 'Block Ben').click()
  await answerDialog(page, 'Block')
  await expect(button(page, 'Messages')).toBeVisible()
  await expect(button(page, 'Activity')).toBeVisible()
})

test('a phone that was closed during a block drops old posts too', async ({ server, openApp }) => {
  const [ana, ben, cy] = await Promise.all(['Ana', 'Ben', 'Cy'].map(server.member))
  await addPost(cy, { text: 'A kind post' })
  await addPost(ben, { text: 'A rude post' })
  const page = await openApp({ as: ana })
  await expect.poll(async () => (await storedData(page)).values).toContain('A rude post')

  await page.goto('about:blank')
  await ana.api.blockMember({ id: ben.id })
  // More than a page, so that the newest one says nothing about the old post.
  await Promise.all(Array.from({ length: 21 }, () => addPost(cy)))
  await page.goto('/')
  await expect(article(page, 'A kind post')).toBeVisible()
  await expect(article(page, 'A rude post')).toBeHidden()
})
