import { useNavigation } from '@react-navigation/native'
import type { Point } from '@whiskerhood/shared'
import type { City } from '../lib/places/city-list'
import { streetsAround, townAround } from '../lib/places/views'
import { usePlaceRequests, type PinRequest } from '../store/place-requests'
import { useSettings } from '../store/settings'

interface PinQuestion extends Omit<PinRequest, 'startsAt'> {
  /** Where the map opens while there is no pin. By default, at the remembered place. */
  near?: Point
}

/** Opens the screens on which a city is chosen or a pin is dropped. */
export function usePlacePickers() {
  const navigation = useNavigation()

  function pickCity(onPick: (city: City) => void) {
    usePlaceRequests.setState({ city: { onPick } })
    navigation.navigate('City')
  }

  function openMap(pin: PinRequest) {
    usePlaceRequests.setState({ pin })
    navigation.navigate('Pin')
  }

  function pickPin({ near, ...request }: PinQuestion) {
    const start = request.pin ?? near ?? useSettings.getState().place
    if (start) return openMap({ ...request, startsAt: streetsAround(start) })
    // A street is hard to find on a map of the world, and its tiles are slow to come.
    pickCity(city => openMap({ ...request, pin: city, startsAt: townAround(city) }))
  }

  return { pickCity, pickPin }
}
