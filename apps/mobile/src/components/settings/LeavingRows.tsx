import { useNavigation } from '@react-navigation/native'
import LogOut from 'lucide-react-native/icons/log-out'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useSignOut } from '../../hooks/api/use-account'
import { Row, RowGroup } from '../ui/Row'

export function LeavingRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const signOut = useSignOut()
  return (
    <RowGroup>
      <Row
        icon={LogOut}
        label={t('settings.signOut')}
        end={null}
        onPress={async () => (await signOut.run()) && navigation.goBack()}
      />
      <Row
        icon={Trash}
        label={t('deleteAccount.title')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  )
}
