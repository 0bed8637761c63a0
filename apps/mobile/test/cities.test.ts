import { expect, it } from 'vitest'
import bundled from '../assets/cities.json'
import { openCityList } from '../src/lib/places/city-list'

const cities = openCityList(bundled)

it.each([
  ['sao paulo', 'São Paulo', 'BR'],
  ['MALAGA', 'Málaga', 'ES'],
  ['  bristol ', 'Bristol', 'GB'],
  ['lodz', 'Łódź', 'PL'],
  ['st. etienne', 'Saint-Étienne', 'FR'],
  ['weston super mare', 'Weston-super-Mare', 'GB'],
  ['ciudad de méxico', 'Mexico City', 'MX'],
  ['London, Canada', 'London', 'CA'],
  ['cordoba españa', 'Córdoba', 'ES'],
  ['Bath, Somerset', 'Bath', 'GB'],
  ['janeiro', 'Rio de Janeiro', 'BR'],
])('puts first, for %j, %s', (typed, en, country) => {
  expect(cities.search(typed)[0]).toMatchObject({ name: { en }, country })
})

it.each(['', ' , ', '%', '|', 'qqqq'])('finds nothing for %j', typed => {
  expect(cities.search(typed)).toEqual([])
})

it('tells namesakes apart in words', () => {
  const regions = cities.search('springfield').map(city => city.region)
  expect(regions).toEqual(expect.arrayContaining(['Illinois', 'Massachusetts', 'Missouri']))
  expect(cities.search('portland maine')[0].region).toBe('Maine')

  const labels = cities.all.map(city => [city.name.en, city.near, city.region, city.country].join())
  expect(new Set(labels).size).toBe(labels.length)
})

it('names a point after the nearest town, and the open sea after none', () => {
  expect(cities.nearest({ lat: 51.38, lng: -2.37 }).name.en).toBe('Bath')
  expect(cities.nearest({ lat: 40, lng: -40 })).toBeUndefined()
})
