import {
  MAX_PAGE_SIZE,
  type ModerationAction,
  type ModerationLogEntry,
  type PageInput,
} from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { jsonInstant } from '../../db/instants'
import { newestFirst, paging } from '../../db/paging'
import { memberSummaryOf } from '../members/summary'

interface Action {
  moderatorId: string
  action: ModerationAction
  subjectId: string
  /** What the log calls a subject that has a name, such as a clinic. */
  subjectName?: string
  /** Whom it concerns. The entry goes when their account does. */
  memberId?: string | null
  reason?: string | null
}

/** Call it in the transaction that makes the change, so that none goes unrecorded. */
export async function recordAction(tx: Queries, entry: Action): Promise<void> {
  const { moderatorId, action, subjectId, subjectName, memberId, reason } = entry
  await tx.run(sql`
    INSERT INTO moderation_log (moderator_id, action, subject_id, subject_name, member_id, reason)
    VALUES (${moderatorId}, ${action}, ${subjectId}, ${subjectName}, ${memberId}, ${reason})`)
}

const entries = sql`
  SELECT l.id, l.action, l.reason, l.subject_name AS "subjectName",
    ${jsonInstant('l.created_at')} AS "createdAt",
    ${memberSummaryOf('l.moderator_id')} AS moderator, ${memberSummaryOf('l.member_id')} AS member
  FROM moderation_log l`

/** A JSON array of the latest entries `l` that meet a condition. */
export const historyWhere = (condition: Sql): Sql => sql`array_to_json(ARRAY(
  SELECT row_to_json(entry) FROM (${entries} WHERE ${condition}) entry
  ORDER BY entry."createdAt" DESC LIMIT ${MAX_PAGE_SIZE}))`

export async function listModerationLog(db: Queries, input: PageInput) {
  const page = paging<ModerationLogEntry>(newestFirst('l.created_at', 'l.id'), input)
  return page.toPage(
    await db.all(sql`${entries} WHERE ${page.after} ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  )
}
