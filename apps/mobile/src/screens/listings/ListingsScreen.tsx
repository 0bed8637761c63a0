import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FilterBar } from '../../components/listings/find/FilterBar'
import { NearbyList } from '../../components/listings/find/NearbyList'
import { NearbyMap } from '../../components/listings/find/NearbyMap'
import { Shortcuts } from '../../components/listings/find/Shortcuts'
import { useNewListingMenu } from '../../components/listings/use-new-listing-menu'
import { MapToggle } from '../../components/places/MapToggle'
import { PlaceGate } from '../../components/places/PlaceGate'
import { FloatingButton } from '../../components/ui/FloatingButton'
import { Segmented } from '../../components/ui/Segmented'
import { TabScreen } from '../../components/ui/TabScreen'
import { changeBrowsing, useBrowsing } from '../../hooks/use-browsing'
import { useHasMap } from '../../hooks/use-place'
import { segments } from '../../lib/listings/browsing'

export function ListingsScreen() {
  const { t } = useTranslation()
  const { segment, showsMap } = useBrowsing()
  const hasMap = useHasMap()
  const chooseKind = useNewListingMenu()
  const isMap = hasMap && showsMap

  return (
    <TabScreen
      title={t('listings.title')}
      actions={
        <MapToggle showsMap={showsMap} onChange={isOn => changeBrowsing({ showsMap: isOn })} />
      }
    >
      <View className="px-4 pb-1 pt-3">
        <Segmented
          label={t('listings.title')}
          options={segments}
          value={segment}
          labelOf={each => t(`listings.segments.${each}`)}
          onChange={chosen => changeBrowsing({ segment: chosen })}
        />
      </View>
      <PlaceGate why={t('listings.whyPlace')} header={<Shortcuts offersReport />}>
        {place => (
          <>
            <FilterBar isOverMap={isMap} />
            {isMap ? <NearbyMap place={place} /> : <NearbyList place={place} />}
          </>
        )}
      </PlaceGate>
      <FloatingButton icon={Plus} label={t('listings.add')} onPress={chooseKind} />
    </TabScreen>
  )
}
