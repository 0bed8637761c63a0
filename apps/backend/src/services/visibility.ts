import sql, { raw, type Sql } from 'sql-template-tag'

/** Whose eyes a query reads with: a member's id, a column that holds one, or nothing for a guest. */
export type ViewerId = string | Sql | undefined

/** The viewer, anywhere inside `withViewer`. */
export const sharedViewer = sql`(SELECT id FROM viewer)`

/** For a statement with many conditions, which would each look up whom the viewer does not see. */
export const withViewer = (id: string | undefined, query: Sql): Sql => sql`
  WITH viewer AS MATERIALIZED (SELECT ${id}::uuid AS id, unseen_by(${id}) AS unseen)
  ${query}`

/** The sub-select makes PostgreSQL work it out once a condition, not once a row. */
const unseenBy = (viewer: ViewerId) =>
  viewer === sharedViewer
    ? sql`(SELECT unseen FROM viewer)::uuid[]`
    : sql`(SELECT unseen_by(${viewer}))::uuid[]`

/** Whether the viewer may see the member in `column`: no block either way, and not deleted. */
export const memberVisibleTo = (viewer: ViewerId, column: string): Sql =>
  sql`${raw(column)} <> ALL (${unseenBy(viewer)})`

/** Whether the member in `column` still has an account, for the little that outlives a block. */
export const memberExists = (column: string): Sql => memberVisibleTo(undefined, column)

/**
 * The one condition for what a viewer may read. `alias` names a table with `deleted_at`, `hidden`
 * and an author. A hidden row stays visible to its author alone.
 */
export function visibleTo(viewer: ViewerId, alias: string, authorColumn = 'author_id'): Sql {
  const row = raw(alias)
  const author = `${alias}.${authorColumn}`
  return sql`(${row}.deleted_at IS NULL
    AND (NOT ${row}.hidden OR ${raw(author)} = ${viewer})
    AND ${memberVisibleTo(viewer, author)})`
}

interface Counter {
  /** The column that stores the count for everyone. */
  total: string
  /** `FROM … WHERE …` for the rows that it counts. */
  rows: string
  /** The column of those rows that names their member. */
  member: string
}

/** Reading this many rows in a run costs about as much as one look-up. */
const FEW_ROWS = raw('10')

/** A stored count, less the rows of members whom the viewer does not see. */
export function countVisibleTo(viewer: ViewerId, counter: Counter): Sql {
  const [total, rows, member] = [counter.total, counter.rows, counter.member].map(raw)
  const unseen = unseenBy(viewer)
  // Walks whichever is quicker: the counted rows, or the unseen members. OFFSET 0 holds the planner
  // to the second walk, where it would expect few rows and read them all.
  return sql`${total} - CASE
    WHEN ${total} = 0 THEN 0
    WHEN ${total} <= ${FEW_ROWS} OR ${total} < ${FEW_ROWS} * cardinality(${unseen})
      THEN (SELECT count(*) FILTER (WHERE ${member} IN (SELECT unnest(${unseen}))) ${rows})
    ELSE (SELECT count(*) FROM unnest(${unseen}) unseen,
      LATERAL (SELECT ${rows} AND ${member} = unseen OFFSET 0) theirs) END`
}
