import { breedNames } from './breeds'
import { wholeMonthsBetween, type Day } from './days'
import type { Translated } from './languages'
import { foldText } from './text'

export const sexes = ['f', 'm', 'unknown'] as const

export type Sex = (typeof sexes)[number]

export const sexNames: Record<Sex, Translated> = {
  f: { en: 'Female', es: 'Hembra' },
  m: { en: 'Male', es: 'Macho' },
  unknown: { en: 'Not known', es: 'No se sabe' },
}

export interface Age {
  months: number
  isEstimate?: boolean
}

interface AgeFacts {
  birthDate: Day | null
  ageEstimate: { months: number; on: Day } | null
}

/** A cat's age on a day. An estimate grows from the day on which it was made. */
export function ageOn(day: Day, { birthDate, ageEstimate }: AgeFacts): Age | null {
  const monthsSince = (start: Day) => Math.max(0, wholeMonthsBetween(start, day))
  if (birthDate) return { months: monthsSince(birthDate), isEstimate: false }
  if (!ageEstimate) return null
  return { months: ageEstimate.months + monthsSince(ageEstimate.on), isEstimate: true }
}

const ageWords = {
  en: { year: 'year', years: 'years', month: 'month', months: 'months', newborn: 'Under 1 month' },
  es: { year: 'año', years: 'años', month: 'mes', months: 'meses', newborn: 'Menos de 1 mes' },
}

/** "2 years 4 months", or "approx. 5 months". */
export function describeAge({ months, isEstimate }: Age): Translated {
  const counted = (count: number, one: string, many: string) =>
    count > 0 && `${count} ${count === 1 ? one : many}`
  const inWords = (words: typeof ageWords.en, approximately: string) =>
    months === 0
      ? words.newborn
      : [
          isEstimate && approximately,
          counted(Math.floor(months / 12), words.year, words.years),
          counted(months % 12, words.month, words.months),
        ]
          .filter(Boolean)
          .join(' ')
  return { en: inWords(ageWords.en, 'approx.'), es: inWords(ageWords.es, 'aprox.') }
}

const knownBreeds = new Map(
  Object.values(breedNames).flatMap(names =>
    Object.values(names).map(name => [foldText(name), names] as const)
  )
)

/** A breed is free text. One that Whiskerhood knows is translated, however it was typed. */
export const describeBreed = (text: string): Translated =>
  knownBreeds.get(foldText(text)) ?? { en: text, es: text }
