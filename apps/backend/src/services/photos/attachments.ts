import { ApiError, type PhotoReference } from '@whiskerhood/shared'
import sql, { raw } from 'sql-template-tag'
import type { Queries } from '../../db/database'

interface Subject {
  /** A table with the `sync_photo_uses` trigger. */
  table: string
  id: string
  /** Null for someone without an account, whose uploads have no owner. */
  authorId: string | null
  /** For private content: who may see its photos. It then takes private uploads only. */
  readers?: string[]
}

/** Makes `photos` the photos of a row, in the transaction that writes it. */
export async function setPhotos(
  tx: Queries,
  { table, id, authorId, readers }: Subject,
  photos: PhotoReference[]
): Promise<void> {
  const ids = photos.map(photo => photo.id)
  const isTheirs = authorId ? sql`owner_id = ${authorId}` : sql`owner_id IS NULL AND NOT attached`
  const usable = await tx.run(sql`
    UPDATE photos SET attached = true
    WHERE id = ANY (${ids}) AND ${isTheirs}
      AND visibility = ${readers ? 'private' : 'public'}`)
  if (usable < ids.length) throw new ApiError('photo_missing')

  await tx.run(sql`
    WITH removed AS (
      DELETE FROM photo_uses
      WHERE subject_id = ${id} AND subject_table = ${table} AND photo_id <> ALL (${ids})
    )
    INSERT INTO photo_uses
      (subject_id, subject_table, photo_id, width, height, blurhash, alt, position, readers, hidden)
    SELECT subject.id, ${table}, photo.id, photo.width, photo.height, photo.blurhash,
      given.alt, given.position, ${readers}, to_jsonb(subject) @> '{"hidden": true}'
    FROM ${raw(table)} subject, photos photo,
      unnest(${ids}::uuid[], ${photos.map(photo => photo.alt)}::text[])
        WITH ORDINALITY AS given (id, alt, position)
    WHERE subject.id = ${id} AND photo.id = given.id
    ON CONFLICT (subject_id, subject_table, photo_id)
    DO UPDATE SET alt = excluded.alt, position = excluded.position`)
}
