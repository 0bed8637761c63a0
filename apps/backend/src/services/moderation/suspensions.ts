import { randomUUID } from 'node:crypto'
import { ApiError, type Input, type Me, type Output, type PageInput } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'
import { newestFirst, paging } from '../../db/paging'
import type { Parts } from '../../parts'
import { raiseAlert } from '../alerts/raise'
import { memberSummaryColumns } from '../members/summary'
import { recordAction } from './log'

type Suspended = Output<'listSuspended'>['items'][number]

export const setMemberStatus = (
  db: Database,
  moderatorId: string,
  { id, status, reason }: Input<'setMemberStatus'>
): Promise<void> =>
  db.transaction(async tx => {
    const member = await tx.one<Pick<Me, 'role' | 'status'>>(sql`
      SELECT role, status FROM members WHERE id = ${id} AND deleted_at IS NULL FOR NO KEY UPDATE`)
    if (member.status === status) return
    const action = status === 'suspended' ? 'suspend' : 'reinstate'
    // Otherwise one stolen moderator account could lock out all the others.
    if (action === 'suspend' && member.role === 'moderator') {
      throw new ApiError('moderator_protected')
    }

    await tx.run(sql`
      UPDATE members SET status = ${status}, status_reason = ${reason}, status_since = now()
      WHERE id = ${id}`)
    await recordAction(tx, { moderatorId, action, subjectId: id, memberId: id, reason })
    const kind = action === 'suspend' ? 'suspended' : 'reinstated'
    await raiseAlert(tx, { kind, to: id, subjectId: id, occasion: randomUUID() })
  })

const suspendedMembers = sql`
  SELECT ${memberSummaryColumns('m')}, m.status_reason AS reason, m.status_since AS since
  FROM members m WHERE m.status = 'suspended' AND m.deleted_at IS NULL`

export async function listSuspended(db: Queries, input: PageInput) {
  const page = paging<Suspended>(newestFirst('m.status_since', 'm.id', 'since'), input)
  return page.toPage(
    await db.all(sql`
      ${suspendedMembers} AND ${page.after} ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  )
}

export async function getSuspension({ db, settings }: Parts, memberId: string) {
  const { reason, since } = await db.one<Suspended>(sql`${suspendedMembers} AND m.id = ${memberId}`)
  return { reason, since, contactEmail: settings.contactEmail }
}
