import { ApiError } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { raiseAlert } from '../alerts/raise'
import { memberVisibleTo } from '../visibility'

export async function followMember(db: Queries, followerId: string, id: string): Promise<void> {
  if (id === followerId) {
    throw new ApiError('invalid_input', { message: 'You cannot follow yourself.' })
  }
  await db.one(sql`
    WITH followee AS (
      SELECT id FROM members WHERE id = ${id} AND ${memberVisibleTo(followerId, 'id')}
    ), followed AS (
      INSERT INTO follows (follower_id, followee_id) SELECT ${followerId}, id FROM followee
      ON CONFLICT DO NOTHING
    )
    SELECT FROM followee`)
  await raiseAlert(db, { kind: 'follow', to: id, subjectId: followerId, actorId: followerId })
}

export async function unfollowMember(db: Queries, followerId: string, id: string): Promise<void> {
  // Takes the pair's lock before the follow's own, as a block does.
  await db.run(sql`
    DELETE FROM follows USING lock_member_pair(${followerId}, ${id})
    WHERE follower_id = ${followerId} AND followee_id = ${id}`)
}
