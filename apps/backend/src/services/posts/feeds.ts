import { ApiError, type Input, type Page, type Post } from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { newestFirst, paging, type Paging } from '../../db/paging'
import { getMemberSummary } from '../members/summary'
import { visibleTo, type ViewerId } from '../visibility'
import { postColumns } from './columns'
import { followedPostIds } from './following'

export const postOrder = newestFirst('p.created_at', 'p.id')

export const listPosts = async (
  db: Queries,
  viewer: ViewerId,
  page: Paging<Post>,
  condition: Sql
) =>
  page.toPage(
    await db.all(sql`
      SELECT ${postColumns(viewer)} FROM posts p
      WHERE ${condition} AND ${page.after} AND ${visibleTo(viewer, 'p')}
      ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  )

export async function listFeed(
  db: Queries,
  viewerId: string | undefined,
  input: Input<'listFeed'>
): Promise<Page<Post>> {
  const page = paging<Post>(postOrder, input)
  if (input.scope === 'all') return listPosts(db, viewerId, page, sql`TRUE`)
  if (!viewerId) throw new ApiError('unauthorized')
  return listPosts(db, viewerId, page, sql`p.id = ANY (ARRAY(${followedPostIds(viewerId, page)}))`)
}

export async function listMemberPosts(
  db: Queries,
  viewerId: string,
  input: Input<'listMemberPosts'>
): Promise<Page<Post>> {
  const page = paging<Post>(postOrder, input)
  const posts = await listPosts(db, viewerId, page, sql`p.author_id = ${input.id}`)
  if (posts.items.length === 0) await getMemberSummary(db, viewerId, input.id)
  return posts
}
