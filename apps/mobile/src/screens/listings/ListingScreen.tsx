import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { listingKindNames, type Listing } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AuthorCard } from '../../components/listings/detail/AuthorCard'
import { EndedNotice } from '../../components/listings/detail/EndedNotice'
import { ListingBody } from '../../components/listings/detail/ListingBody'
import { Matches } from '../../components/listings/detail/Matches'
import { ShareButton } from '../../components/listings/detail/ShareButton'
import { VisitorActions } from '../../components/listings/detail/VisitorActions'
import { VisitorMenuButton } from '../../components/listings/detail/VisitorMenuButton'
import { ListingBones } from '../../components/listings/ListingTile'
import { AuthorActions } from '../../components/listings/own/AuthorActions'
import { AuthorMenuButton } from '../../components/listings/own/AuthorMenuButton'
import { CorrectButton } from '../../components/listings/own/CorrectButton'
import { Enquiries } from '../../components/listings/own/Enquiries'
import { SendingStatus } from '../../components/listings/own/SendingStatus'
import { SearchRows } from '../../components/sightings/SearchRows'
import { UnderReview } from '../../components/sightings/UnderReview'
import { IconButton } from '../../components/ui/IconButton'
import { QueryView, shownData } from '../../components/ui/QueryView'
import { Screen } from '../../components/ui/Screen'
import { useListing, useUnsentListings } from '../../hooks/api/use-listings'
import { useLanguage } from '../../hooks/use-language'
import { usePoster } from '../../hooks/use-poster'
import { useMember } from '../../store/session'

function Published({ listing }: { listing: Listing }) {
  const navigation = useNavigation()
  const language = useLanguage()
  const member = useMember()
  const poster = usePoster(listing.id)
  const isOwn = member?.id === listing.author.id
  const isOpen = listing.status === 'open'
  const leave = () => navigation.goBack()

  return (
    <Screen
      title={listingKindNames[listing.kind][language]}
      actions={
        <>
          {isOpen && !listing.hidden && <IconButton {...poster} />}
          {!listing.hidden && <ShareButton listing={listing} />}
          {isOwn ? (
            <AuthorMenuButton listing={listing} onDeleted={leave} />
          ) : (
            <VisitorMenuButton listing={listing} onGone={leave} />
          )}
        </>
      }
      footer={
        isOwn ? <AuthorActions listing={listing} /> : isOpen && <VisitorActions listing={listing} />
      }
    >
      <ListingBody
        listing={listing}
        notice={
          <>
            <EndedNotice listing={listing} />
            {member && listing.kind !== 'adoption' && (
              <SearchRows listing={listing} isOwn={isOwn} />
            )}
            {isOwn && <Enquiries listingId={listing.id} />}
          </>
        }
      >
        <AuthorCard listing={listing} />
        {isOpen && listing.kind !== 'adoption' && <Matches listing={listing} isOwn={isOwn} />}
      </ListingBody>
    </Screen>
  )
}

export function ListingScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  const language = useLanguage()
  const { id } = route.params
  const query = useListing(id)
  const listing = shownData(query)
  const [unsent] = useUnsentListings(each => each.id === id)

  if (listing) return <Published key={id} listing={listing} />
  if (unsent?.queued) {
    return (
      <Screen
        title={listingKindNames[unsent.kind][language]}
        footer={unsent.queued.refusal && <CorrectButton id={id} />}
      >
        <ListingBody
          listing={unsent}
          notice={<SendingStatus queued={unsent.queued} photos={unsent.photos} />}
        />
      </Screen>
    )
  }
  return (
    <Screen title={t('listings.one')}>
      <UnderReview id={id} error={query.error}>
        <QueryView
          query={query}
          bones={
            <View className="p-4">
              <ListingBones />
            </View>
          }
        />
      </UnderReview>
    </Screen>
  )
}
