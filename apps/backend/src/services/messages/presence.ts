import type { Input } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Parts } from '../../parts'
import { memberVisibleTo } from '../visibility'

interface Other {
  otherId: string
  /** No sign of life crosses a block. */
  isReachable: boolean
}

const findOther = ({ db }: Parts, memberId: string, conversationId: string) =>
  db.one<Other>(sql`
    SELECT other_id AS "otherId", ${memberVisibleTo(memberId, 'other_id')} AS "isReachable"
    FROM conversation_members WHERE conversation_id = ${conversationId} AND member_id = ${memberId}`)

export async function signalTyping(parts: Parts, memberId: string, conversationId: string) {
  const { otherId, isReachable } = await findOther(parts, memberId, conversationId)
  if (isReachable) parts.sockets.emit([otherId], 'typing', { conversationId, memberId })
}

/** A mark only moves forward, and never past the last message. */
export async function markRead(
  parts: Parts,
  memberId: string,
  { conversationId, seq }: Input<'markConversationRead'>
): Promise<void> {
  const { otherId, isReachable } = await findOther(parts, memberId, conversationId)
  if (!isReachable) return
  const mark = await parts.db.first<{ seq: number }>(sql`
    WITH mark AS (
      UPDATE conversation_members SET read_seq = least(${seq}, c.last_seq) FROM conversations c
      WHERE c.id = ${conversationId} AND conversation_id = c.id AND member_id = ${memberId}
        AND read_seq < least(${seq}, c.last_seq)
      RETURNING read_seq AS seq
    ), stamped AS (
      UPDATE messages m SET read_at = now() FROM mark
      WHERE m.recipient_id = ${memberId} AND m.conversation_id = ${conversationId}
        AND m.seq <= mark.seq AND m.read_at IS NULL
    )
    SELECT seq FROM mark`)
  if (!mark) return
  parts.sockets.emit([memberId, otherId], 'message:read', { conversationId, memberId, ...mark })
}
