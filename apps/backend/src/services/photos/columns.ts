import sql, { raw, type Sql } from 'sql-template-tag'
import type { PhotoSize } from './files'

/** The URL of the photo whose id is in `column`, or null if that is. */
export const photoUrl = (column: string, size: PhotoSize): Sql =>
  raw(`current_setting('whiskerhood.public_url') || '/media/' || ${column} || '/${size}.jpg'`)

/** The fields of a `Photo` that are the same wherever it is used, from either table of photos. */
export const photoColumns = (idColumn: string): Sql => sql`
  ${raw(idColumn)} AS id, width, height, blurhash,
  ${photoUrl(idColumn, 'display')} AS url, ${photoUrl(idColumn, 'thumb')} AS "thumbUrl"`

const usedColumns = photoColumns('used.photo_id')

/** A JSON array of the `Photo`s of the row of `table` whose id is in `column`. */
export const photosOf = (table: string, column: string): Sql => sql`array_to_json(ARRAY(
  SELECT row_to_json(shown) FROM (
    SELECT ${usedColumns}, used.alt, used.hidden OR used.readers IS NOT NULL AS restricted
    FROM photo_uses used
    WHERE used.subject_id = ${raw(column)} AND used.subject_table = '${raw(table)}'
    ORDER BY used.position
  ) shown))`
