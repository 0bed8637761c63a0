import { useNavigation } from '@react-navigation/native'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { useTranslation } from 'react-i18next'
import { useUnreadMessageCount } from '../../hooks/api/use-conversations'
import { useAsMember } from '../../hooks/use-as-member'
import { IconButton } from '../ui/IconButton'

export function MessagesButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const asMember = useAsMember()
  const count = useUnreadMessageCount()
  const title = t('conversations.title')
  return (
    <IconButton
      icon={MessageCircle}
      label={count > 0 ? `${title}, ${t('conversations.unread', { count })}` : title}
      count={count}
      onPress={() => asMember(() => navigation.navigate('Messages'))}
    />
  )
}
