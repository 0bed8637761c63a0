import type { ReportCaseSummary } from '@whiskerhood/shared'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Flag from 'lucide-react-native/icons/flag'
import Siren from 'lucide-react-native/icons/siren'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Tag } from '../ui/Tag'

export function CaseTags({ reportCase }: { reportCase: ReportCaseSummary }) {
  const { t } = useTranslation()
  const { urgent, hiddenAt, current, reporterCount: count, reasons } = reportCase
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {urgent && <Tag tone="danger" icon={Siren} label={t('moderation.urgent')} />}
      {hiddenAt && current && <Tag tone="warning" icon={EyeOff} label={t('moderation.isHidden')} />}
      {!current && <Tag tone="info" label={t('moderation.isDeleted')} />}
      {count > 0 && <Tag tone="accent" icon={Flag} label={t('moderation.reporters', { count })} />}
      {reasons.map(reason => (
        <Tag key={reason} label={t(`reports.reasons.${reason}`)} />
      ))}
    </View>
  )
}
