import { useNavigation } from '@react-navigation/native'
import Eye from 'lucide-react-native/icons/eye'
import { useTranslation } from 'react-i18next'
import { useAsMember } from '../../hooks/use-as-member'
import type { MenuItem } from '../../store/overlays'

/** "I saw this cat", for a button. */
export function useReportSighting(id: string): MenuItem {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const asMember = useAsMember()
  return {
    label: t('sightings.report'),
    icon: Eye,
    onPress: () => asMember(() => navigation.navigate('ReportSighting', { id })),
  }
}
