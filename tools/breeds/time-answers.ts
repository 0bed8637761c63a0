import { chromium, type Page } from '@playwright/test'
import { startSandbox } from '@whiskerhood/dev-server/sandbox'
import { chromiumOptions } from '../../test/browser/support/chromium'
import { servePreview } from '../../test/browser/support/preview-site'
import { storedSession } from '../../test/browser/support/stored-session'

const ROUNDS = 9

async function timeAnswer(page: Page, photo: string) {
  const choosing = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Gallery' }).click()
  const chooser = await choosing
  const start = performance.now()
  await chooser.setFiles(photo)
  // This looks at every frame, where a locator would look less and less often.
  await page.waitForFunction('document.querySelector("[role=listitem]") !== null')
  const milliseconds = Math.round(performance.now() - start)
  await page.getByRole('button', { name: 'New photo' }).click()
  return milliseconds
}

const photos = process.argv.slice(2)
if (photos.length === 0) {
  console.error('Usage: npm run bench:breeds -- CAT_PHOTO…')
  process.exit(1)
}

const site = await servePreview()
const server = await startSandbox({ previewOrigin: site.origin })
const browser = await chromium.launch(chromiumOptions)
try {
  const localStorage = storedSession(await server.member('Maya'))
  const page = await browser.newPage({
    viewport: { width: 390, height: 800 },
    locale: 'en-GB',
    storageState: { cookies: [], origins: [{ origin: site.origin, localStorage }] },
  })
  await page.addInitScript(`globalThis.whiskerhoodServerUrl = '${server.url}'`)
  await page.goto(`${site.origin}/breed-detector`)

  for (const photo of photos) {
    const times = []
    for (let round = 0; round < ROUNDS; round++) times.push(await timeAnswer(page, photo))
    const median = times.toSorted((a, b) => a - b)[Math.floor(ROUNDS / 2)]
    console.log({ photo, firstMs: times[0], medianMs: median })
  }
} finally {
  await browser.close()
  await server.stop()
  site.stop()
}
