import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { uploadPhoto } from '@whiskerhood/dev-server/actors'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'
import { outcomeOf, plainImage } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()
const maya = await server.member()

const download = async (url: string) => sharp(await (await fetch(url)).arrayBuffer())
const served = async (file: Buffer) => download((await uploadPhoto(maya, file)).url)

async function expectNoMetadata(file: Buffer) {
  expect((await sharp(file).metadata()).exif).toBeDefined()
  const { url, thumbUrl } = await uploadPhoto(maya, file)
  for (const copy of [url, thumbUrl]) {
    const { exif, xmp, iptc, icc } = await (await download(copy)).metadata()
    expect([exif, xmp, iptc, icc].filter(Boolean)).toEqual([])
  }
}

it.each(['jpeg', 'png', 'webp', 'avif', 'gif'] as const)('serves a %s as a JPEG', async format => {
  const photo = await served(await plainImage().toFormat(format).toBuffer())
  expect(await photo.metadata()).toMatchObject({ format: 'jpeg', width: 60, height: 40 })
})

it.each(['b-w', 'grey16', 'rgb16'])('takes a PNG whose colour space is %s', async space => {
  const photo = await served(await plainImage().toColourspace(space).png().toBuffer())
  expect(await photo.metadata()).toMatchObject({ space: 'srgb', width: 60 })
})

it('turns a large photo upright and keeps two smaller sizes', async () => {
  const sideways = await plainImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer()
  const photo = await uploadPhoto(maya, sideways)
  expect(photo).toMatchObject({ width: 1536, height: 2048 })
  expect(await (await download(photo.thumbUrl)).metadata()).toMatchObject({ height: 800 })
})

it('drops the location', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 0/1' } }
  await expectNoMetadata(await plainImage().withExif(exif).jpeg().toBuffer())
})

it.each([
  ['a text file', async () => Buffer.from('meow'), '415 photo_unreadable'],
  ['an empty file', async () => Buffer.alloc(0), '415 photo_unreadable'],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    '415 photo_unreadable',
  ],
  [
    'half a JPEG',
    async () => (await plainImage(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    '415 photo_unreadable',
  ],
  ['21 MB', async () => Buffer.alloc(21 * 1024 * 1024), '413 photo_too_large'],
  ['65 megapixels', () => plainImage(8100, 8100).jpeg().toBuffer(), '413 photo_too_many_pixels'],
])('refuses %s and stores nothing', async (_, makeFile, outcome) => {
  const before = await server.query('SELECT count(*) FROM photos')
  expect(await outcomeOf(uploadPhoto(maya, await makeFile()))).toBe(outcome)
  expect(await server.query('SELECT count(*) FROM photos')).toEqual(before)
})

describe.skipIf(!process.env.TEST_DATA_DIR)('files from cameras and editors', () => {
  const sample = (name: string) => readFile(join(process.env.TEST_DATA_DIR, 'photos', name))

  it('drops the location of an iPhone photo', async () => {
    await expectNoMetadata(await sample('gps-iphone6.jpg'))
  })

  it.each([2, 3, 4, 5, 6, 7, 8])('shows orientation %i as it shows the upright one', async turn => {
    const sketchOf = async (name: string) =>
      (await served(await sample(name))).resize({ width: 30 }).greyscale().raw().toBuffer()
    const upright = await sketchOf('orientation-1.jpg')
    const turned = await sketchOf(`orientation-${turn}.jpg`)
    expect(turned).toHaveLength(30 * 20)
    const difference = turned.reduce((sum, grey, at) => sum + Math.abs(grey - upright[at]), 0)
    expect(difference / turned.length).toBeLessThan(3)
  })

  it('applies a colour profile', async () => {
    const ring = await served(await sample('icc-colorspin.jpg'))
    const top = { left: 400, top: 60, width: 1, height: 1 }
    const [red, , blue] = await ring.extract(top).raw().toBuffer()
    expect(red - blue).toBeGreaterThan(100)
  })

  it('keeps the red letters of a CMYK file red', async () => {
    const { dominant, channels } = await (await served(await sample('cmyk.jpg'))).stats()
    const [red, green, blue] = channels
    expect(dominant.r).toBeLessThan(50)
    expect(red.max - Math.max(green.max, blue.max)).toBeGreaterThan(30)
  })

  it('puts transparent ink on white', async () => {
    const { dominant, channels } = await (await served(await sample('alpha-black-ink.png'))).stats()
    expect(dominant.r).toBeGreaterThan(240)
    expect(channels[0].min).toBeLessThan(30)
  })

  it.each(['progressive-cat.jpg', 'flower.webp', 'fox.avif', 'animated.gif'])(
    'takes %s',
    async name => expect(await outcomeOf(uploadPhoto(maya, await sample(name)))).toBe('ok')
  )

  it.each(['iphone-p3-gps.heic', 'iphone-rotated.heic'])('names the format of %s', async name => {
    await expect(uploadPhoto(maya, await sample(name))).rejects.toMatchObject({
      status: 415,
      message: expect.stringContaining('HEIC'),
    })
  })
})
