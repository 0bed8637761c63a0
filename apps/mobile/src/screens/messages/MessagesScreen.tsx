import { useNavigation } from '@react-navigation/native'
import SquarePen from 'lucide-react-native/icons/square-pen'
import { useTranslation } from 'react-i18next'
import { PushPermissionNotice } from '../../components/alerts/PushPermissionNotice'
import { ConversationRow } from '../../components/messages/ConversationRow'
import { EmptyState } from '../../components/ui/EmptyState'
import { IconButton } from '../../components/ui/IconButton'
import { PagedList } from '../../components/ui/PagedList'
import { Screen } from '../../components/ui/Screen'
import { useConversations } from '../../hooks/api/use-conversations'

export function MessagesScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const start = () => navigation.navigate('NewMessage')

  return (
    <Screen
      title={t('conversations.title')}
      actions={<IconButton icon={SquarePen} label={t('conversations.new')} onPress={start} />}
    >
      <PagedList
        list={useConversations()}
        header={<PushPermissionNotice className="pb-3" />}
        renderItem={conversation => <ConversationRow conversation={conversation} />}
        empty={
          <EmptyState
            scene="nap"
            title={t('conversations.emptyTitle')}
            body={t('conversations.emptyBody')}
            action={{ label: t('conversations.start'), onPress: start }}
          />
        }
      />
    </Screen>
  )
}
