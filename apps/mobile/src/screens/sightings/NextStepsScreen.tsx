import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import type { Listing } from '@whiskerhood/shared'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import { useTranslation } from 'react-i18next'
import { PushPermissionNotice } from '../../components/alerts/PushPermissionNotice'
import { SendingStatus } from '../../components/listings/own/SendingStatus'
import { Checklist } from '../../components/sightings/Checklist'
import { Button } from '../../components/ui/Button'
import { CardBones } from '../../components/ui/CardBones'
import { Notice } from '../../components/ui/Notice'
import { QueryView } from '../../components/ui/QueryView'
import { Row, RowGroup } from '../../components/ui/Row'
import { Screen } from '../../components/ui/Screen'
import { Section } from '../../components/ui/Section'
import { useListing, useUnsentListings } from '../../hooks/api/use-listings'
import { useListingSharing } from '../../hooks/use-listing-sharing'
import { usePoster } from '../../hooks/use-poster'
import { cardOf } from '../../lib/listings/card'

function Publicity({ listing }: { listing: Listing }) {
  const { t } = useTranslation()
  const ways = [...useListingSharing(cardOf(listing)), usePoster(listing.id)]
  return (
    <>
      {!listing.hidden && (
        <Notice tone="success" icon={CircleCheck} text={t('nextSteps.published')} />
      )}
      <Section title={t('nextSteps.spread')}>
        <RowGroup>
          {ways.map(way => (
            <Row key={way.label} {...way} />
          ))}
        </RowGroup>
      </Section>
    </>
  )
}

/** Follows a missing report. The checklist helps even while the report waits for a connection. */
export function NextStepsScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id } = route.params
  const query = useListing(id)
  const [unsent] = useUnsentListings(listing => listing.id === id)

  return (
    <Screen
      title={t('nextSteps.title')}
      scrolls
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      {unsent?.queued ? (
        <SendingStatus queued={unsent.queued} photos={unsent.photos} />
      ) : (
        <QueryView query={query} bones={<CardBones />}>
          {listing => <Publicity listing={listing} />}
        </QueryView>
      )}
      <PushPermissionNotice />
      <Section title={t('nextSteps.look')}>
        <Checklist listingId={id} />
      </Section>
      <Notice tone="warning" icon={ShieldAlert} text={t('nextSteps.scams')} />
    </Screen>
  )
}
