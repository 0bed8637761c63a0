import { daysBetween, listingStatusName, today, type Listing } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLanguage } from '../../hooks/use-language'
import { Tag } from '../ui/Tag'

const openTones = { adoption: 'highlight', missing: 'danger', stray: 'info' } as const

const endedTones = { adopted: 'success', found: 'success', closed: 'neutral' } as const

export function StatusTag({
  listing,
}: {
  listing: Pick<Listing, 'kind' | 'status' | 'lastSeenOn'>
}) {
  const { t } = useTranslation()
  const language = useLanguage()
  const { kind, status, lastSeenOn } = listing
  const isMissing = kind === 'missing' && status === 'open'
  const count = isMissing && lastSeenOn ? Math.max(0, daysBetween(lastSeenOn, today())) : null

  return (
    // A tag's own ground is see-through, and this one may lie on a photo.
    <View className="max-w-full rounded-sheet bg-card">
      <Tag
        isPill
        tone={status === 'open' ? openTones[kind] : endedTones[status]}
        label={
          count === null
            ? listingStatusName(listing)[language]
            : t('listings.missingFor', { count })
        }
      />
    </View>
  )
}
