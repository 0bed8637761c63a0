import { execFile } from 'node:child_process'
import { mkdir, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { promisify } from 'node:util'
import { drawCat } from '@whiskerhood/dev-server/drawings/draw-cat'
import sharp, { type Sharp } from 'sharp'
import { expect, it, onTestFinished } from 'vitest'

async function evaluate(photos: Record<string, Sharp>) {
  const folder = await mkdtemp(join(tmpdir(), 'whiskerhood-breeds-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  for (const [name, photo] of Object.entries(photos)) {
    await mkdir(dirname(join(folder, name)))
    await photo.toFile(join(folder, name))
  }
  const { stdout } = await promisify(execFile)('npm', ['run', 'eval:breeds', '--', folder])
  return JSON.parse(stdout.trim().split('\n').at(-1))
}

it('ends with the shares that the bundled model gets right, whatever the sizes', async () => {
  const blackCat = await drawCat({ coat: 'black' })
  const wall = sharp({ create: { width: 3, height: 1, channels: 4, background: 'tan' } })
  const figures = await evaluate({
    'bombay/large.jpg': sharp(blackCat).resize(2400),
    'persian/mislabelled.webp': sharp(blackCat),
    'domestic/taken-for-a-bombay.JPG': sharp(blackCat),
    'not_a_cat/tiny.png': wall,
  })
  expect(figures).toEqual({ breedTop1: 0.5, breedTop3: 0.5, domesticRecall: 0, notACatRefused: 1 })
})

it('explains the layout when a folder has no labelled photos', async () => {
  await expect(evaluate({})).rejects.toThrow('subfolders named abyssinian, bengal')
})
