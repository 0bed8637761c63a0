import lookUpTimeZone from '@photostructure/tz-lookup'
import { knownTimeZone, type Point, type Translated } from '@whiskerhood/shared'
import type { City } from './city-list'

/** The zone at a point. The map is coarse, so its zones of the open sea are not believed on a coast. */
export function timeZoneAt({ lat, lng }: Point): string | undefined {
  const zone = lookUpTimeZone(lat, lng)
  return zone.startsWith('Etc/') ? undefined : knownTimeZone(zone)
}

/** The city that a zone is named after. */
export function cityOfTimeZone(zone: string, cities: City[]): Translated {
  const name = zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ')
  const city = cities.find(each => [name, `${name} City`].includes(each.name.en))
  return { en: name, es: city?.name.es ?? name }
}
