import type { Area } from '@whiskerhood/shared'
import BellRing from 'lucide-react-native/icons/bell-ring'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useAlertArea, useSetAlertArea } from '../../../hooks/api/use-alert-area'
import { useAsWriter } from '../../../hooks/use-as-member'
import { changeBrowsing, useBrowsing } from '../../../hooks/use-browsing'
import { usePushPermission } from '../../../hooks/use-push-permission'
import { useMember } from '../../../store/session'
import { Button } from '../../ui/Button'
import { Notice } from '../../ui/Notice'

const withdraw = () => changeBrowsing({ wasOfferedAlerts: true })

/** Offers, once, to make the searched area one's alert area. */
export function AlertAreaOffer({ area }: { area: Area }) {
  const { t } = useTranslation()
  const asWriter = useAsWriter()
  const { wasOfferedAlerts } = useBrowsing()
  const current = useAlertArea().data
  const setting = useSetAlertArea()
  const push = usePushPermission()
  const hasNone = useMember() === null || current?.area === null
  if (wasOfferedAlerts || !hasNone) return null

  async function accept() {
    if (!(await setting.run(area))) return
    withdraw()
    if (push.permission === 'undetermined') await push.ask()
  }

  return (
    <View className="pb-3">
      <Notice icon={BellRing} text={t('alertArea.offer', { value: area.radiusKm })}>
        <Button
          isCompact
          variant="link"
          label={t('alertArea.accept')}
          isBusy={setting.isBusy}
          onPress={() => asWriter(accept)}
        />
        <Button isCompact variant="link" label={t('alertArea.decline')} onPress={withdraw} />
      </Notice>
    </View>
  )
}
