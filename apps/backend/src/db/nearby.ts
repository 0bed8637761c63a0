import { idField, type Area, type Page, type PageInput, type Point } from '@whiskerhood/shared'
import sql, { raw, type Sql } from 'sql-template-tag'
import { z } from 'zod'
import type { Queries } from './database'
import { asJson, JsonPage, type JsonRow } from './json-page'
import { paging } from './paging'

/** The sub-select makes PostgreSQL work it out once a statement, not once a row. */
const spotAt = ({ lat, lng }: Point) => sql`(SELECT spot_at(${lat}, ${lng}))`

/**
 * Whether the indexed `column` is within `km` of another spot, along the ground. The box lets the
 * index stop early in an empty area, and the distance trims the box's corners.
 */
export const withinKmOf = (column: string, centre: Sql, km: Sql | number): Sql =>
  sql`(${raw(column)} <@ box_around(${centre}, ${km})
    AND ${raw(column)} <-> ${centre} <= chord(${km}))`

export const withinArea = (column: string, area: Area): Sql =>
  withinKmOf(column, spotAt(area), area.radiusKm)

interface Search {
  /** A table with `id` and `spot`. */
  table: string
  /** The name by which `columns` and `where` refer to its row. */
  alias: string
  columns: Sql
  where: Sql
  /** Sorts by another `<->` that the same index holds, in place of that from the area's centre. */
  distance?: Sql
}

interface Found extends JsonRow {
  id: string
  chord: number
}

const chordAndId = z.tuple([z.number(), idField])

/** A page of the rows in an area, nearest first. */
export async function listNearest<Row>(
  db: Queries,
  { table, alias, columns, where, distance }: Search,
  input: Area & PageInput
): Promise<Page<Row>> {
  const page = paging<Found>(
    {
      columns: ['chord', `${alias}.id`],
      direction: 'ASC',
      keySchema: chordAndId,
      keyOf: ({ chord, id }) => [chord, id],
    },
    input
  )
  const row = raw(alias)
  const measure = distance ?? sql`${row}.spot <-> ${spotAt(input)}`
  // The index sorts by distance alone, and rows in one grid cell tie. So the walk takes every row
  // that ties with its last one, and only those few are then sorted by id.
  const found = await db.all<Found>(sql`
    SELECT id, chord, ${asJson(columns)} FROM (
      SELECT * FROM (
        SELECT ${row}.*, chord
        FROM ${raw(table)} ${row}, LATERAL (SELECT ${measure} AS chord) _
        WHERE ${withinArea(`${alias}.spot`, input)} AND ${page.after} AND ${where}
        ORDER BY chord FETCH FIRST ${page.size} ROWS WITH TIES
      ) ${row} ORDER BY ${page.orderBy} LIMIT ${page.size}
    ) ${row} ORDER BY ${page.orderBy}`)
  return new JsonPage(page.toPage(found))
}
