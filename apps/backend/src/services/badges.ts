import type { Badge } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../db/database'
import { raiseAlert } from './alerts/raise'
import { getMemberSummary } from './members/summary'
import { memberVisibleTo } from './visibility'

export const listMyBadges = async (db: Queries, memberId: string) => ({
  items: await db.all<Badge>(sql`
    SELECT b.code, b.goal, earned.earned_at AS "earnedAt",
      CASE WHEN earned.id IS NULL THEN progress_towards(b, ${memberId}) ELSE b.goal END AS progress
    FROM badges b
    LEFT JOIN member_badges earned ON earned.code = b.code AND earned.member_id = ${memberId}
    ORDER BY b.position`),
})

export async function listMemberBadges(db: Queries, viewerId: string, memberId: string) {
  const items = await db.all<{ code: Badge['code']; earnedAt: string }>(sql`
    SELECT code, earned_at AS "earnedAt" FROM member_badges JOIN badges USING (code)
    WHERE member_id = ${memberId} AND ${memberVisibleTo(viewerId, 'member_id')}
    ORDER BY position`)
  if (items.length === 0) await getMemberSummary(db, viewerId, memberId)
  return { items }
}

/** A trigger awards a badge together with the deed that earns it, and leaves the news to this job. */
export const announceBadge = (db: Queries, id: string) =>
  raiseAlert(db, {
    kind: 'badge',
    to: sql`SELECT member_id FROM member_badges WHERE id = ${id}`,
    subjectId: id,
  })
