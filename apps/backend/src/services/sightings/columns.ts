import sql, { type Sql } from 'sql-template-tag'
import { memberSummaryOf } from '../members/summary'
import { photosOf } from '../photos/columns'
import { memberVisibleTo, type ViewerId } from '../visibility'

/** The select list of a `Sighting`, for `sightings s` and its `listings l`. */
export const sightingColumns = (viewerId: string): Sql => sql`
  s.id, s.listing_id AS "listingId", s.place, s.seen_at AS "seenAt", s.note, s.phone, s.email,
  CASE s.source WHEN 'app' THEN ${memberSummaryOf('s.author_id')} END AS author,
  CASE s.source WHEN 'app' THEN json_build_object('lat', s.lat, 'lng', s.lng) END AS pin,
  l.author_id = ${viewerId} AS received, ${photosOf('sightings', 's.id')} AS photos`

/** Whether the author of `listings l` has blocked the address with this key. */
export const isBlockedSender = (key: Buffer | Sql): Sql =>
  sql`EXISTS (SELECT FROM blocked_senders b WHERE b.member_id = l.author_id AND b.sender_key = ${key})`

/** `FROM … WHERE …` for the sightings `s`, on listings `l`, that the viewer sent or received. */
export const sightingsFor = (viewer: ViewerId): Sql => sql`
  FROM sightings s JOIN listings l ON l.id = s.listing_id
  WHERE ${viewer} IN (s.author_id, l.author_id) AND s.deleted_at IS NULL
    AND ${memberVisibleTo(viewer, 'l.author_id')}
    AND (s.author_id IS NULL OR ${memberVisibleTo(viewer, 's.author_id')})
    AND NOT ${isBlockedSender(sql`s.sender_key`)}`
