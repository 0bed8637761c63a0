import type { Input, Page, Review } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { newestFirst, paging } from '../../db/paging'
import { memberSummaryOf } from '../members/summary'
import { visibleTo, type ViewerId } from '../visibility'

const reviewColumns = sql`
  r.id, r.clinic_id AS "clinicId", r.stars, r.text, r.hidden,
  r.created_at AS "createdAt", r.updated_at AS "updatedAt",
  ${memberSummaryOf('r.author_id')} AS author`

const listedClinic = (id: string) =>
  sql`SELECT id FROM clinics WHERE id = ${id} AND deleted_at IS NULL`

const isFormerMembers = sql`r.author_id IS NULL AND NOT r.hidden AND r.deleted_at IS NULL`

export async function listReviews(
  db: Queries,
  viewer: ViewerId,
  input: Input<'listReviews'>
): Promise<Page<Review>> {
  const page = paging<Review>(newestFirst('r.created_at', 'r.id'), input)
  const clinic = listedClinic(input.clinicId)
  const reviews = await db.all<Review>(sql`
    SELECT ${reviewColumns} FROM reviews r
    WHERE r.clinic_id = (${clinic}) AND ${page.after}
      AND (${visibleTo(viewer, 'r')} OR ${isFormerMembers})
    ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  if (reviews.length === 0) await db.one(clinic)
  return page.toPage(reviews)
}

export const findOwnReview = (db: Queries, viewer: ViewerId, clinicId: string) =>
  db.first<Review>(sql`
    SELECT ${reviewColumns} FROM reviews r
    WHERE r.author_id = ${viewer} AND r.clinic_id = ${clinicId} AND r.deleted_at IS NULL`)

export const writeReview = (
  db: Queries,
  authorId: string,
  { clinicId, stars, text }: Input<'writeReview'>
) =>
  db.one<Review>(sql`
    INSERT INTO reviews AS r (clinic_id, author_id, stars, text)
    SELECT id, ${authorId}, ${stars}, ${text} FROM (${listedClinic(clinicId)}) clinic
    ON CONFLICT (author_id, clinic_id) DO UPDATE SET
      stars = excluded.stars, text = excluded.text, deleted_at = NULL,
      created_at = CASE WHEN r.deleted_at IS NULL THEN r.created_at ELSE now() END,
      updated_at = CASE
        WHEN (r.stars, r.text, r.deleted_at) IS DISTINCT FROM (excluded.stars, excluded.text, NULL)
        THEN now() ELSE r.updated_at END
    RETURNING ${reviewColumns}`)

export async function deleteReview(db: Queries, authorId: string, clinicId: string): Promise<void> {
  await db.run(sql`
    UPDATE reviews SET text = NULL, deleted_at = now()
    WHERE author_id = ${authorId} AND clinic_id = ${clinicId} AND deleted_at IS NULL`)
}

/** For a member who is leaving: their reviews stay without a name, unless they want them gone. */
export async function releaseReviews(
  tx: Queries,
  authorId: string,
  { remove }: { remove: boolean }
): Promise<void> {
  await tx.run(sql`
    DELETE FROM reviews WHERE author_id = ${authorId} AND (${remove} OR deleted_at IS NOT NULL)`)
  await tx.run(sql`UPDATE reviews SET author_id = NULL WHERE author_id = ${authorId}`)
}
