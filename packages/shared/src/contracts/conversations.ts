import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { idField, instantField } from './fields'
import { listingCardSchema } from './listings'
import { memberSummarySchema } from './members'
import { messageSchema, seqField } from './messages'
import { pageInput, pageOf } from './paging'

const conversationSchema = z
  .object({
    id: idField,
    member: memberSummarySchema,
    following: z.boolean().meta({ description: 'Whether you follow that member.' }),
    blockedBy: z.enum(['you', 'them']).nullable(),
    muted: z.boolean(),
    topic: listingCardSchema.nullable().meta({ description: 'The last listing that came up.' }),
    lastMessage: messageSchema.nullable(),
    lastMessageAt: instantField.nullable(),
    unreadCount: z.int(),
    readSeq: seqField.meta({ description: 'How far you have read.' }),
    theirReadSeq: seqField,
    clearedSeq: seqField.meta({ description: 'You cleared the messages up to this one.' }),
    revision: z.int().meta({
      description:
        'Grows when a message is deleted, hidden or restored. Fetch what you hold again.',
    }),
  })
  .meta({ id: 'Conversation' })

export type Conversation = z.infer<typeof conversationSchema>

export const conversationInput = z.object({ conversationId: idField })

const upToMessage = conversationInput.extend({ seq: seqField })

export const conversationEndpoints = {
  listConversations: {
    summary: 'List your conversations, the latest first',
    method: 'GET',
    path: '/conversations',
    access: 'member',
    input: pageInput.extend({
      scope: z.enum(['all', 'unread']).default('all'),
      listingId: idField.optional(),
    }),
    output: pageOf(conversationSchema),
  },
  getConversation: {
    summary: 'Read your conversation with a member. It is empty until one of you writes',
    method: 'GET',
    path: '/members/:memberId/conversation',
    access: 'member',
    input: z.object({ memberId: idField }),
    output: conversationSchema,
  },
  markConversationRead: {
    summary: 'Mark the messages up to a number as read',
    method: 'PUT',
    path: '/conversations/:conversationId/read',
    access: 'member',
    input: upToMessage,
  },
  clearConversation: {
    summary: 'Clear the messages up to a number, for yourself only',
    method: 'PUT',
    path: '/conversations/:conversationId/cleared',
    access: 'member',
    input: upToMessage,
  },
  muteConversation: {
    summary: 'Stop alerts and mail about a conversation',
    method: 'PUT',
    path: '/conversations/:conversationId/mute',
    access: 'member',
    input: conversationInput,
  },
  unmuteConversation: {
    summary: 'Allow alerts and mail about a conversation again',
    method: 'DELETE',
    path: '/conversations/:conversationId/mute',
    access: 'member',
    input: conversationInput,
  },
} satisfies EndpointGroup
