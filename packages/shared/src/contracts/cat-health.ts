import { z } from 'zod'
import { levels } from '../rules/daily-logs'
import type { Day } from '../rules/days'
import { MAX_GRAMS, MIN_GRAMS, readKilograms } from '../rules/weights'
import { editIdField } from './cat-fields'
import { dayField, pastDayField } from './day-fields'
import type { EndpointGroup } from './endpoint'
import { idField, instantField, lineField, optionalText, textField } from './fields'
import { explain } from './validation'

export const MAX_VACCINE_LENGTH = 60
export const MAX_HEALTH_NOTE_LENGTH = 1000

/** Notes from several phones for one day are joined, so a stored note can be longer. */
export const MAX_MERGED_NOTE_LENGTH = 5 * MAX_HEALTH_NOTE_LENGTH

export const vaccineField = lineField({ min: 1, max: MAX_VACCINE_LENGTH })

export const healthNoteField = optionalText(textField({ max: MAX_HEALTH_NOTE_LENGTH }))

/** A joined note can be rewritten, or moved to another day, without being cut. */
export const mergedNoteField = optionalText(textField({ max: MAX_MERGED_NOTE_LENGTH }))

export const levelField = z.enum(levels)

const gramsField = z
  .int()
  .refine(
    grams => grams >= MIN_GRAMS && grams <= MAX_GRAMS,
    explain({ en: 'Enter a weight from 0.1 to 15 kg.', es: 'Escribe un peso de 0,1 a 15 kg.' })
  )

/** Kilograms as they are typed. They become grams. */
export const kilogramsField = z
  .string()
  .transform(readKilograms)
  .refine(
    grams => grams !== undefined,
    explain({
      en: 'Enter kilograms as a number, like 4.25.',
      es: 'Escribe los kilos con un número, como 4,25.',
    })
  )
  .pipe(gramsField)

export const dueAfterGiven = z.refine<{ givenOn?: Day; nextDueOn?: Day | null }>(
  ({ givenOn, nextDueOn }) => !givenOn || !nextDueOn || nextDueOn > givenOn,
  explain(
    { en: 'Choose a day after the dose was given.', es: 'Elige un día posterior al de la dosis.' },
    ['nextDueOn']
  )
)

const entry = z.object({ id: idField, catId: idField })
const entryEdit = entry.extend({ editId: editIdField })
const storedEntry = entry.extend({ createdAt: instantField })

export const vaccinationSchema = storedEntry
  .extend({
    kind: z.literal('vaccination'),
    vaccine: z.string(),
    givenOn: dayField,
    nextDueOn: dayField.nullable(),
    notes: z.string().nullable(),
  })
  .meta({ id: 'Vaccination' })

export type Vaccination = z.infer<typeof vaccinationSchema>

export const weightSchema = storedEntry
  .extend({ kind: z.literal('weight'), measuredOn: dayField, grams: z.int() })
  .meta({ id: 'Weight' })

export type Weight = z.infer<typeof weightSchema>

export const dailyLogSchema = storedEntry
  .extend({
    kind: z.literal('dailyLog'),
    day: dayField,
    appetite: levelField,
    mood: levelField,
    note: z.string().nullable(),
  })
  .meta({ id: 'DailyLog' })

export type DailyLog = z.infer<typeof dailyLogSchema>

const vaccinationFields = z.object({
  vaccine: vaccineField,
  givenOn: pastDayField,
  nextDueOn: dayField.nullish(),
  notes: healthNoteField,
})

const weightFields = z.object({ measuredOn: pastDayField, grams: gramsField })

const dailyLogFields = z.object({ appetite: levelField, mood: levelField, note: mergedNoteField })

export const catHealthEndpoints = {
  createVaccination: {
    summary: 'Record a vaccination of your cat',
    method: 'POST',
    path: '/cats/:catId/vaccinations',
    access: 'member',
    input: entry.extend(vaccinationFields.shape).check(dueAfterGiven),
    output: vaccinationSchema,
  },
  editVaccination: {
    summary: 'Change the given fields of a vaccination',
    method: 'PATCH',
    path: '/cats/:catId/vaccinations/:id',
    access: 'member',
    input: entryEdit.extend(vaccinationFields.partial().shape).check(dueAfterGiven),
    output: vaccinationSchema,
  },
  deleteVaccination: {
    summary: 'Delete a vaccination',
    method: 'DELETE',
    path: '/cats/:catId/vaccinations/:id',
    access: 'member',
    input: entry,
  },
  createWeight: {
    summary: 'Record a weight of your cat',
    method: 'POST',
    path: '/cats/:catId/weights',
    access: 'member',
    input: entry.extend(weightFields.shape),
    output: weightSchema,
  },
  editWeight: {
    summary: 'Change the given fields of a weight',
    method: 'PATCH',
    path: '/cats/:catId/weights/:id',
    access: 'member',
    input: entryEdit.extend(weightFields.partial().shape),
    output: weightSchema,
  },
  deleteWeight: {
    summary: 'Delete a weight',
    method: 'DELETE',
    path: '/cats/:catId/weights/:id',
    access: 'member',
    input: entry,
  },
  createDailyLog: {
    summary: 'Log a day of your cat. It joins any log of that day, which then answers to both ids',
    method: 'POST',
    path: '/cats/:catId/logs',
    access: 'member',
    input: entry.extend({ day: pastDayField, ...dailyLogFields.shape }),
    output: dailyLogSchema,
  },
  editDailyLog: {
    summary: 'Change the given fields of a daily log',
    method: 'PATCH',
    path: '/cats/:catId/logs/:id',
    access: 'member',
    input: entryEdit.extend({
      ...dailyLogFields.partial().shape,
      seenNote: mergedNoteField.meta({
        description: 'The note that you rewrote. Lines added to it since then are kept.',
      }),
    }),
    output: dailyLogSchema,
  },
  deleteDailyLog: {
    summary: 'Delete a daily log',
    method: 'DELETE',
    path: '/cats/:catId/logs/:id',
    access: 'member',
    input: entry,
  },
} satisfies EndpointGroup
