import { listingTitle } from '@whiskerhood/shared'
import Bookmark from 'lucide-react-native/icons/bookmark'
import { useTranslation } from 'react-i18next'
import { useSaved, type ShownListing } from '../../hooks/api/use-listings'
import { useLanguage } from '../../hooks/use-language'
import { useMember } from '../../store/session'
import { IconButton } from '../ui/IconButton'

export function SaveButton({ listing, className }: { listing: ShownListing; className: string }) {
  const { t } = useTranslation()
  const { isSaved, toggle } = useSaved(listing)
  const name = listingTitle(listing, useLanguage())
  if (useMember()?.id === listing.author.id) return null
  return (
    <IconButton
      icon={Bookmark}
      isFilled={isSaved}
      color={isSaved ? 'link' : 'muted'}
      label={t(isSaved ? 'listings.unsave' : 'listings.save', { name })}
      onPress={toggle}
      className={className}
    />
  )
}
