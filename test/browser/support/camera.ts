import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { Page } from '@playwright/test'
import { expect, test } from './fixtures'
import { button } from './screen'

/** Tests in a browser whose camera shows this picture. */
export const testWithCamera = (jpeg: () => Promise<Buffer>) =>
  test.extend({
    async launchOptions({ launchOptions }, provide) {
      const folder = await mkdtemp(join(tmpdir(), 'whiskerhood-camera-'))
      const film = join(folder, 'still.mjpeg')
      await writeFile(film, await jpeg())
      await provide({
        ...launchOptions,
        args: [
          ...(launchOptions.args ?? []),
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${film}`,
        ],
      })
      await rm(folder, { recursive: true })
    },
  })

export async function takePhoto(page: Page, label = 'Take photo') {
  // In a browser the camera reports ready before its first frame.
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4)
  await button(page, label).click()
}
