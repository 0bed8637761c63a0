import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { Page } from '@playwright/test'
import { drawCat } from '@whiskerhood/dev-server/drawings/draw-cat'
import sharp from 'sharp'
import { addCat } from '../../apps/backend/test/support/cats'
import { takePhoto, testWithCamera } from './support/camera'
import { expect } from './support/fixtures'
import { button, field, heading, pickFromGallery, text } from './support/screen'

const { TEST_DATA_DIR } = process.env

const drawnBombay = () => drawCat({ coat: 'black' })

/** What the camera sees: a photo that the model never learnt from, or else a drawing. */
const sitter = TEST_DATA_DIR
  ? {
      breed: 'Siamese',
      jpeg: () => readFile(join(TEST_DATA_DIR, 'breeds/val/siamese/Siamese_20.jpg')),
    }
  : { breed: 'Bombay', jpeg: drawnBombay }

const test = testWithCamera(sitter.jpeg)

const pickJpeg = (page: Page, buffer: Buffer) =>
  pickFromGallery(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer })

/** The preview fetches the model and its runtime as it starts. A phone has them from its install. */
const finishInstalling = (page: Page) =>
  page.waitForFunction(() => {
    const fetched = performance.getEntriesByType('resource')
    return fetched.filter(({ name }) => /\.tflite|\/litert\./.test(name)).length === 3
  })

test('acceptance 4: in airplane mode a captured cat gets three breeds, and one is saved', async ({
  server,
  openApp,
}) => {
  const maya = await server.member('Maya')
  await addCat(maya, { name: 'Pepper' })
  const page = await openApp({ as: maya, at: '/cats', permissions: ['camera'] })
  await expect(text(page, 'Pepper')).toBeVisible()
  await finishInstalling(page)
  await page.context().setOffline(true)

  await button(page, 'Try the breed detector').click()
  await takePhoto(page)
  await expect(page.getByRole('listitem')).toHaveText([
    new RegExp(`^${sitter.breed}[4-9]\\d%$`),
    /\d%$/,
    /\d%$/,
  ])
  await expect(text(page, /This is a likeness/)).toBeVisible()

  await button(page, 'Save to cat').click()
  await button(page, /Pepper/).click()
  await expect(text(page, `Pepper's breed is now ${sitter.breed}`)).toBeVisible()
  await page.context().setOffline(false)
  await expect
    .poll(async () => (await maya.api.listMemberCats({ id: maya.id })).items[0].breed)
    .toBe(sitter.breed)
})

test("the detector fills the Cat Editor's breed and keeps what was typed", async ({
  server,
  openApp,
}) => {
  const maya = await server.member('Maya')
  const { id } = await addCat(maya, { name: 'Pepper' })
  const page = await openApp({ as: maya, at: `/cats/edit/${id}`, permissions: ['camera'] })
  await field(page, 'Name').fill('Pepper II')
  await button(page, 'Try the breed detector').click()
  await takePhoto(page)
  await button(page, 'Use this breed').click()
  await expect(field(page, 'Breed (optional)')).toHaveValue(sitter.breed)

  await button(page, 'Save').click()
  await expect
    .poll(async () => (await maya.api.listMemberCats({ id: maya.id })).items)
    .toMatchObject([{ id, name: 'Pepper II', breed: sitter.breed }])
})

test('a denied camera is explained, and the gallery still works', async ({ server, openApp }) => {
  const maya = await server.member('Maya')
  const page = await openApp({ as: maya, at: '/breed-detector', permissions: [] })
  await expect(heading(page, 'The camera is switched off')).toBeVisible()
  await expect(button(page, 'Open settings')).toBeVisible()
  await expect(button(page, 'Take photo')).toBeHidden()

  // Stored on its side, as a phone's camera does.
  const sideways = sharp(await drawnBombay()).rotate(-90)
  await pickJpeg(page, await sideways.withMetadata({ orientation: 6 }).toBuffer())
  await expect(heading(page, 'Bombay')).toBeVisible()
})

test('a doubtful, catless or broken photo is told so, with nothing to save', async ({
  server,
  openApp,
}) => {
  const wall = sharp({ create: { width: 90, height: 60, channels: 3, background: 'tan' } })
  const answers = {
    'This photo could not be checked': Buffer.from('not a picture'),
    'Not sure — try a clearer photo': await drawCat({ coat: 'grey' }),
    'No cat found in this photo': await wall.jpeg().toBuffer(),
  }
  const page = await openApp({ as: await server.member('Maya'), at: '/breed-detector' })
  for (const [answer, photo] of Object.entries(answers)) {
    await pickJpeg(page, photo)
    await expect(heading(page, answer)).toBeVisible()
    await expect(button(page, 'Save to cat')).toBeHidden()
    await button(page, 'New photo').click()
  }
})
