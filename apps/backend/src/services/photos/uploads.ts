import { randomUUID } from 'node:crypto'
import { ApiError, type Photo, type PhotoVisibility } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import type { Parts } from '../../parts'
import { photoColumns } from './columns'
import { encodePhoto } from './encoding'
import { writePhotoFiles } from './files'

export async function savePhoto(
  { db, settings }: Parts,
  ownerId: string | null,
  uploadPath: string,
  visibility: PhotoVisibility
): Promise<Photo> {
  const { files, width, height, blurhash } = await encodePhoto(uploadPath)
  // The row comes first: whatever stops the writing, a row is there to clear the files by.
  const photo = await db.one<Photo>(sql`
    INSERT INTO photos (id, owner_id, visibility, width, height, blurhash)
    VALUES (${randomUUID()}, ${ownerId}, ${visibility}, ${width}, ${height}, ${blurhash})
    RETURNING ${photoColumns('id')}, NULL AS alt, visibility = 'private' AS restricted`)
  try {
    await writePhotoFiles(settings.mediaDir, photo.id, files)
  } catch (cause) {
    await db.run(sql`DELETE FROM photos WHERE id = ${photo.id}`)
    throw new ApiError('unavailable', { message: 'The photo could not be stored.', cause })
  }
  return photo
}

export async function clearAbandonedUploads(db: Queries): Promise<void> {
  await db.run(sql`DELETE FROM photos WHERE NOT attached AND created_at < now() - interval '1 day'`)
}
