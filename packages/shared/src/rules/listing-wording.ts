import { describeAge, describeBreed, sexNames, type Sex } from './cat-facts'
import { coatNames, type Coat } from './coats'
import type { Language, Translated } from './languages'
import {
  careFacts,
  type CareFact,
  type Companion,
  type ListingEnding,
  type ListingKind,
  type ListingStatus,
} from './listings'

export const listingKindNames: Record<ListingKind, Translated> = {
  adoption: { en: 'Cat for adoption', es: 'Gato en adopción' },
  missing: { en: 'Missing cat', es: 'Gato perdido' },
  stray: { en: 'Found cat', es: 'Gato encontrado' },
}

export const listingStatusNames: Record<ListingStatus, Translated> = {
  open: { en: 'Open', es: 'Abierto' },
  adopted: { en: 'Adopted', es: 'Adoptado' },
  found: { en: 'Found', es: 'Ya en casa' },
  closed: { en: 'Closed', es: 'Cerrado' },
}

const openNames: Record<ListingKind, Translated> = {
  adoption: { en: 'Needs a home', es: 'Busca hogar' },
  missing: { en: 'Missing', es: 'Perdido' },
  stray: { en: 'Found cat, owner wanted', es: 'Encontrado, busca a su familia' },
}

/** A stray was "found" from the start, so its ending needs other words. */
const ownerFound: Translated = { en: 'Owner found', es: 'Ya en casa' }

interface Standing {
  kind: ListingKind
  status: ListingStatus
}

/** How a listing stands, as in "Needs a home" or "Adopted". */
export function listingStatusName({ kind, status }: Standing): Translated {
  if (status === 'open') return openNames[kind]
  return kind === 'stray' && status === 'found' ? ownerFound : listingStatusNames[status]
}

/** The cat's name, or else what kind of listing it is. */
export const listingTitle = (
  { kind, name }: { kind: ListingKind; name: string | null },
  language: Language
) => name ?? listingKindNames[kind][language]

export const companionNames: Record<Companion, Translated> = {
  children: { en: 'Children', es: 'Niños' },
  cats: { en: 'Cats', es: 'Gatos' },
  dogs: { en: 'Dogs', es: 'Perros' },
}

export const listingFactNames = {
  coat: { en: 'Coat', es: 'Pelaje' },
  sex: { en: 'Sex', es: 'Sexo' },
  age: { en: 'Age', es: 'Edad' },
  neutered: { en: 'Neutered', es: 'Esterilizado' },
  vaccinated: { en: 'Vaccinated', es: 'Vacunado' },
  chipped: { en: 'Chipped', es: 'Con chip' },
  breed: { en: 'Breed', es: 'Raza' },
  goodWith: { en: 'Good with', es: 'Se lleva bien con' },
} satisfies Record<string, Translated>

export const answerName = (isSo: boolean): Translated =>
  isSo ? { en: 'Yes', es: 'Sí' } : { en: 'No', es: 'No' }

interface CatFacts extends Record<CareFact, boolean | null> {
  breed: string | null
  coat: Coat | null
  sex: Sex
  ageMonths: number | null
  goodWith: Companion[]
}

/** The facts that the author gave, in words and in the order in which they show. */
export function listingFacts(cat: CatFacts, language: Language) {
  const { breed, coat, sex, ageMonths, goodWith } = cat
  const fact = (name: keyof typeof listingFactNames, value: string | null | false) =>
    value ? [{ label: listingFactNames[name][language], value }] : []
  return [
    ...fact('coat', coat && coatNames[coat][language]),
    ...fact('sex', sex !== 'unknown' && sexNames[sex][language]),
    ...fact('age', ageMonths !== null && describeAge({ months: ageMonths })[language]),
    ...careFacts.flatMap(name => fact(name, cat[name] !== null && answerName(cat[name])[language])),
    ...fact('breed', breed && describeBreed(breed)[language]),
    ...fact('goodWith', goodWith.map(each => companionNames[each][language]).join(' · ')),
  ]
}

const headlines: Record<ListingKind | ListingEnding, Translated> = {
  adoption: { en: 'Cat for adoption near', es: 'Gato en adopción cerca de' },
  missing: { en: 'Missing cat near', es: 'Gato perdido cerca de' },
  stray: { en: 'Cat found near', es: 'Gato encontrado cerca de' },
  adopted: { en: 'Cat adopted near', es: 'Gato adoptado cerca de' },
  found: { en: 'Cat home again near', es: 'Gato de vuelta en casa cerca de' },
  closed: { en: 'Listing closed near', es: 'Anuncio cerrado cerca de' },
}

/** One line of news, as in "Missing cat near Southville: Biscuit". */
export function listingHeadline(listing: Standing & { name: string | null; areaLabel: string }) {
  const { kind, status, name, areaLabel } = listing
  const { en, es } = headlines[status === 'open' ? kind : status]
  const subject = name ? `${areaLabel}: ${name}` : areaLabel
  return { en: `${en} ${subject}`, es: `${es} ${subject}` }
}
