import type { clinicInput } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { z } from 'zod'
import type { Queries } from '../../db/database'
import { isAtGivenPlace } from './similar'

export type NewClinic = z.output<typeof clinicInput>

/** Four decimals are about 10 m, so a spreadsheet's rounding does not make a new clinic. */
export const importKeyOf = ({ name, lat, lng }: NewClinic) =>
  [name.normalize().toLowerCase(), lat.toFixed(4), lng.toFixed(4)].join(' ')

/** Adds, in one statement, the clinics that are new to the directory. Answers how many. */
export function importClinics(db: Queries, clinics: NewClinic[]): Promise<number> {
  const rows = clinics.map(clinic => ({ ...clinic, import_key: importKeyOf(clinic) }))
  // Sorting ends every look for a duplicate before the table starts to grow.
  return db.run(sql`
    INSERT INTO clinics (name, address, lat, lng, phone, hours, import_key)
    SELECT name, address, lat, lng, phone, hours, import_key
    FROM json_populate_recordset(NULL::clinics, ${JSON.stringify(rows)}) given
    WHERE search_text(given.name) <> ALL (ARRAY(
      SELECT search_text(c.name) FROM clinics c WHERE ${isAtGivenPlace}))
    ORDER BY import_key ON CONFLICT (import_key) DO NOTHING`)
}
