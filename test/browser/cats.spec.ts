import { addDays, addMonths, today } from '@whiskerhood/shared'
import { addCat, addFullHouse } from '../../apps/backend/test/support/cats'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import { pick } from './support/pickers'
import {
  answerDialog,
  button,
  catPhotos,
  enterMailedCode,
  field,
  heading,
  option,
  pickFromGallery,
  storedData,
  tab,
  text,
} from './support/screen'

test('acceptance 1: a new member finds My Cats empty, with Add cat', async ({
  server,
  openApp,
}) => {
  const page = await openApp()
  await tab(page, 'My Cats').click()
  await button(page, 'Sign in').click()
  await enterMailedCode(page, server, 'maya@example.com')
  await field(page, 'Display name').fill('Maya')
  await button(page, 'Join Whiskerhood').click()

  await expect(heading(page, 'Add your first cat')).toBeVisible()
  await expect(button(page, 'Add cat')).toBeVisible()
})

test('a cat is added, shown on the profile, made private and deleted', async ({
  server,
  openApp,
}) => {
  const maya = await server.member('Maya')
  const page = await openApp({ as: maya, at: '/cats' })
  await button(page, 'Add cat').click()
  await field(page, 'Breed (optional)').fill('brit')
  await button(page, 'British Shorthair').click()
  await option(page, 'Female').click()
  await pick(page, 'Born on (optional)', addDays(today(), 2))
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText([
    'Fill this in.',
    'Choose today or an earlier day.',
  ])

  await field(page, 'Name').fill('Pepper')
  await pick(page, 'Born on (optional)', addMonths(today(), -28))
  await button(page, 'Save').click()
  await expect(button(page, 'Pepper British Shorthair 2 years 4 months')).toBeVisible()

  const neighbour = await openApp({
    as: await server.member(),
    at: `/members/${maya.id}`,
    locale: 'es-ES',
  })
  await expect(text(neighbour, 'Británico de pelo corto · Hembra')).toBeVisible()

  await button(page, /^Pepper/).click()
  await button(page, 'Edit cat').click()
  await page.getByRole('switch', { name: 'Show on my profile' }).click()
  await button(page, 'Save').click()
  await expect.poll(async () => (await maya.api.listMemberCats({ id: maya.id })).items).toEqual([])

  await button(page, 'More options').click()
  await button(page, 'Delete cat').click()
  await answerDialog(page, 'Delete')
  await expect(heading(page, 'Add your first cat')).toBeVisible()
  await expect.poll(async () => (await maya.api.listCatChanges({})).records).toEqual([])
})

test("saving a cat keeps its growing estimate and another phone's edit", async ({
  server,
  openApp,
}) => {
  const maya = await server.member()
  const ageEstimate = { months: 10, on: addDays(addMonths(today(), -3), -10) }
  const { id } = await addCat(maya, { ageEstimate })
  const page = await openApp({ as: maya, at: `/cats/${id}` })
  await expect(text(page, 'approx. 1 year 1 month')).toBeVisible()

  await button(page, 'Edit cat').click()
  await field(page, 'Name').fill('Pep')
  await maya.api.editCat({ id, breed: 'Bengal' })
  await button(page, 'Save').click()
  await expect
    .poll(async () => (await maya.api.listCatChanges({})).records)
    .toMatchObject([{ name: 'Pep', breed: 'Bengal', ageEstimate }])
  await expect(button(page, 'Save')).toBeHidden()
  await expect(text(page, 'Bengal')).toBeVisible()
})

test('a cat added offline survives a restart, and a new phone has all of it offline', async ({
  server,
  openApp,
}) => {
  const maya = await server.member()
  const photoWidth = (phone: typeof page) =>
    button(phone, /^Miso/)
      .locator('img')
      .last()
      .evaluate((image: HTMLImageElement) => image.naturalWidth)
  const page = await openApp({ as: maya, at: '/cats' })
  await button(page, 'Add cat').click()
  const goOnline = await goOffline(page, server)

  await button(page, 'Add a photo').click()
  await pickFromGallery(page, await catPhotos(1))
  await field(page, 'Name').fill('Miso')
  await option(page, 'Estimated age').click()
  await field(page, 'years').fill('3')
  await button(page, 'Save').click()
  await button(page, /^Miso/).click()
  await option(page, 'Daily Log').click()
  await button(page, 'Add log').click()
  await field(page, 'Note (optional)').fill('Brave at the vet')
  await button(page, 'Save').click()
  await expect(button(page, /Brave at the vet/)).toContainText('Waiting')

  await page.goto('/cats')
  await expect(button(page, 'Miso approx. 3 years Waiting')).toBeVisible()
  await expect.poll(() => photoWidth(page)).toBe(1200)
  await goOnline()
  await expect.poll(async () => (await maya.api.listCatChanges({})).records).toHaveLength(2)

  const newPhone = await openApp({ as: maya })
  await expect.poll(async () => (await storedData(newPhone)).values).toContain('/photo-copies/')
  await goOffline(newPhone, server)
  await newPhone.goto('/cats')
  await expect.poll(() => photoWidth(newPhone)).toBe(800)
  await button(newPhone, /^Miso/).click()
  await option(newPhone, 'Daily Log').click()
  await expect(button(newPhone, /Brave at the vet$/)).toBeVisible()
})

test('two years of logs draw only the rows in view', async ({ server, openApp }) => {
  const maya = await server.member()
  await addFullHouse(server, maya, 'Ate well')
  const page = await openApp({ as: maya, at: '/cats' })
  await button(page, 'Cat 1').click()
  await option(page, 'Daily Log').click()
  const rows = button(page, /Ate well/)
  const newest = await rows.first().textContent()

  await rows.first().hover()
  await page.mouse.wheel(0, 30_000)
  await expect(rows.filter({ hasText: new RegExp(`^${newest}`) })).toHaveCount(0)
  expect(await rows.count()).toBeGreaterThan(3)
  expect(await rows.count()).toBeLessThanOrEqual(40)
})
