import { useNavigation } from '@react-navigation/native'
import HandHeart from 'lucide-react-native/icons/hand-heart'
import HouseHeart from 'lucide-react-native/icons/house-heart'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Trophy from 'lucide-react-native/icons/trophy'
import { useTranslation } from 'react-i18next'
import { useAdoptions } from '../../hooks/api/use-adoptions'
import { usePendingClinicRequests } from '../../hooks/api/use-clinic-requests'
import { Row, RowGroup } from '../ui/Row'
import { Section } from '../ui/Section'
import { QueueRow } from './QueueRow'

export function CommunityTools() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Section title={t('moderation.community')}>
      <RowGroup>
        <QueueRow
          queue={usePendingClinicRequests()}
          icon={Stethoscope}
          label={t('clinicRequests.title')}
          onPress={() => navigation.navigate('PendingRequests')}
        />
        <QueueRow
          queue={useAdoptions()}
          icon={HouseHeart}
          label={t('adoptions.title')}
          onPress={() => navigation.navigate('Adoptions')}
        />
        <Row
          icon={Trophy}
          label={t('competitionEditor.manage')}
          onPress={() => navigation.navigate('ManageCompetitions')}
        />
        <Row
          icon={HandHeart}
          label={t('eventEditor.manage')}
          onPress={() => navigation.navigate('ManageEvents')}
        />
      </RowGroup>
    </Section>
  )
}
