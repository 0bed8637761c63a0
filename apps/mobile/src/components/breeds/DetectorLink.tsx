import { useNavigation } from '@react-navigation/native'
import ScanSearch from 'lucide-react-native/icons/scan-search'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'

export function DetectorLink({ returnTo }: { returnTo?: 'CatEditor' }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Button
      variant="link"
      icon={ScanSearch}
      label={t('detector.open')}
      isCompact={returnTo !== undefined}
      onPress={() => navigation.navigate('BreedDetector', returnTo && { returnTo })}
    />
  )
}
