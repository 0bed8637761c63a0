import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ListingBones, ListingTile } from '../../components/listings/ListingTile'
import { EmptyState } from '../../components/ui/EmptyState'
import { PagedList } from '../../components/ui/PagedList'
import { Screen } from '../../components/ui/Screen'
import { useSavedListings } from '../../hooks/api/use-listings'

export function SavedListingsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const browse = () => navigation.navigate('Tabs', { screen: 'Listings' }, { pop: true })

  return (
    <Screen title={t('savedListings.title')}>
      <PagedList
        list={useSavedListings()}
        renderItem={listing => <ListingTile listing={listing} />}
        bones={<ListingBones />}
        empty={
          <EmptyState
            scene="yarn"
            title={t('savedListings.emptyTitle')}
            body={t('savedListings.emptyBody')}
            action={{ label: t('savedListings.browse'), onPress: browse }}
          />
        }
      />
    </Screen>
  )
}
