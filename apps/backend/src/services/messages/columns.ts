import sql, { type Sql } from 'sql-template-tag'
import { jsonInstant } from '../../db/instants'
import { listingCardOf } from '../listings/columns'
import { photosOf } from '../photos/columns'

const photos = photosOf('messages', 'm.id')

const plainColumns = sql`m.id, m.conversation_id AS "conversationId", m.seq,
  m.sender_id AS "senderId", m.recipient_id AS "recipientId", ${jsonInstant('m.created_at')} AS "sentAt",
  ${jsonInstant('m.read_at')} AS "readAt", ${jsonInstant('m.deleted_at')} AS "deletedAt"`

const isHiddenFrom = (viewerId: string) => sql`(m.hidden AND m.recipient_id = ${viewerId})`

/** Whether a member may still see what `messages m` held. */
export const hasContentFor = (viewerId: string): Sql =>
  sql`m.deleted_at IS NULL AND NOT ${isHiddenFrom(viewerId)}`

/** The select list of a `Message` as one of its two members sees it, for `messages m`. */
export function messageColumns(viewerId: string): Sql {
  const hasContent = hasContentFor(viewerId)
  return sql`${plainColumns}, ${isHiddenFrom(viewerId)} AS hidden,
    CASE WHEN ${hasContent} THEN m.text ELSE '' END AS text,
    CASE WHEN ${hasContent} THEN ${photos} -> 0 END AS photo,
    CASE WHEN ${hasContent} THEN ${listingCardOf(viewerId, 'm.listing_id')} END AS listing`
}

/** Whether `messages m` waits to be read by the member of `conversation_members mine`. */
export const isUnread = sql`m.recipient_id = mine.member_id
  AND m.conversation_id = mine.conversation_id AND m.seq > mine.cleared_seq
  AND m.read_at IS NULL AND m.deleted_at IS NULL AND NOT m.hidden`
