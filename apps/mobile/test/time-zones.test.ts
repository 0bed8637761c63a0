import { expect, it } from 'vitest'
import bundled from '../assets/cities.json'
import { openCityList } from '../src/lib/places/city-list'
import { cityOfTimeZone, timeZoneAt } from '../src/lib/places/time-zones'

const cities = openCityList(bundled).all

it('finds the zone of a point on land, and none at sea', () => {
  expect(timeZoneAt({ lat: 28.12, lng: -15.44 })).toBe('Atlantic/Canary')
  expect(timeZoneAt({ lat: 40, lng: -45 })).toBeUndefined()
})

it.each([
  ['Europe/London', 'London', 'Londres'],
  ['America/New_York', 'New York', 'Nueva York'],
  ['UTC', 'UTC', 'UTC'],
])('names %s after its city', (zone, en, es) => {
  expect(cityOfTimeZone(zone, cities)).toEqual({ en, es })
})
