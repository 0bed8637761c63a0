import { SAME_PLACE_KM, type Input, type Output } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { withinKmOf } from '../../db/nearby'

/** Low enough for a slip of one letter in a short name. */
const SIMILAR_NAME = 0.4

/** Whether `clinics c` stands where the row `given` says. */
export const isAtGivenPlace = withinKmOf(
  'c.spot',
  sql`spot_at(given.lat, given.lng)`,
  SAME_PLACE_KM
)

/** A JSON array of the clinics that the row `given` may be a duplicate of. */
export const clinicsLikeGiven = sql`array_to_json(ARRAY(
  SELECT json_build_object('id', c.id, 'name', c.name, 'address', c.address)
  FROM clinics c, distinctive_name(c.name) known, distinctive_name(given.name) asked
  WHERE c.deleted_at IS NULL AND ${isAtGivenPlace}
    AND greatest(strict_word_similarity(known, asked), strict_word_similarity(asked, known))
      >= ${SIMILAR_NAME}
  ORDER BY c.name LIMIT 3))`

export const findSimilarClinics = (db: Queries, { name, lat, lng }: Input<'findSimilarClinics'>) =>
  db.one<Output<'findSimilarClinics'>>(sql`
    SELECT ${clinicsLikeGiven} AS "similar"
    FROM (VALUES (${name}::text, ${lat}::float8, ${lng}::float8)) given (name, lat, lng)`)
