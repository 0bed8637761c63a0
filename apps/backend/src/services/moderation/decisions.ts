import type { CaseDecision, Input } from '@whiskerhood/shared'
import sql, { raw } from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'
import { caseStateColumns, setHidden, tellAuthor, type CaseState } from '../reports/hiding'
import { reportTargets } from '../reports/targets'
import { caseOpenTo } from './cases'
import { recordAction } from './log'

/** When a decision would change something. A repeat, or a colleague's same decision, does not. */
const hasEffect: Record<CaseDecision, (state: CaseState) => boolean> = {
  hide: ({ isOpen, isHidden }) => isOpen || !isHidden,
  restore: ({ isOpen, isHidden }) => isOpen || isHidden,
  dismiss: ({ isOpen }) => isOpen,
}

const authorKnowsItIsHidden = ({ isHidden, isOpen, targetType }: CaseState) =>
  isHidden && !(isOpen && reportTargets[targetType].isPrivate)

/** Locks the item before its case, in the same order as a new report does. */
async function lockCase(tx: Queries, moderatorId: string, id: string): Promise<CaseState> {
  const state = sql`
    SELECT ${caseStateColumns} FROM report_cases c WHERE c.id = ${id} AND ${caseOpenTo(moderatorId)}`
  const { targetType, targetId } = await tx.one<CaseState>(state)
  await tx.run(sql`
    SELECT FROM ${raw(reportTargets[targetType].table)} WHERE id = ${targetId} FOR NO KEY UPDATE`)
  return tx.one<CaseState>(sql`${state} FOR NO KEY UPDATE`)
}

/** Erases the snapshots. Restoring also overturns the reports that an earlier decision upheld. */
async function closeCase(tx: Queries, id: string, status: 'actioned' | 'dismissed') {
  await tx.run(sql`
    WITH resolved AS (
      UPDATE reports SET status = ${status}, snapshot = NULL
      WHERE case_id = ${id} AND status <> 'dismissed' RETURNING id
    ), released AS (
      DELETE FROM photo_uses USING resolved
      WHERE subject_id = resolved.id AND subject_table = 'reports'
    )
    UPDATE report_cases SET opened_at = NULL, urgent = false WHERE id = ${id}`)
}

export const decideCase = (
  db: Database,
  moderatorId: string,
  { id, decision, reason }: Input<'decideCase'>
): Promise<void> =>
  db.transaction(async tx => {
    const reportCase = await lockCase(tx, moderatorId, id)
    if (!hasEffect[decision](reportCase)) return

    const hides = decision === 'hide'
    if (hides !== reportCase.isHidden) await setHidden(tx, reportCase, hides)
    await closeCase(tx, id, hides ? 'actioned' : 'dismissed')
    if (hides) await tellAuthor(tx, reportCase, 'hiddenByModerator')
    else if (authorKnowsItIsHidden(reportCase)) await tellAuthor(tx, reportCase, 'restored')
    await recordAction(tx, {
      moderatorId,
      action: decision,
      subjectId: id,
      memberId: reportCase.authorId,
      reason,
    })
  })
