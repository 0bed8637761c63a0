import { ApiError, takesAttendance, type Input, type Volunteer } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'
import { oldestFirst, paging } from '../../db/paging'
import { memberSummaryColumns } from '../members/summary'
import { recordAction } from '../moderation/log'
import { memberVisibleTo } from '../visibility'
import { lockEvent } from './events'

/** A moderator's own blocks hide nobody here, or that volunteer could never be marked. */
export async function listRoster(db: Queries, input: Input<'listRoster'>) {
  const page = paging<Volunteer>(oldestFirst('j.joined_at', 'j.member_id', 'joinedAt'), input)
  const volunteers = await db.all<Volunteer>(sql`
    SELECT ${memberSummaryColumns('m')}, j.joined_at AS "joinedAt", j.attended
    FROM event_joins j JOIN members m ON m.id = j.member_id
    WHERE j.event_id = ${input.id} AND ${page.after} AND ${memberVisibleTo(undefined, 'm.id')}
    ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  if (volunteers.length === 0) await db.one(sql`SELECT FROM events WHERE id = ${input.id}`)
  return page.toPage(volunteers)
}

export const markAttendance = (
  db: Database,
  moderatorId: string,
  { id, memberId, attended }: Input<'markAttendance'>
) =>
  db.transaction(async tx => {
    const event = await lockEvent(tx, memberId, id)
    if (!event.joined) throw new ApiError('not_found')
    if (!takesAttendance(event)) throw new ApiError('event_not_held')
    if (event.attended === attended) return

    await tx.run(sql`
      UPDATE event_joins SET attended = ${attended}
      WHERE event_id = ${id} AND member_id = ${memberId}`)
    const action = attended ? 'markAttended' : 'markAbsent'
    await recordAction(tx, {
      moderatorId,
      action,
      subjectId: id,
      subjectName: event.title,
      memberId,
    })
  })
