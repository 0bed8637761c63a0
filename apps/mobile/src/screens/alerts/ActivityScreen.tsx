import { useNavigation } from '@react-navigation/native'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useTranslation } from 'react-i18next'
import { AlertRow } from '../../components/alerts/AlertRow'
import { PushPermissionNotice } from '../../components/alerts/PushPermissionNotice'
import { EmptyState } from '../../components/ui/EmptyState'
import { IconButton } from '../../components/ui/IconButton'
import { PagedList } from '../../components/ui/PagedList'
import { Screen } from '../../components/ui/Screen'
import { useActivity } from '../../hooks/api/use-alerts'

export function ActivityScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const settings = {
    label: t('notifications.settings'),
    onPress: () => navigation.navigate('Notifications'),
  }

  return (
    <Screen
      title={t('activity.title')}
      actions={<IconButton icon={SlidersHorizontal} {...settings} />}
    >
      <PagedList
        list={useActivity()}
        header={<PushPermissionNotice className="pb-3" />}
        renderItem={alert => <AlertRow alert={alert} />}
        empty={
          <EmptyState
            scene="nap"
            title={t('activity.emptyTitle')}
            body={t('activity.emptyBody')}
            action={{ ...settings, label: t('activity.choose') }}
          />
        }
      />
    </Screen>
  )
}
