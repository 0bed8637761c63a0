import { listingTitle, type Listing } from '@whiskerhood/shared'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useTranslation } from 'react-i18next'
import { useBlock } from '../../../hooks/api/use-blocks'
import { useReport } from '../../../hooks/api/use-reports'
import { useLanguage } from '../../../hooks/use-language'
import { forgetListing } from '../../../lib/queries/listing-cache'
import { showMenu } from '../../../store/overlays'
import { IconButton } from '../../ui/IconButton'
import { useContact } from './use-contact'

interface Props {
  listing: Listing
  /** Called once a block or a report has taken the listing out of sight. */
  onGone: () => void
}

export function VisitorMenuButton({ listing, onGone }: Props) {
  const { t } = useTranslation()
  const name = listingTitle(listing, useLanguage())
  const { message } = useContact(listing)
  const block = useBlock(listing.author)
  const report = useReport({
    targetType: 'listing',
    targetId: listing.id,
    onHidden() {
      forgetListing(listing.id)
      onGone()
    },
  })
  const openMenu = () =>
    showMenu([
      { ...message, label: t('listings.messageNamed', { name: listing.author.displayName }) },
      report.menuItem,
      block.menuItem(onGone),
    ])
  return <IconButton icon={Ellipsis} label={t('listings.options', { name })} onPress={openMenu} />
}
