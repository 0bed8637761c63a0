import type { Input, Output } from '@whiskerhood/shared'
import sql, { raw } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { newestFirst, paging } from '../../db/paging'
import { memberVisibleTo } from '../visibility'
import { getMemberSummary, memberSummaryColumns } from './summary'

type Listed = Output<'listFollowers'>['items'][number]

const listFollows =
  ({ owner, listed }: { owner: string; listed: string }) =>
  async (db: Queries, viewerId: string, input: Input<'listFollowers'>) => {
    const page = paging<Listed>(newestFirst('f.created_at', listed, 'since'), input)
    const members = await db.all<Listed>(sql`
      SELECT ${memberSummaryColumns('m')}, f.created_at AS since
      FROM (
        SELECT * FROM follows f
        WHERE ${raw(owner)} = ${input.id} AND ${page.after}
          AND ${memberVisibleTo(viewerId, owner)} AND ${memberVisibleTo(viewerId, listed)}
        ORDER BY ${page.orderBy} LIMIT ${page.size}
      ) f JOIN members m ON m.id = ${raw(listed)}
      ORDER BY ${page.orderBy}`)
    // Only an empty page leaves it open whether the member is there.
    if (members.length === 0) await getMemberSummary(db, viewerId, input.id)
    return page.toPage(members)
  }

export const listFollowers = listFollows({ owner: 'f.followee_id', listed: 'f.follower_id' })

export const listFollowing = listFollows({ owner: 'f.follower_id', listed: 'f.followee_id' })
