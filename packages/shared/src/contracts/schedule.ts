import { z } from 'zod'
import type { Translated } from '../rules/languages'
import { explain } from './validation'

const instantFormat = z.iso.datetime({ offset: true }).startsWith('2')

/** When something will happen, with any offset from UTC. */
export const scheduledField = z
  .string()
  .refine(
    text => instantFormat.safeParse(text).success,
    explain({ en: 'Choose a day and a time.', es: 'Elige un día y una hora.' })
  )
  .meta({ format: 'date-time' })
  .transform(text => new Date(text).toISOString())

/** Checks that one time of a schedule follows another. */
export const comesAfter = <Field extends string>(later: Field, earlier: Field, why: Translated) =>
  z.refine<Record<Field, string>>(
    // A malformed time compares false, and has an error of its own.
    times => !(Date.parse(times[later]) <= Date.parse(times[earlier])),
    explain(why, [later])
  )
