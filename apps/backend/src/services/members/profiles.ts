import type { MemberProfile } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { photosOf } from '../photos/columns'
import { countVisibleTo, memberVisibleTo } from '../visibility'
import { memberSummaryColumns } from './summary'

const followers = {
  total: 'm.follower_count',
  rows: 'FROM follows f WHERE f.followee_id = m.id',
  member: 'f.follower_id',
}

const following = {
  total: 'm.following_count',
  rows: 'FROM follows f WHERE f.follower_id = m.id',
  member: 'f.followee_id',
}

export function getProfile(db: Queries, viewerId: string, id: string): Promise<MemberProfile> {
  const isUnmasked = sql`NOT m.hidden OR m.id = ${viewerId}`
  return db.one(sql`
    SELECT ${memberSummaryColumns('m')}, m.status, m.created_at AS "createdAt",
      m.hidden AND m.id = ${viewerId} AS hidden,
      CASE WHEN ${isUnmasked} THEN m.bio END AS bio,
      CASE WHEN ${isUnmasked} THEN ${photosOf('members', 'm.id')} -> 0 END AS avatar,
      ${countVisibleTo(viewerId, followers)} AS "followerCount",
      ${countVisibleTo(viewerId, following)} AS "followingCount",
      EXISTS (SELECT FROM follows WHERE follower_id = ${viewerId} AND followee_id = ${id})
        AS followed,
      EXISTS (SELECT FROM follows WHERE follower_id = ${id} AND followee_id = ${viewerId})
        AS "followsYou"
    FROM members m WHERE m.id = ${id} AND ${memberVisibleTo(viewerId, 'm.id')}`)
}
