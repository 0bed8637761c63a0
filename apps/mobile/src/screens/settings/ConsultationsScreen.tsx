import { useLinkTo } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/ui/EmptyState'
import { Screen } from '../../components/ui/Screen'

export function ConsultationsScreen() {
  const { t } = useTranslation()
  const linkTo = useLinkTo()
  return (
    <Screen title={t('consultations.title')} scrolls>
      <EmptyState
        title={t('consultations.comingSoon')}
        body={t('consultations.body')}
        action={{ label: t('consultations.findClinic'), onPress: () => linkTo('/clinics') }}
      />
    </Screen>
  )
}
