import { useNavigation } from '@react-navigation/native'
import { legalPages, legalPageTitles } from '@whiskerhood/shared'
import ExternalLink from 'lucide-react-native/icons/external-link'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import Lock from 'lucide-react-native/icons/lock'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Sparkles from 'lucide-react-native/icons/sparkles'
import Video from 'lucide-react-native/icons/video'
import { useTranslation } from 'react-i18next'
import { useContactEmail, useOpenLegalPage } from '../../hooks/api/use-operator'
import { useLanguage } from '../../hooks/use-language'
import { openLink } from '../../lib/open-link'
import { Icon } from '../ui/Icon'
import { Row, RowGroup } from '../ui/Row'

const legalIcons = { rules: ScrollText, privacy: Lock }

export function AboutRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const language = useLanguage()
  const contactEmail = useContactEmail()
  const openLegalPage = useOpenLegalPage()
  const leavesApp = <Icon of={ExternalLink} size={18} color="muted" />

  return (
    <RowGroup>
      <Row
        icon={Sparkles}
        label={t('whatsNew.title')}
        onPress={() => navigation.navigate('WhatsNew')}
      />
      <Row
        icon={Video}
        label={t('consultations.title')}
        detail={t('consultations.comingSoon')}
        onPress={() => navigation.navigate('Consultations')}
      />
      {legalPages.map(page => (
        <Row
          key={page}
          icon={legalIcons[page]}
          label={legalPageTitles[page][language]}
          end={leavesApp}
          onPress={() => openLegalPage(page)}
        />
      ))}
      <Row
        icon={HeartHandshake}
        label={t('credits.title')}
        onPress={() => navigation.navigate('Credits')}
      />
      {contactEmail !== undefined && (
        <Row
          icon={LifeBuoy}
          label={t('settings.contact')}
          detail={contactEmail}
          end={leavesApp}
          onPress={() => openLink(`mailto:${contactEmail}`)}
        />
      )}
    </RowGroup>
  )
}
