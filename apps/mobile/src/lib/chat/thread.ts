import type { Conversation, Message } from '@whiskerhood/shared'

/** What the phone knows of one conversation. Its parts can arrive in any order, and repeatedly. */
export interface Thread {
  /** As it was last fetched. Live events have moved the other fields on since. */
  conversation: Conversation
  /** In order of `seq`. A gap in the numbers is something still to fetch. */
  messages: Message[]
  readSeq: number
  theirReadSeq: number
  /** The conversation's revision when these messages were last known to be right. */
  checkedRevision: number
}

export const lastSeqOf = ({ lastMessage, clearedSeq }: Conversation) =>
  lastMessage?.seq ?? clearedSeq

/** None of these ever falls, so of two replies the one with the smaller sum is the older. */
const progressOf = (each: Conversation) =>
  lastSeqOf(each) + each.revision + each.readSeq + each.theirReadSeq + each.clearedSeq

/** Where two messages have one number, the later in the list wins. */
function withOnly(thread: Thread, messages: Message[]): Thread {
  const bySeq = new Map(messages.map(message => [message.seq, message]))
  const kept = [...bySeq.values()].filter(({ seq }) => seq > thread.conversation.clearedSeq)
  return { ...thread, messages: kept.sort((a, b) => a.seq - b.seq) }
}

export const withFetched = (thread: Thread, messages: Message[]) =>
  withOnly(thread, [...thread.messages, ...messages])

/** An event may be late, so it replaces nothing, and adds nothing to the history before it. */
export const withAnnounced = (thread: Thread, message: Message | null) =>
  withOnly(
    thread,
    message && message.seq > (thread.messages[0]?.seq ?? 0)
      ? [message, ...thread.messages]
      : thread.messages
  )

export function withConversation(thread: Thread | undefined, conversation: Conversation): Thread {
  if (thread && progressOf(conversation) < progressOf(thread.conversation)) return thread
  const next = {
    conversation,
    messages: thread?.messages ?? [],
    readSeq: Math.max(thread?.readSeq ?? 0, conversation.readSeq),
    theirReadSeq: Math.max(thread?.theirReadSeq ?? 0, conversation.theirReadSeq),
    checkedRevision: thread?.checkedRevision ?? conversation.revision,
  }
  return withAnnounced(next, conversation.lastMessage)
}

export function withReadMark(thread: Thread, readerId: string, seq: number): Thread {
  const mark = readerId === thread.conversation.member.id ? 'theirReadSeq' : 'readSeq'
  return seq > thread[mark] ? { ...thread, [mark]: seq } : thread
}

/** The number of the last message before the first gap. */
export const lastUnbrokenSeq = ({ messages }: Thread) =>
  messages.find(({ seq }, index) => messages[index + 1]?.seq !== seq + 1)?.seq ?? 0

export const hasOlder = ({ messages: [first], conversation }: Thread) =>
  first !== undefined && first.seq > conversation.clearedSeq + 1

export const isIncoming = ({ conversation }: Thread, message: Message) =>
  message.senderId === conversation.member.id

/** The last listing that came up. Its message may be older than any that the phone holds. */
export const topicOf = (thread: Thread | undefined) =>
  thread?.messages.flatMap(message => message.listing ?? []).at(-1) ?? thread?.conversation.topic

/** The server's count, brought up to date with what has arrived and been read since. */
export function unreadCountOf(thread: Thread | undefined): number {
  if (!thread || thread.conversation.blockedBy) return 0
  const { conversation, messages, readSeq } = thread
  const countedSeq = lastSeqOf(conversation)
  const since = messages
    .filter(({ seq }) => seq > Math.max(countedSeq, readSeq))
    .filter(message => isIncoming(thread, message) && !message.deletedAt && !message.hidden)
  // The phone's mark can be ahead of the server's: it is still unsent, or its member is suspended.
  return since.length + Math.min(conversation.unreadCount, Math.max(0, countedSeq - readSeq))
}
