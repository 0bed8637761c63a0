import { z } from 'zod'
import { today, todayAnywhere, type Day } from '../rules/days'
import { explain } from './validation'

const isoDay = z.iso.date().regex(/^(19|20)/)

export const dayField = z
  .string()
  .refine(text => isoDay.safeParse(text).success, {
    ...explain({ en: 'Choose a date.', es: 'Elige una fecha.' }),
    abort: true,
  })
  .meta({ format: 'date', description: 'A calendar day from 1900 to 2099, as YYYY-MM-DD.' })

const dayUntil = (lastDay: () => Day) =>
  dayField.refine(
    day => day <= lastDay(),
    explain({ en: 'Choose today or an earlier day.', es: 'Elige hoy o un día anterior.' })
  )

/** For an endpoint: a day that has begun somewhere on Earth. */
export const pastDayField = dayUntil(todayAnywhere)

/** For a form: a day that has begun where the person is. */
export const localPastDayField = dayUntil(today)

export const clockTimeField = z
  .string()
  .refine(
    text => /^([01]\d|2[0-3]):[0-5]\d$/.test(text),
    explain({ en: 'Choose a time.', es: 'Elige una hora.' })
  )
