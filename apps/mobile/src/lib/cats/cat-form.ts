import {
  ageOn,
  breedField,
  catNameField,
  describeBreed,
  localPastDayField,
  sexField,
  today,
  toTypedAge,
  typedAgeField,
  type Language,
} from '@whiskerhood/shared'
import { z } from 'zod'
import type { AnyPhoto } from '../photos/local-photos'
import type { OwnCat } from './records'

export const ageSources = ['birthDate', 'estimate'] as const

const card = z.object({
  photo: z.custom<AnyPhoto | null>(),
  name: catNameField,
  breed: breedField,
  sex: sexField,
  isPublic: z.boolean(),
})

/** Only the way of giving the age that is in view is checked and saved. */
export const catFormSchema = z.discriminatedUnion('ageSource', [
  card.extend({ ageSource: z.literal('birthDate'), birthDate: localPastDayField.nullable() }),
  card.extend({ ageSource: z.literal('estimate'), age: typedAgeField }),
])

const monthsOld = (cat: OwnCat | undefined) => (cat && ageOn(today(), cat)?.months) ?? null

export const toCatForm = (cat: OwnCat | undefined, language: Language) => ({
  photo: cat?.photo ?? null,
  name: cat?.name ?? '',
  breed: describeBreed(cat?.breed ?? '')[language],
  sex: cat?.sex ?? 'unknown',
  isPublic: cat?.isPublic ?? true,
  ageSource: cat?.ageEstimate && !cat.birthDate ? ('estimate' as const) : ('birthDate' as const),
  birthDate: cat?.birthDate ?? null,
  age: toTypedAge(monthsOld(cat)),
})

/** An estimate that was left as it stood keeps its day, or each save would lose part of a month. */
function estimateOf(months: number | null, cat: OwnCat | undefined): OwnCat['ageEstimate'] {
  if (months === null) return null
  const isUnchanged = cat && !cat.birthDate && months === monthsOld(cat)
  return isUnchanged ? cat.ageEstimate : { months, on: today() }
}

export function fromCatForm(values: z.output<typeof catFormSchema>, cat: OwnCat | undefined) {
  const { photo, name, breed = null, sex, isPublic } = values
  const age =
    values.ageSource === 'birthDate'
      ? { birthDate: values.birthDate, ageEstimate: null }
      : { birthDate: null, ageEstimate: estimateOf(values.age, cat) }
  return { photo, name, breed, sex, isPublic, ...age }
}
