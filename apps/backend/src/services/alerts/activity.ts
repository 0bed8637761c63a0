import { MAX_UNREAD_ALERTS, type Alert, type PageInput } from '@whiskerhood/shared'
import sql, { join, raw, type Sql } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { newestFirst, paging } from '../../db/paging'
import { memberSummaryOf } from '../members/summary'
import { memberVisibleTo } from '../visibility'
import { alertSources } from './kinds'

export const ALERT_LIFETIME_DAYS = 90

/** PostgreSQL prepares every branch at each run, so kinds that read alike share one. */
function detailsFor(recipient: Sql): Sql {
  const sources = Object.entries(alertSources)
  const branches = [...new Set(sources.map(([, source]) => source.details))].map(details => {
    const kinds = sources.filter(([, source]) => source.details === details)
    return sql`WHEN alert.kind IN (${raw(kinds.map(([kind]) => `'${kind}'`).join())})
      THEN (SELECT row_to_json(found) FROM (${details(recipient)}) found)`
  })
  return sql`CASE ${join(branches, ' ')} END`
}

/** `FROM … WHERE …` for the alerts that their recipient may still see, each with its details. */
function shownAlerts(recipient: Sql): Sql {
  // OFFSET 0 stops the planner from working the details out twice, to filter and to select.
  return sql`
    FROM alerts alert
      LEFT JOIN members actor ON actor.id = alert.actor_id,
      LATERAL (SELECT ${detailsFor(recipient)} AS details OFFSET 0) subject
    WHERE subject.details IS NOT NULL
      AND (alert.actor_id IS NULL OR ${memberVisibleTo(recipient, 'alert.actor_id')})`
}

const alertColumns = sql`alert.id, alert.kind, subject.details, alert.read,
  alert.created_at AS "createdAt", ${memberSummaryOf('alert.actor_id')} AS actor`

/** Built once, since it is long. A statement that uses it starts with `asMember`. */
const ownAlerts = sql`${shownAlerts(sql`(TABLE me)`)} AND alert.recipient_id = (TABLE me)`
const asMember = (id: string) => sql`WITH me AS MATERIALIZED (SELECT ${id}::uuid)`

const anyAlerts = shownAlerts(sql`alert.recipient_id`)

export async function listAlerts(db: Queries, memberId: string, input: PageInput) {
  const page = paging<Alert>(newestFirst('alert.created_at', 'alert.id'), input)
  return page.toPage(
    await db.all(sql`
      ${asMember(memberId)} SELECT ${alertColumns} ${ownAlerts} AND ${page.after}
      ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  )
}

/** Those of the alerts that still show, each as its recipient sees it. */
export const getAlerts = (db: Queries, ids: string[]) =>
  db.all<Alert & { recipientId: string }>(sql`
    SELECT ${alertColumns}, alert.recipient_id AS "recipientId" ${anyAlerts}
      AND alert.id = ANY (${ids})
    ORDER BY alert.created_at`)

export const countUnreadAlerts = (db: Queries, memberId: string) =>
  db.one<{ count: number }>(sql`
    ${asMember(memberId)} SELECT count(*)
    FROM (SELECT ${ownAlerts} AND NOT alert.read LIMIT ${raw(String(MAX_UNREAD_ALERTS))}) unread`)

export async function markAlertsRead(db: Queries, memberId: string, id: string): Promise<void> {
  await db.run(sql`
    UPDATE alerts SET read = true WHERE recipient_id = ${memberId} AND NOT read
      AND created_at <= (SELECT created_at FROM alerts WHERE id = ${id} AND recipient_id = ${memberId})`)
}

export async function clearOldAlerts(db: Queries): Promise<void> {
  await db.run(sql`
    DELETE FROM alerts WHERE created_at < now() - make_interval(days => ${ALERT_LIFETIME_DAYS})`)
}
