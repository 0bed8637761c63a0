import type { Output, PageInput } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { newestFirst, paging } from '../../db/paging'
import { visibleTo } from '../visibility'
import { summaryColumns } from './columns'
import { visibleListing } from './listings'

type SavedListing = Output<'listSavedListings'>['items'][number]

export async function saveListing(db: Queries, memberId: string, id: string): Promise<void> {
  await db.one(sql`
    WITH listing AS (${visibleListing(memberId, id)}), saved AS (
      INSERT INTO saved_listings (listing_id, member_id) SELECT id, ${memberId} FROM listing
      ON CONFLICT DO NOTHING
    )
    SELECT FROM listing`)
}

export async function unsaveListing(db: Queries, memberId: string, id: string): Promise<void> {
  await db.run(sql`DELETE FROM saved_listings WHERE listing_id = ${id} AND member_id = ${memberId}`)
}

export async function listSavedListings(db: Queries, memberId: string, input: PageInput) {
  const page = paging<SavedListing>(newestFirst('s.created_at', 's.listing_id', 'savedAt'), input)
  return page.toPage(
    await db.all(sql`
      SELECT ${summaryColumns(memberId)}, s.created_at AS "savedAt"
      FROM saved_listings s JOIN listings l ON l.id = s.listing_id
      WHERE s.member_id = ${memberId} AND ${page.after} AND ${visibleTo(memberId, 'l')}
      ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  )
}
