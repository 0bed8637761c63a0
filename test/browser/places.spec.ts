import { addListing, bristol, northOf } from '../../apps/backend/test/support/listings'
import { expect, test } from './support/fixtures'
import { article, button, field } from './support/screen'

const bath = { lat: 51.3751, lng: -2.3617 }

test('while location is slow, a pin dropped on a dragged map is remembered', async ({
  server,
  openApp,
}) => {
  await addListing(await server.member(), { kind: 'adoption', name: 'Clover', ...bath })
  const page = await openApp({ at: '/listings', location: 'slow' })
  await button(page, 'Use my location').click()
  await button(page, 'Drop a pin').click()
  await field(page, 'Search for a city').fill('keynsham')
  await button(page, /^Keynsham/).click()

  // At about 30 m a pixel, this brings Bath to the middle.
  const map = page.getByRole('img', { name: 'Map' })
  await button(page, 'Zoom out').click()
  await map.dragTo(map, { sourcePosition: { x: 320, y: 500 }, targetPosition: { x: 20, y: 380 } })
  await map.click()
  await button(page, 'Use this spot').click()
  await expect(button(page, 'Place: Bath')).toBeVisible()
  await page.reload()
  await expect(article(page, 'Clover')).toContainText('under 1 km')
})

test('the place follows the phone, and its exact position reaches no URL', async ({ openApp }) => {
  const page = await openApp({ at: '/listings' })
  await button(page, 'Use my location').click()
  await expect(button(page, 'Place: Bristol')).toBeVisible()

  await page.addInitScript(moved => (globalThis.whiskerhoodLocation = moved), bath)
  const search = page.waitForRequest(/listings\?.*lat=51\.37/)
  await page.reload()
  await expect(button(page, 'Place: Bath')).toBeVisible()
  expect((await search).url()).not.toMatch(/51\.3751|2\.3617/)
})

test('a tap on a group of markers zooms in until they part', async ({ server, openApp }) => {
  const author = await server.member()
  await addListing(author, { kind: 'adoption', name: 'Clover' })
  await addListing(author, { kind: 'adoption', name: 'Otis', ...northOf(bristol, 0.6) })
  const page = await openApp({ at: '/listings' })
  await button(page, 'Use my location').click()
  await button(page, 'Show the map').click()
  await button(page, '2 here').click()
  await expect(button(page, /Clover/)).toBeInViewport()
  await expect(button(page, /Otis/)).toBeInViewport()
})
