import type { Page } from '@playwright/test'

export const colorSchemes = ['light', 'dark'] as const

export type ColorScheme = (typeof colorSchemes)[number]

/** Changes the phone's theme, and waits for the app to follow. A web page follows at once. */
export async function showIn(page: Page, colorScheme: ColorScheme) {
  await page.emulateMedia({ colorScheme })
  await page.waitForFunction(
    isDark =>
      [...document.querySelectorAll<HTMLElement>('[style*="--page"]')].every(
        ({ style }) => isDark === parseInt(style.getPropertyValue('--page')) < 128
      ),
    colorScheme === 'dark'
  )
}
