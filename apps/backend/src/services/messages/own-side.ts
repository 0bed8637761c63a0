import type { Input } from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import type { Parts } from '../../parts'

/** Changes what a member keeps for themselves about `conversations c`, and tells their phones. */
async function changeOwnSide(
  { db, sockets }: Parts,
  memberId: string,
  conversationId: string,
  assignment: Sql
): Promise<void> {
  const other = await db.one<{ memberId: string }>(sql`
    UPDATE conversation_members SET ${assignment} FROM conversations c
    WHERE c.id = ${conversationId} AND conversation_id = c.id AND member_id = ${memberId}
    RETURNING other_id AS "memberId"`)
  sockets.emit([memberId], 'conversation:changed', other)
}

export const setMuted = (parts: Parts, memberId: string, conversationId: string, isOn: boolean) =>
  changeOwnSide(parts, memberId, conversationId, sql`muted = ${isOn}`)

/** It names the last message, so that one which arrives meanwhile is not cleared unseen. */
export const clearConversation = (
  parts: Parts,
  memberId: string,
  { conversationId, seq }: Input<'clearConversation'>
) =>
  changeOwnSide(
    parts,
    memberId,
    conversationId,
    sql`cleared_seq = greatest(cleared_seq, least(${seq}, c.last_seq))`
  )
