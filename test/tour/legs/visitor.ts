import type { Page } from '@playwright/test'
import type { Leg } from '../stop'

async function submit(page: Page, values: Record<string, string> = {}) {
  for (const [name, value] of Object.entries(values)) {
    await page.locator(`[name=${name}]`).fill(value)
  }
  await Promise.all([page.waitForEvent('load'), page.locator('form button').first().click()])
}

/** Has no app, and comes from a poster, a shared link or a mail. */
export const visitor: Leg = {
  isOnWeb: true,
  stops: [
    { name: 'web-listing.missing', at: ({ missing }) => `/listings/${missing}` },
    { name: 'web-listing.adoption', at: ({ adoption }) => `/listings/${adoption}` },
    { name: 'web-listing.adopted', at: ({ adopted }) => `/listings/${adopted}` },
    { name: 'web-poster', at: ({ missing }) => `/listings/${missing}/poster` },
    { name: 'web-sighting-form', at: ({ missing }) => `/listings/${missing}/sighting` },
    {
      name: 'web-sighting-code',
      at: ({ missing }) => `/listings/${missing}/sighting`,
      go: ({ page }) => submit(page, { place: 'By the bakery', email: 'sam@example.com' }),
    },
    { name: 'web-sighting-sent', at: ({ missing }) => `/listings/${missing}/sighting/sent` },
    { name: 'web-open-app', at: '/open/messages' },
    { name: 'web-unsubscribe', at: ({ unsubscribe }) => unsubscribe },
    { name: 'web-notice', at: ({ unsubscribe }) => unsubscribe, go: ({ page }) => submit(page) },
    { name: 'web-delete-account', at: '/delete-account' },
    {
      name: 'web-delete-account-code',
      at: '/delete-account',
      go: ({ page }) => submit(page, { email: 'sam@example.com' }),
    },
    { name: 'web-rules', at: '/rules' },
    { name: 'web-privacy', at: '/privacy' },
  ],
}
