import type { Language } from '@whiskerhood/shared'
import sql, { raw } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { addJob, type JobPayloads } from '../../db/job-queue'
import { allowClosedMailbox } from '../../mail/mailer'
import { urgentCaseMail } from '../../mail/urgent-case-mail'
import type { Parts } from '../../parts'
import type { ReportTarget } from './targets'

const isServingModerator = sql`m.role = 'moderator' AND m.status = 'active' AND m.deleted_at IS NULL`

/** Moves a case to the top of the queue and mails the moderators, if its item cannot wait. */
export async function escalateIfUrgent(
  tx: Queries,
  caseId: string,
  { table, isUrgent }: ReportTarget
): Promise<void> {
  if (!isUrgent) return
  const moderators = await tx.all<{ id: string }>(sql`
    WITH escalated AS (
      UPDATE report_cases c SET urgent = true FROM ${raw(table)} item
      WHERE c.id = ${caseId} AND item.id = c.target_id AND (${isUrgent}) RETURNING c.author_id
    )
    SELECT m.id FROM members m, escalated
    WHERE ${isServingModerator} AND m.id <> escalated.author_id`)
  // A job each, so that one failing address makes nobody else's mail come twice.
  for (const { id } of moderators) await addJob(tx, 'mailUrgentCase', { caseId, moderatorId: id })
}

export async function mailUrgentCase(
  { db, mailer }: Parts,
  { caseId, moderatorId }: JobPayloads['mailUrgentCase']
): Promise<void> {
  const moderator = await db.first<{ email: string; language: Language }>(sql`
    SELECT m.email, m.language FROM members m, report_cases c
    WHERE m.id = ${moderatorId} AND ${isServingModerator} AND c.id = ${caseId} AND c.urgent`)
  if (!moderator) return
  const mail = { to: moderator.email, ...urgentCaseMail[moderator.language] }
  await mailer.send(mail).catch(allowClosedMailbox)
}
