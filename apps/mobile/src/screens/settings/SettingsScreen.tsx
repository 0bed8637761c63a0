import { useNavigation } from '@react-navigation/native'
import { languages } from '@whiskerhood/shared'
import Ban from 'lucide-react-native/icons/ban'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import KeyRound from 'lucide-react-native/icons/key-round'
import LogOut from 'lucide-react-native/icons/log-out'
import Mail from 'lucide-react-native/icons/mail'
import { useTranslation } from 'react-i18next'
import { Row, RowGroup } from '../../components/ui/Row'
import { Screen } from '../../components/ui/Screen'
import { Section } from '../../components/ui/Section'
import { Segmented } from '../../components/ui/Segmented'
import { useSignOut } from '../../hooks/api/use-account'
import { chooseLanguage, useLanguage } from '../../hooks/use-language'
import { useMember } from '../../store/session'
import { useSettings } from '../../store/settings'
import { themeChoices } from '../../theme/tokens'

export function SettingsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const member = useMember()
  const theme = useSettings(state => state.theme)
  const language = useLanguage()
  const signOut = useSignOut()

  return (
    <Screen title={t('settings.title')} scrolls>
      <Section title={t('settings.theme')}>
        <Segmented
          label={t('settings.theme')}
          options={themeChoices}
          value={theme}
          labelOf={choice => t(`settings.themes.${choice}`)}
          onChange={choice => useSettings.setState({ theme: choice })}
        />
      </Section>
      <Section title={t('settings.language')}>
        <Segmented
          label={t('settings.language')}
          options={languages}
          value={language}
          labelOf={lng => t('settings.languageName', { lng })}
          onChange={chooseLanguage}
        />
      </Section>
      {member && (
        <Section title={t('settings.account')}>
          <RowGroup>
            <Row icon={Mail} label={t('signIn.email')} detail={member.email} />
            <Row
              icon={KeyRound}
              label={t('passkeys.title')}
              onPress={() => navigation.navigate('Passkeys')}
            />
            <Row
              icon={Ban}
              label={t('blocks.title')}
              onPress={() => navigation.navigate('Blocked')}
            />
            <Row
              icon={CloudUpload}
              label={t('outbox.title')}
              onPress={() => navigation.navigate('Unsent')}
            />
            <Row
              icon={LogOut}
              label={t('settings.signOut')}
              end={null}
              isDestructive
              onPress={async () => (await signOut.run()) && navigation.goBack()}
            />
          </RowGroup>
        </Section>
      )}
    </Screen>
  )
}
