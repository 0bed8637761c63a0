import { addPost } from '../../apps/backend/test/support/calls'
import { expect, test } from './support/fixtures'
import { goOffline, loseNextReply } from './support/network'
import {
  answerDialog,
  article,
  button,
  catPhotos,
  field,
  heading,
  pickFromGallery,
  storedData,
  text,
} from './support/screen'

test('what is written offline survives a restart and arrives once', async ({ server, openApp }) => {
  const maya = await server.member('Maya')
  await addPost(await server.member('Tom'), { text: 'From Tom' })
  const page = await openApp({ as: maya })
  await expect.poll(async () => (await storedData(page)).values).toContain('From Tom')

  const goOnline = await goOffline(page, server)
  await button(page, 'Like, 0 likes').click()
  await button(page, '0 comments').click()
  await field(page, 'Add a comment').fill('Said in a tunnel')
  await button(page, 'Send').click()
  await expect(article(page, 'Said in a tunnel')).toContainText('Waiting')
  await button(page, 'Back').click()
  await button(page, 'Write a post').click()
  await field(page, 'Your post').fill('Posted in a tunnel')
  await pickFromGallery(page, await catPhotos(2))
  await button(page, 'Post').click()
  await expect(article(page, 'Posted in a tunnel')).toContainText('Waiting')

  await page.goto('/')
  await expect(text(page, "You're offline")).toBeVisible()
  await expect(article(page, 'Posted in a tunnel')).toContainText('Waiting')
  await expect(button(article(page, 'From Tom'), 'Unlike, 1 like')).toBeVisible()

  await goOnline()
  await expect(text(page, "You're offline")).toBeHidden()
  await expect(button(article(page, 'Posted in a tunnel'), '0 comments')).toBeVisible()
  await expect(button(article(page, 'From Tom'), '1 comment')).toBeVisible()
  expect((await maya.api.listFeed({})).items).toMatchObject([
    { text: 'Posted in a tunnel', photos: [{}, {}] },
    { text: 'From Tom', likeCount: 1, commentCount: 1 },
  ])
})

test('a post whose reply is lost is not doubled', async ({ server, openApp }) => {
  const page = await openApp({ as: await server.member(), at: '/compose' })
  await loseNextReply(page, '/posts')
  await field(page, 'Your post').fill('Only once')
  await button(page, 'Post').click()

  await expect(button(page, '0 comments')).toBeVisible()
  await expect.poll(async () => (await storedData(page)).values).not.toContain('/outbox/')
  await expect(page.getByRole('article')).toHaveCount(1)
  expect(await server.query('SELECT text FROM posts')).toEqual([{ text: 'Only once' }])
})

test('a photo that the server cleared meanwhile is uploaded again', async ({ server, openApp }) => {
  const page = await openApp({ as: await server.member(), at: '/compose' })
  await field(page, 'Your post').fill('An old draft')
  await pickFromGallery(page, await catPhotos(1))
  await expect.poll(async () => (await storedData(page)).values).toContain('uploadedId')
  await server.query('DELETE FROM photos')

  await button(page, 'Post').click()
  await expect(button(page, '0 comments')).toBeVisible()
  expect((await server.guest().listFeed({})).items[0].photos).toHaveLength(1)
})

test('a refused comment keeps its text until it is discarded', async ({ server, openApp }) => {
  const tom = await server.member('Tom')
  const { id } = await addPost(tom)
  const page = await openApp({ as: await server.member(), at: `/posts/${id}` })
  await field(page, 'Add a comment').fill('Too late')
  await tom.api.deletePost({ id })
  await button(page, 'Send').click()
  await expect(article(page, 'Too late')).toContainText('Not sent. This is no longer available.')

  await page.goto('/')
  await button(page, /1 item could not be sent/).click()
  await expect(text(page, 'Too late')).toBeVisible()
  await button(page, 'Discard').click()
  await answerDialog(page, 'Discard')
  await expect(heading(page, 'Everything is sent')).toBeVisible()
})

test('Retry clears the banner when the system is wrong about being offline', async ({
  openApp,
}) => {
  const page = await openApp()
  await page.clock.install()
  await page.reload()
  await expect(heading(page, 'No posts yet')).toBeVisible()
  await page.waitForLoadState('networkidle')
  // With the clock stopped, the app cannot find out by itself.
  await page.clock.pauseAt(Date.now() + 5000)
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false })
    navigator.connection.dispatchEvent(new Event('change'))
  })
  await button(page, /You're offline/).click()
  await expect(text(page, "You're offline")).toBeHidden()
})

test('a call that hangs shows a skeleton, then times out and offers Retry', async ({
  server,
  openApp,
}) => {
  const { id } = await addPost(await server.member(), { text: 'Worth the wait' })
  const page = await openApp({ at: 'about:blank' })
  await page.clock.install()
  await page.route('**/api/v1/**', () => undefined)
  await page.goto(`/posts/${id}`)
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible()

  await page.clock.fastForward(15_000)
  await expect(text(page, 'This is taking too long.')).toBeVisible()
  await page.unrouteAll()
  await button(page, 'Retry').click()
  await expect(article(page, 'Worth the wait')).toBeVisible()
})
