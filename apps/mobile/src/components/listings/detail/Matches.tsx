import { coatNames, type Listing } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useListingMatches } from '../../../hooks/api/use-listings'
import { useFormat } from '../../../hooks/use-format'
import { useLanguage } from '../../../hooks/use-language'
import { describeError } from '../../../i18n'
import { cardOf } from '../../../lib/listings/card'
import { Button } from '../../ui/Button'
import { Section } from '../../ui/Section'
import { Text } from '../../ui/Text'
import { ListingCardLink } from '../ListingCardLink'

/** Only the author is told that there are none, or that they did not load. */
export function Matches({ listing, isOwn }: { listing: Listing; isOwn: boolean }) {
  const { t } = useTranslation()
  const language = useLanguage()
  const format = useFormat()
  const { items, isLoaded, error, hasMore, loadMore } = useListingMatches(listing.id)
  const hasFailed = Boolean(error)
  if (items.length === 0 && !(isOwn && (isLoaded || hasFailed))) return null

  const explanation = items.length > 0 ? t('listings.matchesBody') : t('listings.noMatches')
  return (
    <Section title={t('listings.matches')}>
      {items.map(match => (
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
      <Text variant="small" color="muted">
        {hasFailed ? describeError(error) : explanation}
      </Text>
      {(hasMore || hasFailed) && (
        <Button
          variant="link"
          label={t(hasFailed ? 'common.retry' : 'common.showMore')}
          onPress={loadMore}
        />
      )}
    </Section>
  )
}
