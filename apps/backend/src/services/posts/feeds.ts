import { ApiError, type Input, type Page, type PageInput, type Post } from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { asJson, JsonPage, type JsonRow } from '../../db/json-page'
import { newestFirst, paging, type Keyset } from '../../db/paging'
import { getMemberSummary } from '../members/summary'
import { sharedViewer, visibleTo, withViewer } from '../visibility'
import { postColumns } from './columns'
import { followedPostIds } from './following'

const postJson = asJson(postColumns(sharedViewer))

/** A page of the `posts p` that meet a condition, which may use `sharedViewer`. Newest first. */
export async function listPosts(
  db: Queries,
  viewerId: string | undefined,
  input: PageInput,
  condition: (page: Keyset) => Sql
): Promise<Page<Post>> {
  type Row = JsonRow & Pick<Post, 'id' | 'createdAt'>
  const page = paging<Row>(newestFirst('p.created_at', 'p.id'), input)
  const query = sql`
    SELECT p.id, p.created_at AS "createdAt", ${postJson} FROM posts p
    WHERE ${condition(page)} AND ${page.after} AND ${visibleTo(sharedViewer, 'p')}
    ORDER BY ${page.orderBy} LIMIT ${page.size}`
  return new JsonPage(page.toPage(await db.all(withViewer(viewerId, query))))
}

export async function listFeed(
  db: Queries,
  viewerId: string | undefined,
  input: Input<'listFeed'>
): Promise<Page<Post>> {
  if (input.scope === 'all') return listPosts(db, viewerId, input, () => sql`TRUE`)
  if (!viewerId) throw new ApiError('unauthorized')
  return listPosts(db, viewerId, input, page => sql`p.id = ANY (ARRAY(${followedPostIds(page)}))`)
}

export async function listMemberPosts(
  db: Queries,
  viewerId: string,
  input: Input<'listMemberPosts'>
): Promise<Page<Post>> {
  const posts = await listPosts(db, viewerId, input, () => sql`p.author_id = ${input.id}`)
  if (posts.items.length === 0) await getMemberSummary(db, viewerId, input.id)
  return posts
}
