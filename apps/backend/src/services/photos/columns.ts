import sql, { raw, type Sql } from 'sql-template-tag'
import type { PhotoSize } from './files'

/** The URL of the photo whose id is in `column`, or null if that is. */
export const photoUrl = (column: string, size: PhotoSize): Sql =>
  raw(`current_setting('whiskerhood.public_url') || '/media/' || ${column} || '/${size}.jpg'`)

/** The fields of a `Photo` that are the same wherever it is used, for `photos photo`. */
export const photoColumns = sql`photo.id, photo.width, photo.height, photo.blurhash,
  ${photoUrl('photo.id', 'display')} AS url, ${photoUrl('photo.id', 'thumb')} AS "thumbUrl"`

/** A JSON array of the `Photo`s of the row of `table` whose id is in `column`. */
export const photosOf = (table: string, column: string): Sql => sql`array_to_json(ARRAY(
  SELECT row_to_json(shown) FROM (
    SELECT ${photoColumns}, used.alt, used.hidden OR used.readers IS NOT NULL AS restricted
    FROM photo_uses used JOIN photos photo ON photo.id = used.photo_id
    WHERE used.subject_id = ${raw(column)} AND used.subject_table = '${raw(table)}'
    ORDER BY used.position
  ) shown))`
