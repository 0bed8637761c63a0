import { useNavigation } from '@react-navigation/native'
import type { Point } from '@whiskerhood/shared'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPin from 'lucide-react-native/icons/map-pin'
import Search from 'lucide-react-native/icons/search'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { LocationNotice } from '../../components/places/LocationNotice'
import { circleAround, pinMarker } from '../../components/places/markers'
import { ThemedMap } from '../../components/places/ThemedMap'
import { Button } from '../../components/ui/Button'
import { IconButton } from '../../components/ui/IconButton'
import { Notice } from '../../components/ui/Notice'
import { Screen } from '../../components/ui/Screen'
import type { MapHandle } from '../../device/map'
import { useLocate } from '../../hooks/use-locate'
import { usePlace, usePlacePickers } from '../../hooks/use-place'
import { usePlaceRequests } from '../../store/place-requests'

const WORLD = { lat: 35, lng: -20, radiusKm: 6000 }
const TOWN_KM = 3
const STREETS_KM = 0.8

export function PinScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { pickCity } = usePlacePickers()
  const place = usePlace()
  const request = usePlaceRequests(requests => requests.pin)
  const map = useRef<MapHandle>(null)
  const [pin, setPin] = useState(request?.pin ?? null)
  const start = request?.pin ?? request?.near ?? place

  const viewOf = ({ lat, lng }: Point, km: number) => ({
    lat,
    lng,
    radiusKm: Math.max(km, (request?.circleKm ?? 0) * 1.2),
  })

  function jumpTo({ lat, lng }: Point, km: number) {
    setPin({ lat, lng })
    map.current?.show(viewOf({ lat, lng }, km))
  }

  const locating = useLocate(point => jumpTo(point, STREETS_KM))

  function finish() {
    navigation.goBack()
    if (pin) request?.onPick(pin)
  }

  return (
    <Screen
      title={t('places.dropPin')}
      isTask
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('places.search')}
            onPress={() => pickCity(city => jumpTo(city, TOWN_KM))}
          />
          <IconButton
            icon={LocateFixed}
            label={t('places.useLocation')}
            isDisabled={locating.isBusy}
            onPress={locating.start}
          />
        </>
      }
      footer={<Button label={t('places.usePin')} isDisabled={!pin} onPress={finish} />}
    >
      <ThemedMap
        ref={map}
        startsAt={start ? viewOf(start, STREETS_KM) : WORLD}
        markers={pin ? [pinMarker(pin)] : []}
        circle={circleAround(pin, request?.circleKm)}
        onPress={point => {
          locating.cancel()
          setPin(point)
        }}
      />
      <View className="m-4">
        {locating.fault ? (
          <LocationNotice fault={locating.fault} />
        ) : (
          <Notice icon={MapPin} text={t(pin ? 'places.tapToMove' : 'places.tapToDrop')} />
        )}
      </View>
    </Screen>
  )
}
