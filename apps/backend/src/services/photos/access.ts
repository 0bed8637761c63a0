import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import type { Viewer } from '../accounts/sessions'

/** Answers `not_found` unless the viewer owns the photo, or it shows somewhere open to them. */
export async function requirePhotoAccess(
  db: Queries,
  viewer: Viewer | null,
  photoId: string
): Promise<void> {
  await db.one(sql`
    SELECT FROM photos photo
    WHERE photo.id = ${photoId} AND (
      photo.owner_id = ${viewer?.id}
      OR (NOT photo.attached AND photo.visibility = 'public')
      OR EXISTS (
        SELECT FROM photo_uses used
        WHERE used.photo_id = photo.id AND NOT used.hidden
          AND (used.readers IS NULL OR ${viewer?.id} = ANY (used.readers))))`)
}
