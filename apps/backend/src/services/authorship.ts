import { ApiError } from '@whiskerhood/shared'
import sql, { raw } from 'sql-template-tag'
import type { Queries } from '../db/database'
import { visibleTo } from './visibility'

/**
 * Refuses anyone but a row's author: `forbidden` if they can see it, and otherwise `not_found`.
 * The author passes even once it is deleted, so that repeating a delete succeeds.
 */
export async function requireAuthor(
  db: Queries,
  memberId: string,
  table: string,
  id: string
): Promise<void> {
  const { isAuthor } = await db.one<{ isAuthor: boolean }>(sql`
    SELECT item.author_id = ${memberId} AS "isAuthor" FROM ${raw(table)} item
    WHERE item.id = ${id} AND (item.author_id = ${memberId} OR ${visibleTo(memberId, 'item')})`)
  if (!isAuthor) throw new ApiError('forbidden')
}
