import {
  GRID_KM,
  idField,
  type Area,
  type Page,
  type PageInput,
  type Point,
} from '@whiskerhood/shared'
import sql, { raw, type Sql } from 'sql-template-tag'
import { z } from 'zod'
import type { Queries } from './database'
import { asJson, JsonPage, type JsonRow } from './json-page'
import { paging, type Paging } from './paging'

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
  /** A table with each `spot` of the rows once, where many share one. Not for another `distance`. */
  cells?: string
}

interface Found extends JsonRow {
  id: string
  chord: number
}

/** A walk cannot start at a distance. It passes every nearer row, or else every nearer cell. */
const areCellsQuicker = (nearerRows: number, km: number) =>
  nearerRows > 100 + 2 * Math.PI * (km / GRID_KM) ** 2

/** The last row's chord and id, and how many rows the pages so far have held. */
const placeReached = z.tuple([z.number(), idField, z.int().default(0)])

/** A page of the rows in an area, nearest first. */
export async function listNearest<Row>(
  db: Queries,
  { table, alias, columns, where, distance, cells }: Search,
  input: Area & PageInput
): Promise<Page<Row>> {
  const page: Paging<Found> = paging(
    {
      columns: ['chord', `${alias}.id`],
      direction: 'ASC',
      keySchema: placeReached,
      keyOf: ({ chord, id }) => [chord, id, nearerRows + input.limit],
    },
    input
  )
  const [lastChord, , nearerRows] = (page.previous ?? [0, '', 0]) as z.infer<typeof placeReached>
  const row = raw(alias)
  const measure = distance ?? sql`${row}.spot <-> ${spotAt(input)}`
  const isWanted = sql`${page.after} AND ${where}`

  // The index sorts by distance alone, and rows in one grid cell tie. So a walk takes every row
  // that ties with its last one, and only those few are then sorted by id.
  const nearest = sql`ORDER BY chord FETCH FIRST ${page.size} ROWS WITH TIES`
  const walk = (through: string, condition: Sql) => sql`
    SELECT ${row}.*, chord FROM ${raw(through)} ${row}, LATERAL (SELECT ${measure} AS chord) _
    WHERE ${withinArea(`${alias}.spot`, input)} AND ${condition} ${nearest}`
  async function pageOf(rows: Sql) {
    const found = await db.all<Found>(sql`
      SELECT id, chord, ${asJson(columns)}
      FROM (SELECT * FROM (${rows}) ${row} ORDER BY ${page.orderBy} LIMIT ${page.size}) ${row}
      ORDER BY ${page.orderBy}`)
    return new JsonPage<Row>(page.toPage(found))
  }

  if (cells && areCellsQuicker(nearerRows, lastChord)) {
    // OFFSET 0 holds the planner to one look-up for each cell.
    const inNextCells = await pageOf(sql`
      SELECT ${row}.*, chord FROM (${walk(cells, sql`chord >= ${lastChord}`)}) cell, LATERAL (
        SELECT * FROM ${raw(table)} ${row}
        WHERE ${row}.spot <@ cube_enlarge(cell.spot, 0.001, 3) AND ${isWanted} OFFSET 0
      ) ${row} ${nearest}`)
    // If those cells do not fill the page, only the plain walk can tell what lies beyond them.
    if (inNextCells.nextCursor) return inNextCells
  }
  return pageOf(walk(table, isWanted))
}
