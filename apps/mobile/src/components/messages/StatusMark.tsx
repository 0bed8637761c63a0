import Check from 'lucide-react-native/icons/check'
import CheckCheck from 'lucide-react-native/icons/check-check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ShownMessage } from '../../lib/chat/shown-messages'
import type { ColorRole } from '../../theme/tokens'
import { Icon } from '../ui/Icon'

const icons = { waiting: Clock, failed: CircleAlert, sent: Check, read: CheckCheck }

/** How far one's own message has come. */
export function StatusMark({ status, color }: Pick<ShownMessage, 'status'> & { color: ColorRole }) {
  const { t } = useTranslation()
  if (status === 'received') return null
  return (
    <View role="img" aria-label={t(`messages.statuses.${status}`)}>
      <Icon of={icons[status]} size={14} color={color} />
    </View>
  )
}
