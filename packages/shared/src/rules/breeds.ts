import type { Translated } from './languages'

/**
 * The breeds that the detector knows, in the order of its model's output. Most cats have no
 * pedigree, so `domestic` is one of them.
 */
export const breeds = [
  'abyssinian',
  'bengal',
  'birman',
  'bombay',
  'british_shorthair',
  'domestic',
  'egyptian_mau',
  'maine_coon',
  'persian',
  'ragdoll',
  'russian_blue',
  'siamese',
  'sphynx',
] as const

export type Breed = (typeof breeds)[number]

export const breedNames: Record<Breed, Translated> = {
  abyssinian: { en: 'Abyssinian', es: 'Abisinio' },
  bengal: { en: 'Bengal', es: 'Bengalí' },
  birman: { en: 'Birman', es: 'Sagrado de Birmania' },
  bombay: { en: 'Bombay', es: 'Bombay' },
  british_shorthair: { en: 'British Shorthair', es: 'Británico de pelo corto' },
  domestic: { en: 'Domestic (mixed breed)', es: 'Doméstico (mestizo)' },
  egyptian_mau: { en: 'Egyptian Mau', es: 'Mau egipcio' },
  maine_coon: { en: 'Maine Coon', es: 'Maine Coon' },
  persian: { en: 'Persian', es: 'Persa' },
  ragdoll: { en: 'Ragdoll', es: 'Ragdoll' },
  russian_blue: { en: 'Russian Blue', es: 'Azul ruso' },
  siamese: { en: 'Siamese', es: 'Siamés' },
  sphynx: { en: 'Sphynx', es: 'Esfinge' },
}
