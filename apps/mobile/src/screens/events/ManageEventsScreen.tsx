import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { EventList } from '../../components/events/EventList'
import { Button } from '../../components/ui/Button'
import { Screen } from '../../components/ui/Screen'
import { useAllEvents } from '../../hooks/api/use-events'

export function ManageEventsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const create = () => navigation.navigate('EventEditor')
  return (
    <Screen
      title={t('eventEditor.manage')}
      footer={<Button icon={Plus} label={t('eventEditor.new')} onPress={create} />}
    >
      <EventList scope="all" list={useAllEvents()} />
    </Screen>
  )
}
