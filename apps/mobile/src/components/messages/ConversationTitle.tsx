import type { MemberSummary } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useIsTyping } from '../../hooks/use-chat'
import { useOpenMember } from '../../hooks/use-open-member'
import type { ShownCard } from '../../lib/listings/card'
import { Avatar } from '../ui/Avatar'
import { Text } from '../ui/Text'
import { TopicLine } from './TopicLine'

interface Props {
  member: MemberSummary
  topic?: ShownCard | null
  /** Across a block there is no profile to open. */
  isBlocked: boolean
}

export function ConversationTitle({ member, topic, isBlocked }: Props) {
  const { t } = useTranslation()
  const openMember = useOpenMember()
  const isTyping = useIsTyping(member.id)
  return (
    <Pressable
      role="button"
      accessibilityHint={t('profile.open', { name: member.displayName })}
      disabled={isBlocked}
      onPress={() => openMember(member.id)}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <Avatar member={member} size="small" />
      <View className="flex-1">
        <Text role="heading" variant="header" numberOfLines={1}>
          {member.displayName}
        </Text>
        {isTyping ? (
          <Text variant="caption" color="link" aria-live="polite">
            {t('conversations.typing')}
          </Text>
        ) : (
          topic && <TopicLine topic={topic} />
        )}
      </View>
    </Pressable>
  )
}
