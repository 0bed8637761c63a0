import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import type { ListedConversation } from '../../hooks/api/use-conversations'
import { messageDraftKey, useIsTyping, useOpenConversation } from '../../hooks/use-chat'
import { useDraft } from '../../hooks/use-draft'
import { useTimeAgo } from '../../hooks/use-time-ago'
import { summaryOf } from '../../lib/chat/summary'
import { PhotoImage } from '../photos/PhotoImage'
import { Avatar } from '../ui/Avatar'
import { Card } from '../ui/Card'
import { CountBadge } from '../ui/CountBadge'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { StatusMark } from './StatusMark'
import { TopicLine } from './TopicLine'

interface Props {
  conversation: ListedConversation
}

function LastLine({ conversation: { member, last, unreadCount } }: Props) {
  const { t } = useTranslation()
  const isTyping = useIsTyping(member.id)
  const [draft] = useDraft(messageDraftKey(member.id), '')
  const line = { variant: 'small', numberOfLines: 1, className: 'flex-1' } as const

  if (isTyping || (draft.trim() && unreadCount === 0)) {
    return (
      <Text {...line} color="link">
        {isTyping ? t('conversations.typing') : t('conversations.draft', { text: draft })}
      </Text>
    )
  }
  return (
    <>
      <StatusMark status={last.status} color={last.status === 'failed' ? 'danger' : 'muted'} />
      <Text {...line} {...(unreadCount > 0 ? { variant: 'smallStrong' } : { color: 'muted' })}>
        {summaryOf(last)}
      </Text>
    </>
  )
}

export function ConversationRow({ conversation }: Props) {
  const { member, topic, last, unreadCount: count, muted } = conversation
  const { t } = useTranslation()
  const openConversation = useOpenConversation()
  const timeAgo = useTimeAgo(last.sentAt)

  return (
    <Card className="mb-2">
      <Pressable
        role="button"
        onPress={() => openConversation(member)}
        className="flex-row items-center gap-3 p-3 active:bg-tint"
      >
        <View>
          <Avatar member={member} />
          {topic?.photo && (
            <View className="absolute -bottom-4 -right-1.5 h-7 w-7 overflow-hidden rounded-tag border-2 border-card bg-track">
              <PhotoImage photo={topic.photo} />
            </View>
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
              {member.displayName}
            </Text>
            <Text variant="caption" color={count > 0 && !muted ? 'link' : 'muted'}>
              {timeAgo}
            </Text>
          </View>
          {topic && <TopicLine topic={topic} />}
          <View className="flex-row items-center gap-1.5">
            <LastLine conversation={conversation} />
            {muted && (
              <View role="img" aria-label={t('conversations.muted')}>
                <Icon of={BellOff} size={16} color="muted" />
              </View>
            )}
            {count > 0 && (
              <View role="img" aria-label={t('conversations.unread', { count })}>
                <CountBadge count={count} />
              </View>
            )}
          </View>
        </View>
      </Pressable>
    </Card>
  )
}
