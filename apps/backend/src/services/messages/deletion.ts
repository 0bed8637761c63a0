import { ApiError, DELETED_MESSAGE_DAYS, type Message } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import type { Parts } from '../../parts'

/** A message deleted since this moment can still be reported. */
export const reportableSince = sql`now() - ${DELETED_MESSAGE_DAYS} * interval '1 day'`

/** Takes a message from both members. Its content waits, unseen, in case it is reported. */
export async function deleteMessage({ db, sockets }: Parts, memberId: string, id: string) {
  const { senderId, recipientId } = await db.one<Pick<Message, 'senderId' | 'recipientId'>>(sql`
    SELECT sender_id AS "senderId", recipient_id AS "recipientId"
    FROM messages WHERE id = ${id} AND ${memberId} IN (sender_id, recipient_id)`)
  if (senderId !== memberId) throw new ApiError('forbidden')

  // An owner can always fetch their photo, so it stops being the sender's.
  await db.run(sql`
    WITH deleted AS (
      UPDATE messages SET deleted_at = now() WHERE id = ${id} AND deleted_at IS NULL RETURNING id
    ), withdrawn AS (
      UPDATE photo_uses SET hidden = true FROM deleted
      WHERE subject_id = deleted.id AND subject_table = 'messages' RETURNING photo_id
    )
    UPDATE photos SET owner_id = NULL FROM withdrawn WHERE id = photo_id`)
  sockets.emit([senderId], 'conversation:changed', { memberId: recipientId })
  sockets.emit([recipientId], 'conversation:changed', { memberId: senderId })
}

export async function eraseDeletedMessages(db: Queries): Promise<void> {
  await db.run(sql`
    UPDATE messages SET text = NULL WHERE deleted_at < ${reportableSince} AND text IS NOT NULL`)
}
