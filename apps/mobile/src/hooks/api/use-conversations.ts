import type { Conversation, MemberSummary } from '@whiskerhood/shared'
import { useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import type { Threads } from '../../lib/chat/chat-store'
import { showMessages, type QueuedMessage, type ShownMessage } from '../../lib/chat/shown-messages'
import { topicOf, unreadCountOf, type Thread } from '../../lib/chat/thread'
import type { ShownCard } from '../../lib/listings/card'
import { currentAccount, useAccount } from '../../store/session'
import { useChat } from '../use-chat'
import { useQueued } from '../use-outbox'
import { useAction } from './use-action'
import type { PagedQuery } from './use-paged-query'

export interface ListedConversation {
  id: string
  member: MemberSummary
  topic?: ShownCard | null
  last: ShownMessage
  unreadCount: number
  muted: boolean
}

/** A first message that is still in the outbox has its row too. */
function listConversations(threads: Threads, queued: QueuedMessage[]): ListedConversation[] {
  const members = [
    ...queued.map(({ payload }) => payload.recipient),
    ...Object.values(threads).map(({ conversation }) => conversation.member),
  ]
  return [...new Map(members.map(member => [member.id, member]))]
    .flatMap(([id, member]) => {
      const thread = threads[id]
      const unsent = queued.filter(({ payload }) => payload.recipient.id === id)
      const last = showMessages(thread, unsent).at(-1)
      if (!last) return []
      const muted = thread?.conversation.muted ?? false
      return { id, member, topic: topicOf(thread), last, unreadCount: unreadCountOf(thread), muted }
    })
    .sort((a, b) => Date.parse(b.last.sentAt) - Date.parse(a.last.sentAt))
}

/** The conversations that the phone holds, the latest first. It fetches nothing. */
export function useHeldConversations(): ListedConversation[] {
  const threads = useChat(state => state.threads)
  const queued = useQueued('message')
  return useMemo(() => listConversations(threads, queued), [threads, queued])
}

export function useConversations(): PagedQuery<ListedConversation> {
  const { list, resume } = useAccount().chat
  const { isLoaded, nextCursor, error } = useChat(state => state.list)
  useEffect(resume, [resume])

  const hasMore = nextCursor !== null
  return {
    items: useHeldConversations(),
    isLoaded,
    error: !isLoaded || hasMore ? error : null,
    hasMore,
    // A failure comes back as `error`.
    loadMore: () => void list.loadMore().catch(() => undefined),
    refresh: list.refresh,
  }
}

/** Muted conversations do not count. */
export const useUnreadMessageCount = () =>
  useChat(({ threads }) =>
    Object.values(threads)
      .filter(thread => !thread.conversation.muted)
      .reduce((total, thread) => total + unreadCountOf(thread), 0)
  )

export const reloadThread = (memberId: string) => currentAccount().chat.threads.reload(memberId)

export function useToggleMute({ id: conversationId, member, muted }: Conversation) {
  const { t } = useTranslation()
  return useAction(
    async () => {
      await api[muted ? 'unmuteConversation' : 'muteConversation']({ conversationId })
      await reloadThread(member.id)
    },
    { done: t(muted ? 'conversations.unmuted' : 'conversations.mutedDone') }
  )
}

export function useClearConversation({ conversation: { id, member }, messages }: Thread) {
  const { t } = useTranslation()
  return useAction(
    async () => {
      await api.clearConversation({ conversationId: id, seq: messages.at(-1)?.seq ?? 0 })
      await reloadThread(member.id)
    },
    {
      question: {
        title: t('conversations.clearTitle'),
        body: t('conversations.clearBody', { name: member.displayName }),
        confirmLabel: t('conversations.clearConfirm'),
        isDestructive: true,
      },
      done: t('conversations.cleared'),
    }
  )
}
