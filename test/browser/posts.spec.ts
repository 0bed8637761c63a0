import { addComment, addPost } from '../../apps/backend/test/support/calls'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import {
  answerDialog,
  article,
  button,
  catPhotos,
  field,
  heading,
  option,
  pickFromGallery,
  storedData,
  tab,
  text,
} from './support/screen'

test('a draft survives a restart, until Cancel discards it', async ({ server, openApp }) => {
  const page = await openApp({ as: await server.member(), at: '/compose' })
  await field(page, 'Your post').fill('Half a thought 🐈‍⬛')
  await pickFromGallery(page, await catPhotos(1))
  await expect(button(page, 'Remove photo 1')).toBeVisible()

  await page.goto('/')
  await button(page, 'Write a post').click()
  await expect(text(page, '16 / 2,000')).toBeVisible()
  await expect(button(page, 'Options for photo 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1200
  )
  await button(page, 'Cancel').click()
  await answerDialog(page, 'Keep editing')
  await expect(field(page, 'Your post')).toHaveValue('Half a thought 🐈‍⬛')

  await button(page, 'Cancel').click()
  await answerDialog(page, 'Discard')
  await button(page, 'Write a post').click()
  await expect(field(page, 'Your post')).toHaveValue('')
  expect((await storedData(page)).photoFiles).toBe(0)
})

test('when one of four uploads fails, only that one is sent again', async ({ server, openApp }) => {
  const page = await openApp({ as: await server.member(), at: '/compose' })
  let uploads = 0
  await page.route('**/api/v1/photos*', route =>
    ++uploads === 3
      ? route.fulfill({
          status: 503,
          headers: {
            'access-control-allow-origin': '*',
            'access-control-expose-headers': 'retry-after',
          },
        })
      : route.continue()
  )
  await field(page, 'Your post').fill('Four of her')
  await pickFromGallery(page, await catPhotos(4))
  await button(page, /^Retry photo/).click()
  await button(page, 'Post').click()

  await expect(button(page, '0 comments')).toBeVisible()
  await expect(button(page, /^Photo \d of 4$/)).toHaveCount(4)
  expect(uploads).toBe(5)
})

test('an author edits, answers, tidies and deletes', async ({ server, openApp }) => {
  const [maya, tom] = await Promise.all([server.member('Maya'), server.member('Tom')])
  const { id } = await addPost(maya, { text: 'Frist post' })
  await addComment(tom, id, { text: 'See example.com/cats.' })
  await tom.api.likePost({ id })
  const page = await openApp({ as: maya })

  await button(page, 'Options for the post by Maya').click()
  await button(page, 'Edit post').click()
  await field(page, 'Your post').fill('First post')
  await button(page, 'Save').click()
  await expect(article(page, 'First post')).toContainText('edited')

  await text(page, 'First post').click()
  await expect(page.getByRole('link')).toHaveText('example.com/cats')
  await button(page, 'Who liked this').click()
  await expect(button(page, 'Tom')).toBeVisible()
  await button(page, 'Back').click()

  await button(page, 'Reply to Tom').click()
  await field(page, 'Add a comment').fill('🐈‍⬛'.repeat(501))
  await expect(button(page, 'Send')).toBeDisabled()
  await field(page, 'Add a comment').fill('🐈‍⬛'.repeat(500))
  await button(page, 'Send').click()
  await expect(button(article(page, 'Replying to Tom'), 'Reply to Maya')).toBeVisible()

  await button(page, 'Options for the comment by Maya').click()
  await button(page, 'Edit comment').click()
  await field(page, 'Comment').fill('Thank you')
  await button(page, 'Save').click()
  await expect(article(page, 'Thank you')).toContainText('edited')

  await button(page, 'Options for the comment by Tom').click()
  await button(page, 'Delete comment').click()
  await answerDialog(page, 'Delete')
  await expect(button(page, '1 comment')).toBeVisible()

  await button(page, 'Options for the post by Maya').click()
  await button(page, 'Delete post').click()
  await answerDialog(page, 'Delete')
  await expect(heading(page, 'No posts yet')).toBeVisible()
  await expect.poll(async () => (await storedData(page)).values).not.toMatch(/F(ir|ri)st post/)
  const goOnline = await goOffline(page, server)
  await page.goto(`/posts/${id}`)
  await expect(text(page, /^No connection/)).toBeVisible()
  await goOnline()
  await page.reload()
  await expect(text(page, 'This is no longer available.')).toBeVisible()
})

test('a like shows on every screen, and fast taps end on the last wish', async ({
  server,
  openApp,
}) => {
  const maya = await server.member('Maya')
  const { id } = await addPost(maya)
  const page = await openApp({ as: maya, at: '/profile' })
  await expect(button(page, 'Like, 0 likes')).toBeVisible()
  await tab(page, 'Feed').click()
  for (let taps = 0; taps < 5; taps++) await button(page, /like/).click()

  await tab(page, 'Profile').click()
  await expect(button(page, 'Unlike, 1 like')).toBeVisible()
  await expect.poll(async () => (await storedData(page)).values).not.toContain('/outbox/')
  expect(await maya.api.getPost({ id })).toMatchObject({ liked: true, likeCount: 1 })
})

test("following from a post's menu fills the Following feed", async ({ server, openApp }) => {
  await addPost(await server.member('Tom'), { text: 'From Tom' })
  await addPost(await server.member('Priya'), { text: 'From Priya' })
  const page = await openApp({ as: await server.member('Maya') })
  await option(page, 'Following').click()
  await button(page, 'See everyone').click()

  await button(page, 'Options for the post by Tom').click()
  await button(page, 'Follow Tom').click()
  await option(page, 'Following').click()
  await expect(page.getByRole('article')).toHaveText([/From Tom/])

  await button(page, 'Options for the post by Tom').click()
  await button(page, 'Unfollow Tom').click()
  await expect(heading(page, 'Nothing here yet')).toBeVisible()
})

test('new posts wait behind a pill, and move nothing', async ({ server, openApp }) => {
  const tom = await server.member('Tom')
  const { id } = await addPost(tom, { text: 'Being read' })
  const page = await openApp()
  await page.clock.install()
  await page.reload()
  const place = await article(page, 'Being read').boundingBox()

  await addPost(tom, { text: 'Just in' })
  await tom.api.likePost({ id })
  await expect(async () => {
    await page.clock.fastForward(10_000)
    await expect(button(page, 'Like, 1 like')).toBeVisible({ timeout: 500 })
  }).toPass()
  expect(await article(page, 'Being read').boundingBox()).toEqual(place)

  await button(page, 'New posts').click()
  await expect(article(page, 'Just in')).toBeInViewport()
  await expect(button(page, 'New posts')).toBeHidden()
})

test('a feed of 1,500 posts mounts few rows and saves under 1 MB', async ({ server, openApp }) => {
  test.slow()
  const tom = await server.member('Tom')
  await server.query(
    `INSERT INTO posts (id, author_id, text, created_at)
      SELECT gen_random_uuid(), $1, 'Post ' || n || '.' || repeat(' miau', 200), now() - n * interval '1 minute'
      FROM generate_series(1, 1500) n`,
    tom.id
  )
  const page = await openApp()
  await article(page, 'Post 1.').hover()
  while (!(await article(page, 'Post 1500.').isVisible())) {
    await page.mouse.wheel(0, 6000)
    expect(await page.getByRole('article').count()).toBeLessThanOrEqual(40)
  }
  const { values } = await storedData(page)
  expect(values).toContain('Post 1.')
  expect(Buffer.byteLength(values)).toBeLessThan(1_000_000)
})
