import { badgeNames } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useEarnedBadges } from '../../hooks/api/use-badges'
import { useLanguage } from '../../hooks/use-language'
import { Section } from '../ui/Section'
import { Tag } from '../ui/Tag'
import { badgeIcons } from './badge-icons'

/** The badges on a profile. It draws nothing for a member who has none. */
export function EarnedBadges({ memberId }: { memberId: string }) {
  const { t } = useTranslation()
  const language = useLanguage()
  const badges = useEarnedBadges(memberId).data?.items ?? []
  if (badges.length === 0) return null

  return (
    <Section title={t('badges.title')}>
      <View className="flex-row flex-wrap gap-2">
        {badges.map(({ code }) => (
          <Tag
            key={code}
            isPill
            tone="highlight"
            icon={badgeIcons[code]}
            label={badgeNames[code][language]}
          />
        ))}
      </View>
    </Section>
  )
}
