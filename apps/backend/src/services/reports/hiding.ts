import { randomUUID } from 'node:crypto'
import type { AlertKind, ReportTargetType } from '@whiskerhood/shared'
import sql, { raw } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { raiseAlert } from '../alerts/raise'
import { reportTargets } from './targets'
import { escalateIfUrgent } from './urgent-cases'

const REPORTERS_TO_HIDE = 3

/** A reported item, and where its moderation stands. */
export interface CaseState {
  id: string
  targetType: ReportTargetType
  targetId: string
  authorId: string | null
  isOpen: boolean
  isHidden: boolean
}

export const caseStateColumns = sql`
  c.id, c.target_type AS "targetType", c.target_id AS "targetId", c.author_id AS "authorId",
  c.opened_at IS NOT NULL AS "isOpen", c.hidden_at IS NOT NULL AS "isHidden"`

export async function setHidden(tx: Queries, reportCase: CaseState, hidden: boolean) {
  const { id, targetType, targetId } = reportCase
  await tx.run(sql`
    WITH item AS (
      UPDATE ${raw(reportTargets[targetType].table)} SET hidden = ${hidden} WHERE id = ${targetId}
    )
    UPDATE report_cases SET hidden_at = CASE WHEN ${hidden} THEN now() END WHERE id = ${id}`)
}

export async function tellAuthor(tx: Queries, { id, authorId }: CaseState, kind: AlertKind) {
  // An item can be hidden and restored many times, and each time is news.
  if (authorId) await raiseAlert(tx, { kind, to: authorId, subjectId: id, occasion: randomUUID() })
}

/** Each member counts once, and not at all if the same content was cleared after they reported it. */
const countReporters = (tx: Queries, caseId: string) =>
  tx.run(sql`
    SELECT DISTINCT r.reporter_id FROM reports r
    WHERE r.case_id = ${caseId} AND r.status = 'open' AND NOT EXISTS (
      SELECT FROM reports cleared
      WHERE cleared.case_id = r.case_id AND cleared.status = 'dismissed'
        AND cleared.reporter_id = r.reporter_id AND cleared.fingerprint = r.fingerprint)`)

export async function hideIfReportedEnough(tx: Queries, reportCase: CaseState): Promise<void> {
  const target = reportTargets[reportCase.targetType]
  const needed = target.isPrivate ? 1 : REPORTERS_TO_HIDE
  if (reportCase.isHidden || (await countReporters(tx, reportCase.id)) < needed) return
  await setHidden(tx, reportCase, true)
  if (!target.isPrivate) await tellAuthor(tx, reportCase, 'hiddenByReports')
  await escalateIfUrgent(tx, reportCase.id, target)
}
