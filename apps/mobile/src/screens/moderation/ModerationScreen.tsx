import { useNavigation } from '@react-navigation/native'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Flag from 'lucide-react-native/icons/flag'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Siren from 'lucide-react-native/icons/siren'
import UserX from 'lucide-react-native/icons/user-x'
import { useTranslation } from 'react-i18next'
import { CommunityTools } from '../../components/moderation/CommunityTools'
import { QueueRow } from '../../components/moderation/QueueRow'
import { Button } from '../../components/ui/Button'
import { Notice } from '../../components/ui/Notice'
import { Row, RowGroup } from '../../components/ui/Row'
import { Screen } from '../../components/ui/Screen'
import { Section } from '../../components/ui/Section'
import { useOpenCases } from '../../hooks/api/use-moderation'

export function ModerationScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const queue = useOpenCases()
  const urgent = queue.items.find(each => each.urgent)

  return (
    <Screen title={t('moderation.title')} scrolls>
      {urgent && (
        <Notice tone="danger" icon={Siren} text={t('moderation.urgentNotice')}>
          <Button
            isCompact
            variant="link"
            label={t('moderation.reviewNow')}
            onPress={() => navigation.navigate('Case', { id: urgent.id })}
          />
        </Notice>
      )}
      <Section title={t('moderation.safety')}>
        <RowGroup>
          <QueueRow
            queue={queue}
            icon={Flag}
            label={t('moderation.queue.title')}
            onPress={() => navigation.navigate('ReportQueue')}
          />
          <Row
            icon={EyeOff}
            label={t('moderation.hidden.title')}
            onPress={() => navigation.navigate('HiddenItems')}
          />
          <Row
            icon={UserX}
            label={t('moderation.suspended.title')}
            onPress={() => navigation.navigate('SuspendedMembers')}
          />
          <Row
            icon={ScrollText}
            label={t('moderation.log.title')}
            onPress={() => navigation.navigate('ModerationLog')}
          />
        </RowGroup>
      </Section>
      <CommunityTools />
    </Screen>
  )
}
