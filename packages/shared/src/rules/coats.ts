import type { Translated } from './languages'

export const coats = [
  'black',
  'black_white',
  'white',
  'grey',
  'tabby',
  'ginger',
  'cream',
  'brown',
  'tortoiseshell',
  'calico',
  'colourpoint',
] as const

export type Coat = (typeof coats)[number]

export const coatNames: Record<Coat, Translated> = {
  black: { en: 'Black', es: 'Negro' },
  black_white: { en: 'Black and white', es: 'Blanco y negro' },
  white: { en: 'White', es: 'Blanco' },
  grey: { en: 'Grey', es: 'Gris' },
  tabby: { en: 'Tabby', es: 'Atigrado' },
  ginger: { en: 'Ginger', es: 'Naranja' },
  cream: { en: 'Cream', es: 'Crema' },
  brown: { en: 'Brown', es: 'Marrón' },
  tortoiseshell: { en: 'Tortoiseshell', es: 'Carey' },
  calico: { en: 'Calico', es: 'Tricolor' },
  colourpoint: { en: 'Colourpoint', es: 'Tipo siamés' },
}

/** Pairs that an owner and a stranger may choose for one and the same cat. */
const lookalikes: [Coat, Coat][] = [
  ['black', 'black_white'],
  ['black', 'brown'],
  ['black_white', 'white'],
  ['white', 'cream'],
  ['grey', 'tabby'],
  ['tabby', 'brown'],
  ['tabby', 'ginger'],
  ['tabby', 'tortoiseshell'],
  ['ginger', 'cream'],
  ['cream', 'colourpoint'],
  ['brown', 'tortoiseshell'],
  ['tortoiseshell', 'calico'],
]

/** The coat itself, and those that it is mistaken for. */
export const coatsLike = (coat: Coat): Coat[] => [
  ...new Set([coat, ...lookalikes.filter(pair => pair.includes(coat)).flat()]),
]
