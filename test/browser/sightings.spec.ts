import { randomUUID } from 'node:crypto'
import { visitListing } from '@whiskerhood/dev-server/visitor'
import { distanceKm } from '@whiskerhood/shared'
import { addListing } from '../../apps/backend/test/support/listings'
import { addSighting, sightingsSeenBy } from '../../apps/backend/test/support/sightings'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import {
  answerDialog,
  article,
  button,
  catPhotos,
  field,
  heading,
  pickFromGallery,
} from './support/screen'

test('a sighting made offline waits, through a restart, and arrives once', async ({
  server,
  openApp,
}) => {
  const maya = await server.member()
  const listing = await addListing(maya)
  const page = await openApp({ as: await server.member(), at: `/listings/${listing.id}` })
  await button(page, 'I saw this cat').click()
  const goOnline = await goOffline(page, server)
  await field(page, 'Note (optional)').fill('In the tunnel')
  await pickFromGallery(page, await catPhotos(1))
  await button(page, 'Remove photo 1').waitFor()
  await button(page, 'Send to the owner').click()
  await expect(
    page.getByRole('alert').filter({ hasText: 'Choose a place on the map.' })
  ).toBeVisible()

  await button(page, 'Drop a pin').click()
  await page.getByRole('img', { name: 'Map' }).click()
  await button(page, 'Use this spot').click()
  await button(page, 'Send to the owner').click()
  await expect(article(page, 'In the tunnel')).toContainText('Waiting')
  await page.reload()
  await expect(article(page, 'In the tunnel')).toContainText('Waiting')

  await goOnline()
  await expect(article(page, 'In the tunnel')).toContainText('Sent. Thank you!')
  const sightings = await sightingsSeenBy(maya, listing.id)
  expect(sightings).toMatchObject([{ note: 'In the tunnel', photos: [{ restricted: true }] }])
  expect(distanceKm(sightings[0].pin, listing)).toBeLessThan(0.02)
})

test('an owner is warned of a scam, blocks senders and removes a sighting', async ({
  server,
  openApp,
}) => {
  const [maya, tom, priya] = await Promise.all(['Maya', 'Tom', 'Priya'].map(server.member))
  const { id } = await addListing(maya)
  await addSighting(tom, id, { note: 'A rude word' })
  await addSighting(priya, id, { note: 'Another cat' })
  await visitListing(server, id, { note: 'Send me £200 first' }).report()
  const page = await openApp({ as: maya, at: `/listings/${id}/sightings` })
  async function choose(note: string, action: string, answer = action) {
    await button(article(page, note), 'More options').click()
    await button(page, action).click()
    await answerDialog(page, answer)
    await expect(article(page, note)).toBeHidden()
  }

  await expect(article(page, '£200')).toContainText('common scam')
  await choose('£200', 'Block the sender')
  await choose('Another cat', 'Remove')
  await choose('A rude word', 'Block Tom', 'Block')
  await expect(heading(page, 'No sightings yet')).toBeVisible()
})

test('a missing cat that reports have hidden still takes a sighting in the app', async ({
  server,
  openApp,
}) => {
  const [maya, tom, ...reporters] = await Promise.all([1, 2, 3, 4, 5].map(() => server.member()))
  const { id } = await addListing(maya)
  for (const { api } of reporters) {
    await api.createReport({
      id: randomUUID(),
      targetType: 'listing',
      targetId: id,
      reason: 'spam',
    })
  }
  const page = await openApp({ as: tom, at: `/listings/${id}` })
  await expect(heading(page, 'This listing is being reviewed')).toBeVisible()
  await button(page, 'I saw this cat').click()
  await button(page, 'Use my location').click()
  await button(page, /^Near Bristol/).waitFor()
  await button(page, 'Send to the owner').click()
  await expect.poll(() => sightingsSeenBy(maya, id)).toHaveLength(1)
})
