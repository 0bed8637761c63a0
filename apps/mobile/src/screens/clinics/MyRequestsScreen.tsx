import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { MyRequestCard } from '../../components/clinics/MyRequestCard'
import { Button } from '../../components/ui/Button'
import { CardBones } from '../../components/ui/CardBones'
import { EmptyState } from '../../components/ui/EmptyState'
import { PagedList } from '../../components/ui/PagedList'
import { Screen } from '../../components/ui/Screen'
import { useMyClinicRequests } from '../../hooks/api/use-clinic-requests'

export function MyRequestsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen
      title={t('clinicRequests.mine')}
      footer={
        <Button
          icon={Plus}
          label={t('clinicRequests.new')}
          onPress={() => navigation.navigate('RequestClinic')}
        />
      }
    >
      <PagedList
        list={useMyClinicRequests()}
        bones={<CardBones />}
        renderItem={request => <MyRequestCard request={request} />}
        empty={
          <EmptyState title={t('clinicRequests.emptyTitle')} body={t('clinicRequests.emptyBody')} />
        }
      />
    </Screen>
  )
}
