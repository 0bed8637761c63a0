import type { MemberSummary } from '@whiskerhood/shared'
import sql, { raw, type Sql } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { photoUrl } from '../photos/columns'
import { memberVisibleTo } from '../visibility'

/** The select list of a `MemberSummary`, for `members` under the given alias. */
export function memberSummaryColumns(alias: string): Sql {
  const member = raw(alias)
  return sql`${member}.id, ${member}.display_name AS "displayName", ${member}.city,
    CASE WHEN NOT ${member}.hidden THEN ${photoUrl(`${alias}.avatar_id`, 'thumb')} END AS "avatarUrl"`
}

const summaryColumns = memberSummaryColumns('member')

/** A `MemberSummary` as one JSON value, for the member whose id is in `column`. */
export const memberSummaryOf = (column: string): Sql => sql`(
  SELECT row_to_json(summary)
  FROM (SELECT ${summaryColumns} FROM members member WHERE member.id = ${raw(column)}) summary)`

/** The member, or `not_found` if the viewer may not see them. */
export const getMemberSummary = (db: Queries, viewerId: string, id: string) =>
  db.one<MemberSummary>(sql`
    SELECT ${summaryColumns} FROM members member
    WHERE member.id = ${id} AND ${memberVisibleTo(viewerId, 'member.id')}`)
