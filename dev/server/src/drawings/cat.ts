import type { Coat } from './coats'
import { line, marked, oval, paired, placed, shape } from './shapes'

const INK = '#1F2933'
const PINK = '#F5A3A0'

const patches = ({ marking }: Coat, x: number, y: number, size: number) =>
  marking === 'patches'
    ? oval(-x, y, size, size, '#EE9B4D') + oval(x + 15, y - 25, size * 0.9, size * 0.8, '#3D3A3F')
    : ''

const stripes = ({ marking, shade }: Coat, path: string, width: number) =>
  marking === 'stripes' ? line(path, shade, width) : ''

/** Centred on the origin, about 300 wide. */
function head(coat: Coat, isAsleep = false): string {
  const { fur, shade, eyes, bib, marking } = coat
  const eye = isAsleep
    ? line('M36 0q24 22 48 0', INK, 7)
    : oval(58, -4, 27, 29, eyes) + oval(58, -4, 14, 23, INK) + oval(50, -15, 6, 6, '#FFF')
  return [
    paired(
      shape('M30-105Q80-170 122-180Q146-120 132-50Z', marking === 'points' ? shade : fur),
      shape('M66-104Q90-140 112-148Q124-114 118-80Z', PINK)
    ),
    marked(
      'head',
      'M0-122C90-122 150-62 150 15S85 122 0 122-150 92-150 15-90-122 0-122Z',
      fur,
      patches(coat, 105, -55, 90),
      paired(stripes(coat, 'M0-125v58M36-122l-5 44M152 2l-42 8M150 40l-34-2', 13)),
      marking === 'points' ? oval(0, 30, 98, 78, '#8A6E5B') : '',
      bib ? shape('M0-12C18 30 78 36 78 84S30 130 0 130-78 130-78 84-18 30 0-12Z', bib) : ''
    ),
    paired(
      eye,
      line('M0 48v10q14 18 32 4', INK, 5),
      line('M78 48l105-12M80 64l100 16', '#FFFFFFCC', 3.5)
    ),
    shape('M-15 32h30q4 2 1 6l-13 13q-3 2-6 0l-13-13q-3-4 1-6Z', PINK),
  ].join('')
}

const paw = ({ bib, fur, shade, marking }: Coat, x: number, y: number) =>
  oval(x, y, 46, 27, bib ?? (marking === 'points' ? shade : fur)) +
  line(`M${x - 13} ${y + 8}v15M${x + 13} ${y + 8}v15`, '#00000026', 4)

const lyingBody = (coat: Coat) =>
  marked(
    'body',
    'M-200 0C-290 0-280-230-90-250 120-280 290-220 290-90 290-20 250 0 200 0Z',
    coat.fur,
    placed('translate(130)', patches(coat, 80, -190, 95)),
    stripes(coat, 'M40-270q20 50 0 100M115-260q22 50 2 104M190-235q20 45 0 90', 22)
  ) + line('M255-55Q240 8 50-8', coat.shade, 50)

/** Each stands on y = 0, centred on x = 0. */
export const poses = {
  sitting: (coat: Coat) =>
    line('M130-35C290-20 310-150 255-255', coat.shade, 50) +
    marked(
      'body',
      'M-90-370C-140-280-195-150-175-60-165-10-120 0 0 0S165-10 175-60C195-150 140-280 90-370Z',
      coat.fur,
      patches(coat, 150, -120, 95),
      paired(stripes(coat, 'M160-240l-52 18M190-170l-66 16M195-100l-62 8', 20)),
      coat.bib ? oval(0, -265, 70, 125, coat.bib) : ''
    ) +
    paired(line('M0-130V-20M92-150V-25', '#0000001F', 6), paw(coat, 50, -20)) +
    placed('translate(0 -420) rotate(-5)', head(coat)),

  loaf: (coat: Coat) =>
    lyingBody(coat) +
    paw(coat, -200, -18) +
    paw(coat, -100, -18) +
    placed('translate(-150 -235)', head(coat)),

  asleep: (coat: Coat) =>
    lyingBody(coat) +
    placed('translate(-150 -125) rotate(-14)', head(coat, true)) +
    paw(coat, -50, -12),

  boxed: (coat: Coat) =>
    line('M150-200C260-250 270-340 235-400', coat.shade, 46) +
    oval(0, -220, 150, 110, coat.fur) +
    placed('translate(0 -365) rotate(6)', head(coat)) +
    shape('M-230-235H230V-14q0 14-14 14H-216q-14 0-14-14Z', '#D9A866') +
    paired(shape('M0-235H230l55 85H40Z', '#EFC583'), paw(coat, 85, -235)),

  portrait: (coat: Coat) =>
    oval(0, 130, 290, 330, coat.fur) +
    oval(0, 90, 140, 230, coat.bib ?? coat.fur) +
    oval(0, -110, 215, 100, '#00000014') +
    placed('translate(0 -250) rotate(7) scale(1.8)', head(coat)),
}
