import type { Page } from '@playwright/test'
import { addClinic } from '../../apps/backend/test/support/community'
import { bristol, northOf } from '../../apps/backend/test/support/listings'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import { answerDialog, article, button, field, heading, option, tab, text } from './support/screen'

async function fillRequest(page: Page, name: string) {
  await field(page, 'Clinic name').fill(name)
  await field(page, 'Address').fill('12 Mill Lane')
  await button(page, 'Use my location').click()
  await expect(text(page, 'Near Bristol')).toBeVisible()
}

test('acceptance 9: an approved request shows as approved, and its clinic is listed', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ as: await server.member(), location: bristol })
  await tab(page, 'Clinics').click()
  await button(page, 'Use my location').click()
  await expect(heading(page, 'No clinics here yet')).toBeVisible()
  await button(page, 'Request a Clinic').click()
  await fillRequest(page, 'Mill Lane Vets')
  await button(page, 'Send request').click()
  await expect(heading(page, 'My Requests')).toBeVisible()
  await expect(article(page, 'Mill Lane Vets')).toContainText('Pending')

  const moderator = await openApp({ as: await server.moderator(), at: '/moderation' })
  await button(moderator, /^Clinic requests/).click()
  await button(article(moderator, 'Mill Lane Vets'), 'Approve').click()
  await moderator.getByRole('textbox').fill('I rang them.')
  await button(moderator, 'Approve request').click()
  await expect(heading(moderator, 'No requests waiting')).toBeVisible()

  await expect(article(page, 'Mill Lane Vets')).toContainText('Approved')
  await expect(article(page, 'Mill Lane Vets')).toContainText("Moderator's note: I rang them.")
  await button(page, 'Back').click()
  await expect(button(page, /^Mill Lane Vets/)).toContainText('12 Mill Lane')
})

test('a request names its faults, and warns of a similar clinic nearby', async ({
  server,
  openApp,
}) => {
  await addClinic(await server.moderator(), { name: 'Harbour Veterinary Surgery' })
  const maya = await server.member()
  const page = await openApp({ as: maya, at: '/clinics/request', location: northOf(bristol, 0.05) })
  await field(page, 'Phone (optional)').fill('12345')
  await button(page, 'Send request').click()
  await expect(text(page, 'Choose a place on the map.')).toBeVisible()
  await expect(text(page, /7 to 15 digits/)).toBeVisible()

  await field(page, 'Phone (optional)').fill('(0117) 496 0001')
  await fillRequest(page, 'harbour vets')
  await button(page, 'Send request').click()
  await expect(page.getByRole('dialog')).toContainText('Harbour Veterinary Surgery')
  await answerDialog(page, 'Cancel')
  expect((await maya.api.listMyClinicRequests({})).items).toEqual([])

  await button(page, 'Send request').click()
  await answerDialog(page, 'Send anyway')
  await expect(article(page, 'harbour vets')).toContainText('Pending')
})

test('a guest sorts clinics, and opens one from the map', async ({ server, openApp }) => {
  const ruth = await server.moderator()
  await addClinic(ruth, { name: 'Near Vets' })
  const far = await addClinic(ruth, {
    name: 'Far Vets',
    phone: '01174960001',
    ...northOf(bristol, 12),
  })
  await ruth.api.writeReview({ clinicId: far.id, stars: 5, text: 'Gentle hands' })
  await ruth.api.deleteMe({})

  const page = await openApp({ at: '/clinics', location: bristol })
  await button(page, 'Use my location').click()
  await expect(button(page, / Vets/)).toHaveText([
    /^Near Vets.*under 1\skm/,
    /^Far Vets5\.01 review.*12\skm/,
  ])
  await option(page, 'Best rated').click()
  await expect(button(page, / Vets/)).toHaveText([/^Far Vets/, /^Near Vets/])

  await button(page, 'Show the map').click()
  await button(page, 'Far Vets').click()
  await button(page, /1 review/).click()
  await expect(article(page, 'Gentle hands')).toContainText('Former member')
  await expect(button(page, 'Call')).toBeVisible()
  await button(page, 'Write review').click()
  await expect(field(page, 'E-mail')).toBeVisible()
})

test('a review waits offline, and is then edited and deleted', async ({ server, openApp }) => {
  const { id } = await addClinic(await server.moderator())
  const page = await openApp({ as: await server.member('Maya'), at: `/clinics/${id}` })
  await button(page, 'Write review').click()
  await field(page, /^How was your visit/).fill('A long wait')
  await button(page, 'Save').click()
  await expect(text(page, 'Choose from 1 to 5 stars.')).toBeVisible()

  const goOnline = await goOffline(page, server)
  await option(page, '2 stars').click()
  await button(page, 'Save').click()
  await expect(article(page, 'A long wait')).toContainText('Waiting')
  await goOnline()
  await expect(text(page, '2.0')).toBeVisible()

  await button(page, 'Edit review').click()
  await option(page, '4 stars').click()
  await button(page, 'Save').click()
  await expect(text(page, '4.0')).toBeVisible()
  await expect(article(page, 'A long wait')).toHaveCount(1)

  await button(page, 'Options for the review by Maya').click()
  await button(page, 'Delete review').click()
  await answerDialog(page, 'Delete')
  await expect(text(page, 'No reviews yet')).toBeVisible()
})

test('offline, a listed clinic is found, reviewed, and not requested twice', async ({
  server,
  openApp,
}) => {
  const ruth = await server.moderator()
  const { id } = await addClinic(ruth, { phone: '01174960001' })
  const far = await addClinic(ruth, { name: 'Far Vets', ...northOf(bristol, 12) })
  await ruth.api.writeReview({ clinicId: far.id, stars: 5 })
  const page = await openApp({ as: await server.member(), at: '/clinics', location: bristol })
  await button(page, 'Use my location').click()
  await expect(button(page, / Vets/)).toHaveText([/^Harbour Vets/, /^Far Vets/])

  const goOnline = await goOffline(page, server)
  await option(page, 'Best rated').click()
  await expect(button(page, / Vets/)).toHaveText([/^Far Vets/, /^Harbour Vets/])
  await button(page, /^Harbour Vets/).click()
  await expect(button(page, 'Call')).toBeVisible()
  await button(page, 'Write review').click()
  await expect(text(page, 'this replaces that review')).toBeVisible()
  await option(page, '4 stars').click()
  await button(page, 'Save').click()
  await expect(article(page, 'Waiting')).toBeVisible()

  await button(page, 'Back').click()
  await button(page, 'Request a Clinic').click()
  await fillRequest(page, 'Harbour')
  await button(page, 'Send request').click()
  await expect(page.getByRole('dialog')).toContainText('Harbour Vets')

  await goOnline()
  await expect.poll(async () => (await ruth.api.getClinic({ id })).avgRating).toBe(4)
})

test('a moderator corrects a clinic and removes it', async ({ server, openApp }) => {
  const ruth = await server.moderator()
  await addClinic(ruth)
  const page = await openApp({ as: ruth, at: '/clinics' })
  await button(page, 'Use my location').click()
  await button(page, /^Harbour Vets/).click()

  await button(page, 'More options').click()
  await button(page, 'Correct details').click()
  await field(page, 'Opening hours (optional)').fill('Every day 8–20')
  await field(page, 'Reason for the change').fill('From their door')
  await button(page, 'Save').click()
  await expect(heading(page, 'Clinic')).toBeVisible()
  await expect(text(page, 'Every day 8–20')).toBeVisible()

  await button(page, 'More options').click()
  await button(page, 'Remove clinic').click()
  await page.getByRole('textbox').fill('Closed down')
  await button(page, 'Remove clinic').click()
  await expect(heading(page, 'No clinics here yet')).toBeVisible()
})
