import type { Listing } from '@whiskerhood/shared'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Phone from 'lucide-react-native/icons/phone'
import { useTranslation } from 'react-i18next'
import { useOpenConversation } from '../../../hooks/use-chat'
import { cardOf } from '../../../lib/listings/card'
import { openLink } from '../../../lib/open-link'

/** The ways to reach a listing's author, for a button or a menu. */
export function useContact(listing: Listing) {
  const { t } = useTranslation()
  const openConversation = useOpenConversation()
  const { author, phone } = listing
  return {
    message: {
      label: t('listings.message'),
      icon: MessageCircle,
      onPress: () => openConversation(author, cardOf(listing)),
    },
    call: phone !== null && {
      label: t('listings.call'),
      icon: Phone,
      onPress: () => openLink(`tel:${phone}`),
    },
  }
}
