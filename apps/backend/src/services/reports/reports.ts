import { ApiError, type Input, type Report } from '@whiskerhood/shared'
import sql, { raw } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import type { Parts } from '../../parts'
import { memberVisibleTo } from '../visibility'
import { caseStateColumns, hideIfReportedEnough, type CaseState } from './hiding'
import { reportTargets } from './targets'

type NewReport = Input<'createReport'>

interface ReportedItem {
  authorId: string | null
  text: string
}

/** An item that reports have only just hidden is still on screens, and takes more of them. */
const isTakenDown = sql`(item.deleted_at IS NOT NULL OR (item.hidden AND EXISTS (
  SELECT FROM report_cases
  WHERE target_id = item.id AND hidden_at IS NOT NULL AND opened_at IS NULL)))`

/** The lock makes reports, edits and decisions on one item take turns. */
function lockItem(tx: Queries, reporterId: string, { targetType, targetId }: NewReport) {
  const { table, authorColumn = 'author_id', text, reportableBy } = reportTargets[targetType]
  const author = `item.${authorColumn}`
  const isReportable =
    reportableBy?.(reporterId) ??
    sql`NOT ${isTakenDown} AND (${memberVisibleTo(reporterId, author)}) IS NOT FALSE`
  return tx.first<ReportedItem>(sql`
    SELECT ${raw(author)} AS "authorId", coalesce(${text}, '') AS text FROM ${raw(table)} item
    WHERE item.id = ${targetId} AND (${isReportable}) FOR NO KEY UPDATE OF item`)
}

const ownReport = (reporterId: string, id: string) => sql`
  SELECT r.id, r.reason, r.note, r.status, c.target_type AS "targetType",
    c.target_id AS "targetId", c.hidden_at IS NOT NULL AS "targetHidden"
  FROM reports r JOIN report_cases c ON c.id = r.case_id
  WHERE r.id = ${id} AND r.reporter_id = ${reporterId}`

const openCase = (tx: Queries, { targetType, targetId }: NewReport, item: ReportedItem) =>
  tx.one<CaseState>(sql`
    INSERT INTO report_cases AS c (target_type, target_id, author_id, opened_at)
    VALUES (${targetType}, ${targetId}, ${item.authorId}, now())
    ON CONFLICT (target_id, target_type) DO UPDATE SET opened_at = coalesce(c.opened_at, now())
    RETURNING ${caseStateColumns}`)

/** The report becomes one more use of each photo, which no member may read and no edit removes. */
async function insertWithSnapshot(
  tx: Queries,
  report: NewReport & { reporterId: string; caseId: string; text: string }
): Promise<void> {
  const { id, caseId, reporterId, reason, note, text, targetType, targetId } = report
  const inserted = await tx.run(sql`
    WITH shown AS (
      SELECT photo_id, width, height, blurhash, position, alt FROM photo_uses
      WHERE subject_id = ${targetId} AND subject_table = ${reportTargets[targetType].table}
    ), report AS (
      INSERT INTO reports (id, case_id, reporter_id, reason, note, snapshot, fingerprint)
      VALUES (${id}, ${caseId}, ${reporterId}, ${reason}, ${note}, ${text}, sha256(convert_to(
        ${text} || ARRAY(SELECT photo_id FROM shown ORDER BY photo_id)::text, 'UTF8')))
      ON CONFLICT (id) DO NOTHING RETURNING id
    ), kept AS (
      INSERT INTO photo_uses
        (subject_id, subject_table, readers, photo_id, width, height, blurhash, position, alt)
      SELECT report.id, 'reports', '{}', shown.* FROM report, shown
    )
    SELECT FROM report`)
  if (!inserted) throw new ApiError('id_taken')
}

export function createReport(
  { db, limits }: Parts,
  reporterId: string,
  input: NewReport
): Promise<Report> {
  return db.transaction(async tx => {
    const item = await lockItem(tx, reporterId, input)
    const earlier = await tx.first<Report>(ownReport(reporterId, input.id))
    if (earlier) return earlier
    if (!item) throw new ApiError('not_found')
    if (item.authorId === reporterId) {
      throw new ApiError('invalid_input', { message: 'You cannot report yourself.' })
    }

    const reportCase = await openCase(tx, input, item)
    await insertWithSnapshot(tx, { ...input, reporterId, caseId: reportCase.id, text: item.text })
    await hideIfReportedEnough(tx, reportCase)
    await limits.spend('reportsFromMember', reporterId, tx)
    return tx.one<Report>(ownReport(reporterId, input.id))
  })
}
