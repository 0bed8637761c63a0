import sql, { raw, type Sql } from 'sql-template-tag'
import { jsonInstant } from '../../db/instants'
import { memberSummaryOf } from '../members/summary'
import { photosOf } from '../photos/columns'
import { visibleTo, type ViewerId } from '../visibility'

/** The select list of a `ListingPin`, for `listings l`. */
export const pinColumns = sql`
  l.id, l.kind, l.status, l.name, l.area_label AS "areaLabel", l.lat, l.lng`

const sameForEveryone = sql`${pinColumns},
  l.description, l.contact_mode AS "contactMode", l.last_seen_on AS "lastSeenOn",
  l.breed, l.coat, l.sex, l.neutered, l.vaccinated, l.chipped, l.good_with AS "goodWith",
  (date_part('year', age(l.born_on)) * 12 + date_part('month', age(l.born_on)))::int AS "ageMonths",
  l.hidden, ${jsonInstant('l.created_at')} AS "createdAt", ${jsonInstant('l.ended_at')} AS "endedAt",
  ${memberSummaryOf('l.author_id')} AS author, ${photosOf('listings', 'l.id')} AS photos`

/** The select list of a `ListingSummary`, for `listings l`. */
export const summaryColumns = (viewer: ViewerId): Sql => sql`${sameForEveryone},
  (SELECT TRUE FROM saved_listings WHERE listing_id = l.id AND member_id = ${viewer}) IS TRUE
    AS saved`

/** The select list of a `Listing`, for `listings l`. */
export const listingColumns = (viewer: ViewerId): Sql => sql`${summaryColumns(viewer)},
  (SELECT l.phone FROM members author
    WHERE author.id = l.author_id AND author.status = 'active' AND l.status = 'open') AS phone,
  CASE WHEN l.author_id = ${viewer} THEN l.cat_id END AS "catId",
  (SELECT again.id FROM listings again
    WHERE again.relisted_from_id = l.id AND ${visibleTo(viewer, 'again')}
    ORDER BY again.created_at DESC LIMIT 1) AS "relistedAsId"`

/** The `ListingCard` of the listing whose id is in `column`, or null if the viewer may not see it. */
export const listingCardOf = (viewer: ViewerId, column: string): Sql => sql`
  CASE WHEN ${raw(column)} IS NOT NULL THEN (
    SELECT row_to_json(card) FROM (
      SELECT listing.id, listing.kind, listing.status, listing.name, listing.author_id AS "authorId",
        listing.area_label AS "areaLabel", ${photosOf('listings', 'listing.id')} -> 0 AS photo
      FROM listings listing WHERE listing.id = ${raw(column)} AND ${visibleTo(viewer, 'listing')}
    ) card
  ) END`
