import { ApiError } from '@whiskerhood/shared'
import sql, { raw } from 'sql-template-tag'
import type { Queries } from '../db/database'

interface Creation<Created> {
  /** A table whose deleted rows stay behind with `deleted_at` set. */
  table: string
  id: string
  authorId: string
  authorColumn?: string
  /** Inserts with `ON CONFLICT (id) DO NOTHING`, and returns nothing if it made no row. */
  insert: () => Promise<Created | undefined>
  /** Reads what an earlier call made. */
  read: () => Promise<Created>
}

/** Creates a row under a client-made id. A repeat answers with the first result and adds nothing. */
export async function createOnce<Created>(
  db: Queries,
  { table, id, authorId, authorColumn = 'author_id', insert, read }: Creation<Created>
): Promise<Created> {
  const created = await insert()
  if (created) return created

  // Without an earlier row, the insert found no parent that the author can see: `not_found`.
  const earlier = await db.one<{ isOwn: boolean | null; isDeleted: boolean }>(sql`
    SELECT ${raw(authorColumn)} = ${authorId} AS "isOwn", deleted_at IS NOT NULL AS "isDeleted"
    FROM ${raw(table)} WHERE id = ${id}`)
  if (!earlier.isOwn) throw new ApiError('id_taken')
  if (earlier.isDeleted) throw new ApiError('already_deleted')
  return read()
}
