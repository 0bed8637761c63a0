import { useNavigation } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import KeyRound from 'lucide-react-native/icons/key-round'
import Mail from 'lucide-react-native/icons/mail'
import { useTranslation } from 'react-i18next'
import { Row, RowGroup } from '../ui/Row'

export function AccountRows({ email }: { email: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <RowGroup>
      <Row
        icon={Mail}
        label={t('signIn.email')}
        detail={email}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <Row
        icon={KeyRound}
        label={t('passkeys.title')}
        onPress={() => navigation.navigate('Passkeys')}
      />
      <Row icon={Ban} label={t('blocks.title')} onPress={() => navigation.navigate('Blocked')} />
      <Row
        icon={CloudUpload}
        label={t('outbox.title')}
        onPress={() => navigation.navigate('Unsent')}
      />
    </RowGroup>
  )
}
