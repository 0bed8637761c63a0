import type { Clinic, ClinicDetail, Input } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'
import { listNearest } from '../../db/nearby'
import { recordAction } from '../moderation/log'
import { countVisibleTo, type ViewerId } from '../visibility'
import { findOwnReview } from './reviews'

const reviews = {
  total: 'c.review_count',
  rows: 'FROM reviews r WHERE r.clinic_id = c.id AND NOT r.hidden AND r.deleted_at IS NULL',
  member: 'r.author_id',
}

const clinicColumns = (viewer: ViewerId) => sql`
  c.id, c.name, c.address, c.lat, c.lng, c.phone, c.hours,
  c.star_total::float8 / greatest(c.review_count, 1) AS "avgRating",
  ${countVisibleTo(viewer, reviews)} AS "reviewCount"`

/** The index sorts only by distance, so the best clinic is the one nearest to six stars. */
const bestRated = sql`c.standing <-> 6`

export const listClinics = (db: Queries, viewer: ViewerId, input: Input<'listClinics'>) =>
  listNearest<Clinic>(
    db,
    {
      table: 'clinics',
      alias: 'c',
      columns: clinicColumns(viewer),
      where: sql`c.deleted_at IS NULL`,
      distance: input.sort === 'rating' ? bestRated : undefined,
    },
    input
  )

export async function getClinic(db: Queries, viewer: ViewerId, id: string): Promise<ClinicDetail> {
  const clinic = await db.one<Clinic>(sql`
    SELECT ${clinicColumns(viewer)} FROM clinics c WHERE c.id = ${id} AND c.deleted_at IS NULL`)
  return { ...clinic, myReview: (await findOwnReview(db, viewer, id)) ?? null }
}

export const correctClinic = (
  db: Database,
  moderatorId: string,
  { id, name, address, lat, lng, phone, hours, reason }: Input<'correctClinic'>
) =>
  db.transaction(async tx => {
    const details = sql`${name}, ${address}, ${lat}, ${lng}, ${phone}, ${hours}`
    const changed = await tx.run(sql`
      UPDATE clinics SET (name, address, lat, lng, phone, hours) = (${details})
      WHERE id = ${id} AND (name, address, lat, lng, phone, hours) IS DISTINCT FROM (${details})`)
    if (changed) {
      const action = 'correctClinic'
      await recordAction(tx, { moderatorId, action, subjectId: id, subjectName: name, reason })
    }
    return getClinic(tx, moderatorId, id)
  })

export const removeClinic = (
  db: Database,
  moderatorId: string,
  { id, reason }: Input<'removeClinic'>
) =>
  db.transaction(async tx => {
    const { name, isRemoved } = await tx.one<{ name: string; isRemoved: boolean }>(sql`
      SELECT name, deleted_at IS NOT NULL AS "isRemoved" FROM clinics
      WHERE id = ${id} FOR NO KEY UPDATE`)
    if (isRemoved) return
    await tx.run(sql`UPDATE clinics SET deleted_at = now() WHERE id = ${id}`)
    const action = 'removeClinic'
    await recordAction(tx, { moderatorId, action, subjectId: id, subjectName: name, reason })
  })
