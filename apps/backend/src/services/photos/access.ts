import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import type { Viewer } from '../accounts/sessions'

/** What moderators see besides: a report's snapshot, and the photos of a reported or hidden item. */
const isUnderReview = sql`used.subject_table = 'reports' OR EXISTS (
  SELECT FROM report_cases c
  WHERE c.target_id = used.subject_id AND c.author_id = photo.owner_id
    AND coalesce(c.opened_at, c.hidden_at) IS NOT NULL)`

/** Answers `not_found` unless the viewer owns the photo, or it shows somewhere open to them. */
export async function requirePhotoAccess(
  db: Queries,
  viewer: Viewer | null,
  photoId: string
): Promise<void> {
  const moderates = viewer?.role === 'moderator' && viewer.status === 'active'
  await db.one(sql`
    SELECT FROM photos photo
    WHERE photo.id = ${photoId} AND (
      photo.owner_id = ${viewer?.id}
      OR (NOT photo.attached AND photo.visibility = 'public')
      OR EXISTS (
        SELECT FROM photo_uses used
        WHERE used.photo_id = photo.id AND (
          (NOT used.hidden AND (used.readers IS NULL OR ${viewer?.id} = ANY (used.readers)))
          OR (${moderates} AND (${isUnderReview})))))`)
}
