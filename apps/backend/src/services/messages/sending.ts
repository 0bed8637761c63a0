import { ApiError, hasErrorCode, type Input, type Message } from '@whiskerhood/shared'
import pg from 'pg'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import type { Parts } from '../../parts'
import { attachableListing, isAboutLostCat } from '../listings/in-messages'
import { setPhotos } from '../photos/attachments'
import { createOnce } from '../safe-repeats'
import { memberVisibleTo } from '../visibility'
import { messageColumns } from './columns'

type Draft = Input<'sendMessage'>

/** How long a message stays unread before its recipient is mailed. */
const mailDelay = sql`CASE WHEN ${isAboutLostCat('c.id', 'c.listing_id')}
  THEN interval '1 minute' ELSE interval '10 minutes' END`

/** One statement locks the conversation's row, numbers the message and stores it. */
const append = (db: Queries, senderId: string, { id, recipientId, text, listingId }: Draft) =>
  db.first<Message>(sql`
    WITH c AS (
      UPDATE conversations c SET last_seq = last_seq + 1, last_message_at = clock_timestamp()
      FROM (SELECT ${recipientId}::uuid AS id) recipient
      WHERE c.id = conversation_between(${senderId}, recipient.id)
        AND ${memberVisibleTo(senderId, 'recipient.id')}
        AND NOT EXISTS (SELECT FROM messages WHERE id = ${id})
      RETURNING c.*,
        ${listingId && attachableListing(listingId, senderId, recipientId)}::uuid AS listing_id
    ), m AS (
      INSERT INTO messages
        (id, conversation_id, seq, sender_id, recipient_id, text, listing_id, created_at, mail_due_at)
      SELECT ${id}, c.id, c.last_seq, ${senderId}, ${recipientId}, ${text ?? ''},
        c.listing_id, c.last_message_at, c.last_message_at + ${mailDelay}
      FROM c RETURNING *
    )
    SELECT ${messageColumns(senderId)} FROM m`)

const getMessage = (db: Queries, senderId: string, id: string) =>
  db.one<Message>(sql`SELECT ${messageColumns(senderId)} FROM messages m WHERE m.id = ${id}`)

async function appendWithPhoto(tx: Queries, senderId: string, draft: Draft) {
  const { id, recipientId, photoId } = draft
  const message = await append(tx, senderId, draft)
  if (!message || !photoId) return message
  const subject = { table: 'messages', id, authorId: senderId, readers: [senderId, recipientId] }
  await setPhotos(tx, subject, [{ id: photoId }])
  return getMessage(tx, senderId, id)
}

/** False if the two have a conversation already. */
async function startConversation(tx: Queries, starterId: string, inviteeId: string) {
  const { isReachable } = await tx.one<{ isReachable: boolean }>(sql`
    SELECT ${memberVisibleTo(starterId, 'id')} AS "isReachable"
    FROM members WHERE id = ${inviteeId} AND deleted_at IS NULL`)
  if (!isReachable) throw new ApiError('blocked')

  const sides = await tx.run(sql`
    WITH c AS (
      INSERT INTO conversations (starter_id, invitee_id) VALUES (${starterId}, ${inviteeId})
      ON CONFLICT DO NOTHING RETURNING *
    )
    INSERT INTO conversation_members (conversation_id, member_id, other_id)
    SELECT id, starter_id, invitee_id FROM c UNION ALL SELECT id, invitee_id, starter_id FROM c`)
  return sides > 0
}

type Store = (parts: Parts, senderId: string, draft: Draft) => Promise<Message | undefined>

const storeNext: Store = ({ db }, senderId, draft) =>
  draft.photoId
    ? db.transaction(tx => appendWithPhoto(tx, senderId, draft))
    : append(db, senderId, draft)

const storeFirst: Store = ({ db, limits }, senderId, draft) =>
  db.transaction(async tx => {
    const isNew = await startConversation(tx, senderId, draft.recipientId)
    if (isNew) await limits.spend('newConversations', senderId, tx)
    return appendWithPhoto(tx, senderId, draft)
  })

/** Of two copies sent at once, the second must fail whole: ON CONFLICT would use up a number. */
function ignoreSecondCopy(error: unknown): undefined {
  if (!(error instanceof pg.DatabaseError && error.constraint === 'messages_pkey')) throw error
}

/** Answers `not_found` if the two have no conversation that takes sends. */
const deliverOnce = (store: Store, parts: Parts, senderId: string, draft: Draft) =>
  createOnce(parts.db, {
    table: 'messages',
    id: draft.id,
    authorId: senderId,
    authorColumn: 'sender_id',
    async insert() {
      const message = await store(parts, senderId, draft).catch(ignoreSecondCopy)
      if (message) parts.sockets.emit([senderId, draft.recipientId], 'message:new', message)
      return message
    },
    read: () => getMessage(parts.db, senderId, draft.id),
  })

/** The one way to send, over the socket and over HTTP alike. */
export async function sendMessage(parts: Parts, senderId: string, draft: Draft): Promise<Message> {
  if (draft.recipientId === senderId) {
    throw new ApiError('invalid_input', { message: 'You cannot message yourself.' })
  }
  try {
    return await deliverOnce(storeNext, parts, senderId, draft)
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error
    return deliverOnce(storeFirst, parts, senderId, draft)
  }
}
