import type { Page } from '@playwright/test'
import { button } from './screen'

/** The box of a date or time field. Its name is its label and then its value. */
export const pickerBox = (page: Page, label: string) =>
  page.getByRole('button', { name: `${label}: ` })

/** Sets a date field to `YYYY-MM-DD`, or a time field to `HH:mm`. */
export async function pick(page: Page, label: string, value: string) {
  await pickerBox(page, label).click()
  await page.getByLabel(/^System (date|time) picker$/).fill(value)
  await button(page, /^(Done|Listo)$/).click()
}
