import {
  distanceKm,
  foldText,
  KM_PER_DEGREE,
  type Point,
  type Translated,
} from '@whiskerhood/shared'

const MOST_MATCHES = 30

/** Further than this, a town's name no longer says where a point is. */
const NAMING_REACH_KM = 50

export interface City extends Point {
  name: Translated
  /** A two-letter code. */
  country: string
  /** Empty unless the country has another place of this name. */
  region: string
  /** A large city nearby. Empty unless the region has another place of this name. */
  near: string
}

/** Hermes stores a string in two bytes a character unless all of it is ASCII. */
const toAscii = (text: string) => text.replace(/[^ -~]|[%|]/gu, encodeURIComponent)

/** One line of the bundled list. */
export const packCity = ({ name, country, lat, lng, region, near }: City) =>
  [
    name.en,
    country,
    ...[lat, lng].map(degrees => String(Math.round(degrees * 100))),
    region,
    near,
    name.es === name.en ? '' : name.es,
  ]
    .map(toAscii)
    .join('|')
    .replace(/\|+$/, '')

function unpackCity(line: string): City {
  const fields = line.split('|').map(decodeURIComponent)
  const [en = '', country = '', lat, lng, region = '', near = '', es = en] = fields
  return { name: { en, es }, country, lat: Number(lat) / 100, lng: Number(lng) / 100, region, near }
}

/** Letters that Unicode does not treat as a plain letter with an accent. */
const plainLetters: Record<string, string> = { æ: 'ae', đ: 'd', ı: 'i', ł: 'l', ø: 'o', ß: 'ss' }

/** A name as people type it: "St. Étienne" and "saint-etienne" get the same key. */
export const searchKeyOf = (name: string) =>
  name
    .toLowerCase()
    // Folding is slow on a phone, and most names have nothing to fold.
    .replace(/[^\s -~]/g, letter => plainLetters[letter] ?? foldText(letter))
    .replace(/['‘’`]/g, '')
    .replace(/[\s,.()/|-]+/g, ' ')
    .replace(/\bst /g, 'saint ')
    .trim()

interface BundledList {
  countries: Record<string, Translated>
  cities: string
}

export type CityList = ReturnType<typeof openCityList>

export function openCityList({ countries, cities }: BundledList) {
  const all = cities.split('\n').map(unpackCity)
  let keys: string[] | undefined

  /** Each name stands between bars, so that `includes` finds a whole name or its start. */
  const keyOf = ({ name: { en, es } }: City) =>
    `|${(en === es ? [en] : [en, es]).map(searchKeyOf).join('|')}|`

  function named(name: string): City[] {
    const cityKeys = (keys ??= all.map(keyOf))
    const matches = [`|${name}|`, `|${name}`, ` ${name}`].flatMap(pattern =>
      all.filter((_city, index) => cityKeys[index]?.includes(pattern))
    )
    return [...new Set(matches)]
  }

  function liesIn({ region, country }: City, where: string): boolean {
    const names = [region, country, ...Object.values(countries[country] ?? {})]
    return ` ${searchKeyOf(names.join(' '))}`.includes(` ${where}`)
  }

  return {
    /** Largest first. */
    all,
    countries,

    /** The best matches first. Words after the name narrow by region or country: "paris texas". */
    search(typed: string): City[] {
      const words = searchKeyOf(typed).split(' ', 8).filter(Boolean)
      for (let length = words.length; length > 0; length--) {
        const matches = named(words.slice(0, length).join(' '))
        if (matches.length === 0) continue
        const where = words.slice(length).join(' ')
        const narrowed = where ? matches.filter(city => liesIn(city, where)) : []
        return (narrowed.length > 0 ? narrowed : matches).slice(0, MOST_MATCHES)
      }
      return []
    },

    nearest: (point: Point): City | undefined =>
      all
        .filter(city => Math.abs(city.lat - point.lat) * KM_PER_DEGREE <= NAMING_REACH_KM)
        .filter(city => distanceKm(point, city) <= NAMING_REACH_KM)
        .sort((a, b) => distanceKm(point, a) - distanceKm(point, b))[0],
  }
}
