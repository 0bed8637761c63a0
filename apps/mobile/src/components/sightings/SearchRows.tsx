import { useNavigation } from '@react-navigation/native'
import type { Listing } from '@whiskerhood/shared'
import Eye from 'lucide-react-native/icons/eye'
import Hand from 'lucide-react-native/icons/hand'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { useTranslation } from 'react-i18next'
import { useSightings } from '../../hooks/api/use-sightings'
import { useFormat } from '../../hooks/use-format'
import { Row, RowGroup } from '../ui/Row'

/** Leads an author to all that was sent to their listing, and anyone else to what they sent. */
export function SearchRows({ listing, isOwn }: { listing: Listing; isOwn: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const { id, kind, status } = listing
  const { items } = useSightings(id)
  const [latest] = items
  const isStray = kind === 'stray'
  const received = isStray ? 'claims' : 'sightings'

  if (!isOwn && !latest) return null
  return (
    <RowGroup>
      <Row
        icon={isStray ? Hand : Eye}
        label={t(`sightings.counts.${isOwn ? received : 'sent'}`, { count: items.length })}
        detail={
          latest && !isStray
            ? t('sightings.latest', { time: format.dateAndTime(latest.seenAt) })
            : ''
        }
        onPress={() => navigation.navigate('Sightings', { id })}
      />
      {isOwn && !isStray && status === 'open' && (
        <Row
          icon={ListChecks}
          label={t('nextSteps.title')}
          onPress={() => navigation.navigate('NextSteps', { id })}
        />
      )}
    </RowGroup>
  )
}
