import type { Page } from '@playwright/test'
import { addDays, today } from '@whiskerhood/shared'
import { addCat, addWeight } from '../../apps/backend/test/support/cats'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import { pick, pickerBox } from './support/pickers'
import { answerDialog, article, button, field, option, storedData, tab } from './support/screen'

async function saveWeight(page: Page, kilograms: string) {
  await field(page, 'Weight in kg').fill(kilograms)
  await button(page, 'Save').click()
}

async function openNewWeight(page: Page) {
  await option(page, 'Weight').click()
  await button(page, 'Add weight').click()
}

test('acceptance 12: 5.0 kg after 4.0 kg asks before saving', async ({ server, openApp }) => {
  const maya = await server.member()
  const { id } = await addCat(maya)
  await addWeight(maya, id, { grams: 4000 })
  const page = await openApp({ as: maya, at: `/cats/${id}` })
  await openNewWeight(page)
  await saveWeight(page, '5.0')

  await expect(page.getByRole('dialog')).toContainText('Is 5.00 kg right?')
  await answerDialog(page, 'Change it')
  await expect(field(page, 'Weight in kg')).toHaveValue('5.0')
  expect((await storedData(page)).values).not.toMatch(/grams\W+5000/)

  await button(page, 'Save').click()
  await answerDialog(page, 'Yes, save it')
  await expect(button(page, /5\.00 kg$/)).toBeVisible()
  await expect(page.getByRole('img', { name: 'Chart of the last 2 weights' })).toBeVisible()
})

test('exactly 20% does not ask, and a weight can be corrected and deleted', async ({
  server,
  openApp,
}) => {
  const maya = await server.member()
  const { id } = await addCat(maya)
  await addWeight(maya, id, { grams: 3000 })
  const page = await openApp({ as: maya, at: `/cats/${id}` })
  await openNewWeight(page)
  await saveWeight(page, '3.6')

  await button(page, /3\.60 kg$/).click()
  await saveWeight(page, '3.125')
  await button(page, /3\.00 kg$/).click()
  await button(page, 'Delete').click()
  await answerDialog(page, 'Delete')
  await expect.poll(() => server.query('SELECT grams FROM weights')).toEqual([{ grams: 3125 }])
})

test('"4,5" on 1 March in Auckland is 4.5 kg on 1 March in Los Angeles', async ({
  server,
  openApp,
}) => {
  const maya = await server.member()
  const at = `/cats/${(await addCat(maya)).id}`
  const auckland = await openApp({ as: maya, at, timezoneId: 'Pacific/Auckland' })
  await openNewWeight(auckland)
  await pick(auckland, 'Weighed on', '2026-03-01')
  await saveWeight(auckland, '45')
  await expect(auckland.getByRole('alert')).toHaveText('Enter a weight from 0.1 to 15 kg.')
  await expect(pickerBox(auckland, 'Weighed on')).toHaveText('1 Mar 2026')

  await saveWeight(auckland, '4,5')
  await expect(button(auckland, '1 Mar 2026 4.50 kg')).toBeVisible()
  const losAngeles = await openApp({ as: maya, at, timezoneId: 'America/Los_Angeles' })
  await option(losAngeles, 'Weight').click()
  await expect(button(losAngeles, '1 Mar 2026 4.50 kg')).toBeVisible()
})

test('two phones that log one day offline end with one log, which can be moved', async ({
  server,
  openApp,
}) => {
  const maya = await server.member()
  const at = `/cats/${(await addCat(maya)).id}`
  async function logOffline(note: string, low: 'Appetite' | 'Mood') {
    const page = await openApp({ as: maya, at })
    await option(page, 'Daily Log').click()
    const goOnline = await goOffline(page, server)
    await button(page, 'Add log').click()
    await option(page.getByRole('radiogroup', { name: low }), 'Low').click()
    await field(page, 'Note (optional)').fill(note)
    await button(page, 'Save').click()
    await expect(button(page, "Edit today's log")).toBeVisible()
    return { page, goOnline }
  }
  const first = await logOffline('Left breakfast', 'Appetite')
  const fullNote = 'Hid all day'.padEnd(1000, '.')
  const { page, goOnline } = await logOffline(fullNote, 'Mood')

  await first.goOnline()
  await expect(button(first.page, /Left breakfast$/)).toBeVisible()
  await goOnline()
  await button(page, `Today Low appetite Low mood Left breakfast ${fullNote}`).click()
  const day = addDays(today(), -1)
  await pick(page, 'Day', day)
  await button(page, 'Save').click()
  await expect
    .poll(() => server.query('SELECT day, note FROM daily_logs'))
    .toEqual([{ day, note: `Left breakfast\n${fullNote}` }])
})

test('after 1,500 posts the saved cache is under 1 MB, and an offline weight is kept', async ({
  server,
  openApp,
}) => {
  test.slow()
  const maya = await server.member()
  const { id } = await addCat(maya)
  await server.query(
    `INSERT INTO posts (id, author_id, text, created_at)
    SELECT gen_random_uuid(), $1, 'Post ' || n || repeat(' purr', 150), now() - n * interval '1 s'
    FROM generate_series(1, 1500) n`,
    maya.id
  )
  const page = await openApp({ as: maya })
  await article(page, 'Post 1 ').hover()
  await expect(async () => {
    await page.mouse.wheel(0, 20_000)
    expect(await article(page, 'Post 1500 ').count()).toBe(1)
  }).toPass({ intervals: [50] })

  await tab(page, 'My Cats').click()
  await button(page, 'Pepper').click()
  await goOffline(page, server)
  await openNewWeight(page)
  await saveWeight(page, '4.2')
  await expect(button(page, /4\.20 kg Waiting$/)).toBeVisible()

  await page.goto(`/cats/${id}`)
  await option(page, 'Weight').click()
  await expect(button(page, /4\.20 kg Waiting$/)).toBeVisible()
  const cache = JSON.parse((await storedData(page)).values)[`v1/${maya.id}/queries/cache`]
  expect(cache).toContain('Post 1 ')
  expect(Buffer.byteLength(cache)).toBeLessThan(1_000_000)
})
