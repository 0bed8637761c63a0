import sql, { join, raw, type Sql } from 'sql-template-tag'

/** A `SET` list that leaves a column alone when its value is `undefined`, in one statement text. */
export const assignGiven = (values: Record<string, unknown>): Sql =>
  join(
    Object.entries(values).map(([name, value]) => {
      const column = raw(name)
      return sql`${column} = CASE WHEN ${value === undefined} THEN ${column} ELSE ${value} END`
    })
  )
