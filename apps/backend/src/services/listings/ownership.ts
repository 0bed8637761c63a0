import type { Listing } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { requireAuthor } from '../authorship'

/** How the author's listing stands, which nothing else can change until the transaction ends. */
export async function lockOwnListing(tx: Queries, authorId: string, id: string) {
  await requireAuthor(tx, authorId, 'listings', id)
  return tx.one<Pick<Listing, 'kind' | 'status'>>(sql`
    SELECT kind, status FROM listings WHERE id = ${id} AND deleted_at IS NULL FOR NO KEY UPDATE`)
}
