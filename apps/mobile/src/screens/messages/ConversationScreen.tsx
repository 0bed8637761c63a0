import type { StaticScreenProps } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import { hasErrorCode } from '@whiskerhood/shared'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { BlockedNotice } from '../../components/messages/BlockedNotice'
import { ConversationMenuButton } from '../../components/messages/ConversationMenuButton'
import { ConversationTitle } from '../../components/messages/ConversationTitle'
import { MessageBones } from '../../components/messages/MessageBones'
import { MessageComposer } from '../../components/messages/MessageComposer'
import { MessageList } from '../../components/messages/MessageList'
import { StrangerNotice } from '../../components/messages/StrangerNotice'
import { EmptyState } from '../../components/ui/EmptyState'
import { ErrorState } from '../../components/ui/ErrorState'
import { Screen } from '../../components/ui/Screen'
import { useConversation } from '../../hooks/api/use-messages'
import { useIsSuspended } from '../../hooks/use-is-suspended'
import { unansweredOpening, type MessageRow } from '../../lib/chat/shown-messages'
import { hasOlder, topicOf } from '../../lib/chat/thread'

export function ConversationScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const { t } = useTranslation()
  const memberId = route.params.memberId.toLowerCase()
  const { member, thread, rows, isLoading, error, retry } = useConversation(memberId)
  const isSuspended = useIsSuspended()
  const list = useRef<FlashListRef<MessageRow>>(null)

  if (!member || (!thread && rows.length === 0 && hasErrorCode(error, 'not_found'))) {
    return (
      <Screen title={t('conversations.title')}>
        {error ? <ErrorState error={error} onRetry={retry} /> : <MessageBones />}
      </Screen>
    )
  }

  const conversation = thread?.conversation
  const isBlocked = Boolean(conversation?.blockedBy)
  const isStranger = !conversation?.following
  const opening = isStranger && !isBlocked && !isSuspended && unansweredOpening(rows)

  /** Waits a frame, for the new row to be in the list. */
  const showLatest = () =>
    requestAnimationFrame(() => list.current?.scrollToEnd({ animated: false }))

  return (
    <Screen
      title={<ConversationTitle member={member} topic={topicOf(thread)} isBlocked={isBlocked} />}
      actions={thread && <ConversationMenuButton thread={thread} />}
      footer={
        conversation?.blockedBy ? (
          <BlockedNotice conversation={conversation} />
        ) : (
          !isSuspended && (
            <MessageComposer
              recipient={member}
              conversationId={thread?.messages[0]?.conversationId}
              onQueued={showLatest}
            />
          )
        )
      }
    >
      {isLoading ? (
        <MessageBones />
      ) : rows.length > 0 ? (
        <>
          {opening && <StrangerNotice member={member} message={opening} />}
          <MessageList
            memberId={memberId}
            rows={rows}
            hasOlder={thread !== undefined && hasOlder(thread)}
            isStranger={isStranger}
            listRef={list}
          />
        </>
      ) : (
        <ScrollView contentContainerClassName="grow">
          <EmptyState
            title={t('messages.emptyTitle')}
            body={t('messages.emptyBody', { name: member.displayName })}
          />
        </ScrollView>
      )}
    </Screen>
  )
}
