import { seqField, type Input, type Message, type Page } from '@whiskerhood/shared'
import sql, { empty } from 'sql-template-tag'
import { z } from 'zod'
import type { Queries } from '../../db/database'
import { paging, type Order } from '../../db/paging'
import { memberExists } from '../visibility'
import { messageColumns } from './columns'

const forwards: Order<Message> = {
  columns: ['m.seq'],
  direction: 'ASC',
  keySchema: z.tuple([seqField]),
  keyOf: message => [message.seq],
}
const backwards: Order<Message> = { ...forwards, direction: 'DESC' }

/** A block leaves the history readable, so that it can still be reported. */
export async function listMessages(
  db: Queries,
  viewerId: string,
  { conversationId, after, before, ...input }: Input<'listMessages'>
): Promise<Page<Message>> {
  const page = paging<Message>(after === undefined ? backwards : forwards, input)
  const clearedSeq = sql`
    SELECT cleared_seq FROM conversation_members mine
    WHERE conversation_id = ${conversationId} AND member_id = ${viewerId}
      AND ${memberExists('mine.other_id')}`
  const messages = await db.all<Message>(sql`
    SELECT ${messageColumns(viewerId)} FROM messages m
    WHERE m.conversation_id = ${conversationId} AND m.seq > (${clearedSeq})
      AND m.seq > ${after ?? 0} ${before === undefined ? empty : sql`AND m.seq < ${before}`}
      AND ${page.after}
    ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  // Only an empty page leaves it open whether the conversation is the viewer's.
  if (messages.length === 0) await db.one(clearedSeq)
  return page.toPage(messages)
}
