import type { Alert } from './alerts'
import { conversationEndpoints, conversationInput } from './conversations'
import type { ErrorBody } from './errors'
import { messageEndpoints, type Message } from './messages'

/**
 * What the server tells a member's phones, and each event's payload. Events can be lost or arrive
 * out of order, so a client fetches again whenever it connects. No payload holds `undefined`.
 */
export interface ServerEvents {
  'alert:new': Alert
  /** One of the member's phones has read this alert and every older one. */
  'alert:read': { id: string }
  /** Something in the conversation with this member changed that no other event describes. */
  'conversation:changed': { memberId: string }
  /** Goes to the sender's phones too. */
  'message:new': Message
  /** This member has read up to `seq`. It goes to their own phones too. */
  'message:read': { conversationId: string; memberId: string; seq: number }
  /** One of the member's phones has blocked this member. The blocked member hears nothing. */
  'member:blocked': { id: string }
  /** The error of an event that was sent without asking for an acknowledgement. */
  refused: ErrorBody
  typing: { conversationId: string; memberId: string }
}

/** What a client may emit, and the payload of each. */
export const clientEvents = {
  'message:read': conversationEndpoints.markConversationRead.input,
  'message:send': messageEndpoints.sendMessage.input,
  typing: conversationInput,
}

export type ClientEventName = keyof typeof clientEvents

/** How an event is acknowledged, unless it is refused with `{error}`. */
export type EventReply<Name extends ClientEventName> = Name extends 'message:send'
  ? { message: Message }
  : object
