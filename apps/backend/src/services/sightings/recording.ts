import { ApiError, type PhotoReference, type Point, type Sighting } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import type { Parts } from '../../parts'
import { raiseAlert } from '../alerts/raise'
import { keyedHash } from '../keyed-hash'
import { setPhotos } from '../photos/attachments'
import { memberVisibleTo } from '../visibility'
import { getOpenAppeal } from './appeals'
import { isBlockedSender } from './columns'

interface Sender {
  source: 'app' | 'page'
  /** A confirmed e-mail address. */
  address: string
}

type Report = Pick<Sighting, 'id' | 'listingId' | 'seenAt'> &
  Partial<Point & Pick<Sighting, 'place' | 'note' | 'phone' | 'email'>> & {
    photos: PhotoReference[]
  }

/** The member who has the address, if any. The web form is no way round a block or a suspension. */
async function admitSender(tx: Queries, listingId: string, address: string, key: Buffer) {
  const sender = await tx.one<{ id: string | null; status: string | null; isBlocked: boolean }>(sql`
    SELECT m.id, m.status,
      ${isBlockedSender(key)} OR NOT ${memberVisibleTo(sql`m.id`, 'l.author_id')} AS "isBlocked"
    FROM listings l LEFT JOIN members m ON m.email = ${address} AND m.deleted_at IS NULL
    WHERE l.id = ${listingId} AND l.deleted_at IS NULL FOR SHARE OF l`)
  if (sender.status === 'suspended') throw new ApiError('suspended')
  if (sender.isBlocked) throw new ApiError('sender_refused')
  return sender.id
}

/** Stores a sighting and alerts the listing's author. False if its id is already there. */
export async function recordSighting(
  tx: Queries,
  { limits, settings }: Parts,
  { source, address }: Sender,
  { id, listingId, seenAt, lat, lng, place, note, phone, email, photos }: Report
): Promise<boolean> {
  const key = keyedHash(settings, 'sender', address)
  // This locks the listing, so that it cannot end or go between the check below and the commit.
  const memberId = await admitSender(tx, listingId, address, key)
  const { kind, ownerId } = await getOpenAppeal(tx, undefined, listingId)

  const inserted = await tx.run(sql`
    INSERT INTO sightings
      (id, listing_id, source, author_id, sender_key, lat, lng, place, note, phone, email, seen_at)
    VALUES (${id}, ${listingId}, ${source}, ${memberId}, ${key}, ${lat}, ${lng}, ${place}, ${note},
      ${phone}, ${email}, least(${seenAt}, now()))
    ON CONFLICT (id) DO NOTHING`)
  if (!inserted) return false

  const authorId = source === 'app' ? memberId : null
  const readers = memberId ? [ownerId, memberId] : [ownerId]
  await setPhotos(tx, { table: 'sightings', id, authorId, readers }, photos)
  await raiseAlert(tx, {
    kind: kind === 'stray' ? 'claim' : 'sighting',
    to: ownerId,
    subjectId: id,
    actorId: authorId ?? undefined,
  })
  await limits.spend('sightings', address, tx)
  return true
}

export const isRecorded = async (db: Queries, id: string) =>
  (await db.run(sql`SELECT FROM sightings WHERE id = ${id}`)) > 0
