import { coatNames, type Listing } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useListingMatches } from '../../../hooks/api/use-listings'
import { useFormat } from '../../../hooks/use-format'
import { useLanguage } from '../../../hooks/use-language'
import { cardOf } from '../../../lib/listings/card'
import { Section } from '../../ui/Section'
import { Text } from '../../ui/Text'
import { ListingCardLink } from '../ListingCardLink'
import { MoreButton } from '../MoreButton'

/** Only the author is told that there are none, or that they did not load. */
export function Matches({ listing, isOwn }: { listing: Listing; isOwn: boolean }) {
  const { t } = useTranslation()
  const language = useLanguage()
  const format = useFormat()
  const list = useListingMatches(listing.id)
  const hasNone = list.items.length === 0
  if (hasNone && !isOwn) return null

  return (
    <Section title={t('listings.matches')}>
      {list.isLoaded && (
        <Text variant="small" color="muted">
          {t(hasNone ? 'listings.noMatches' : 'listings.matchesBody')}
        </Text>
      )}
      {list.items.map(match => (
        <ListingCardLink
          key={match.id}
          listing={cardOf(match)}
          details={[
            match.coat && coatNames[match.coat][language],
            match.areaLabel,
            match.lastSeenOn && format.dayAndMonth(match.lastSeenOn),
          ]}
        />
      ))}
      <MoreButton list={list} />
    </Section>
  )
}
