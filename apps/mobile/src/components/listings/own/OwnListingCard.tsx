import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import type { ShownListing } from '../../../hooks/api/use-listings'
import { cardOf } from '../../../lib/listings/card'
import { QueuedStatus } from '../../outbox/QueuedStatus'
import { Card } from '../../ui/Card'
import { HiddenTag } from '../../ui/HiddenTag'
import { ListingLine } from '../ListingLine'
import { AuthorMenuButton } from './AuthorMenuButton'
import { ListingConversations } from './ListingConversations'

export function OwnListingCard({ listing }: { listing: ShownListing }) {
  const navigation = useNavigation()
  const { id, hidden, queued } = listing
  return (
    <Card role="article" className="mb-3">
      <ListingLine listing={cardOf(listing)} onPress={() => navigation.navigate('Listing', { id })}>
        {!queued && <AuthorMenuButton listing={listing} />}
      </ListingLine>
      {(hidden || queued) && (
        <View className="px-2 pb-2">
          {queued ? <QueuedStatus queued={queued} /> : <HiddenTag />}
        </View>
      )}
      {!queued && <ListingConversations listingId={id} />}
    </Card>
  )
}
