import { useNavigation } from '@react-navigation/native'
import Eye from 'lucide-react-native/icons/eye'
import { useTranslation } from 'react-i18next'
import { useAsWriter } from '../../hooks/use-as-member'
import type { MenuItem } from '../../store/overlays'

/** "I saw this cat", for a button. */
export function useReportSighting(id: string): MenuItem {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const asWriter = useAsWriter()
  return {
    label: t('sightings.report'),
    icon: Eye,
    onPress: () => asWriter(() => navigation.navigate('ReportSighting', { id })),
  }
}
