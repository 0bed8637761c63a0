import { addComment, addPhoto, addPost, idsOf } from '../../apps/backend/test/support/calls'
import { caseOf, report, reportByAll } from '../../apps/backend/test/support/reports'
import { expect, test } from './support/fixtures'
import { article, button, field, heading, option, text } from './support/screen'

test('acceptance 10: a third report hides a post from the feed', async ({ server, openApp }) => {
  const [author, third, ...others] = await Promise.all(
    ['Dean', 'Cy', 'Ana', 'Ben'].map(server.member)
  )
  const post = await addPost(author, { text: 'Kittens for cash' })
  await reportByAll(others, 'post', post.id)

  const page = await openApp({ as: third })
  await button(page, 'Options for the post by Dean').click()
  await button(page, 'Report post').click()
  await field(page, 'Note (optional)').fill('He asked me for a deposit')
  await button(page, 'Send report').click()
  await expect(text(page, 'Choose one.')).toBeVisible()
  await option(page, 'Scam').click()
  await button(page, 'Send report').click()

  await expect(heading(page, 'No posts yet')).toBeVisible()
  await expect(heading(await openApp(), 'No posts yet')).toBeVisible()
  await expect(article(await openApp({ as: author }), 'Kittens')).toContainText(
    'Hidden from others'
  )
  expect((await caseOf(await server.moderator(), post.id))?.reports.at(-1)).toMatchObject({
    reason: 'scam',
    note: 'He asked me for a deposit',
  })
})

test('a moderator hides a reported post, finds it again and restores it', async ({
  server,
  openApp,
}) => {
  const [author, reporter] = await Promise.all(['Dean', 'Ana'].map(server.member))
  const post = await addPost(author, { text: 'Kittens for cash', photos: [await addPhoto(author)] })
  await report(reporter, 'post', post.id)
  await author.api.editPost({ id: post.id, text: 'Lovely weather' })
  const publicFeed = async () => idsOf(await server.guest().listFeed({}))

  const page = await openApp({ as: await server.moderator('Ruth'), at: '/profile' })
  await button(page, 'Moderation').click()
  await button(page, 'Reports 1 item is waiting').click()
  await button(page, /^Post · Dean/).click()
  await expect(article(page, 'Lovely weather')).toBeVisible()
  await expect(article(page, 'Kittens for cash').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    60
  )
  await button(page, 'Hide').click()
  await field(page, 'Reason').fill('No selling')
  await button(page, 'Hide').click()
  await expect(heading(page, 'All clear')).toBeVisible()
  expect(await publicFeed()).toEqual([])

  await button(page, 'Back').click()
  await button(page, 'Hidden items').click()
  await button(page, /^Post · Dean/).click()
  await button(page, 'Restore').click()
  await field(page, 'Reason').fill('It has been reworded')
  await button(page, 'Restore').click()
  await expect(heading(page, 'Nothing is hidden')).toBeVisible()
  expect(await publicFeed()).toEqual([post.id])

  await button(page, 'Back').click()
  await button(page, 'Moderation log').click()
  await expect(page.getByRole('article')).toHaveText([
    /Item restored · Dean.*reworded.*By Ruth/,
    /Item hidden · Dean.*No selling.*By Ruth/,
  ])
})

test('a suspended member sees why and whom to write to, until reinstated', async ({
  server,
  openApp,
}) => {
  const dean = await server.member('Dean')
  await addComment(dean, (await addPost(await server.member('Ana'))).id, { text: 'Pay first' })
  const phone = await openApp({ as: dean, at: '/moderation' })
  await expect(text(phone, 'This screen is for moderators.')).toBeVisible()

  const page = await openApp({ as: await server.moderator(), at: `/members/${dean.id}` })
  await button(page, 'More options').click()
  await button(page, 'Suspend').click()
  await field(page, 'Reason').fill('Asking for deposits')
  await button(page, 'Suspend').last().click()

  await expect(button(phone, /read-only/)).toBeVisible()
  await phone.goto('/')
  await button(phone, 'Activity, 1 unread').click()
  await expect(text(phone, 'A moderator suspended your account')).toBeVisible()
  await button(phone, 'Back').click()
  await expect(button(phone, 'Activity')).toBeVisible()
  await expect(button(phone, 'Write a post')).toBeHidden()
  await button(phone, '1 comment').click()
  await expect(article(phone, 'Pay first')).not.toContainText('Reply')
  await expect(field(phone, 'Add a comment')).toBeHidden()

  await button(phone, 'Like, 0 likes').click()
  await expect(text(phone, 'Asking for deposits')).toBeVisible()
  await button(phone, 'Back').click()
  await button(phone, /read-only/).click()
  await expect(text(phone, 'Asking for deposits')).toBeVisible()
  await expect(text(phone, server.parts.settings.contactEmail)).toBeVisible()

  await page.goto('/moderation/suspended')
  await button(page, 'Reinstate Dean').click()
  await field(page, 'Reason').fill('A mix-up')
  await button(page, 'Reinstate').click()
  await expect(heading(page, 'Nobody is suspended')).toBeVisible()
  await expect(heading(phone, 'Your account is active')).toBeVisible()
})
