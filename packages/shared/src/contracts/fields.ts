import { z } from 'zod'
import { languages } from '../rules/languages'
import { cleanText, countCharacters, fitsLength } from '../rules/text'
import { explain, requiredExplanation } from './validation'

export const idField = z.guid().toLowerCase()

/** PostgreSQL reads neither a year zero nor a very long fraction of a second. */
export const instantField = z.iso
  .datetime()
  .regex(/^[1-9]/)
  .max(30)

export const languageField = z.enum(languages)

interface Length {
  min?: number
  max: number
}

function limitLength(field: z.ZodString, { min = 0, max }: Length) {
  const tooShort =
    min > 1
      ? { en: `Use at least ${min} characters.`, es: `Usa al menos ${min} caracteres.` }
      : requiredExplanation
  const tooLong = {
    en: `Use at most ${max} characters.`,
    es: `Usa como máximo ${max} caracteres.`,
  }
  return field
    .refine(text => countCharacters(text) >= min, explain(tooShort))
    .refine(text => fitsLength(text, max), explain(tooLong))
    .meta({ description: `${min} to ${max} characters, as a person counts them.` })
}

/** Member-written text, which may have several lines. */
export const textField = (length: Length) => limitLength(z.string().overwrite(cleanText), length)

/** Member-written text on one line, such as a name. */
export const lineField = (length: Length) =>
  limitLength(
    z.string().overwrite(text => cleanText(text).replace(/\s+/g, ' ')),
    length
  )

/** Lets a text field be left out (`undefined`) or emptied (`null`, also when sent as blank text). */
export const optionalText = (field: z.ZodType<string, string>) =>
  field.transform(text => text || null).nullish()

const emailFormat = z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./)

export const emailField = z
  .string()
  .overwrite(text => text.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .refine(
    text => text.length <= 254 && emailFormat.safeParse(text).success,
    explain({
      en: 'Enter an address like name@example.com.',
      es: 'Escribe una dirección como nombre@ejemplo.com.',
    })
  )
  .meta({ format: 'email' })

/** A mailed code, however it was spaced when pasted. */
export const codeField = z
  .string()
  .overwrite(text => text.replace(/[\s\p{Cf}-]/gu, ''))
  .refine(
    text => /^\d{6}$/.test(text),
    explain({
      en: 'Enter the six digits from the e-mail.',
      es: 'Escribe los seis dígitos del correo.',
    })
  )
