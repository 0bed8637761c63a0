import { useNavigation } from '@react-navigation/native'
import Bell from 'lucide-react-native/icons/bell'
import { useTranslation } from 'react-i18next'
import { useUnreadAlertCount } from '../../hooks/api/use-alerts'
import { useAsMember } from '../../hooks/use-as-member'
import { IconButton } from '../ui/IconButton'

export function ActivityButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const asMember = useAsMember()
  const count = useUnreadAlertCount()
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('activity.unread', { count }) : t('activity.title')}
      count={count}
      onPress={() => asMember(() => navigation.navigate('Activity'))}
    />
  )
}
