import { randomUUID } from 'node:crypto'
import type { Page } from '@playwright/test'
import { unsubscribeUrl } from '@whiskerhood/backend/services/alerts/unsubscribe'
import type { Actor } from '@whiskerhood/dev-server/actors'
import type { Sandbox } from '@whiskerhood/dev-server/sandbox'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import { recordedPush, tapNotification } from './support/push-recorder'
import { article, button, heading, text } from './support/screen'

const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true })
const shownTitles = async (page: Page) => (await recordedPush(page)).shown.map(each => each.title)

const comment = ({ api }: Actor, postId: string, words: string, replyToId?: string) =>
  api.createComment({ id: randomUUID(), postId, text: words, replyToId })

/** Maya has commented on Tom's post, and he can answer her. */
async function neighbours(server: Sandbox) {
  const [maya, tom] = await Promise.all([server.member('Maya'), server.member('Tom')])
  const post = await tom.api.createPost({ id: randomUUID(), text: 'Pepper found the sun' })
  const { id } = await comment(maya, post.id, 'Where?')
  return {
    maya,
    tom,
    post,
    reply: (words: string) => comment(tom, post.id, words, id),
    connected: () => expect.poll(() => server.parts.sockets.isHere(maya.id)).toBe(true),
  }
}

test('alerts arrive live, open what they are about, and are read on every phone', async ({
  server,
  openApp,
}) => {
  const { maya, tom, reply, connected } = await neighbours(server)
  const page = await openApp({ as: maya })
  await connected()
  await reply('On the stairs')
  await tom.api.followMember({ id: maya.id })
  await expect
    .poll(() => shownTitles(page))
    .toEqual(['Tom replied to you', 'Tom started following you'])
  const tablet = await openApp({ as: maya })
  await expect(button(tablet, 'Activity, 2 unread')).toBeVisible()

  await button(page, 'Activity, 2 unread').click()
  await expect(button(tablet, 'Activity')).toBeVisible()
  expect(await shownTitles(page)).toEqual([])

  await button(page, /^Tom replied to you On the stairs New/).click()
  await expect(heading(page, 'Post')).toBeVisible()
  await expect(text(page, 'Pepper found the sun')).toBeVisible()
  await expect(article(page, 'On the stairs')).toBeVisible()
  await reply('By the window now')
  await expect(article(page, 'By the window now')).toBeVisible()
  await expect(button(page, '3 comments')).toBeVisible()
  await button(page, 'Back').click()
  await button(page, /^Tom started following you/).click()
  await expect(button(page, /^Follow( back)?$/)).toBeVisible()
  await button(page, 'Back').click()
  await button(page, 'Back').click()
  await expect(button(page, 'Activity')).toBeVisible()
})

for (const isCold of [false, true]) {
  test(`a notification opens its subject in a ${isCold ? 'closed' : 'running'} app`, async ({
    server,
    openApp,
  }) => {
    const { maya, post, reply, connected } = await neighbours(server)
    // The reply then lies on the third page.
    await Promise.all(Array.from({ length: 45 }, () => comment(maya, post.id, 'Anyone?')))
    const page = await openApp({ as: maya })
    await connected()
    await reply('On the stairs')
    await expect.poll(() => shownTitles(page)).toHaveLength(1)

    for (const shown of (await recordedPush(page)).shown)
      await tapNotification(page, shown, { isCold })
    await expect(text(page, 'On the stairs')).toBeInViewport()
    await button(page, 'Back').click()
    await expect(heading(page, 'Whiskerhood')).toBeVisible()
  })
}

test('a toggle silences its notifications, and Activity still lists them', async ({
  server,
  openApp,
}) => {
  const { maya, tom, reply, connected } = await neighbours(server)
  const page = await openApp({ as: maya, at: '/settings/notifications' })
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(8)
  await toggle(page, 'Comments and replies').click()
  await expect(toggle(page, 'Comments and replies')).not.toBeChecked()
  await connected()

  await reply('On the stairs')
  await tom.api.followMember({ id: maya.id })
  await expect.poll(() => shownTitles(page)).toEqual(['Tom started following you'])
  await button(page, 'Back').click()
  await expect(button(page, 'Activity, 2 unread')).toBeVisible()
})

test('toggles set offline outlive a restart, and undo no unsubscribe', async ({
  server,
  openApp,
}) => {
  const maya = await server.member('Maya')
  const page = await openApp({ as: maya, at: '/settings/notifications' })
  await expect(toggle(page, 'Messages')).toBeChecked()
  const goOnline = await goOffline(page, server)
  for (const [name, checked] of [
    ['Messages', false],
    ['Messages', true],
    ['Competitions', false],
  ] as const) {
    await toggle(page, name).click()
    await expect(toggle(page, name)).toBeChecked({ checked })
  }
  await page.reload()
  await expect(toggle(page, 'Competitions')).not.toBeChecked()

  const at = unsubscribeUrl(server.parts.settings, { memberId: maya.id, toggle: 'messages' })
  const laptop = await openApp({ at, javaScriptEnabled: false })
  await button(laptop, 'Unsubscribe').click()
  await expect(heading(laptop, 'You are unsubscribed')).toBeVisible()

  await goOnline()
  await page.reload()
  await expect(toggle(page, 'Messages')).not.toBeChecked()
  await expect
    .poll(() => maya.api.getAlertToggles())
    .toMatchObject({ messages: { isOn: false }, competitions: { isOn: false } })

  await toggle(page, 'Messages').click()
  await expect.poll(() => maya.api.getAlertToggles()).toMatchObject({ messages: { isOn: true } })
})

test('permission is asked only on a tap, and a refusal leads to the settings', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    as: await server.member(),
    at: '/activity',
    notifications: 'denied',
  })
  await expect(heading(page, 'All quiet')).toBeVisible()
  expect((await recordedPush(page)).calls).not.toContain('register')
  await button(page, 'Allow notifications').click()
  await expect(button(page, 'Open settings')).toBeVisible()
})
