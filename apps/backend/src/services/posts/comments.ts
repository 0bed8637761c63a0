import type { Comment, Input, Page } from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { oldestFirst, paging } from '../../db/paging'
import { insertAlerts, type RaisedAlerts } from '../alerts/raise'
import { requireAuthor } from '../authorship'
import { memberSummaryOf } from '../members/summary'
import { createOnce } from '../safe-repeats'
import { visibleTo, type ViewerId } from '../visibility'
import { editText } from './editing'
import { visiblePost } from './posts'

const commentColumns = (viewer: ViewerId) => sql`
  c.id, c.post_id AS "postId", c.text, c.hidden,
  c.created_at AS "createdAt", c.edited_at AS "editedAt",
  ${memberSummaryOf('c.author_id')} AS author,
  (SELECT json_build_object('id', answered.id, 'authorName', m.display_name)
    FROM comments answered JOIN members m ON m.id = answered.author_id
    WHERE answered.id = c.reply_to_id AND ${visibleTo(viewer, 'answered')}) AS "replyTo"`

const getComment = (db: Queries, viewerId: string, id: string) =>
  db.one<Comment>(sql`
    SELECT ${commentColumns(viewerId)} FROM comments c
    WHERE c.id = ${id} AND ${visibleTo(viewerId, 'c')}`)

export async function listComments(
  db: Queries,
  viewer: ViewerId,
  input: Input<'listComments'>
): Promise<Page<Comment>> {
  const page = paging<Comment>(oldestFirst('c.created_at', 'c.id'), input)
  const post = visiblePost(viewer, input.postId)
  const comments = await db.all<Comment>(sql`
    SELECT ${commentColumns(viewer)} FROM comments c
    WHERE c.post_id = ${input.postId} AND EXISTS (${post})
      AND ${page.after} AND ${visibleTo(viewer, 'c')}
    ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  // Only an empty page leaves it open whether the post is there.
  if (comments.length === 0) await db.one(post)
  return page.toPage(comments)
}

/** Who hears of a new comment. A post's author who is also answered hears only of the reply. */
const commentAudience = sql`
  SELECT parent.author_id, 'reply' FROM c, parent
  UNION ALL
  SELECT post.author_id, 'comment' FROM c, post
  WHERE post.author_id NOT IN (SELECT author_id FROM parent)`

/** One statement, alerts included. If the answered comment is gone, it posts as a plain comment. */
async function insertComment(
  db: Queries,
  authorId: string,
  { id, postId, text, replyToId }: Input<'createComment'>
): Promise<Comment | undefined> {
  const inserted = await db.first<Comment & { raised: RaisedAlerts | null }>(sql`
    WITH post AS (${visiblePost(authorId, postId)}), parent AS (
      SELECT id, author_id FROM comments answered WHERE id = ${replyToId} AND post_id = ${postId}
        AND ${replyToId ? visibleTo(authorId, 'answered') : sql`FALSE`}
    ), c AS (
      INSERT INTO comments (id, post_id, author_id, text, reply_to_id)
      SELECT ${id}, post.id, ${authorId}, ${text}, (SELECT id FROM parent)
      FROM post ON CONFLICT (id) DO NOTHING RETURNING *
    ), alerted AS (${insertAlerts(commentAudience, { subjectId: id, actorId: authorId })})
    SELECT ${commentColumns(authorId)}, (SELECT json_agg(alerted) FROM alerted) AS raised FROM c`)
  if (!inserted) return undefined
  const { raised, ...comment } = inserted
  if (raised) db.announce('alertsRaised', raised)
  return comment
}

export const createComment = (db: Queries, authorId: string, input: Input<'createComment'>) =>
  createOnce(db, {
    table: 'comments',
    id: input.id,
    authorId,
    insert: () => insertComment(db, authorId, input),
    read: () => getComment(db, authorId, input.id),
  })

export async function editComment(db: Queries, memberId: string, input: Input<'editComment'>) {
  // Across a block, the post's author could neither see the new words nor remove them.
  await db.one(sql`
    SELECT FROM comments c JOIN posts p ON p.id = c.post_id
    WHERE c.id = ${input.id} AND ${visibleTo(memberId, 'p')}`)
  await editText(db, memberId, 'comments', input)
  return getComment(db, memberId, input.id)
}

/** Empties the `comments c` on `posts p` that meet a condition. */
const erase = (db: Queries, condition: Sql) =>
  db.run(sql`
    UPDATE comments c SET text = '', deleted_at = coalesce(c.deleted_at, now()) FROM posts p
    WHERE p.id = c.post_id AND ${condition}`)

export async function deleteComment(db: Queries, memberId: string, id: string): Promise<void> {
  const deleted = await erase(db, sql`c.id = ${id} AND ${memberId} IN (c.author_id, p.author_id)`)
  if (!deleted) await requireAuthor(db, memberId, 'comments', id)
}

export async function deleteCommentsBy(db: Queries, postAuthorId: string, commenterId: string) {
  await erase(db, sql`c.author_id = ${commenterId} AND p.author_id = ${postAuthorId}`)
}
