import {
  ApiError,
  type ClinicRequest,
  type Input,
  type PageInput,
  type PendingClinicRequest,
} from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'
import { newestFirst, oldestFirst, paging } from '../../db/paging'
import { raiseAlert } from '../alerts/raise'
import { memberSummaryOf } from '../members/summary'
import { recordAction } from '../moderation/log'
import { createOnce } from '../safe-repeats'
import { memberVisibleTo } from '../visibility'
import { clinicsLikeGiven } from './similar'

const requestColumns = sql`id, name, address, lat, lng, phone, status,
  moderator_note AS "moderatorNote", clinic_id AS "clinicId", created_at AS "createdAt"`

export const requestClinic = (
  db: Queries,
  requesterId: string,
  { id, name, address, lat, lng, phone }: Input<'requestClinic'>
) =>
  createOnce<ClinicRequest>(db, {
    table: 'clinic_requests',
    id,
    authorId: requesterId,
    authorColumn: 'requester_id',
    insert: () =>
      db.first(sql`
        INSERT INTO clinic_requests (id, requester_id, name, address, lat, lng, phone)
        VALUES (${id}, ${requesterId}, ${name}, ${address}, ${lat}, ${lng}, ${phone})
        ON CONFLICT (id) DO NOTHING RETURNING ${requestColumns}`),
    read: () => db.one(sql`SELECT ${requestColumns} FROM clinic_requests WHERE id = ${id}`),
  })

export async function listMyRequests(db: Queries, requesterId: string, input: PageInput) {
  const page = paging<ClinicRequest>(newestFirst('created_at', 'id'), input)
  return page.toPage(
    await db.all(sql`
      SELECT ${requestColumns} FROM clinic_requests
      WHERE requester_id = ${requesterId} AND deleted_at IS NULL AND ${page.after}
      ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  )
}

export async function withdrawRequest(db: Queries, requesterId: string, id: string): Promise<void> {
  const { status } = await db.one<Pick<ClinicRequest, 'status'>>(sql`
    UPDATE clinic_requests SET deleted_at = CASE WHEN status = 'pending' THEN now() END
    WHERE id = ${id} AND requester_id = ${requesterId} RETURNING status`)
  if (status !== 'pending') throw new ApiError('already_decided')
}

export async function listPendingRequests(db: Queries, input: PageInput) {
  const page = paging<PendingClinicRequest>(oldestFirst('created_at', 'id'), input)
  return page.toPage(
    await db.all(sql`
      SELECT ${requestColumns}, ${clinicsLikeGiven} AS "similar",
        ${memberSummaryOf('given.requester_id')} AS requester
      FROM clinic_requests given
      WHERE status = 'pending' AND deleted_at IS NULL AND ${page.after}
        AND ${memberVisibleTo(undefined, 'requester_id')}
      ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  )
}

export const decideRequest = (
  db: Database,
  moderatorId: string,
  { id, status, reason }: Input<'decideClinicRequest'>
): Promise<ClinicRequest> =>
  db.transaction(async tx => {
    // A second moderator waits here, and then finds it decided.
    const { requesterId, ...request } = await tx.one<ClinicRequest & { requesterId: string }>(sql`
      SELECT ${requestColumns}, requester_id AS "requesterId" FROM clinic_requests
      WHERE id = ${id} AND deleted_at IS NULL FOR UPDATE`)
    if (request.status === status) return request
    if (request.status !== 'pending') throw new ApiError('already_decided')

    const isApproved = status === 'approved'
    await recordAction(tx, {
      moderatorId,
      action: isApproved ? 'approveClinic' : 'rejectClinic',
      subjectId: id,
      subjectName: request.name,
      memberId: requesterId,
      reason,
    })
    await raiseAlert(tx, { kind: 'clinicRequestDecided', to: requesterId, subjectId: id })
    return tx.one(sql`
      WITH clinic AS (
        INSERT INTO clinics (name, address, lat, lng, phone)
        SELECT name, address, lat, lng, phone FROM clinic_requests WHERE id = ${id} AND ${isApproved}
        RETURNING id
      )
      UPDATE clinic_requests
      SET status = ${status}, moderator_note = ${reason}, clinic_id = (SELECT id FROM clinic)
      WHERE id = ${id} RETURNING ${requestColumns}`)
  })
