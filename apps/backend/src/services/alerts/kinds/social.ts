import sql from 'sql-template-tag'
import { visibleTo, type ViewerId } from '../../visibility'
import type { AlertSources } from './source'

const commentDetails = (recipient: ViewerId) => sql`
  SELECT c.post_id AS "postId", c.id AS "commentId", actor.display_name AS "authorName", c.text
  FROM comments c JOIN posts p ON p.id = c.post_id
  WHERE c.id = alert.subject_id AND ${visibleTo(recipient, 'c')} AND ${visibleTo(recipient, 'p')}`

export const socialAlertSources: AlertSources<'comment' | 'reply' | 'follow'> = {
  comment: { details: commentDetails },
  reply: { details: commentDetails },
  follow: {
    details: () => sql`
      SELECT actor.id AS "followerId", actor.display_name AS "followerName" FROM follows
      WHERE follower_id = actor.id AND followee_id = alert.recipient_id`,
  },
}
