import type { Listing } from '@whiskerhood/shared'
import Share2 from 'lucide-react-native/icons/share-2'
import { useTranslation } from 'react-i18next'
import { useListingSharing } from '../../../hooks/use-listing-sharing'
import { cardOf } from '../../../lib/listings/card'
import { showMenu } from '../../../store/overlays'
import { IconButton } from '../../ui/IconButton'

export function ShareButton({ listing }: { listing: Listing }) {
  const { t } = useTranslation()
  const ways = useListingSharing(cardOf(listing))
  return <IconButton icon={Share2} label={t('listings.share')} onPress={() => showMenu(ways)} />
}
