import { expect, type Locator, type Page } from '@playwright/test'
import { drawCat } from '@whiskerhood/dev-server/drawings/draw-cat'
import type { Sandbox } from '@whiskerhood/dev-server/sandbox'

type Scope = Page | Locator
type Name = string | RegExp

const byRole = (role: Parameters<Page['getByRole']>[0]) => (scope: Scope, name: Name) =>
  scope.getByRole(role, { name, exact: true })

export const button = byRole('button')
export const field = byRole('textbox')
export const heading = byRole('heading')
export const option = byRole('radio')
export const tab = byRole('tab')

/** Text on the screen in front. Screens and tabs behind it stay in the page, hidden. */
export const text = (scope: Scope, words: Name) =>
  scope
    .getByText(words)
    .filter({ visible: true })
    .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]')

/** A post, a comment or any other card that holds these words. */
export const article = (page: Page, words: Name) =>
  page.getByRole('article').filter({ hasText: words })

export const answerDialog = (page: Page, label: string) =>
  button(page.getByRole('dialog'), label).click()

/** From the first step of Sign-in, as far as the code. */
export async function enterMailedCode(page: Page, { inbox }: Sandbox, email: string) {
  await field(page, 'E-mail').fill(email)
  await button(page, 'Send me a code').click()
  await expect(heading(page, 'Check your e-mail')).toBeVisible()
  await field(page, 'Code').fill(inbox.newestCode(email))
}

export const catPhotos = (count: number) =>
  Promise.all(
    Array.from({ length: count }, async (_, scene) => ({
      name: `cat-${scene}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await drawCat({ scene }),
    }))
  )

export async function pickFromGallery(page: Page, files: Parameters<Locator['setInputFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Gallery').click()
  await (await chooser).setFiles(files)
}

/** Everything that the app keeps on this phone. */
export const storedData = (page: Page) =>
  page.evaluate(async () => ({
    values: JSON.stringify({ ...localStorage }),
    photoFiles: (await (await caches.open('photos')).keys()).length,
  }))
