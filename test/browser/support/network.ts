import type { Page } from '@playwright/test'
import type { Sandbox } from '@whiskerhood/dev-server/sandbox'

/** Cuts a phone off from the server, while the app itself can still restart. Returns the undoing. */
export async function goOffline(page: Page, { url }: Sandbox) {
  await page.route(`${url}/**`, route => route.abort('internetdisconnected'))
  return () => page.unroute(`${url}/**`)
}

/** Lets the server handle the next matching write, and loses its reply. */
export async function loseNextReply(page: Page, path: string) {
  let isLost = false
  await page.route(`**/api/v1${path}`, async route => {
    if (isLost || route.request().method() === 'GET') return route.fallback()
    isLost = true
    await route.fetch()
    await route.abort('connectionreset')
  })
}
