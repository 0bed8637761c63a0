import { useNavigation } from '@react-navigation/native'
import { listingHeadline, listingPath } from '@whiskerhood/shared'
import Link from 'lucide-react-native/icons/link'
import Newspaper from 'lucide-react-native/icons/newspaper'
import Share2 from 'lucide-react-native/icons/share-2'
import { useTranslation } from 'react-i18next'
import { useDevice } from '../device/device'
import { copyItem } from '../lib/clipboard'
import type { ShownCard } from '../lib/listings/card'
import { showError, type MenuItem } from '../store/overlays'
import { currentAccount } from '../store/session'
import { useAsWriter } from './use-as-member'
import { saveDraft } from './use-draft'
import { useLanguage } from './use-language'

export const postDraftKeyOf = (listingId?: string) => (listingId ? `post/${listingId}` : 'post')

/** The ways to pass a listing on, as the rows of a menu. */
export function useListingSharing(listing: ShownCard): MenuItem[] {
  const { t } = useTranslation()
  const { serverUrl, share } = useDevice()
  const navigation = useNavigation()
  const asWriter = useAsWriter()
  const text = listingHeadline(listing)[useLanguage()]
  const url = serverUrl + listingPath(listing.id)

  function composePost() {
    const key = postDraftKeyOf(listing.id)
    if (!currentAccount().drafts.store.getState()[key]) saveDraft(key, { text, listing })
    navigation.navigate('Compose', { listingId: listing.id })
  }

  return [
    {
      label: t('listings.shareLink'),
      icon: Share2,
      onPress: () => share(`${text}\n${url}`).catch(showError),
    },
    { label: t('listings.shareToFeed'), icon: Newspaper, onPress: () => asWriter(composePost) },
    { ...copyItem(url), label: t('listings.copyLink'), icon: Link },
  ]
}
