import { useNavigation } from '@react-navigation/native'
import type { Area } from '@whiskerhood/shared'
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
import { usePlacePickers } from '../../hooks/use-place-pickers'
import { streetsAround, townAround } from '../../lib/places/views'
import { usePlaceRequests, type PinRequest } from '../../store/place-requests'

function PinPicker({ request }: { request: PinRequest }) {
  const { startsAt, circleKm = 0, onPick } = request
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { pickCity } = usePlacePickers()
  const map = useRef<MapHandle>(null)
  const [pin, setPin] = useState(request.pin)

  const withWholeCircle = (view: Area) => ({
    ...view,
    radiusKm: Math.max(view.radiusKm, circleKm * 1.2),
  })

  function jumpTo(view: Area) {
    setPin(view)
    map.current?.show(withWholeCircle(view))
  }

  const locating = useLocate(point => jumpTo(streetsAround(point)))

  function finish() {
    navigation.goBack()
    if (pin) onPick({ lat: pin.lat, lng: pin.lng })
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
            onPress={() => pickCity(city => jumpTo(townAround(city)))}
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
        startsAt={withWholeCircle(startsAt)}
        markers={pin ? [pinMarker(pin)] : []}
        circle={circleAround(pin, circleKm)}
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

export function PinScreen() {
  const request = usePlaceRequests(requests => requests.pin)
  return request && <PinPicker request={request} />
}
