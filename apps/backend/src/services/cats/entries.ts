import type { Input, Vaccination, Weight } from '@whiskerhood/shared'
import type { Database } from '../../db/database'
import { vaccinations, weights, type EntryTable } from './columns'
import { findEntry, insertEntry, removeEntry, updateEntry, type EntryKey } from './entry-rows'
import { isNewEdit, reviseCat, unlessAlreadyDeleted } from './revisions'

type Service<Given, Result> = (db: Database, ownerId: string, input: Given) => Promise<Result>

interface EntryServices<Given, Entry> {
  create: Service<Given, Entry>
  edit: Service<Given, Entry>
  delete: Service<EntryKey, void>
}

/** The services of a kind of entry that, unlike a daily log, never joins another. */
const servicesOf = <Given extends EntryKey & { editId?: string }, Entry>(
  table: EntryTable,
  valuesOf: (input: Given) => Record<string, unknown>
): EntryServices<Given, Entry> => ({
  create: (db, ownerId, input) =>
    reviseCat(db, ownerId, input.catId, async revising => {
      const earlier = await findEntry<Entry>(revising, table, input)
      return earlier ?? insertEntry<Entry>(revising, table, input, valuesOf(input))
    }),
  edit: (db, ownerId, input) =>
    reviseCat(db, ownerId, input.catId, async revising => {
      const entry = await findEntry<Entry>(revising, table, input)
      if (entry && !(await isNewEdit(revising.tx, input.catId, input.editId))) return entry
      return updateEntry<Entry>(revising, table, input, valuesOf(input))
    }),
  delete: (db, ownerId, key) =>
    reviseCat(db, ownerId, key.catId, revising => removeEntry(revising, table, key)).catch(
      unlessAlreadyDeleted
    ),
})

export const vaccinationServices = servicesOf<Input<'editVaccination'>, Vaccination>(
  vaccinations,
  ({ vaccine, givenOn, nextDueOn, notes }) => ({
    vaccine,
    given_on: givenOn,
    next_due_on: nextDueOn,
    notes,
  })
)

export const weightServices = servicesOf<Input<'editWeight'>, Weight>(
  weights,
  ({ measuredOn, grams }) => ({ measured_on: measuredOn, grams })
)
