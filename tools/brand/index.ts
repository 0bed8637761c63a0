import { writeFile } from 'node:fs/promises'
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
  'notification-icon': render(silhouette, 0.92).resize(96),
  splash: render(coloured, 0.8),
}

for (const [name, image] of Object.entries(images)) {
  const file = new URL(`../../apps/mobile/assets/${name}.png`, import.meta.url)
  await image.toFile(fileURLToPath(file))
}

const variables = (palette: typeof palettes.light, indent: string) =>
  Object.entries(palette)
    .map(([role, color]) => `${indent}--${role}: ${color.toLowerCase()};`)
    .join('\n')

const webFiles = {
  'mark.svg': `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${coloured}</svg>\n`,
  'colors.css': `/* Written by tools/brand from the app's theme. */
:root {
${variables(palettes.light, '  ')}
}
@media screen and (prefers-color-scheme: dark) {
  :root {
${variables(palettes.dark, '    ')}
  }
}
`,
}

for (const [name, text] of Object.entries(webFiles)) {
  await writeFile(new URL(`../../apps/backend/assets/${name}`, import.meta.url), text)
}
