import type { Page } from '@playwright/test'

export const colorSchemes = ['light', 'dark'] as const

export type ColorScheme = (typeof colorSchemes)[number]

/** Runs in the page, so that `showIn` can reach the media query that the app listens to. */
export function shareMediaQueries() {
  const create = matchMedia.bind(window)
  const queries: Record<string, MediaQueryList> = {}
  window.matchMedia = text => (queries[text] ??= create(text))
}

/** Changes the phone's theme, and waits for the app to follow. A web page follows at once. */
export async function showIn(page: Page, colorScheme: ColorScheme) {
  const isDark = colorScheme === 'dark'
  await page.emulateMedia({ colorScheme })
  // Chromium sends no event if a render happens to read the query first.
  await page.evaluate(async matches => {
    await new Promise(drawn => requestAnimationFrame(() => setTimeout(drawn)))
    const change = new MediaQueryListEvent('change', { matches })
    matchMedia('(prefers-color-scheme: dark)').dispatchEvent(change)
  }, isDark)
  await page.waitForFunction(
    dark =>
      [...document.querySelectorAll<HTMLElement>('[style*="--page"]')].every(({ style }) => {
        const red = parseInt(style.getPropertyValue('--page'))
        return dark ? red < 128 : red >= 128
      }),
    isDark
  )
}
