import { listingTitle, type ListingHead } from '@whiskerhood/shared'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useDeleteListing } from '../../../hooks/api/use-own-listing'
import { useLanguage } from '../../../hooks/use-language'
import { showMenu } from '../../../store/overlays'
import { IconButton } from '../../ui/IconButton'
import { useAuthorActions } from './use-author-actions'

interface Props {
  listing: ListingHead
  onDeleted?: () => void
}

export function AuthorMenuButton({ listing, onDeleted }: Props) {
  const { t } = useTranslation()
  const { edit, succeed, close, listAgain } = useAuthorActions(listing)
  const deletion = useDeleteListing(listing)
  const name = listingTitle(listing, useLanguage())

  const openMenu = () =>
    showMenu([
      ...(listing.status === 'open' ? [succeed, edit, close] : [listAgain]),
      {
        label: t('myListings.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: async () => (await deletion.run()) && onDeleted?.(),
      },
    ])

  return <IconButton icon={Ellipsis} label={t('listings.options', { name })} onPress={openMenu} />
}
