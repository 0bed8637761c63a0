import type { Input, Page, Sighting } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { newestFirst, paging } from '../../db/paging'
import type { Parts } from '../../parts'
import { getMe } from '../accounts/me'
import { createOnce } from '../safe-repeats'
import { sightingColumns, sightingsFor } from './columns'
import { isRecorded, recordSighting } from './recording'

export async function listSightings(
  db: Queries,
  viewerId: string,
  input: Input<'listSightings'>
): Promise<Page<Sighting>> {
  const page = paging<Sighting>(newestFirst('s.seen_at', 's.id', 'seenAt'), input)
  return page.toPage(
    await db.all(sql`
      SELECT ${sightingColumns(viewerId)} ${sightingsFor(viewerId)}
        AND s.listing_id = ${input.listingId} AND ${page.after}
      ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  )
}

export function createSighting(
  parts: Parts,
  authorId: string,
  input: Input<'createSighting'>
): Promise<Sighting> {
  const { db } = parts
  const { id } = input
  const read = () =>
    db.one<Sighting>(sql`
      SELECT ${sightingColumns(authorId)} ${sightingsFor(authorId)} AND s.id = ${id}`)

  async function insert() {
    // A repeat succeeds even once the listing has ended.
    if (await isRecorded(db, id)) return undefined
    const { email: address } = await getMe(db, authorId)
    const isNew = await db.transaction(tx =>
      recordSighting(tx, parts, { source: 'app', address }, input)
    )
    return isNew ? read() : undefined
  }

  return createOnce(db, { table: 'sightings', id, authorId, insert, read })
}

export async function deleteSighting(db: Queries, memberId: string, id: string): Promise<void> {
  await db.one(sql`
    UPDATE sightings s SET deleted_at = coalesce(s.deleted_at, now()),
      lat = NULL, lng = NULL, place = NULL, note = NULL, phone = NULL, email = NULL
    FROM listings l
    WHERE s.id = ${id} AND l.id = s.listing_id AND ${memberId} IN (s.author_id, l.author_id)
    RETURNING s.id`)
}

/** Blocks the address and no member: a name in the list of blocks would tell who had written. */
export async function blockSightingSender(db: Queries, ownerId: string, id: string): Promise<void> {
  await db.one(sql`
    WITH sender AS (
      SELECT l.author_id, s.sender_key FROM sightings s JOIN listings l ON l.id = s.listing_id
      WHERE s.id = ${id} AND l.author_id = ${ownerId}
    ), blocked AS (INSERT INTO blocked_senders TABLE sender ON CONFLICT DO NOTHING)
    SELECT FROM sender`)
}
