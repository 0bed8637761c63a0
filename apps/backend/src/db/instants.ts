import { raw, type Sql } from 'sql-template-tag'

/** An instant for a JSON value, where PostgreSQL would write `+00:00` for the contract's `Z`. */
export const jsonInstant = (column: string): Sql =>
  raw(`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`)
