import type { conversationEndpoints, messageEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { getConversation, listConversations } from '../services/messages/conversations'
import { deleteMessage } from '../services/messages/deletion'
import { listMessages } from '../services/messages/history'
import { clearConversation, setMuted } from '../services/messages/own-side'
import { markRead } from '../services/messages/presence'
import { sendMessage } from '../services/messages/sending'
import type { Handlers } from './handlers'

export const createMessageRoutes = (
  parts: Parts
): Handlers<typeof conversationEndpoints & typeof messageEndpoints> => ({
  sendMessage: ({ viewer, input }) => sendMessage(parts, viewer.id, input),
  listMessages: ({ viewer, input }) => listMessages(parts.db, viewer.id, input),
  deleteMessage: ({ viewer, input }) => deleteMessage(parts, viewer.id, input.id),
  listConversations: ({ viewer, input }) => listConversations(parts.db, viewer.id, input),
  getConversation: ({ viewer, input }) => getConversation(parts.db, viewer.id, input.memberId),
  markConversationRead: ({ viewer, input }) => markRead(parts, viewer.id, input),
  clearConversation: ({ viewer, input }) => clearConversation(parts, viewer.id, input),
  muteConversation: ({ viewer, input }) => setMuted(parts, viewer.id, input.conversationId, true),
  unmuteConversation: ({ viewer, input }) =>
    setMuted(parts, viewer.id, input.conversationId, false),
})
