import { expect, type Page } from '@playwright/test'
import { button, catPhotos, field, option, pickFromGallery } from './screen'

/** From the tab's prompt for a place, to the listings around the phone. */
export async function lookNearby(page: Page, segment: 'Adoption' | 'Missing' = 'Adoption') {
  await button(page, 'Use my location').click()
  await option(page, segment).click()
}

export const openListing = (page: Page, name: string) =>
  button(page, new RegExp(`^${name}`)).click()

/** Fills in the least that a listing needs. */
export async function fillListing(page: Page, description: string) {
  await pickFromGallery(page, await catPhotos(1))
  await button(page, 'Remove photo 1').waitFor()
  await field(page, 'Description').fill(description)
  await button(page, 'Use my location').click()
  await expect(field(page, 'Area')).toHaveValue('Bristol')
}
