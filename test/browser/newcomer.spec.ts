import sharp from 'sharp'
import { addPost } from '../../apps/backend/test/support/calls'
import { expect, test } from './support/fixtures'
import {
  article,
  button,
  catPhotos,
  enterMailedCode,
  field,
  heading,
  pickFromGallery,
  storedData,
  tab,
  text,
} from './support/screen'

test('a newcomer signs up, posts four photos and gets a comment', async ({ server, openApp }) => {
  const maya = await openApp()
  await button(maya, 'Write a post').click()
  await enterMailedCode(maya, server, 'maya@example.com')
  await field(maya, 'Display name').fill('M')
  await button(maya, 'Join Whiskerhood').click()
  await expect(maya.getByRole('alert')).toHaveText('Use at least 2 characters.')
  await field(maya, 'Display name').fill('Maya')
  await field(maya, 'City (optional)').fill('Bristol')
  await button(maya, 'Join Whiskerhood').click()

  await field(maya, 'Your post').fill('Meet Pepper')
  await pickFromGallery(maya, await catPhotos(5))
  await expect(text(maya, 'There was room for only 4 more photos.')).toBeVisible()
  await button(maya, 'Options for photo 2').click()
  await button(maya, 'Describe photo').click()
  await field(maya, 'Description').fill('Pepper by the lamp')
  await button(maya, 'Done').click()
  await button(maya, 'Options for photo 2').click()
  await button(maya, 'Move earlier').click()
  await button(maya, 'Post').click()
  await expect(button(article(maya, 'Meet Pepper'), '0 comments')).toBeVisible()
  await expect.poll(async () => (await storedData(maya)).photoFiles).toBe(0)

  const [post] = (await server.guest().listFeed({})).items
  expect(post.photos.map(photo => photo.alt)).toEqual(['Pepper by the lamp', null, null, null])

  const tom = await openApp({ as: await server.member('Tom') })
  await button(tom, '0 comments').click()
  await field(tom, 'Add a comment').fill('What a beauty')
  await button(tom, 'Send').click()
  await expect(button(tom, '1 comment')).toBeVisible()

  await maya.reload()
  await tab(maya, 'Profile').click()
  await expect(heading(maya, 'Maya')).toBeVisible()
  await button(maya, '1 comment').click()
  await expect(article(maya, 'What a beauty')).toContainText('Tom')
  await button(maya, 'Pepper by the lamp').click()
  await expect(maya.getByRole('dialog')).toContainText('Photo 1 of 4')
  await expect(maya.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1200)
})

test('a guest who comments signs in, and comes back to their words', async ({
  server,
  openApp,
}) => {
  const tom = await server.member('Tom')
  const post = await addPost(await server.member('Maya'))
  const page = await openApp({ at: `/posts/${post.id}` })
  await field(page, 'Add a comment').fill('Typed as a guest')
  await button(page, 'Send').click()

  await field(page, 'E-mail').fill(tom.email)
  await button(page, 'Send me a code').click()
  await expect(heading(page, 'Check your e-mail')).toBeVisible()
  const code = server.inbox.newestCode(tom.email)
  await field(page, 'Code').fill(code === '000000' ? '000001' : '000000')
  await expect(page.getByRole('alert')).toContainText('That code is not right')
  await field(page, 'Code').fill(code.replace(/^.../, '$& '))

  await expect(field(page, 'Add a comment')).toHaveValue('Typed as a guest')
  await button(page, 'Send').click()
  await expect(button(article(page, 'Typed as a guest'), 'Reply to Tom')).toBeVisible()
  await button(page, 'Back').click()
  await expect(button(page, '1 comment')).toBeVisible()
})

test('a large, clear picture is shrunk on the phone and ends up on white', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ as: await server.member(), at: '/compose' })
  const create = { width: 3000, height: 1500, channels: 4, background: '#0000' } as const
  const buffer = await sharp({ create }).png().toBuffer()
  await field(page, 'Your post').fill('A sketch')
  await pickFromGallery(page, { name: 'sketch.png', mimeType: 'image/png', buffer })
  await button(page, 'Post').click()
  await expect(button(page, '0 comments')).toBeVisible()

  const [photo] = (await server.guest().listFeed({})).items[0].photos
  expect(photo).toMatchObject({ width: 2048, height: 1024 })
  const { dominant } = await sharp(await (await fetch(photo.url)).arrayBuffer()).stats()
  expect(dominant.r).toBeGreaterThan(240)
})

test('a full feed that reloads behind Sign-in and Compose is there afterwards', async ({
  server,
  openApp,
}) => {
  const tom = await server.member('Tom')
  for (let count = 0; count < 12; count++) await addPost(tom, { text: `Older post ${count}` })
  const page = await openApp()
  await expect(article(page, 'Older post 11')).toBeVisible()

  await button(page, 'Write a post').click()
  const reloaded = page.waitForResponse('**/api/v1/posts?scope=all')
  await enterMailedCode(page, server, tom.email)
  await reloaded
  await field(page, 'Your post').fill('The newest')
  await pickFromGallery(page, await catPhotos(1))
  await button(page, 'Post').click()

  await expect(article(page, 'The newest')).toBeInViewport()
  await expect(article(page, 'Older post 11')).toBeInViewport()
})
