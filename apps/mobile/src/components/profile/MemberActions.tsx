import type { MemberProfile } from '@whiskerhood/shared'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import UserCheck from 'lucide-react-native/icons/user-check'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useOpenConversation } from '../../hooks/use-chat'
import { Button } from '../ui/Button'

interface Props {
  member: MemberProfile
  onToggleFollow: () => void
}

export function MemberActions({ member, onToggleFollow }: Props) {
  const { t } = useTranslation()
  const openConversation = useOpenConversation()
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        variant={member.followed ? 'outline' : 'primary'}
        icon={member.followed ? UserCheck : UserPlus}
        label={t(member.followed ? 'profile.unfollow' : 'profile.follow')}
        onPress={onToggleFollow}
      />
      <Button
        className="grow"
        variant="outline"
        icon={MessageCircle}
        label={t('messages.one')}
        onPress={() => openConversation(member)}
      />
    </View>
  )
}
