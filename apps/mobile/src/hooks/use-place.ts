import { useQuery } from '@tanstack/react-query'
import { distanceKm, type Point } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useDevice } from '../device/device'
import { nameOfPlace } from '../lib/places/cities'
import { locate } from '../lib/places/locate'
import { keys } from '../lib/queries/keys'
import { changeSettings, useSettings, type Place } from '../store/settings'
import { useFormat } from './use-format'
import { useLanguage } from './use-language'
import { useLocate } from './use-locate'
import { usePlacePickers } from './use-place-pickers'

const POSITION_LASTS_MS = 5 * 60 * 1000

/** Where "nearby" is measured from. It is exact, so send the server `snapToGrid(place)`. */
export const usePlace = () => useSettings(state => state.place)

/** False in a build that has no key for Google Maps. */
export const useHasMap = () => useDevice().MapView !== null

const setPlace = ({ lat, lng }: Point, source: Place['source'], name = nameOfPlace({ lat, lng })) =>
  changeSettings({ place: { lat, lng, source, name } })

/** Spares someone who has just placed a pin the question of where to look. */
export function setPlaceIfNone(pin: Point): void {
  if (!useSettings.getState().place) setPlace(pin, 'pin')
}

export type PlaceChoice = ReturnType<typeof usePlaceChoice>

/** The three ways to change the remembered place. `onLeave` closes whatever offered them. */
export function usePlaceChoice(onLeave?: () => void) {
  const language = useLanguage()
  const { pickCity, pickPin } = usePlacePickers()
  const locating = useLocate(point => {
    onLeave?.()
    setPlace(point, 'device')
  })

  const leavingFor = (pick: () => void) => () => {
    locating.cancel()
    onLeave?.()
    pick()
  }

  return {
    locating,
    chooseCity: leavingFor(() => pickCity(city => setPlace(city, 'city', city.name[language]))),
    dropPin: leavingFor(() => pickPin({ pin: null, onPick: pin => setPlace(pin, 'pin') })),
  }
}

const followsDevice = ({ place } = useSettings.getState()) => place?.source === 'device'

/** Keeps a place that came from the phone's location up to date. If that fails, the last one stays. */
export function useFreshPlace(): void {
  const { locator } = useDevice()
  useQuery({
    queryKey: keys.position,
    enabled: useSettings(followsDevice),
    staleTime: POSITION_LASTS_MS,
    meta: { saved: 'never' },
    async queryFn() {
      const found = await locate(locator, { mayAsk: false })
      if (typeof found !== 'string' && followsDevice()) setPlace(found, 'device')
      return found
    },
  })
}

/** Says how far a point is from the remembered place, no finer than a snapped point deserves. */
export function useDistanceTo() {
  const { t } = useTranslation()
  const { number } = useFormat()
  const place = usePlace()
  return (point: Point) => {
    if (!place) return undefined
    const km = distanceKm(place, point)
    if (km < 1) return t('places.underOneKm')
    return t('places.km', { value: number(Number(km.toFixed(km < 10 ? 1 : 0))) })
  }
}
