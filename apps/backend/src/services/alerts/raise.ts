import type { AlertKind } from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import type { Announcements } from '../../db/announcements'
import type { Queries } from '../../db/database'
import { addJobs } from '../../db/job-queue'
import { memberVisibleTo } from '../visibility'
import { alertSources } from './kinds'

export type RaisedAlerts = Announcements['alertsRaised']

interface Cause {
  subjectId: string
  /** Who caused it. Neither they nor anyone across a block from them is alerted. */
  actorId?: string
  /** Tells apart alerts of one kind about one subject, such as two changes to an event. */
  occasion?: string
}

/**
 * The INSERT alone, for a hot write to fold into its own statement. `rows` selects a recipient and
 * a kind that is not mailed. The caller announces the `RaisedAlerts` that it returns.
 */
export const insertAlerts = (rows: Sql, { subjectId, actorId, occasion = '' }: Cause): Sql => sql`
  INSERT INTO alerts (id, recipient_id, kind, subject_id, occasion, actor_id)
  SELECT md5(concat_ws(' ', recipient_id, kind, subject_id, occasion))::uuid,
    recipient_id, kind, subject_id, occasion, actor_id
  FROM (${rows}) given (recipient_id, kind),
    (SELECT ${subjectId}::uuid, ${occasion}::text, ${actorId}::uuid)
      cause (subject_id, occasion, actor_id)
  WHERE recipient_id IS NOT NULL AND recipient_id IS DISTINCT FROM actor_id
    AND ${memberVisibleTo(actorId, 'recipient_id')}
  ON CONFLICT (id) DO NOTHING RETURNING id, recipient_id AS "recipientId"`

/**
 * Alerts a member, or everyone whose id the query `to` selects, once however often it is called.
 * Call it in the transaction of its cause: the socket event and any mail follow the commit.
 */
export async function raiseAlert(
  tx: Queries,
  { kind, to, ...cause }: Cause & { kind: AlertKind; to: string | Sql }
): Promise<void> {
  const recipients = typeof to === 'string' ? sql`SELECT ${to}::uuid` : to
  const raised = await tx.all<RaisedAlerts[number]>(
    insertAlerts(sql`SELECT id, ${kind}::text FROM (${recipients}) recipient (id)`, cause)
  )
  if (raised.length === 0) return
  if (alertSources[kind].mail) {
    await addJobs(
      tx,
      'mailAlert',
      raised.map(({ id }) => ({ id }))
    )
  }
  tx.announce('alertsRaised', raised)
}
