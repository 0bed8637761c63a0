import sql, { type Sql } from 'sql-template-tag'
import { jsonInstant } from '../../db/instants'
import { photosOf } from '../photos/columns'

const createdAt = sql`${jsonInstant('created_at')} AS "createdAt"`

/** The select list of a `Cat`, for `cats c`. */
export const catColumns = sql`'cat' AS kind, c.id, c.name, c.birth_date AS "birthDate",
  CASE WHEN c.estimated_on IS NOT NULL
    THEN json_build_object('months', c.estimated_months, 'on', c.estimated_on) END AS "ageEstimate",
  c.breed, c.sex, ${photosOf('cats', 'c.id')} -> 0 AS photo, c.is_public AS "isPublic",
  ${createdAt}`

/** Where one kind of health entry is kept, and its select list. */
export interface EntryTable {
  table: Sql
  columns: Sql
}

const entryColumns = sql`id, cat_id AS "catId", ${createdAt}`

export const vaccinations: EntryTable = {
  table: sql`vaccinations`,
  columns: sql`'vaccination' AS kind, ${entryColumns},
    vaccine, given_on AS "givenOn", next_due_on AS "nextDueOn", notes`,
}

export const weights: EntryTable = {
  table: sql`weights`,
  columns: sql`'weight' AS kind, ${entryColumns}, measured_on AS "measuredOn", grams`,
}

export const dailyLogs: EntryTable = {
  table: sql`daily_logs`,
  columns: sql`'dailyLog' AS kind, ${entryColumns}, day, appetite, mood, note`,
}

export const entryTables = [vaccinations, weights, dailyLogs]
