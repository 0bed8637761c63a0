import { CAT_CHANGES_PAGE_SIZE, type CatRecord, type Output } from '@whiskerhood/shared'
import sql, { join, raw, type Sql } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { catColumns, entryTables } from './columns'

interface Change {
  id: string
  revision: number
  /** Null once it is deleted. */
  record: CatRecord | null
}

const asJson = (columns: Sql) => sql`(SELECT row_to_json(shown) FROM (SELECT ${columns}) shown)`

const sources = [
  { from: sql`cats c`, record: sql`CASE WHEN c.deleted_at IS NULL THEN ${asJson(catColumns)} END` },
  ...entryTables.map(({ table, columns }) => ({ from: table, record: asJson(columns) })),
  { from: sql`deleted_health_entries`, record: sql`NULL::json` },
]

const onePage = raw(`ORDER BY revision LIMIT ${CAT_CHANGES_PAGE_SIZE}`)

/** One statement, so that every table is read as of the same moment. */
export async function listCatChanges(
  db: Queries,
  ownerId: string,
  after: number
): Promise<Output<'listCatChanges'>> {
  const changedIn = sources.map(
    ({ from, record }) => sql`(SELECT id, revision, ${record} AS record FROM ${from}
      WHERE owner_id = ${ownerId} AND revision > ${after} ${onePage})`
  )
  const changes = await db.all<Change>(sql`${join(changedIn, ' UNION ALL ')} ${onePage}`)
  return {
    records: changes.flatMap(({ record }) => record ?? []),
    deletedIds: changes.filter(({ record }) => !record).map(({ id }) => id),
    revision: changes.at(-1)?.revision ?? after,
    hasMore: changes.length === CAT_CHANGES_PAGE_SIZE,
  }
}
