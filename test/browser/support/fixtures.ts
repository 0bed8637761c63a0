import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test'
import type { Actor } from '@whiskerhood/dev-server/actors'
import { startSandbox, type Sandbox } from '@whiskerhood/dev-server/sandbox'
import type { Point } from '@whiskerhood/shared'
import { relaySockets } from './network'
import { servePreview } from './preview-site'
import { installPushRecorder } from './push-recorder'
import { storedSession } from './stored-session'
import { shareMediaQueries } from './theme'

interface PhoneOptions extends BrowserContextOptions {
  /** Starts with this member's token already on the phone. */
  as?: Actor
  /** A deep link's path. */
  at?: string
  /** What the person answers when asked to allow notifications. */
  notifications?: 'granted' | 'denied'
  /** Where the phone is, or why it cannot tell. By default it is in Bristol. */
  location?: Point | 'denied' | 'slow'
}

interface Fixtures {
  /** A server with an empty database, for this test alone. */
  server: Sandbox
  /** Opens the app on a new phone. */
  openApp: (options?: PhoneOptions) => Promise<Page>
}

/** Chromium logs every refused or cut request, and many tests cause one on purpose. */
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection)/

export const test = base.extend<Fixtures, { previewOrigin: string }>({
  previewOrigin: [
    async ({ browserName: _browser }, provide) => {
      const site = await servePreview()
      await provide(site.origin)
      site.stop()
    },
    { scope: 'worker' },
  ],

  async server({ previewOrigin }, provide) {
    const sandbox = await startSandbox({ previewOrigin })
    await provide(sandbox)
    await sandbox.stop()
  },

  async openApp({ browser, server, previewOrigin: origin }, provide) {
    const pages: Page[] = []
    const faults: string[] = []

    await provide(
      async ({ as, at = '/', location, notifications = 'granted', ...options } = {}) => {
        const context = await browser.newContext({
          baseURL: origin,
          storageState: {
            cookies: [],
            origins: [{ origin, localStorage: as ? storedSession(as) : [] }],
          },
          ...options,
        })
        await context.addInitScript(url => (globalThis.whiskerhoodServerUrl = url), server.url)
        await context.addInitScript(installPushRecorder, notifications)
        await context.addInitScript(given => (globalThis.whiskerhoodLocation = given), location)
        await context.addInitScript(shareMediaQueries)
        const page = await context.newPage()
        pages.push(page)
        page.on('pageerror', error => faults.push(error.stack ?? error.message))
        page.on('console', message => {
          if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
            faults.push(message.text())
        })
        await relaySockets(page)
        await page.goto(at)
        return page
      }
    )

    await Promise.all(pages.map(page => page.context().close()))
    expect(faults).toEqual([])
  },
})

export { expect }
