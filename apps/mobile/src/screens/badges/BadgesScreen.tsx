import type { Badge } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { BadgeCard } from '../../components/badges/BadgeCard'
import { CardBones } from '../../components/ui/CardBones'
import { QueryView } from '../../components/ui/QueryView'
import { Screen } from '../../components/ui/Screen'
import { Section } from '../../components/ui/Section'
import { useMyBadges } from '../../hooks/api/use-badges'

const Shelf = ({ title, badges }: { title: string; badges: Badge[] }) =>
  badges.length > 0 && (
    <Section title={title}>
      {badges.map(badge => (
        <BadgeCard key={badge.code} badge={badge} />
      ))}
    </Section>
  )

export function BadgesScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('badges.title')} scrolls>
      <QueryView query={useMyBadges()} bones={<CardBones />}>
        {({ items }) => (
          <>
            <Shelf title={t('badges.earned')} badges={items.filter(badge => badge.earnedAt)} />
            <Shelf title={t('badges.locked')} badges={items.filter(badge => !badge.earnedAt)} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
