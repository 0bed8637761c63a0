import sql, { type Sql } from 'sql-template-tag'
import { jsonInstant } from '../../db/instants'
import { listingCardOf } from '../listings/columns'
import { memberSummaryOf } from '../members/summary'
import { photosOf } from '../photos/columns'
import { countVisibleTo, type ViewerId } from '../visibility'

const likes = {
  total: 'p.like_count',
  rows: 'FROM likes l WHERE l.post_id = p.id',
  member: 'l.member_id',
}

const comments = {
  total: 'p.comment_count',
  rows: 'FROM comments c WHERE c.post_id = p.id AND NOT c.hidden AND c.deleted_at IS NULL',
  member: 'c.author_id',
}

const sameForEveryone = sql`
  p.id, p.text, p.hidden,
  ${jsonInstant('p.created_at')} AS "createdAt", ${jsonInstant('p.edited_at')} AS "editedAt",
  ${memberSummaryOf('p.author_id')} AS author, ${photosOf('posts', 'p.id')} AS photos`

/** The select list of a `Post`, for `posts p`. */
export const postColumns = (viewer: ViewerId): Sql => sql`${sameForEveryone},
  ${listingCardOf(viewer, 'p.listing_id')} AS listing,
  ${countVisibleTo(viewer, likes)} AS "likeCount",
  ${countVisibleTo(viewer, comments)} AS "commentCount",
  p.like_count > 0
    AND (SELECT TRUE FROM likes WHERE post_id = p.id AND member_id = ${viewer}) IS TRUE AS liked,
  (SELECT TRUE FROM follows WHERE followee_id = p.author_id AND follower_id = ${viewer}) IS TRUE
    AS "followingAuthor"`
