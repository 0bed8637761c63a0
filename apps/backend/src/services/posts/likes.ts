import type { Input, Output } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { newestFirst, paging } from '../../db/paging'
import { memberSummaryColumns } from '../members/summary'
import { memberVisibleTo } from '../visibility'
import { visiblePost } from './posts'

type Liker = Output<'listLikes'>['items'][number]

export async function likePost(db: Queries, memberId: string, postId: string): Promise<void> {
  await db.one(sql`
    WITH post AS (${visiblePost(memberId, postId)}), liked AS (
      INSERT INTO likes (post_id, member_id) SELECT id, ${memberId} FROM post
      ON CONFLICT DO NOTHING
    )
    SELECT FROM post`)
}

export async function unlikePost(db: Queries, memberId: string, postId: string): Promise<void> {
  await db.run(sql`DELETE FROM likes WHERE post_id = ${postId} AND member_id = ${memberId}`)
}

export async function listLikes(db: Queries, viewerId: string, input: Input<'listLikes'>) {
  const page = paging<Liker>(newestFirst('l.created_at', 'l.member_id', 'likedAt'), input)
  await db.one(visiblePost(viewerId, input.id))
  return page.toPage(
    await db.all(sql`
      SELECT ${memberSummaryColumns('m')}, l.created_at AS "likedAt"
      FROM likes l JOIN members m ON m.id = l.member_id
      WHERE l.post_id = ${input.id} AND ${page.after}
        AND ${memberVisibleTo(viewerId, 'l.member_id')}
      ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  )
}
