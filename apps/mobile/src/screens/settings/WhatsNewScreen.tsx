import Cat from 'lucide-react-native/icons/cat'
import House from 'lucide-react-native/icons/house'
import MapPin from 'lucide-react-native/icons/map-pin'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import ScanSearch from 'lucide-react-native/icons/scan-search'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Trophy from 'lucide-react-native/icons/trophy'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { version } from '../../../package.json'
import { Card } from '../../components/ui/Card'
import { Drawing } from '../../components/ui/Drawing'
import { Icon } from '../../components/ui/Icon'
import { Screen } from '../../components/ui/Screen'
import { Text } from '../../components/ui/Text'

const news = [
  { name: 'missing', icon: MapPin },
  { name: 'adoption', icon: House },
  { name: 'neighbours', icon: MessageCircle },
  { name: 'health', icon: Cat },
  { name: 'breeds', icon: ScanSearch },
  { name: 'clinics', icon: Stethoscope },
  { name: 'community', icon: Trophy },
] as const

export function WhatsNewScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('whatsNew.title')} scrolls>
      <View className="items-center gap-1">
        <Drawing scene="yarn" />
        <Text role="heading" aria-level={2} variant="section" className="pt-2 text-center">
          {t('whatsNew.heading')}
        </Text>
        <Text variant="small" color="muted">
          {t('settings.version', { version })}
        </Text>
      </View>
      <Card className="gap-4 p-4">
        {news.map(({ name, icon }) => (
          <View key={name} className="flex-row items-start gap-3">
            <View className="rounded-full bg-primary/15 p-2.5">
              <Icon of={icon} color="link" />
            </View>
            <View className="flex-1">
              <Text variant="bodyStrong">{t(`whatsNew.${name}.title`)}</Text>
              <Text variant="small" color="muted">
                {t(`whatsNew.${name}.body`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </Screen>
  )
}
