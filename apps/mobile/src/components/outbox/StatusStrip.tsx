import { useNavigation, useRoute } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Lock from 'lucide-react-native/icons/lock'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { useDevice } from '../../device/device'
import { useIsSuspended } from '../../hooks/use-is-suspended'
import { useOutbox } from '../../hooks/use-outbox'
import { probeServer } from '../../lib/connection'
import { useConnection } from '../../store/connection'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

interface StripProps {
  icon: LucideIcon
  text: string
  action: string
  onPress: () => void
}

const Strip = ({ icon, text, action, onPress }: StripProps) => (
  <Pressable
    role="button"
    aria-live="polite"
    onPress={onPress}
    className="min-h-11 flex-row items-center gap-2 bg-highlight px-4 py-1.5 active:opacity-80"
  >
    <Icon of={icon} size={16} color="on-highlight" />
    <Text variant="captionStrong" color="on-highlight" className="flex-1">
      {text}
    </Text>
    <Text variant="smallStrong" color="on-highlight" className="underline">
      {action}
    </Text>
  </Pressable>
)

/** Says, on every screen, that the app is offline or read-only, or that something was refused. */
export function StatusStrip() {
  const { t } = useTranslation()
  const { serverUrl } = useDevice()
  const navigation = useNavigation()
  const screen = useRoute().name
  const isSuspended = useIsSuspended()
  const isOnline = useConnection(state => state.isOnline)
  const refused = useOutbox(items => items.filter(item => item.refusal).length)

  if (!isOnline) {
    return (
      <Strip
        icon={WifiOff}
        text={t('trouble.offline')}
        action={t('common.retry')}
        onPress={() => void probeServer(serverUrl)}
      />
    )
  }
  if (isSuspended && screen !== 'Suspension') {
    return (
      <Strip
        icon={Lock}
        text={t('suspension.strip')}
        action={t('suspension.why')}
        onPress={() => navigation.navigate('Suspension')}
      />
    )
  }
  if (refused === 0 || screen === 'Unsent') return null
  return (
    <Strip
      icon={CircleAlert}
      text={t('outbox.refused', { count: refused })}
      action={t('outbox.review')}
      onPress={() => navigation.navigate('Unsent')}
    />
  )
}
