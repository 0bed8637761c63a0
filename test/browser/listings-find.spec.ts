import { snapToGrid } from '@whiskerhood/shared'
import { addPhoto } from '../../apps/backend/test/support/calls'
import { addListing, bristol, northOf } from '../../apps/backend/test/support/listings'
import { expect, test } from './support/fixtures'
import { lookNearby, openListing } from './support/listings'
import { answerDialog, article, button, field, heading, option, tab, text } from './support/screen'

test('acceptance 5: with location denied, a chosen city loads its list', async ({
  server,
  openApp,
}) => {
  const lucia = await server.member()
  await addListing(lucia, { kind: 'adoption', name: 'Canela', lat: 36.72, lng: -4.42 })
  await addListing(lucia, { kind: 'adoption', name: 'Clover' })
  const page = await openApp({ location: 'denied' })

  await tab(page, 'Adopt & Missing').click()
  await expect(button(page, 'Drop a pin')).toBeVisible()
  await button(page, 'Choose a city').click()
  await field(page, 'Search for a city').fill('MALAGA')
  await button(page, /^Málaga.*Spain/).click()

  await expect(article(page, 'Canela')).toContainText('under 1 km')
  await expect(page.getByRole('article')).toHaveCount(1)
})

test('filters narrow the list, offer the next radius and are remembered', async ({
  server,
  openApp,
}) => {
  const maya = await server.member()
  const siamese = { kind: 'adoption', breed: 'Siamese', ...northOf(bristol, 20) } as const
  await addListing(maya, { kind: 'adoption', name: 'Clover', sex: 'f' })
  await addListing(maya, { ...siamese, name: 'Otis', sex: 'm' })
  await addListing(maya, { ...siamese, name: 'Olive', sex: 'f' })
  await addListing(maya, { name: 'Biscuit' })
  const page = await openApp({ at: '/listings', location: bristol })
  const cards = page.getByRole('article')

  const request = page.waitForRequest('**/api/v1/listings?*')
  await lookNearby(page)
  const { searchParams } = new URL((await request).url())
  const searchedFrom = {
    lat: Number(searchParams.get('lat')),
    lng: Number(searchParams.get('lng')),
  }
  expect(searchedFrom).toEqual(snapToGrid(bristol))

  await button(page, 'Breed').click()
  await option(page, 'Siamese').click()
  await button(page, 'Show cats').click()
  await expect(heading(page, 'No match within 10 km')).toBeVisible()
  await button(page, 'Search within 25 km').click()
  await expect(cards).toHaveCount(2)
  await button(page, 'More').click()
  await option(page, 'Female').click()
  await button(page, 'Show cats').click()
  await expect(cards).toHaveText([/Olive/])

  await page.reload()
  await expect(cards).toHaveText([/Olive/])
  await option(page, 'Missing').click()
  await expect(cards).toHaveText([/Biscuit/])
})

test('the map groups cats in one spot, and leads to each', async ({ server, openApp }) => {
  await addListing(await server.member(), {
    name: 'Biscuit',
    contactMode: 'phone',
    phone: '07700 900123',
  })
  await addListing(await server.member(), { kind: 'stray' })
  const page = await openApp({ at: '/listings' })
  await lookNearby(page, 'Missing')
  await expect(article(page, 'Found cat, owner wanted')).toBeVisible()

  await button(page, 'Show the map').click()
  await button(page, '2 here').click()
  await openListing(page, 'Biscuit')
  await expect(button(page, 'Call')).toBeVisible()
  await expect(button(page, '07700900123')).toBeVisible()

  await expect(heading(page, 'Possible matches')).toBeVisible()
  await openListing(page, 'Found cat')
  await expect(text(page, 'Found near Southville')).toBeVisible()
  await button(page, 'Back').click()
  await expect(heading(page, 'Biscuit')).toBeVisible()
})

test('a listing is shared by link and to the feed, then its author blocked', async ({
  server,
  openApp,
}) => {
  const { id } = await addListing(await server.member('Maya'), { name: 'Biscuit' })
  const page = await openApp({ as: await server.member('Tom'), at: '/listings' })
  await lookNearby(page, 'Missing')
  await openListing(page, 'Biscuit')

  const shared: string[] = []
  page.on('dialog', sheet => shared.push(sheet.message()) && sheet.dismiss())
  await button(page, 'Share').click()
  await button(page, 'Share the link').click()
  await expect.poll(() => shared.join()).toContain(`${server.url}/listings/${id}`)

  await button(page, 'Share').click()
  await button(page, 'Share to the feed').click()
  await button(page, 'Post').click()
  await button(page, 'Back').click()
  await tab(page, 'Feed').click()
  const post = article(page, 'Missing cat near Southville: Biscuit')
  await expect(button(post, '0 comments')).toBeVisible()
  await openListing(page, 'Biscuit')

  await button(page, 'Options for Biscuit').click()
  await expect(button(page, 'Report listing')).toBeVisible()
  await button(page, 'Block Maya').click()
  await answerDialog(page, 'Block')
  await expect(post).toBeVisible()
  await expect(button(post, /^Biscuit/)).toBeHidden()
  await tab(page, 'Adopt & Missing').click()
  await expect(heading(page, 'No missing cats within 10 km')).toBeVisible()
})

test('an alert area is offered once, then changed and removed in Settings', async ({
  server,
  openApp,
}) => {
  const tom = await server.member()
  const page = await openApp({ as: tom, at: '/listings', location: bristol })
  const areaOnServer = async () => (await tom.api.getAlertArea()).area
  await lookNearby(page, 'Missing')
  await button(page, 'Alert me').click()
  await expect(button(page, 'Alert me')).toBeHidden()
  expect(await areaOnServer()).toEqual({ ...snapToGrid(bristol), radiusKm: 10 })
  await heading(page, /^No missing cats/).waitFor()
  await addListing(await server.member(), { name: 'Biscuit' })
  await expect(article(page, 'Biscuit')).toBeVisible()

  await page.goto('/settings')
  await button(page, 'Alert area').click()
  await option(page, '25 km').click()
  await button(page, 'Save').click()
  await expect.poll(areaOnServer).toMatchObject({ radiusKm: 25 })
  await button(page, 'Alert area').click()
  await button(page, 'Remove my alert area').click()
  await expect.poll(areaOnServer).toBeNull()
})

test('a card fetches its other photos only once they are swiped to', async ({
  server,
  openApp,
}) => {
  const maya = await server.member()
  const photos = [await addPhoto(maya), await addPhoto(maya)]
  await addListing(maya, { kind: 'adoption', photos })
  const page = await openApp({ at: '/listings' })
  await lookNearby(page)
  const second = page.locator(`img[src="${photos[1].thumbUrl}"]`)
  await button(page, 'Photo 1 of 2').hover()
  await expect(second).toHaveCount(0)

  await page.mouse.wheel(400, 0)
  await expect(second).toBeInViewport({ ratio: 0.98 })
})

test("a fling through 100 listings never shows one row with another's cat", async ({
  server,
  openApp,
}) => {
  const photoIds: Record<string, string> = {}
  await Promise.all(
    [0, 25, 50, 75].map(async first => {
      const author = await server.member()
      for (let number = first; number < first + 25; number++) {
        const [name, photo] = [`Cat ${number}.`, await addPhoto(author)]
        photoIds[name] = photo.id
        await addListing(author, { kind: 'adoption', name, photos: [photo] })
      }
    })
  )
  const page = await openApp({ at: '/listings' })
  const { items } = await server.guest().listListings({ ...bristol, radiusKm: 10, limit: 100 })
  await lookNearby(page)
  await expect(page.getByRole('article').locator('img[src*="/media/"]').first()).toBeVisible()
  await page.route('**/media/**', () => undefined)

  const seen = new Set<string>()
  await page.mouse.move(200, 400)
  while (!seen.has(items[99].name)) {
    await page.mouse.wheel(0, 900)
    const rows = await page.getByRole('article').evaluateAll(cards =>
      cards.map(card => ({
        name: /Cat \d+\./.exec(card.textContent)[0],
        shown: [...card.querySelectorAll('img')].flatMap(
          img => /media\/([^/]+)/.exec(img.src)?.[1] ?? []
        ),
      }))
    )
    expect(rows.length).toBeLessThanOrEqual(40)
    for (const { name, shown } of rows) {
      expect(shown.filter(id => id !== photoIds[name])).toEqual([])
      seen.add(name)
    }
  }
})
