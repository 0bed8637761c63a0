import { openSettings } from 'expo-linking'
import BellOff from 'lucide-react-native/icons/bell-off'
import BellRing from 'lucide-react-native/icons/bell-ring'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { usePushPermission } from '../../hooks/use-push-permission'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'

/** Says why notifications are worth allowing, or how to allow them after all. Nothing once they are. */
export function PushPermissionNotice({ className }: { className?: string }) {
  const { t } = useTranslation()
  const { permission = 'granted', ask } = usePushPermission()
  if (permission === 'granted') return null

  const canAsk = permission === 'undetermined'
  return (
    <View className={className}>
      <Notice icon={canAsk ? BellRing : BellOff} text={t(`notifications.${permission}`)}>
        <Button
          variant="link"
          isCompact
          label={t(canAsk ? 'notifications.allow' : 'common.openSettings')}
          onPress={canAsk ? ask : openSettings}
        />
      </Notice>
    </View>
  )
}
