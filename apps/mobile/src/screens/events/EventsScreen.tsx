import { snapToGrid, type Point, type RadiusKm } from '@whiskerhood/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { EventList } from '../../components/events/EventList'
import { PlaceChip } from '../../components/places/PlaceChip'
import { PlaceGate } from '../../components/places/PlaceGate'
import { RadiusChip } from '../../components/places/RadiusChip'
import { Screen } from '../../components/ui/Screen'
import { Segmented } from '../../components/ui/Segmented'
import { useMyEvents, useNearbyEvents } from '../../hooks/api/use-events'

const scopes = ['nearby', 'upcoming', 'past'] as const

function NearbyEvents({ place }: { place: Point }) {
  const [radiusKm, setRadiusKm] = useState<RadiusKm>(25)
  return (
    <>
      <View className="flex-row flex-wrap gap-x-2 px-4">
        <PlaceChip />
        <RadiusChip value={radiusKm} onChange={setRadiusKm} />
      </View>
      <EventList scope="nearby" list={useNearbyEvents({ ...snapToGrid(place), radiusKm })} />
    </>
  )
}

function MyEvents({ scope, onBrowse }: { scope: 'upcoming' | 'past'; onBrowse: () => void }) {
  const { t } = useTranslation()
  const browse = { label: t('events.browse'), onPress: onBrowse }
  return <EventList scope={scope} list={useMyEvents(scope)} emptyAction={browse} />
}

export function EventsScreen() {
  const { t } = useTranslation()
  const [scope, setScope] = useState<(typeof scopes)[number]>('nearby')
  return (
    <Screen title={t('events.title')}>
      <View className="px-4 pb-1 pt-3">
        <Segmented
          label={t('events.title')}
          options={scopes}
          value={scope}
          labelOf={each => t(`events.scopes.${each}`)}
          onChange={setScope}
        />
      </View>
      {scope === 'nearby' ? (
        <PlaceGate why={t('events.whyPlace')}>{place => <NearbyEvents place={place} />}</PlaceGate>
      ) : (
        <MyEvents key={scope} scope={scope} onBrowse={() => setScope('nearby')} />
      )}
    </Screen>
  )
}
