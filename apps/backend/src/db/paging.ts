import {
  ApiError,
  DEFAULT_PAGE_SIZE,
  idField,
  instantField,
  MAX_PAGE_SIZE,
  type Page,
  type PageInput,
} from '@whiskerhood/shared'
import sql, { join, raw, type Sql } from 'sql-template-tag'
import { z } from 'zod'

type Key = (string | number)[]

/** How a list is sorted. Its columns together must be unique, and an index should hold them. */
export interface Order<Row> {
  columns: string[]
  direction: 'ASC' | 'DESC'
  /** Checks the values that come back in a cursor. */
  keySchema: z.ZodType<Key>
  /** The row's value in each column. Any further values are only carried to the next page. */
  keyOf: (row: Row) => Key
}

export interface Keyset {
  /** The condition for rows after the cursor. */
  after: Sql
  orderBy: Sql
  /** How many rows to fetch: more than the page holds, which tells whether another follows. */
  size: Sql
}

export interface Paging<Row> extends Keyset {
  /** The key of the row before this page. */
  previous?: Key
  toPage(rows: Row[]): Page<Row>
}

const timeAndId = z.tuple([instantField, idField])

const byTime =
  (direction: 'ASC' | 'DESC') =>
  <Field extends string = 'createdAt'>(
    timeColumn: string,
    idColumn: string,
    timeField = 'createdAt' as Field
  ): Order<Record<NoInfer<Field> | 'id', string>> => ({
    columns: [timeColumn, idColumn],
    direction,
    keySchema: timeAndId,
    keyOf: row => [row[timeField], row.id],
  })

export const newestFirst = byTime('DESC')
export const oldestFirst = byTime('ASC')

export const writeCursor = (key: Key) => Buffer.from(JSON.stringify(key)).toString('base64url')

function readCursor(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw new ApiError('invalid_input', { message: 'cursor: Use the nextCursor of a reply.' })
  }
}

/** The pieces of a keyset query: `WHERE ${after} ORDER BY ${orderBy} LIMIT ${size}`. */
export function paging<Row>(order: Order<NoInfer<Row>>, { cursor, limit }: PageInput): Paging<Row> {
  const { columns, direction, keySchema, keyOf } = order
  const comparison = raw(`(${columns.join(', ')}) ${direction === 'ASC' ? '>' : '<'}`)
  const previous = cursor ? readCursor(cursor, keySchema) : undefined
  return {
    previous,
    after: previous ? sql`${comparison} (${join(previous.slice(0, columns.length))})` : sql`TRUE`,
    orderBy: raw(columns.map(column => `${column} ${direction}`).join(', ')),
    // A literal tells the planner that few rows are wanted; two sizes keep the statements few.
    size: raw(String((limit > DEFAULT_PAGE_SIZE ? MAX_PAGE_SIZE : DEFAULT_PAGE_SIZE) + 1)),
    toPage(rows) {
      const items = rows.slice(0, limit)
      const last = rows.length > limit && items.at(-1)
      return { items, nextCursor: last ? writeCursor(keyOf(last)) : null }
    },
  }
}
