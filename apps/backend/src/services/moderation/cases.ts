import {
  idField,
  instantField,
  MAX_PAGE_SIZE,
  type PageInput,
  type ReportCase,
  type ReportCaseSummary,
} from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import { z } from 'zod'
import type { Queries } from '../../db/database'
import { jsonInstant } from '../../db/instants'
import { newestFirst, paging, type Order } from '../../db/paging'
import { memberSummaryOf } from '../members/summary'
import { photosOf } from '../photos/columns'
import { fromCaseItem } from '../reports/case-item'
import { historyWhere } from './log'

/** Blocks hide no case. Their own are closed to a moderator, who would learn who reported them. */
export const caseOpenTo = (moderatorId: string) => sql`c.author_id IS DISTINCT FROM ${moderatorId}`

const content = (text: Sql, table: string, idColumn: string) =>
  sql`json_build_object('text', coalesce(${text}, ''), 'photos', ${photosOf(table, idColumn)})`

const currentContent = fromCaseItem(({ text, table }) => content(text, table, 'item.id'))

const snapshot = content(sql`r.snapshot`, 'reports', 'r.id')
const openReports = sql`FROM reports r WHERE r.case_id = c.id AND r.status = 'open'`

const summaryColumns = sql`
  c.id, c.target_type AS "targetType", c.target_id AS "targetId", c.urgent,
  c.opened_at AS "openedAt", c.hidden_at AS "hiddenAt",
  ${memberSummaryOf('c.author_id')} AS author, ${currentContent} AS current,
  (SELECT ${snapshot} ${openReports} ORDER BY r.created_at, r.id LIMIT 1) AS snapshot,
  tally.*`

const tally = sql`LATERAL (
  SELECT count(DISTINCT r.reporter_id) AS "reporterCount",
    coalesce(json_agg(DISTINCT r.reason ORDER BY r.reason), '[]') AS reasons
  ${openReports}) tally`

const listCases =
  <Row extends ReportCaseSummary>(condition: Sql, order: Order<Row>) =>
  async (db: Queries, moderatorId: string, input: PageInput) => {
    const page = paging<Row>(order, input)
    return page.toPage(
      await db.all(sql`
        SELECT ${summaryColumns} FROM report_cases c, ${tally}
        WHERE ${condition} AND ${caseOpenTo(moderatorId)} AND ${page.after}
        ORDER BY ${page.orderBy} LIMIT ${page.size}`)
    )
  }

export const listOpenCases = listCases<ReportCaseSummary & { openedAt: string }>(
  sql`c.opened_at IS NOT NULL`,
  {
    columns: ['(NOT c.urgent)::int', 'c.opened_at', 'c.id'],
    direction: 'ASC',
    keySchema: z.tuple([z.literal([0, 1]), instantField, idField]),
    keyOf: ({ urgent, openedAt, id }) => [Number(!urgent), openedAt, id],
  }
)

export const listHiddenCases = listCases<ReportCaseSummary & { hiddenAt: string }>(
  sql`c.hidden_at IS NOT NULL AND ${fromCaseItem(() => sql`TRUE`)}`,
  newestFirst('c.hidden_at', 'c.id', 'hiddenAt')
)

const history = historyWhere(sql`l.subject_id = c.id`)
const authorHistory = historyWhere(sql`l.member_id = c.author_id AND l.subject_id <> c.id
  AND l.action IN ('hide', 'restore', 'suspend', 'reinstate')`)

export const getCase = (db: Queries, moderatorId: string, id: string) =>
  db.one<ReportCase>(sql`
    SELECT ${summaryColumns}, ${history} AS history, ${authorHistory} AS "authorHistory",
      (SELECT status FROM members WHERE id = c.author_id) AS "authorStatus",
      array_to_json(ARRAY(SELECT row_to_json(report) FROM (
        SELECT r.id, r.reason, r.note, ${jsonInstant('r.created_at')} AS "createdAt",
          ${snapshot} AS snapshot, ${memberSummaryOf('r.reporter_id')} AS reporter
        ${openReports} ORDER BY r.created_at, r.id LIMIT ${MAX_PAGE_SIZE}
      ) report)) AS reports
    FROM report_cases c, ${tally}
    WHERE c.id = ${id} AND coalesce(c.opened_at, c.hidden_at) IS NOT NULL
      AND ${caseOpenTo(moderatorId)}`)
