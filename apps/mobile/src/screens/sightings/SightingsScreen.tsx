import type { StaticScreenProps } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SightingRow } from '../../components/sightings/SightingRow'
import { SightingsMap } from '../../components/sightings/SightingsMap'
import { CardBones } from '../../components/ui/CardBones'
import { EmptyState } from '../../components/ui/EmptyState'
import { PagedList } from '../../components/ui/PagedList'
import { Screen } from '../../components/ui/Screen'
import type { MapHandle } from '../../device/map'
import { useListing } from '../../hooks/api/use-listings'
import { useSightings, type ShownSighting } from '../../hooks/api/use-sightings'
import { usePoster } from '../../hooks/use-poster'
import { cardOf } from '../../lib/listings/card'

const STREET_KM = 0.15

/** It does without the listing, which a sender cannot read while it is hidden. */
export function SightingsScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  const { id } = route.params
  const { data: listing } = useListing(id)
  const sightings = useSightings(id)
  const poster = usePoster(id)
  const map = useRef<MapHandle>(null)
  const list = useRef<FlashListRef<ShownSighting>>(null)
  const [selectedId, setSelectedId] = useState<string>()
  const words = listing?.kind === 'stray' ? 'claims' : 'sightings'

  function showOnMap({ id, pin }: ShownSighting) {
    setSelectedId(id)
    if (pin) map.current?.show({ ...pin, radiusKm: STREET_KM })
  }

  function showInList(item: ShownSighting) {
    setSelectedId(item.id)
    list.current?.scrollToItem({ item, animated: true })
  }

  return (
    <Screen title={t(`${words}.title`)}>
      {listing && (
        <SightingsMap
          ref={map}
          lastSeen={listing}
          sightings={sightings.items}
          selectedId={selectedId}
          onSelect={showInList}
        />
      )}
      <PagedList
        list={sightings}
        listRef={list}
        bones={<CardBones />}
        renderItem={sighting => (
          <SightingRow
            sighting={sighting}
            about={listing && cardOf(listing)}
            isSelected={sighting.id === selectedId}
            onShow={() => showOnMap(sighting)}
          />
        )}
        empty={
          <EmptyState
            title={t(`${words}.emptyTitle`)}
            body={t(`${words}.emptyBody`)}
            action={listing?.status === 'open' ? poster : undefined}
          />
        }
      />
    </Screen>
  )
}
