import type { Page } from '@playwright/test'
import jsQR from 'jsqr'
import sharp from 'sharp'

/** What a phone's camera would read from the poster. */
export async function scanPoster(poster: Page) {
  await poster.setViewportSize({ width: 800, height: 1100 })
  await poster.emulateMedia({ media: 'print' })
  const picture = sharp(await poster.screenshot()).ensureAlpha()
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true })
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data
}

export const countSheets = async (poster: Page, format: 'A4' | 'Letter') =>
  (await poster.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g).length
