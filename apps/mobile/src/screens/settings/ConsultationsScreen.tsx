import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/ui/EmptyState'
import { Screen } from '../../components/ui/Screen'

export function ConsultationsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen title={t('consultations.title')} scrolls>
      <EmptyState
        title={t('consultations.comingSoon')}
        body={t('consultations.body')}
        action={{
          label: t('consultations.findClinic'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Clinics' }, { pop: true }),
        }}
      />
    </Screen>
  )
}
