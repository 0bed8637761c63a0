import type { Page } from '@playwright/test'
import type { Sandbox } from '@whiskerhood/dev-server/sandbox'
import { addDays } from '@whiskerhood/shared'
import { addCat, addVaccination } from '../../apps/backend/test/support/cats'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import { pick } from './support/pickers'
import { recordedPush, tapNotification } from './support/push-recorder'
import { answerDialog, button, field, heading, option, text } from './support/screen'

/** Its clocks never change, and stand at 09:00 when those of UTC stand at 03:30. */
const timezoneId = 'Asia/Kolkata'

const inDays = (days: number) =>
  addDays(new Date().toLocaleDateString('sv', { timeZone: timezoneId }), days)

const expectReminders = (page: Page, daysAhead: number[]) =>
  expect
    .poll(async () => (await recordedPush(page)).scheduled.map(({ at }) => at).sort())
    .toEqual(daysAhead.map(days => `${inDays(days)}T03:30:00.000Z`))

async function catWithDoseDueIn(server: Sandbox, days: number) {
  const owner = await server.member()
  const { id } = await addCat(owner)
  await addVaccination(owner, id, { nextDueOn: inDays(days) })
  return { as: owner, at: `/cats/${id}`, timezoneId }
}

test('acceptance 2: a dose due in 10 days schedules reminders at 09:00, 7 days and 1 day before', async ({
  server,
  openApp,
}) => {
  const maya = await server.member()
  const sister = await addCat(maya, { name: 'Olive' })
  await addVaccination(maya, sister.id, { vaccine: 'Purevax', nextDueOn: null })
  const page = await openApp({ as: maya, at: `/cats/${(await addCat(maya)).id}`, timezoneId })
  await button(page, 'Add vaccination').click()
  await expect(button(page, 'Purevax')).toBeVisible()
  await goOffline(page, server)
  await button(page, 'Rabies').click()
  await pick(page, 'Next due (optional)', inDays(-1))
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText('Choose a day after the dose was given.')
  expect((await recordedPush(page)).calls).toEqual([])

  await pick(page, 'Next due (optional)', inDays(10))
  await button(page, 'Save').click()
  await expectReminders(page, [3, 9])
  const { calls, scheduled } = await recordedPush(page)
  expect(calls[0]).toBe('register')
  expect(scheduled).toMatchObject([
    { title: 'Vaccine reminder for Pepper', body: 'Rabies is due in 7 days' },
    { title: 'Vaccine reminder for Pepper', body: 'Rabies is due tomorrow' },
  ])

  await tapNotification(page, scheduled[0], { isCold: true })
  await expect(heading(page, 'Pepper')).toBeVisible()
})

test('acceptance 3: deleting the vaccination cancels both reminders', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await catWithDoseDueIn(server, 10))
  await expectReminders(page, [3, 9])

  await button(page, /^FVRCP Given/).click()
  await button(page, 'Delete').click()
  await answerDialog(page, 'Delete')
  await expect(heading(page, 'No vaccinations yet')).toBeVisible()
  await expectReminders(page, [])
})

test('reminders move with an edit, and go with the cat', async ({ server, openApp }) => {
  const page = await openApp(await catWithDoseDueIn(server, 10))
  await button(page, /^FVRCP Given/).click()
  await pick(page, 'Next due (optional)', inDays(5))
  await button(page, 'Save').click()
  await expectReminders(page, [4])

  await button(page, 'More options').click()
  await button(page, 'Delete cat').click()
  await answerDialog(page, 'Delete')
  await expectReminders(page, [])
})

test('reminders follow the toggle and the language, and end at sign-out', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ ...(await catWithDoseDueIn(server, 10)), at: '/settings' })
  await expectReminders(page, [3, 9])
  await button(page, /^Notifications/).click()
  const toggle = page.getByRole('switch', { name: 'Vaccine reminders' })
  await toggle.click()
  await expectReminders(page, [])
  await toggle.click()
  await expectReminders(page, [3, 9])

  await button(page, 'Back').click()
  await option(page, 'Español').click()
  await expect
    .poll(async () => (await recordedPush(page)).scheduled.at(-1)?.body)
    .toBe('FVRCP toca mañana')

  await button(page, 'Cerrar sesión').click()
  await answerDialog(page, 'Cerrar sesión')
  await expectReminders(page, [])
})

test('with notifications denied, a due dose shows in the app until it is given', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    ...(await catWithDoseDueIn(server, 5)),
    at: '/cats',
    notifications: 'denied',
  })
  await button(page, 'Pepper: FVRCP is due in 5 days').click()
  await expect(text(page, 'alerts show only in the app')).toBeVisible()
  expect((await recordedPush(page)).calls).toEqual(['register'])

  await button(page, 'FVRCP is due in 5 days').click()
  await expect(field(page, 'Vaccine')).toHaveValue('FVRCP')
  await button(page, '+ 1 year').click()
  await button(page, 'Save').click()
  await expect(button(page, /^FVRCP Given/)).toHaveCount(2)
  await expect(button(page, /is due in/)).toBeHidden()
})
