import sql, { raw, type Sql } from 'sql-template-tag'
import type { Keyset } from '../../db/paging'
import { sharedViewer, visibleTo } from '../visibility'

/** From this many follows on, a page of their posts is likely among the newest of everyone's. */
const MANY_FOLLOWS = raw('500')
const RECENT_POSTS = raw('5000')

/**
 * A query for the ids of one page of posts by the members whom the viewer follows. A plain join
 * would read every post of every followee, so this takes one of two short cuts:
 * - `recent` picks them out of everyone's newest posts, and stands if that fills the page;
 * - `merged` finds each followee's newest post, keeps a page of the best authors, and merges theirs.
 */
export function followedPostIds(page: Keyset): Sql {
  const followees = sql`SELECT followee_id FROM follows WHERE follower_id = ${sharedViewer}`
  const followsMany = sql`(SELECT following_count > ${MANY_FOLLOWS} FROM members WHERE id = ${sharedViewer})`
  const newest = (condition: Sql, count: Sql) => sql`(
    SELECT p.id, p.created_at, p.author_id FROM posts p
    WHERE ${condition} AND ${page.after} AND ${visibleTo(sharedViewer, 'p')}
    ORDER BY ${page.orderBy} LIMIT ${count})`

  // A full page of authors already gives a page of posts, so no older post can be on it.
  const mayBeOnPage = sql`p.author_id = a.author_id AND p.created_at >= (
    SELECT CASE count(*) WHEN ${page.size} THEN min(created_at) ELSE '-infinity' END FROM authors)`

  return sql`
    WITH recent AS (
      SELECT p.id FROM ${newest(followsMany, RECENT_POSTS)} p
      WHERE (p.author_id IN (${followees})) IS TRUE -- Hashed once, where a join would probe per post.
      LIMIT ${page.size}
    ), authors AS (
      SELECT p.author_id, p.created_at
      FROM (${followees}) f, LATERAL ${newest(sql`p.author_id = f.followee_id`, raw('1'))} p
      ORDER BY ${page.orderBy} LIMIT ${page.size}
    ), merged AS (
      SELECT p.id FROM authors a, LATERAL ${newest(mayBeOnPage, page.size)} p
      ORDER BY ${page.orderBy} LIMIT ${page.size}
    )
    SELECT id FROM recent
    UNION ALL SELECT id FROM merged WHERE (SELECT count(*) FROM recent) < ${page.size}`
}
