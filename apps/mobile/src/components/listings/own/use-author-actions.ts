import { useNavigation } from '@react-navigation/native'
import { happyEndingOf, type ListingHead } from '@whiskerhood/shared'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import Pencil from 'lucide-react-native/icons/pencil'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useTranslation } from 'react-i18next'
import { useEndListing, useListAgain } from '../../../hooks/api/use-own-listing'

/** What an author can do with their listing, for a button or a menu. */
export function useAuthorActions(listing: ListingHead) {
  const { id, kind } = listing
  const { t } = useTranslation()
  const navigation = useNavigation()
  const success = useEndListing(listing, happyEndingOf(kind))
  const closing = useEndListing(listing, 'closed')
  const relisting = useListAgain(listing)
  return {
    edit: {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditListing', { id }),
    },
    succeed: { label: success.label, icon: CircleCheck, onPress: () => success.run() },
    close: { label: closing.label, icon: CircleX, onPress: () => closing.run() },
    listAgain: {
      label: t('myListings.listAgain'),
      icon: RotateCcw,
      onPress: () => relisting.run(),
    },
    isBusy: success.isBusy || relisting.isBusy,
  }
}
