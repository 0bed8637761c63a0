import ExternalLink from 'lucide-react-native/icons/external-link'
import { useTranslation } from 'react-i18next'
import { Icon } from '../../components/ui/Icon'
import { Row, RowGroup } from '../../components/ui/Row'
import { Screen } from '../../components/ui/Screen'
import { Section } from '../../components/ui/Section'
import { Text } from '../../components/ui/Text'
import { credits } from '../../lib/credits'
import { openLink } from '../../lib/open-link'

export function CreditsScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('credits.title')} scrolls>
      <Text color="muted">{t('credits.intro')}</Text>
      {credits.map(({ use, works }) => (
        <Section key={use} title={t(`credits.uses.${use}`)}>
          <RowGroup>
            {works.map(({ name, by, licence, url }) => (
              <Row
                key={name}
                label={name}
                detail={`${by}\n${licence}`}
                end={<Icon of={ExternalLink} size={18} color="muted" />}
                onPress={() => openLink(url)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  )
}
