import { ApiError, type Listing } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { memberVisibleTo, type ViewerId } from '../visibility'

/** A listing that asks the public for help: sightings of a missing cat, or claims to a found one. */
export interface Appeal {
  kind: 'missing' | 'stray'
  ownerId: string
}

/** A case that opened again after the listing was hidden has had its decision. */
const awaitsReview = sql`EXISTS (
  SELECT FROM report_cases c
  WHERE c.target_id = l.id AND c.target_type = 'listing' AND c.opened_at <= c.hidden_at)`

/**
 * Refuses a listing that takes nothing. A hidden missing cat takes sightings until a moderator
 * decides, so that false reports cannot silence its posters.
 */
export async function getOpenAppeal(db: Queries, viewer: ViewerId, id: string): Promise<Appeal> {
  const { status, ...appeal } = await db.one<Appeal & Pick<Listing, 'status'>>(sql`
    SELECT l.kind, l.status, l.author_id AS "ownerId" FROM listings l
    WHERE l.id = ${id} AND l.kind <> 'adoption' AND l.deleted_at IS NULL
      AND ${memberVisibleTo(viewer, 'l.author_id')}
      AND (NOT l.hidden OR l.kind = 'missing' AND ${awaitsReview})`)
  if (status !== 'open') throw new ApiError('search_over')
  return appeal
}
