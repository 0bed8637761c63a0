import type { Input, Post } from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'
import { requireAuthor } from '../authorship'
import { visibleListing } from '../listings/listings'
import { setPhotos } from '../photos/attachments'
import { createOnce } from '../safe-repeats'
import { visibleTo, type ViewerId } from '../visibility'
import { postColumns } from './columns'
import { editText } from './editing'

/** A query for the post's ids that finds no row unless the viewer may see it. */
export const visiblePost = (viewer: ViewerId, id: string): Sql =>
  sql`SELECT p.id, p.author_id FROM posts p WHERE p.id = ${id} AND ${visibleTo(viewer, 'p')}`

export const getPost = (db: Queries, viewer: ViewerId, id: string) =>
  db.one<Post>(sql`
    SELECT ${postColumns(viewer)} FROM posts p WHERE p.id = ${id} AND ${visibleTo(viewer, 'p')}`)

export const createPost = (
  db: Database,
  authorId: string,
  { id, text, photos, listingId }: Input<'createPost'>
): Promise<Post> =>
  createOnce(db, {
    table: 'posts',
    id,
    authorId,
    insert: () =>
      db.transaction(async tx => {
        const inserted = await tx.run(sql`
          INSERT INTO posts (id, author_id, text, listing_id)
          SELECT ${id}, ${authorId}, ${text}, ${listingId}
          WHERE ${listingId ? sql`EXISTS (${visibleListing(authorId, listingId)})` : sql`TRUE`}
          ON CONFLICT (id) DO NOTHING`)
        if (!inserted) return undefined
        if (photos.length > 0) await setPhotos(tx, { table: 'posts', id, authorId }, photos)
        return getPost(tx, authorId, id)
      }),
    read: () => getPost(db, authorId, id),
  })

export async function editPost(db: Queries, memberId: string, input: Input<'editPost'>) {
  await editText(db, memberId, 'posts', input)
  return getPost(db, memberId, input.id)
}

/**
 * Not one transaction: a like or a comment locks its own row and then the post's count, so holding
 * the post while waiting for them would deadlock. A repeat finishes a deletion that was cut short.
 */
export async function deletePost(db: Queries, memberId: string, id: string): Promise<void> {
  await requireAuthor(db, memberId, 'posts', id)
  await db.run(sql`
    UPDATE posts SET text = '', like_count = 0, comment_count = 0, deleted_at = now()
    WHERE id = ${id} AND deleted_at IS NULL`)
  await db.run(sql`
    UPDATE comments SET text = '', deleted_at = now() WHERE post_id = ${id} AND deleted_at IS NULL`)
  await db.run(sql`DELETE FROM likes WHERE post_id = ${id}`)
}
