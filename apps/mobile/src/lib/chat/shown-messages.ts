import {
  DELETED_MESSAGE_DAYS,
  localDay,
  type Day,
  type MemberSummary,
  type Message,
} from '@whiskerhood/shared'
import type { ShownCard } from '../listings/card'
import type { Queued } from '../outbox/write'
import type { AnyPhoto } from '../photos/local-photos'
import { hasOlder, isIncoming, type Thread } from './thread'

const REPORTABLE_FOR_MS = DELETED_MESSAGE_DAYS * 24 * 60 * 60 * 1000

/** What a message holds, whether it is still on the phone or already on the server. */
interface MessageContent {
  text: string
  photo: AnyPhoto | null
  listing: ShownCard | null
}

export interface OutgoingMessage extends MessageContent {
  id: string
  recipient: MemberSummary
}

export type QueuedMessage = Queued<'message', OutgoingMessage>

export interface ShownMessage
  extends MessageContent, Pick<Message, 'id' | 'sentAt' | 'deletedAt' | 'hidden'> {
  status: 'received' | 'waiting' | 'failed' | 'sent' | 'read'
  queued?: QueuedMessage
}

/** A message with whatever is drawn above it. */
export interface MessageRow extends ShownMessage {
  startsDay?: Day
  isFirstNew: boolean
}

function statusOf(thread: Thread, message: Message): ShownMessage['status'] {
  if (isIncoming(thread, message)) return 'received'
  return message.seq <= thread.theirReadSeq ? 'read' : 'sent'
}

const showQueued = (queued: QueuedMessage): ShownMessage => ({
  ...queued.payload,
  sentAt: queued.queuedAt,
  deletedAt: null,
  hidden: false,
  status: queued.refusal ? 'failed' : 'waiting',
  queued,
})

/** The server's messages by number, then the unsent ones as written. No clock has a say. */
export function showMessages(thread: Thread | undefined, queued: QueuedMessage[]): ShownMessage[] {
  const sent = thread?.messages.map(each => ({ ...each, status: statusOf(thread, each) })) ?? []
  // One whose reply was lost is in the outbox and in the thread at once.
  const unsent = queued.filter(({ payload }) => !sent.some(({ id }) => id === payload.id))
  return [...sent, ...unsent.map(showQueued)]
}

/** The first message from the other member after `seq`, once the history reaches back that far. */
function firstIncomingAfter(thread: Thread, seq: number): Message | undefined {
  if (hasOlder(thread) && thread.messages.every(message => message.seq > seq + 1)) return undefined
  return thread.messages.find(message => message.seq > seq && isIncoming(thread, message))
}

export function toRows(
  thread: Thread | undefined,
  queued: QueuedMessage[],
  newAfterSeq = Infinity
): MessageRow[] {
  const firstNew = thread && firstIncomingAfter(thread, newAfterSeq)
  // The top row's day may have begun in older history, and losing its label would be a jump.
  const firstLabelled = thread && hasOlder(thread) ? 1 : 0
  let latestDay = ''
  return showMessages(thread, queued).map((message, index) => {
    const day = localDay(new Date(message.sentAt))
    const isLater = day > latestDay
    if (isLater) latestDay = day
    const startsDay = isLater && index >= firstLabelled ? day : undefined
    return { ...message, startsDay, isFirstNew: message.id === firstNew?.id }
  })
}

export const isReportable = ({ status, hidden, deletedAt }: ShownMessage) =>
  status === 'received' &&
  !hidden &&
  (!deletedAt || Date.now() - Date.parse(deletedAt) <= REPORTABLE_FOR_MS)

/** While none of the other member's messages has an answer: the latest, a reportable one first. */
export function unansweredOpening(messages: ShownMessage[]): ShownMessage | undefined {
  const isTheirs = ({ status }: ShownMessage) => status === 'received'
  const sinceTheirFirst = messages.slice(Math.max(0, messages.findIndex(isTheirs)))
  if (!sinceTheirFirst.every(isTheirs)) return undefined
  return sinceTheirFirst.filter(isReportable).at(-1) ?? sinceTheirFirst.at(-1)
}
