import { useMutation } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useDevice } from '../../device/device'
import { api } from '../../lib/api'
import { toRows } from '../../lib/chat/shown-messages'
import { summaryOf } from '../../lib/chat/summary'
import { hasOlder, isIncoming, lastUnbrokenSeq, type Thread } from '../../lib/chat/thread'
import { currentAccount, useAccount } from '../../store/session'
import { useChat } from '../use-chat'
import { useIsWatched } from '../use-is-watched'
import { enqueue, useQueued } from '../use-outbox'
import { useAction } from './use-action'
import { reloadThread } from './use-conversations'
import { useReport } from './use-reports'

/** Nothing beyond a gap counts as read, since what belongs in the gap was never shown. */
function seqToMark(thread: Thread | undefined): number | undefined {
  if (!thread || thread.conversation.blockedBy) return undefined
  const seq = lastUnbrokenSeq(thread)
  const unmarked = thread.messages.filter(each => each.seq > thread.readSeq && each.seq <= seq)
  const hasUnread = thread.conversation.unreadCount > 0
  return unmarked.some(each => hasUnread || isIncoming(thread, each)) ? seq : undefined
}

/** While a person can see the conversation, it is fetched afresh, marked as read and spoken. */
function useVisit(memberId: string, thread: Thread | undefined) {
  const { chat, socket } = useAccount()
  const { announce } = useDevice()
  const isWatched = useIsWatched()
  const {
    mutate: reload,
    error,
    isIdle,
    isPending,
  } = useMutation({ mutationFn: () => reloadThread(memberId) })

  useEffect(() => {
    if (!isWatched) return
    chat.store.startVisit(memberId)
    reload()
    return () => chat.store.endVisit(memberId)
  }, [chat, isWatched, memberId, reload])

  useEffect(() => {
    if (!isWatched) return
    return socket.on('message:new', message => {
      if (message.senderId === memberId) announce(summaryOf(message))
    })
  }, [announce, isWatched, memberId, socket])

  const conversationId = thread?.conversation.id
  const seq = isWatched ? seqToMark(thread) : undefined
  useEffect(() => {
    if (!conversationId || !seq) return
    void enqueue('readMark', { conversationId, seq }).then(isQueued => {
      if (isQueued) chat.noteRead(memberId, seq)
    })
  }, [chat, conversationId, memberId, seq])

  return { isFetching: isIdle || isPending, error, retry: () => reload() }
}

/** The conversation with a member, as its screen draws it. */
export function useConversation(memberId: string) {
  const thread = useChat(({ threads }) => threads[memberId])
  const chosen = useChat(state => (state.chosen?.id === memberId ? state.chosen : undefined))
  const newAfterSeq = useChat(({ visit }) =>
    visit?.memberId === memberId ? visit.newAfterSeq : thread?.readSeq
  )
  const queued = useQueued('message', ({ recipient }) => recipient.id === memberId)
  const { isFetching, ...visit } = useVisit(memberId, thread)
  // The list of conversations brings only the last message, which is too little to open on.
  const lacksHistory = !thread || (thread.messages.length === 1 && hasOlder(thread))
  return {
    ...visit,
    thread,
    isLoading: isFetching && lacksHistory && queued.length === 0,
    member: thread?.conversation.member ?? queued[0]?.payload.recipient ?? chosen,
    rows: useMemo(() => toRows(thread, queued, newAfterSeq), [thread, queued, newAfterSeq]),
  }
}

export function useOlderMessages(memberId: string) {
  const { threads } = useAccount().chat
  const { mutate, isPending, isError } = useMutation({ mutationFn: threads.loadOlder })
  return {
    hasFailed: isError,
    load: () => {
      if (!isPending) mutate(memberId)
    },
  }
}

/** It needs a connection: nobody should believe that a message is gone while it still shows. */
export function useDeleteMessage(memberId: string) {
  const { t } = useTranslation()
  return useAction(
    async (id: string) => {
      await api.deleteMessage({ id })
      await reloadThread(memberId)
    },
    {
      question: {
        title: t('messages.deleteTitle'),
        body: t('messages.deleteBody'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
    }
  )
}

export const useReportMessage = (memberId: string, targetId: string) =>
  useReport({
    targetType: 'message',
    targetId,
    onHidden: () => currentAccount().chat.recheck(memberId),
  })
