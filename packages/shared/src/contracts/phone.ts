import { z } from 'zod'
import { cleanPhone, isPhoneNumber } from '../rules/phone'
import { optionalText } from './fields'
import { explain } from './validation'

export const phoneExplanation = {
  en: 'Enter a phone number of 7 to 15 digits. It may start with +.',
  es: 'Escribe un teléfono de 7 a 15 dígitos. Puede empezar por +.',
}

/** A phone number that may be left out or blank. */
export const phoneField = optionalText(
  z
    .string()
    .overwrite(cleanPhone)
    .refine(text => text === '' || isPhoneNumber(text), explain(phoneExplanation))
    .meta({ description: '7 to 15 digits, with an optional leading +.' })
)
