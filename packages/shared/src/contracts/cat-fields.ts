import { z } from 'zod'
import { describeBreed, sexes } from '../rules/cat-facts'
import { idField, lineField, optionalText } from './fields'
import { explain } from './validation'

export const MAX_CAT_NAME_LENGTH = 40
export const MAX_BREED_LENGTH = 60
const MAX_AGE_YEARS = 40

export const editIdField = idField.optional().meta({
  description: 'An id for this edit. Repeating it changes nothing, so it cannot undo a later one.',
})

export const catNameField = lineField({ min: 1, max: MAX_CAT_NAME_LENGTH })

/** A known breed is stored under its English name, so that it matches across languages. */
export const breedField = optionalText(
  lineField({ max: MAX_BREED_LENGTH }).overwrite(text => describeBreed(text).en)
)

export const sexField = z.enum(sexes)

export const ageMonthsField = z
  .int()
  .min(0)
  .refine(
    months => months <= MAX_AGE_YEARS * 12,
    explain({
      en: `Enter an age of at most ${MAX_AGE_YEARS} years.`,
      es: `Escribe una edad de ${MAX_AGE_YEARS} años como máximo.`,
    })
  )

/** An age as it is typed, in two boxes. It becomes months, or null if both are empty. */
export const typedAgeField = z
  .object({ years: z.string().trim(), months: z.string().trim() })
  .refine(
    ({ years, months }) => /^\d{0,6}$/.test(years + months),
    explain({
      en: 'Enter years and months as whole numbers.',
      es: 'Escribe los años y los meses con números enteros.',
    })
  )
  .transform(({ years, months }) => (years || months ? Number(years) * 12 + Number(months) : null))
  .pipe(ageMonthsField.nullable())

export type TypedAge = z.input<typeof typedAgeField>

export const toTypedAge = (months: number | null): TypedAge =>
  months === null
    ? { years: '', months: '' }
    : { years: String(Math.floor(months / 12)), months: String(months % 12) }
