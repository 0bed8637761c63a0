import { ApiError, type Output, type PageInput } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { newestFirst, paging } from '../../db/paging'
import { memberSummaryColumns } from './summary'

type Blocked = Output<'listBlocked'>['items'][number]

/** Works on someone who blocked first too, so that their unblocking cannot reopen the way. */
export async function blockMember(db: Queries, blockerId: string, id: string): Promise<void> {
  if (id === blockerId) {
    throw new ApiError('invalid_input', { message: 'You cannot block yourself.' })
  }
  await db.one(sql`
    WITH other AS (SELECT id FROM members WHERE id = ${id} AND deleted_at IS NULL), blocked AS (
      INSERT INTO blocks (blocker_id, blocked_id) SELECT ${blockerId}, id FROM other
      ON CONFLICT DO NOTHING
    )
    SELECT FROM other`)
}

export async function unblockMember(db: Queries, blockerId: string, id: string): Promise<void> {
  await db.run(sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${id}`)
}

export async function listBlocked(db: Queries, blockerId: string, input: PageInput) {
  const page = paging<Blocked>(newestFirst('b.created_at', 'b.blocked_id', 'since'), input)
  return page.toPage(
    await db.all(sql`
      SELECT ${memberSummaryColumns('m')}, b.created_at AS since
      FROM blocks b JOIN members m ON m.id = b.blocked_id
      WHERE b.blocker_id = ${blockerId} AND m.deleted_at IS NULL AND ${page.after}
      ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  )
}
