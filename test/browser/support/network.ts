import type { Page, WebSocketRoute } from '@playwright/test'
import type { Sandbox } from '@whiskerhood/dev-server/sandbox'

const openSockets = new WeakMap<Page, WebSocketRoute[]>()
const offlinePages = new WeakSet<Page>()

/** Passes a page's sockets through the test, which is the only way to cut one that is open. */
export const relaySockets = (page: Page) =>
  page.routeWebSocket(/socket\.io/, async socket => {
    if (offlinePages.has(page)) return socket.close()
    openSockets.set(page, [socket, socket.connectToServer()])
  })

/** Cuts a phone off from the server, while the app itself can still restart. Returns the undoing. */
export async function goOffline(page: Page, { url }: Sandbox) {
  await page.route(`${url}/**`, route => route.abort('internetdisconnected'))
  offlinePages.add(page)
  for (const end of openSockets.get(page) ?? []) await end.close()
  return () => {
    offlinePages.delete(page)
    return page.unroute(`${url}/**`)
  }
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
