import { badgeNames, type Badge } from '@whiskerhood/shared'
import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../hooks/use-format'
import { useLanguage } from '../../hooks/use-language'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { badgeIcons } from './badge-icons'

export function BadgeCard({ badge: { code, goal, progress, earnedAt } }: { badge: Badge }) {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Card role="article" className="flex-row items-center gap-3.5 p-3.5">
      <View
        className={clsx(
          'h-14 w-14 items-center justify-center rounded-full',
          earnedAt ? 'bg-highlight' : 'border border-dashed border-outline'
        )}
      >
        <Icon of={badgeIcons[code]} size={26} color={earnedAt ? 'on-highlight' : 'muted'} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{badgeNames[code][useLanguage()]}</Text>
        <Text variant="small" color="muted">
          {t(`badges.criteria.${code}`, { goal })}
        </Text>
        {earnedAt ? (
          <Text variant="captionStrong" color="success">
            {t('badges.earnedOn', { date: format.date(earnedAt) })}
          </Text>
        ) : (
          <View className="flex-row items-center gap-2 pt-1">
            <View className="h-2 flex-1 overflow-hidden rounded-full bg-track">
              <View
                className="h-full bg-primary"
                style={{ width: `${(100 * progress) / goal}%` }}
              />
            </View>
            <Text variant="captionStrong" color="muted">
              {t('badges.progress', { progress, goal })}
            </Text>
          </View>
        )}
      </View>
    </Card>
  )
}
