import sql, { raw } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { requireAuthor } from '../authorship'

/** Changes the author's text and marks it edited, unless it is the same text. */
export async function editText(
  db: Queries,
  memberId: string,
  table: 'posts' | 'comments',
  { id, text }: { id: string; text: string }
): Promise<void> {
  await requireAuthor(db, memberId, table, id)
  await db.run(sql`
    UPDATE ${raw(table)} SET text = ${text}, edited_at = now()
    WHERE id = ${id} AND deleted_at IS NULL AND text <> ${text}`)
}
