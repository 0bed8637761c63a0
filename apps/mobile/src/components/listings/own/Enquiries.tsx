import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useListingConversations } from '../../../hooks/api/use-listing-conversations'
import { ConversationRow } from '../../messages/ConversationRow'
import { Section } from '../../ui/Section'
import { MoreButton } from '../MoreButton'

/** Who has written about a listing, on its own screen. */
export function Enquiries({ listingId }: { listingId: string }) {
  const { t } = useTranslation()
  const list = useListingConversations(listingId)
  if (list.items.length === 0) return null
  return (
    <Section title={t('myListings.conversations')}>
      <View>
        {list.items.map(conversation => (
          <ConversationRow key={conversation.id} conversation={conversation} />
        ))}
        <MoreButton list={list} />
      </View>
    </Section>
  )
}
