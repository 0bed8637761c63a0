import { openSettings } from 'expo-linking'
import LocateOff from 'lucide-react-native/icons/locate-off'
import { useTranslation } from 'react-i18next'
import type { LocationFault } from '../../lib/places/locate'
import { showError } from '../../store/overlays'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'

/** Why the phone could not be located. */
export function LocationNotice({ fault }: { fault: LocationFault }) {
  const { t } = useTranslation()
  return (
    <Notice icon={LocateOff} text={t(`places.faults.${fault}`)}>
      {fault === 'denied' && (
        <Button
          variant="link"
          isCompact
          label={t('common.openSettings')}
          onPress={() => openSettings().catch(showError)}
        />
      )}
    </Notice>
  )
}
