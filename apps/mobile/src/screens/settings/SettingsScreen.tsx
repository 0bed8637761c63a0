import { useNavigation } from '@react-navigation/native'
import { languages } from '@whiskerhood/shared'
import Bell from 'lucide-react-native/icons/bell'
import Radar from 'lucide-react-native/icons/radar'
import { useTranslation } from 'react-i18next'
import { version } from '../../../package.json'
import { AboutRows } from '../../components/settings/AboutRows'
import { AccountRows } from '../../components/settings/AccountRows'
import { LeavingRows } from '../../components/settings/LeavingRows'
import { Row, RowGroup } from '../../components/ui/Row'
import { Screen } from '../../components/ui/Screen'
import { Section } from '../../components/ui/Section'
import { Segmented } from '../../components/ui/Segmented'
import { Text } from '../../components/ui/Text'
import { chooseLanguage, useLanguage } from '../../hooks/use-language'
import { useMember } from '../../store/session'
import { changeSettings, useSettings } from '../../store/settings'
import { themeChoices } from '../../theme/tokens'

export function SettingsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const member = useMember()
  const theme = useSettings(state => state.theme)
  const language = useLanguage()

  return (
    <Screen title={t('settings.title')} scrolls>
      <Section title={t('settings.theme')}>
        <Segmented
          label={t('settings.theme')}
          options={themeChoices}
          value={theme}
          labelOf={choice => t(`settings.themes.${choice}`)}
          onChange={choice => changeSettings({ theme: choice })}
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
        <>
          <Section title={t('settings.alerts')}>
            <RowGroup>
              <Row
                icon={Bell}
                label={t('notifications.title')}
                onPress={() => navigation.navigate('Notifications')}
              />
              <Row
                icon={Radar}
                label={t('alertArea.title')}
                onPress={() => navigation.navigate('AlertArea')}
              />
            </RowGroup>
          </Section>
          <Section title={t('settings.account')}>
            <AccountRows email={member.email} />
          </Section>
        </>
      )}
      <Section title={t('settings.about')}>
        <AboutRows />
      </Section>
      {member && <LeavingRows />}
      <Text variant="caption" color="muted" className="text-center">
        {t('settings.version', { version })}
      </Text>
    </Screen>
  )
}
