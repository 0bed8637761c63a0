import { useQuery } from '@tanstack/react-query'
import type { ListingEnding, ListingHead } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import { draftOf, emptyDraft, type SendableListing } from '../../lib/listings/form'
import { keys } from '../../lib/queries/keys'
import { forgetListing, storeListing } from '../../lib/queries/listing-cache'
import { currentAccount } from '../../store/session'
import { dropCopiedPhotos, useOpenCopy } from '../use-listing-drafts'
import { useAction } from './use-action'

/** Never from the cache: an edit replaces every field, so it must start from the newest. */
export const useListingToEdit = (id: string) =>
  useQuery({
    queryKey: keys.listings.toEdit(id),
    queryFn: () => api.getListing({ id }),
    gcTime: 0,
    meta: { saved: 'never' },
  })

export function useEditListing() {
  const { t } = useTranslation()
  return useAction(
    async (listing: SendableListing) => {
      const { photos } = currentAccount()
      storeListing(
        await photos.withUploads(listing.photos, ids =>
          api.editListing({ ...listing, photos: ids })
        )
      )
      await photos.release(listing.photos)
    },
    { done: t('listingForm.saved') }
  )
}

export function useEndListing({ id, name }: ListingHead, status: ListingEnding) {
  const { t } = useTranslation()
  const label = t(`myListings.endings.${status}.action`)
  const action = useAction(async () => storeListing(await api.setListingStatus({ id, status })), {
    question: {
      title: t(`myListings.endings.${status}.question`, { name: name ?? t('myListings.thisCat') }),
      body: t('myListings.endBody'),
      confirmLabel: label,
    },
    done: t(`myListings.endings.${status}.done`),
  })
  return { label, ...action }
}

export function useListAgain({ id, kind }: ListingHead) {
  const openCopy = useOpenCopy()
  return useAction(() =>
    openCopy({ kind, copyOf: id }, async () => {
      const listing = await api.getListing({ id })
      // A cat that came home has gone missing anew. One whose listing was closed never came home.
      const { lastSeenOn } = listing.status === 'closed' ? listing : emptyDraft(kind)
      return { ...draftOf(listing), lastSeenOn, relistedFromId: id }
    })
  )
}

export function useDeleteListing({ id, kind, name }: ListingHead) {
  const { t } = useTranslation()
  return useAction(
    async () => {
      await api.deleteListing({ id })
      forgetListing(id)
      dropCopiedPhotos({ kind, copyOf: id })
    },
    {
      question: {
        title: t('myListings.deleteTitle', { name: name ?? t('myListings.thisCat') }),
        body: t('myListings.deleteBody'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      done: t('myListings.deleted'),
    }
  )
}
