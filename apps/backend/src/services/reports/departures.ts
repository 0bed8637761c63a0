import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'

/** A day inside the 30 that a deleted account is promised. */
const EVIDENCE_DAYS = 29

/** Takes the open cases against a member out of the purge, so that leaving destroys no evidence. */
export async function keepOpenCasesAgainst(tx: Queries, memberId: string): Promise<void> {
  await tx.run(sql`
    UPDATE report_cases SET author_id = NULL, author_left_at = now()
    WHERE author_id = ${memberId} AND opened_at IS NOT NULL`)
}

/** A member's reports go with them. That leaves nothing to decide where nobody else reported. */
export async function closeCasesReportedOnlyBy(tx: Queries, memberId: string): Promise<void> {
  const openReports = sql`SELECT case_id FROM reports WHERE status = 'open'`
  await tx.run(sql`
    UPDATE report_cases c SET opened_at = NULL
    WHERE c.id IN (${openReports} AND reporter_id = ${memberId}) AND c.hidden_at IS NULL
      AND NOT EXISTS (${openReports} AND case_id = c.id AND reporter_id <> ${memberId})`)
}

export async function clearCasesOfFormerMembers(db: Queries): Promise<void> {
  await db.run(sql`
    DELETE FROM report_cases WHERE author_left_at IS NOT NULL
      AND (opened_at IS NULL OR author_left_at < now() - make_interval(days => ${EVIDENCE_DAYS}))`)
}
