import type { Route } from '@playwright/test'
import { addDays, snapToGrid, today } from '@whiskerhood/shared'
import { addPhoto } from '../../apps/backend/test/support/calls'
import { addCat } from '../../apps/backend/test/support/cats'
import { addListing, bristol } from '../../apps/backend/test/support/listings'
import { write } from './support/chat'
import { expect, test } from './support/fixtures'
import { fillListing, lookNearby, openListing } from './support/listings'
import { goOffline } from './support/network'
import { pick } from './support/pickers'
import {
  answerDialog,
  article,
  button,
  enterMailedCode,
  field,
  heading,
  option,
  storedData,
  tab,
  text,
} from './support/screen'

test('an adoption, from the listing to the new home', async ({ server, openApp }) => {
  const priya = await openApp({ as: await server.member('Priya'), at: '/listings' })
  await button(priya, 'Add a listing').click()
  await button(priya, 'List a cat for adoption').click()
  await fillListing(priya, 'She fetches hair bands.')
  await field(priya, 'Name (optional)').fill('Clover')
  await option(priya, 'Female').click()
  await field(priya, /^months$/i).fill('5')
  await priya.getByRole('checkbox', { name: 'Children' }).click()
  await button(priya, 'Publish').click()
  await expect(button(priya, 'Mark as adopted')).toBeVisible()
  await button(priya, 'Back').click()
  await tab(priya, 'Profile').click()
  await button(priya, 'My Listings').click()
  await expect(article(priya, 'Clover')).toContainText('No conversations about it')

  const tom = await openApp({ as: await server.member('Tom'), at: '/listings' })
  await lookNearby(tom)
  await expect(article(tom, 'Clover')).toHaveText(/Needs a home.*5 months · Female.*with children/)
  await button(tom, 'Save Clover').click()
  await openListing(tom, 'Clover')
  await button(tom, 'Message').click()
  await write(tom, 'Could we meet her?')

  await button(article(priya, 'Clover'), /Could we meet her/).click()
  await expect(button(article(priya, 'Could we meet her?'), /^Clover/)).toBeVisible()
  await write(priya, 'She is yours.')
  await expect(article(tom, 'She is yours.')).toBeVisible()
  await openListing(priya, 'Clover')
  await expect(button(priya, /Tom.*She is yours/)).toBeVisible()
  await button(priya, 'Mark as adopted').click()
  await expect(priya.getByRole('dialog')).toContainText('Has Clover been adopted?')
  await answerDialog(priya, 'Mark as adopted')
  await expect(text(priya, 'This cat has a home.')).toBeVisible()

  await tom.goto('/activity')
  await expect(text(tom, 'Cat adopted near Bristol: Clover')).toBeVisible()
  await tom.goto('/profile/saved')
  await expect(article(tom, 'Clover')).toContainText('Adopted')
  await tom.goto('/listings')
  await button(tom, 'Status: Open').click()
  await button(tom, 'Adopted').click()
  await expect(article(tom, 'Clover')).toContainText('Adopted')
})

test("a guest's report survives a restart and is published by signing in", async ({
  server,
  openApp,
}) => {
  const maya = await server.member()
  const page = await openApp({ at: '/listings', location: bristol })
  await button(page, 'My cat is missing').click()
  await fillListing(page, 'Slipped out an hour ago.')
  await expect.poll(async () => (await storedData(page)).values).toContain('Bristol')
  await page.goto('/listings')
  await button(page, /^Missing cat.*Draft, not published/).click()
  await expect(field(page, 'Description')).toHaveValue('Slipped out an hour ago.')

  const uploads: Route[] = []
  await page.route('**/api/v1/photos*', upload => uploads.push(upload))
  await button(page, 'Sign in and publish').click()
  const request = page.waitForRequest(
    sent => sent.method() === 'POST' && sent.url().endsWith('/listings')
  )
  await enterMailedCode(page, server, maya.email)
  await expect(text(page, 'Sending photos')).toBeVisible()
  await expect.poll(() => uploads.length).toBe(1)
  await uploads[0].continue()
  expect((await request).postDataJSON()).toMatchObject(snapToGrid(bristol))
  await expect
    .poll(async () => (await maya.api.listMyListings({})).items)
    .toMatchObject([{ kind: 'missing', areaLabel: 'Bristol', photos: [{}] }])
  await expect
    .poll(() => storedData(page))
    .toEqual({
      values: expect.not.stringContaining('/drafts/'),
      photoFiles: 0,
    })

  await button(page, 'Done').click()
  await button(page, 'Mark as found').waitFor()
  await button(page, 'Back').click()
  await expect(article(page, 'Slipped out')).toContainText('under 1 km')
  await expect(button(page, 'My cat is missing')).toBeHidden()
})

test('a littermate starts with the place and contact of the last listing', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ as: await server.member(), at: '/publish/adoption' })
  await fillListing(page, 'One of five.')
  await field(page, 'Area').fill('Easton')
  await option(page, 'Phone').click()
  await field(page, 'Phone number').fill('07700900123')
  await button(page, 'Publish').click()
  await button(page, 'Mark as adopted').waitFor()

  await page.goto('/profile/listings')
  async function begin(kind: string) {
    await button(page, 'Add a listing').click()
    await button(page, kind).click()
  }
  await begin('List a cat for adoption')
  await expect(field(page, 'Area')).toHaveValue('Easton')
  await expect(field(page, 'Phone number')).toHaveValue('07700900123')
  await expect(field(page, 'Description')).toHaveValue('')
  await option(page, 'Female').click()
  await button(page, 'Cancel').click()
  await expect(page.getByRole('article')).toHaveText([/Needs a home/])

  await begin('Report a missing cat')
  await expect(option(page, 'Messages in the app')).toBeChecked()
})

test('a bad number, day or pin is explained at its field, and the rest kept', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    as: await server.member(),
    at: '/publish/missing',
    location: 'denied',
  })
  await field(page, 'Description').fill('Red collar')
  await option(page, 'Phone').click()
  await field(page, 'Phone number').fill('123456')
  await pick(page, 'Last seen on', addDays(today(), 2))
  await button(page, 'Publish').click()

  await expect(page.getByRole('alert')).toHaveText([
    'Add at least one photo.',
    'Choose a place on the map.',
    'Choose today or an earlier day.',
    /7 to 15 digits/,
  ])
  await expect(field(page, 'Description')).toHaveValue('Red collar')
  await field(page, 'Phone number').fill('(415) 555-0132')
  await expect(page.getByRole('alert')).toHaveCount(3)
})

test('a listing published offline waits, through a restart, and arrives once', async ({
  server,
  openApp,
}) => {
  const lucia = await server.member()
  const page = await openApp({ as: lucia, at: '/publish/stray' })
  const goOnline = await goOffline(page, server)
  await fillListing(page, 'On our wall since breakfast.')
  await button(page, 'Publish').click()
  await expect(text(page, 'Waiting')).toBeVisible()

  await page.goto('/profile/listings')
  await expect(article(page, 'Found cat')).toContainText('Waiting')
  await goOnline()
  await expect(button(page, 'Options for Found cat')).toBeVisible()
  expect((await lucia.api.listMyListings({})).items).toMatchObject([{ photos: [{}] }])
})

test('a listing past the daily limit says so, and goes back to the form whole', async ({
  server,
  openApp,
}) => {
  const lucia = await server.member()
  const photos = [await addPhoto(lucia)]
  for (let count = 0; count < 8; count++) await addListing(lucia, { photos })
  const page = await openApp({ as: lucia, at: '/publish/stray' })
  await fillListing(page, 'One too many')
  await button(page, 'Publish').click()
  await expect(text(page, 'You have published many listings today.')).toBeVisible()

  await server.query('DELETE FROM rate_limits')
  await button(page, 'Edit').click()
  await expect(field(page, 'Description')).toHaveValue('One too many')
  await button(page, 'Publish').click()
  await expect(button(page, 'Mark as found')).toBeVisible()
})

test('one of My Cats fills in a listing, from its card or from the form', async ({
  server,
  openApp,
}) => {
  const maya = await server.member()
  const photo = await addPhoto(maya)
  const cat = await addCat(maya, { name: 'Pepper', sex: 'f', breed: 'Bengal', photoId: photo.id })
  const page = await openApp({ as: maya })
  const published = async () => {
    const { items } = await maya.api.listMyListings({})
    return Promise.all(items.map(({ id }) => maya.api.getListing({ id })))
  }
  async function finish() {
    await field(page, 'Description').fill('Spotted, and loud.')
    await button(page, 'Use my location').click()
    await expect(field(page, 'Area')).toHaveValue('Bristol')
    await button(page, 'Publish').click()
  }
  const ofPepper = { catId: cat.id, name: 'Pepper', sex: 'f', breed: 'Bengal', photos: [photo] }

  await tab(page, 'My Cats').click()
  await button(page, /Pepper/).click()
  await button(page, 'More options').click()
  await button(page, 'Report missing').click()
  await finish()
  await expect.poll(published).toMatchObject([{ ...ofPepper, kind: 'missing' }])

  await page.goto('/publish/adoption')
  await button(page, 'Fill in from My Cats').click()
  await button(page, /Pepper/).click()
  await expect(field(page, 'Name (optional)')).toHaveValue('Pepper')
  await finish()
  await expect.poll(published).toMatchObject([{ ...ofPepper, kind: 'adoption' }, {}])
})

test('an author edits, closes, lists again and deletes', async ({ server, openApp }) => {
  const maya = await server.member()
  const byPhone = { contactMode: 'phone', phone: '07700900123' } as const
  const { id } = await addListing(maya, { kind: 'adoption', name: 'Otis', ...byPhone })
  const page = await openApp({ as: maya, at: '/profile/listings' })
  const onServer = () => maya.api.getListing({ id })
  async function choose(status: string, action: string) {
    await button(article(page, status), 'Options for Otis').click()
    await button(page, action).click()
  }

  await choose('Needs a home', 'Edit')
  await field(page, 'Description').fill('Now house-trained.')
  await button(page, 'Save').click()
  await expect
    .poll(onServer)
    .toMatchObject({ description: 'Now house-trained.', areaLabel: 'Southville', ...byPhone })

  await choose('Needs a home', 'Close listing')
  await answerDialog(page, 'Close listing')
  await choose('Closed', 'List again')
  await option(page, 'Messages in the app').click()
  await button(page, 'Cancel').click()
  await button(article(page, 'Draft'), /^Otis/).click()
  await expect(field(page, 'Description')).toHaveValue('Now house-trained.')
  await button(page, 'Publish').click()
  await expect(heading(page, 'Otis')).toBeVisible()
  await expect.poll(onServer).toMatchObject({ relistedAsId: expect.any(String) })

  await button(page, 'Back').click()
  await choose('Closed', 'Delete listing')
  await answerDialog(page, 'Delete')
  await expect(page.getByRole('article')).toHaveText([/Needs a home/])
})
