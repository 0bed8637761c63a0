import type { Input, Page, Post } from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import type { Keyset } from '../../db/paging'
import { listPosts } from '../posts/feeds'
import { sharedViewer, visibleTo } from '../visibility'

/**
 * An array of the ids of one page of matching posts. The index gives matches in no order, and a
 * common word has too many to sort. So this looks at the last hour or two, then at ever longer
 * spans, and stops at the first that fills a page. Only a rare word is looked up in all of time.
 */
function matchingPostIds(words: string, page: Keyset): Sql {
  const newestMatches = (when: Sql) => sql`ARRAY(
    WITH p AS MATERIALIZED (
      SELECT id, created_at, author_id, hidden, deleted_at FROM posts
      WHERE search_words(text) @@ (TABLE sought) AND ${when}
    )
    SELECT p.id FROM p WHERE ${page.after} AND ${visibleTo(sharedViewer, 'p')}
    ORDER BY ${page.orderBy} LIMIT ${page.size})`

  return sql`(
    WITH sought AS (SELECT plainto_tsquery('word_stems', search_text(${words}))),
    start AS (SELECT p.created_at FROM posts p WHERE ${page.after} ORDER BY ${page.orderBy} LIMIT 1),
    attempts AS MATERIALIZED (
      SELECT ${newestMatches(sql`time_spans(created_at) && ARRAY[span, span - 1]`)} AS ids
      FROM unnest(time_spans((TABLE start))) span
    )
    SELECT coalesce(
      (SELECT ids FROM attempts WHERE cardinality(ids) = ${page.size} LIMIT 1),
      ${newestMatches(sql`TRUE`)}))::uuid[]`
}

export function searchPosts(
  db: Queries,
  viewerId: string,
  input: Input<'searchPosts'>
): Promise<Page<Post>> {
  return listPosts(db, viewerId, input, page => sql`p.id = ANY (${matchingPostIds(input.q, page)})`)
}
