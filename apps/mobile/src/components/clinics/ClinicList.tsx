import { useNavigation } from '@react-navigation/native'
import type { Area, ClinicSort } from '@whiskerhood/shared'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { useClinics } from '../../hooks/api/use-clinics'
import { useAsWriter } from '../../hooks/use-as-member'
import { CardBones } from '../ui/CardBones'
import { EmptyState } from '../ui/EmptyState'
import { FloatingButton } from '../ui/FloatingButton'
import { PagedList } from '../ui/PagedList'
import { ClinicCard } from './ClinicCard'

export function ClinicList({ area, sort }: { area: Area; sort: ClinicSort }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const asWriter = useAsWriter()
  const clinics = useClinics(area, sort)
  const request = {
    label: t('clinicRequests.new'),
    onPress: () => asWriter(() => navigation.navigate('RequestClinic')),
  }

  return (
    <>
      <PagedList
        list={clinics}
        hasFloatingButton
        bones={<CardBones />}
        renderItem={clinic => <ClinicCard clinic={clinic} />}
        empty={
          <EmptyState
            title={t('clinics.emptyTitle')}
            body={t('clinics.emptyBody')}
            action={request}
          />
        }
      />
      {(!clinics.isLoaded || clinics.items.length > 0) && (
        <FloatingButton icon={Plus} {...request} />
      )}
    </>
  )
}
