import type { MemberSummary } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database } from '../../db/database'
import { addJobs, type JobPayloads } from '../../db/job-queue'
import { unreadMail } from '../../mail/unread-mail'
import type { Parts } from '../../parts'
import { mailMember } from '../alerts/mail-member'
import { memberSummaryOf } from '../members/summary'
import { memberVisibleTo } from '../visibility'
import { isUnread } from './columns'

type UnreadConversation = JobPayloads['mailUnreadMessages']

const deservesMail = sql`${isUnread} AND NOT mine.muted
  AND ${memberVisibleTo(sql`mine.member_id`, 'mine.other_id')}`

/** Queues one mail for each conversation left unread too long, and no other until it is read. */
export const sweepUnreadMessages = (db: Database): Promise<void> =>
  db.transaction(async tx => {
    // The member's row is locked before the messages, as when they are marked read.
    const due = await tx.all<UnreadConversation>(sql`
      UPDATE conversation_members side SET mailed_seq = due.seq
      FROM (
        SELECT mine.conversation_id, mine.member_id, max(m.seq) AS seq
        FROM messages m JOIN conversation_members mine ON ${deservesMail}
        WHERE m.mail_due_at <= now() GROUP BY 1, 2
      ) due
      WHERE side.conversation_id = due.conversation_id AND side.member_id = due.member_id
        AND side.mailed_seq <= greatest(side.read_seq, side.cleared_seq)
      RETURNING side.conversation_id AS "conversationId", side.member_id AS "memberId"`)
    await tx.run(sql`
      UPDATE messages SET mail_due_at = NULL WHERE mail_due_at <= now() AND read_at IS NULL`)
    if (due.length > 0) await addJobs(tx, 'mailUnreadMessages', due)
  })

/** Asks again, since the job may have waited for the mail server. */
export async function mailUnreadMessages(
  parts: Parts,
  { conversationId, memberId }: UnreadConversation
): Promise<void> {
  const unread = await parts.db.first<{ sender: MemberSummary }>(sql`
    SELECT ${memberSummaryOf('mine.other_id')} AS sender FROM conversation_members mine
    WHERE mine.conversation_id = ${conversationId} AND mine.member_id = ${memberId}
      AND EXISTS (SELECT FROM messages m WHERE ${deservesMail})`)
  if (!unread) return
  await mailMember(parts, memberId, 'messages', language => unreadMail(unread.sender, language))
}
