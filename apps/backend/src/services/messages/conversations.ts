import type { Conversation, Input, Page } from '@whiskerhood/shared'
import sql, { empty } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { newestFirst, paging } from '../../db/paging'
import { listingCardOf } from '../listings/columns'
import { conversationsAbout } from '../listings/in-messages'
import { memberSummaryOf } from '../members/summary'
import { memberExists, memberVisibleTo } from '../visibility'
import { hasContentFor, isUnread, messageColumns } from './columns'

/** Reads `c` (id, other_id, last_seq, last_message_at, revision) and the viewer's row `mine`. */
function conversationColumns(viewerId: string) {
  const isOpen = memberVisibleTo(viewerId, 'c.other_id')
  return sql`c.id, ${memberSummaryOf('c.other_id')} AS member,
    c.last_message_at AS "lastMessageAt", coalesce(c.revision, 0) AS revision,
    coalesce(mine.muted, false) AS muted,
    coalesce(mine.read_seq, 0) AS "readSeq", coalesce(mine.cleared_seq, 0) AS "clearedSeq",
    coalesce((SELECT read_seq FROM conversation_members
      WHERE conversation_id = c.id AND member_id = c.other_id), 0) AS "theirReadSeq",
    coalesce((SELECT true FROM follows
      WHERE follower_id = ${viewerId} AND followee_id = c.other_id), false) AS following,
    CASE WHEN NOT ${isOpen} THEN coalesce((SELECT 'you' FROM blocks
      WHERE blocker_id = ${viewerId} AND blocked_id = c.other_id), 'them') END AS "blockedBy",
    CASE WHEN c.last_seq > mine.read_seq AND ${isOpen}
      THEN (SELECT count(*) FROM messages m WHERE ${isUnread}) ELSE 0 END AS "unreadCount",
    (SELECT ${listingCardOf(viewerId, 'raised.listing_id')} FROM (
      -- Not ORDER BY … LIMIT 1, which would walk a long history back to its first message.
      SELECT (array_agg(m.listing_id ORDER BY m.seq DESC))[1] AS listing_id FROM messages m
      WHERE m.conversation_id = c.id AND m.listing_id IS NOT NULL
        AND m.seq > mine.cleared_seq AND ${hasContentFor(viewerId)}
    ) raised) AS topic,
    (SELECT row_to_json(latest) FROM (
      SELECT ${messageColumns(viewerId)} FROM messages m
      WHERE m.conversation_id = c.id AND m.seq = c.last_seq AND c.last_seq > mine.cleared_seq
    ) latest) AS "lastMessage"`
}

type Listed = Conversation & { lastMessageAt: string }

export async function listConversations(
  db: Queries,
  viewerId: string,
  { scope, listingId, ...input }: Input<'listConversations'>
): Promise<Page<Conversation>> {
  const page = paging<Listed>(newestFirst('c.last_message_at', 'c.id', 'lastMessageAt'), input)
  const hasUnread = sql`EXISTS (SELECT FROM messages m WHERE ${isUnread})
    AND ${memberVisibleTo(viewerId, 'c.other_id')}`
  // Sorted before the join, so that the join stops once the page is full.
  const conversations = await db.all<Listed>(sql`
    SELECT ${conversationColumns(viewerId)}
    FROM (
      SELECT * FROM (
        SELECT *, starter_id AS member_id, invitee_id AS other_id FROM conversations
        UNION ALL SELECT *, invitee_id, starter_id FROM conversations
      ) c WHERE c.member_id = ${viewerId} AND ${page.after} ORDER BY ${page.orderBy}
    ) c
    JOIN conversation_members mine ON mine.conversation_id = c.id AND mine.member_id = c.member_id
    WHERE c.last_seq > mine.cleared_seq AND ${memberExists('c.other_id')}
      ${scope === 'unread' ? sql`AND ${hasUnread}` : empty}
      ${listingId ? sql`AND c.id IN (${conversationsAbout(listingId)})` : empty}
    ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  return page.toPage(conversations)
}

/** Across a block, only a conversation that had already begun is found. */
export const getConversation = (db: Queries, viewerId: string, memberId: string) =>
  db.one<Conversation>(sql`
    SELECT ${conversationColumns(viewerId)}
    FROM (
      SELECT * FROM (
        SELECT conversation_between(${viewerId}, id) AS id, id AS other_id FROM members
        WHERE id = ${memberId} AND id <> ${viewerId} AND deleted_at IS NULL
      ) pair LEFT JOIN conversations USING (id)
    ) c
    LEFT JOIN conversation_members mine
      ON mine.conversation_id = c.id AND mine.member_id = ${viewerId}
    WHERE c.last_seq > 0 OR ${memberVisibleTo(viewerId, 'c.other_id')}`)
