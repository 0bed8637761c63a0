import { addListing, bristol } from '../../apps/backend/test/support/listings'
import { write } from './support/chat'
import { expect, test } from './support/fixtures'
import { fillListing, openListing } from './support/listings'
import { countSheets, scanPoster } from './support/poster'
import { answerDialog, article, button, catPhotos, field, heading, text } from './support/screen'

test('a missing cat, from the report to the homecoming', async ({ server, openApp }) => {
  test.slow()
  const [owner, neighbour] = await Promise.all(['Maya', 'Priya'].map(server.member))
  const newestMailTo = (email: string) => expect.poll(() => server.inbox.mailTo(email)[0].subject)
  await neighbour.api.setAlertArea({ ...bristol, radiusKm: 5 })
  const priya = await openApp({ as: neighbour, at: '/activity' })
  const maya = await openApp({ as: owner, at: '/publish/missing' })

  await test.step('the report alerts a neighbour', async () => {
    await fillListing(maya, 'Ginger, with a white chin.')
    await field(maya, 'Name (optional)').fill('Biscuit')
    await button(maya, 'Publish').click()
    await maya.getByRole('checkbox', { name: 'Check indoors once more' }).check()
    await newestMailTo(neighbour.email).toContain('Biscuit')
    await button(priya, /Biscuit/).click()
  })

  const passerBy = await test.step("the poster's code opens the page", async () => {
    const poster = maya.context().waitForEvent('page')
    await button(maya, 'Print the poster').click()
    await expect(heading(await poster, 'Biscuit')).toBeVisible()
    const page = await openApp({ at: await scanPoster(await poster), javaScriptEnabled: false })
    await expect(heading(page, 'Biscuit')).toBeVisible()
    return page
  })

  await test.step('a sighting arrives from the page', async () => {
    await button(maya, 'Done').click()
    await button(maya, 'Sightings').click()
    await expect(heading(maya, 'No sightings yet')).toBeVisible()

    await field(passerBy, 'Where did you see the cat?').fill('Mill Lane')
    await passerBy.getByLabel('Roughly when?').selectOption('2 hours ago')
    await field(passerBy, 'Your e-mail').fill('walker@example.com')
    await button(passerBy, 'Continue').click()
    await expect(heading(passerBy, 'One more step')).toBeVisible()
    await field(passerBy, 'Code').fill(server.inbox.newestCode('walker@example.com'))
    await button(passerBy, 'Send to the owner').click()
    await expect(article(maya, 'Mill Lane')).toBeVisible()
    await newestMailTo(owner.email).toBe('Someone may have seen Biscuit')
  })

  await test.step('the neighbour sees the cat too, and the two talk', async () => {
    await button(priya, 'I saw this cat').click()
    await button(priya, 'Use my location').click()
    await button(priya, /^Near Bristol/).waitFor()
    await field(priya, 'Note (optional)').fill('Under our decking')
    await button(priya, 'Send to the owner').click()
    await expect(button(maya, 'Sighting 2')).toBeVisible()

    await button(article(maya, 'Under our decking'), 'Message').click()
    await write(maya, 'On my way!')
    await priya.goto(`/messages/${owner.id}`)
    await expect(article(priya, 'On my way!')).toContainText('Biscuit')
    await write(priya, 'The gate is open.')
    await expect(article(maya, 'The gate is open.')).toBeVisible()
  })

  await test.step('everyone who looked learns that the cat is home', async () => {
    await openListing(maya, 'Biscuit')
    await button(maya, 'Mark as found').click()
    await answerDialog(maya, 'Mark as found')
    await expect(text(maya, 'Home again since')).toBeVisible()
    await passerBy.getByRole('link', { name: 'Back to the listing' }).click()
    await expect(text(passerBy, 'This cat is back home')).toBeVisible()
    expect((await neighbour.api.listAlerts({})).items[0].kind).toBe('listingEnded')
  })
})

test('the web form loses nothing to a mistake, without JavaScript', async ({ server, openApp }) => {
  const finder = await server.member()
  const { id } = await addListing(finder, { kind: 'stray' })
  const page = await openApp({ at: `${server.url}/listings/${id}`, javaScriptEnabled: false })
  await field(page, 'Where did you last see your cat?').fill('Our garden')
  await page.getByLabel('Roughly when?').selectOption('2 days ago')
  await field(page, 'Note (optional)').fill('A notch in one ear.\nAnswers to "Pip".')
  await field(page, 'Your e-mail').fill('onwer@example.com')
  await page.getByLabel('Show the finder my e-mail').check()
  await field(page, /^Your phone/).fill('12345')
  await page.getByLabel('A photo of your cat').setInputFiles(await catPhotos(1))
  await button(page, 'Continue').click()
  await expect(page.getByRole('alert')).toHaveText(/7 to 15 digits/)

  await field(page, /^Your phone/).fill('07700 900123')
  await button(page, 'Continue').click()
  await button(page, 'Change what I wrote').click()
  await expect(page.getByLabel('Roughly when?')).toHaveValue('2880')
  await field(page, 'Your e-mail').fill('owner@example.com')
  await button(page, 'Continue').click()
  await field(page, 'Code').fill('12')
  await button(page, 'Send to the finder').click()
  await expect(page.getByRole('alert')).toHaveText(/six digits/)

  await server.query(`UPDATE mailed_codes SET created_at = now() - interval '1 hour'`)
  await button(page, 'Send a new code').click()
  await expect(page.getByRole('status')).toHaveText('A new code is on its way.')
  await field(page, 'Code').fill(server.inbox.newestCode('owner@example.com'))
  await button(page, 'Send to the finder').click()
  await expect(heading(page, 'Thank you')).toBeVisible()
  expect((await finder.api.listSightings({ listingId: id })).items).toMatchObject([
    {
      place: 'Our garden',
      note: 'A notch in one ear.\nAnswers to "Pip".',
      email: 'owner@example.com',
      phone: '07700900123',
      photos: [{ restricted: true }],
    },
  ])
})

test('the wordiest poster prints on one sheet', async ({ server, openApp }) => {
  const { id } = await addListing(await server.member(), {
    name: 'W'.repeat(40),
    description: 'Very shy.\n'.repeat(200),
    areaLabel: 'Upper Weston '.repeat(4),
    contactMode: 'phone',
    phone: '+123456789012345',
  })
  const poster = await openApp({ at: `${server.url}/listings/${id}/poster?lang=es` })
  expect([await countSheets(poster, 'A4'), await countSheets(poster, 'Letter')]).toEqual([1, 1])
  expect(await scanPoster(poster)).toBe(`${server.url}/listings/${id}`)
})
