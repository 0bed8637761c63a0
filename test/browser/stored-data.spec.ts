import { randomUUID } from 'node:crypto'
import { cpSync, readFileSync } from 'node:fs'
import { gunzipSync } from 'node:zlib'
import type { Page } from '@playwright/test'
import { bearer, connect } from '@whiskerhood/dev-server/actors'
import {
  createDatabase,
  databaseUrlFor,
  dropDatabase,
  withConnection,
} from '@whiskerhood/dev-server/database'
import { startSandbox } from '@whiskerhood/dev-server/sandbox'
import { statusOf } from '../../apps/backend/test/support/calls'
import { test as base, expect } from './support/fixtures'
import { goOffline } from './support/network'
import { article, button, field, option, storedData, tab, text } from './support/screen'

// What release 1.0 stored for a member who used every feature. Never regenerate it: if these tests
// fail, the change needs a migration.
const sample = (name: string) => new URL(`../stored-data/1.0/${name}`, import.meta.url)
const phone = JSON.parse(readFileSync(sample('phone.json'), 'utf8'))

const test = base.extend<{ storedDatabase: string }>({
  async storedDatabase({ browserName: _browser }, provide) {
    const name = `whiskerhood_stored_${randomUUID().slice(0, 8)}`
    const dump = gunzipSync(readFileSync(sample('database.sql.gz'))).toString()
    await createDatabase(name)
    await withConnection(databaseUrlFor(name), client => client.query(dump))
    await provide(name)
    await dropDatabase(name)
  },

  async server({ storedDatabase: template, previewOrigin }, provide) {
    const sandbox = await startSandbox({ template, previewOrigin })
    cpSync(sample('photos'), sandbox.parts.settings.mediaDir, { recursive: true })
    await provide(sandbox)
    await sandbox.stop()
  },
})

async function restorePhone(page: Page) {
  await page.route('/blank', route => route.fulfill({ contentType: 'text/html', body: '' }))
  await page.goto('/blank')
  await page.evaluate(async ({ values, files }) => {
    Object.assign(localStorage, values)
    const folder = await caches.open('photos')
    for (const [path, bytes] of Object.entries(files)) {
      await folder.put(
        path,
        new Response(await (await fetch(`data:image/jpeg;base64,${bytes}`)).blob())
      )
    }
  }, phone)
}

test('a stored database migrates to the same schema as a new one', async ({ server }) => {
  const schema = `
    SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable) AS part
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
    UNION SELECT proname || prosrc FROM pg_proc WHERE pronamespace = 'public'::regnamespace
    ORDER BY 1`
  const fresh = await startSandbox()
  const expected = await fresh.query(schema).finally(fresh.stop)
  expect(await server.query(schema)).toEqual(expected)
})

test('stored listings are given their cells', async ({ server }) => {
  const counted = 'SELECT lat, lng, count(*) FROM listings GROUP BY 1, 2 ORDER BY 1, 2'
  const stored = 'SELECT lat, lng, listing_count AS count FROM listing_cells ORDER BY 1, 2'
  expect(await server.query(stored)).not.toEqual([])
  expect(await server.query(stored)).toEqual(await server.query(counted))
})

test('a stored phone opens whole, and its unsent work reaches the stored server', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ at: 'about:blank' })
  await restorePhone(page)
  const goOnline = await goOffline(page, server)

  await page.goto('/settings')
  await expect(option(page, 'Dark')).toBeChecked()
  await page.goto('/publish/missing')
  await expect(field(page, 'Description')).toHaveValue('A draft listing')
  await expect(button(page, 'Options for photo 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    60
  )
  await page.goto('/messages')
  await button(page, /^Tom/).click()
  await expect(article(page, 'A message')).toHaveCount(2)
  await expect(field(page, 'Message')).toHaveValue('A draft message')
  await page.goto('/')
  await expect(article(page, 'An unsent post')).toContainText('Waiting')
  await tab(page, 'My Cats').click()
  await button(page, /^Clover/)
    .last()
    .click()
  await option(page, 'Weight').click()
  await expect(text(page, '4.25 kg').first()).toBeVisible()

  await goOnline()
  await expect.poll(async () => (await storedData(page)).values).not.toContain('/outbox/')
  const api = connect(server.url, bearer(phone.values['keychain/token']))
  const { items: posts } = await api.listFeed({})
  expect(posts).toHaveLength(5)
  expect(posts[0]).toMatchObject({ text: 'An unsent post', photos: [{ width: 60 }] })
  expect(posts[4]).toMatchObject({ author: { displayName: 'Tom' }, commentCount: 2, likeCount: 0 })
  expect(await statusOf(posts[4].photos[0].url)).toBe(200)
  expect((await api.listConversations({})).items).toMatchObject([
    { lastMessage: { seq: 3, text: 'An unsent message' } },
  ])
  expect((await api.listMyListings({})).items).toHaveLength(3)
  expect((await api.listCatChanges({})).records).toHaveLength(5)
})
