import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useListingConversations } from '../../../hooks/api/use-listing-conversations'
import { ConversationRow } from '../../messages/ConversationRow'
import { Text } from '../../ui/Text'
import { MoreButton } from '../MoreButton'

export function ListingConversations({ listingId }: { listingId: string }) {
  const { t } = useTranslation()
  const list = useListingConversations(listingId)
  const hasNone = list.isLoaded && list.items.length === 0
  return (
    <View className="border-t border-divider bg-tint/50 px-2">
      <Text variant="captionStrong" color="muted" className="px-1 py-2">
        {t(hasNone ? 'myListings.noConversations' : 'myListings.conversations')}
      </Text>
      {list.items.map(conversation => (
        <ConversationRow key={conversation.id} conversation={conversation} />
      ))}
      <MoreButton list={list} />
    </View>
  )
}
