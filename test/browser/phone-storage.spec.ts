import type { Page } from '@playwright/test'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import { article, button, field, option, text } from './support/screen'

const FULL = 'This phone could not save that.'
const DAMAGED = 'Something saved on this phone was damaged'

async function writePost(page: Page, words: string) {
  await button(page, 'Write a post').click()
  await field(page, 'Your post').fill(words)
  await button(page, 'Post').click()
}

test('a full phone starts, says what it could not save, and sends what it had', async ({
  server,
  openApp,
}) => {
  const maya = await server.member('Maya')
  const page = await openApp({ as: maya })
  const goOnline = await goOffline(page, server)
  await writePost(page, 'Saved in time')
  await expect(article(page, 'Saved in time')).toContainText('Waiting')

  await page.addInitScript(() => {
    const { setItem } = Storage.prototype
    Storage.prototype.setItem = function (key, value) {
      if (this === localStorage) throw new Error('No room')
      setItem.call(this, key, value)
    }
  })
  await page.goto('/settings')
  await option(page, 'Dark').click()
  await expect(text(page, FULL)).toBeVisible()
  await expect(option(page, 'Dark')).toBeChecked()

  await page.goto('/')
  await writePost(page, 'No room for this')
  await expect(text(page, FULL)).toBeVisible()

  await goOnline()
  await expect
    .poll(async () => (await maya.api.listFeed({})).items)
    .toMatchObject([{ text: 'Saved in time' }])
  await expect(field(page, 'Your post')).toHaveValue('No room for this')
})

test('a damaged value is reported, and costs nothing else', async ({ server, openApp }) => {
  const maya = await server.member('Maya')
  const page = await openApp({ as: maya })
  const goOnline = await goOffline(page, server)
  await writePost(page, 'Still here')
  await expect(article(page, 'Still here')).toContainText('Waiting')
  await button(page, 'Write a post').click()
  await field(page, 'Your post').fill('Half a thought')

  for (const damage of [
    { key: 'settings', value: '{"theme":' },
    { key: 'settings', value: '{"theme":"sepia","browsing":null}' },
    { key: `${maya.id}/outbox/7`, value: 'null' },
    { key: `${maya.id}/outbox/7`, value: '{"order":7,"kind":"telegram"}' },
    { key: `${maya.id}/threads/someone`, value: '{"messages":3}' },
    { key: `${maya.id}/cat-records/00`, value: '[null]' },
  ]) {
    await page.evaluate(({ key, value }) => localStorage.setItem(`v1/${key}`, value), damage)
    await page.goto('/')
    await expect(text(page, DAMAGED), damage.value).toBeVisible()
    await expect(article(page, 'Still here')).toContainText('Waiting')
  }

  await goOnline()
  await page.goto('/compose')
  await expect(field(page, 'Your post')).toHaveValue('Half a thought')
  expect(await text(page, DAMAGED).count()).toBe(0)
  await expect
    .poll(async () => (await maya.api.listFeed({})).items)
    .toMatchObject([{ text: 'Still here' }])
})
