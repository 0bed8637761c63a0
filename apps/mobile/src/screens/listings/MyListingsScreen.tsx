import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { Drafts } from '../../components/listings/own/Drafts'
import { OwnListingCard } from '../../components/listings/own/OwnListingCard'
import { useNewListingMenu } from '../../components/listings/use-new-listing-menu'
import { EmptyState } from '../../components/ui/EmptyState'
import { IconButton } from '../../components/ui/IconButton'
import { PagedList } from '../../components/ui/PagedList'
import { Screen } from '../../components/ui/Screen'
import { useMyListings, useWithUnsentListings } from '../../hooks/api/use-listings'

export function MyListingsScreen() {
  const { t } = useTranslation()
  const list = useWithUnsentListings(useMyListings())
  const chooseKind = useNewListingMenu()

  return (
    <Screen
      title={t('myListings.title')}
      actions={<IconButton icon={Plus} label={t('listings.add')} onPress={chooseKind} />}
    >
      <PagedList
        list={list}
        header={<Drafts />}
        renderItem={listing => <OwnListingCard listing={listing} />}
        empty={
          <EmptyState
            title={t('myListings.emptyTitle')}
            body={t('myListings.emptyBody')}
            action={{ label: t('listings.new'), onPress: chooseKind }}
          />
        }
      />
    </Screen>
  )
}
