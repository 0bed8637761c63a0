import { ApiError, statusesOf, type Input } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'
import { raiseAlert } from '../alerts/raise'
import { requireAuthor } from '../authorship'
import { erasedContent, storedContent } from './content'
import { getListing } from './listings'
import { lockOwnListing } from './ownership'

/** The members who want to know how a listing ends. */
const followersOf = (id: string) => sql`
  SELECT member_id FROM saved_listings WHERE listing_id = ${id}
  UNION SELECT author_id FROM sightings WHERE listing_id = ${id} AND deleted_at IS NULL`

export const setListingStatus = (
  db: Database,
  authorId: string,
  { id, status }: Input<'setListingStatus'>
) =>
  db.transaction(async tx => {
    const before = await lockOwnListing(tx, authorId, id)
    if (!statusesOf(before.kind).includes(status)) throw new ApiError('wrong_listing_kind')
    if (before.status !== status) {
      if (before.status !== 'open') throw new ApiError('listing_ended')
      await tx.run(sql`UPDATE listings SET status = ${status}, ended_at = now() WHERE id = ${id}`)
      await raiseAlert(tx, {
        kind: 'listingEnded',
        to: followersOf(id),
        subjectId: id,
        actorId: authorId,
      })
    }
    return getListing(tx, authorId, id)
  })

export async function deleteListing(db: Queries, authorId: string, id: string): Promise<void> {
  await requireAuthor(db, authorId, 'listings', id)
  const { columns, values } = storedContent(erasedContent)
  await db.run(sql`
    WITH unsaved AS (DELETE FROM saved_listings WHERE listing_id = ${id})
    UPDATE listings SET (${columns}) = (${values}), cat_id = NULL, deleted_at = now()
    WHERE id = ${id} AND deleted_at IS NULL`)
}
