import { fileURLToPath } from 'node:url'
import { mark } from '@whiskerhood/mobile/src/theme/mark'
import { artwork, palettes } from '@whiskerhood/mobile/src/theme/tokens'
import sharp from 'sharp'

const coloured = `<path d="${mark.head}" fill="${artwork.fur}"/><path d="${mark.face}" fill="${artwork.features}"/>`
const silhouette = `<path d="${mark.head}${mark.face}" fill="white" fill-rule="evenodd"/>`

/** The mark on a square of 1024 pixels, of which it takes the given share. */
function render(paths: string, share: number) {
  const side = 100 / share
  const margin = (100 - side) / 2
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${margin} ${margin} ${side} ${side}">${paths}</svg>`
    )
  )
}

// Android may mask away all but a central circle of an adaptive icon.
const images = {
  icon: render(coloured, 0.68).flatten({ background: palettes.light.page }),
  'adaptive-icon': render(coloured, 0.48),
  'monochrome-icon': render(silhouette, 0.48),
  splash: render(coloured, 0.8),
}

for (const [name, image] of Object.entries(images)) {
  const file = new URL(`../../apps/mobile/assets/${name}.png`, import.meta.url)
  await image.toFile(fileURLToPath(file))
}
