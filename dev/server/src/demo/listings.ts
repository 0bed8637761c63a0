import { randomUUID } from 'node:crypto'
import { addDays, today, type ListingEnding, type Sent } from '@whiskerhood/shared'
import type { Drawing } from '../drawings/draw-cat'
import type { Resident } from './accounts'
import type { Town } from './town'

const areas = {
  Bedminster: { lat: 51.4365, lng: -2.6035 },
  Clifton: { lat: 51.4612, lng: -2.6187 },
  Easton: { lat: 51.4632, lng: -2.5624 },
  Keynsham: { lat: 51.4139, lng: -2.4978 },
  Redland: { lat: 51.4718, lng: -2.6002 },
  Southville: { lat: 51.4428, lng: -2.6086 },
  Totterdown: { lat: 51.4415, lng: -2.5769 },
}

interface DemoListing extends Partial<Sent<'createListing'>> {
  kind: Sent<'createListing'>['kind']
  description: string
  areaLabel: keyof typeof areas
  coat: Exclude<Drawing['coat'], 'tuxedo'>
  by: Resident
  daysAgo: number
  poses: Drawing['pose'][]
  savedBy?: Resident
  ending?: ListingEnding
}

const caredFor = { kind: 'adoption', neutered: true, vaccinated: true, chipped: true } as const

const listings: DemoListing[] = [
  {
    ...caredFor,
    by: 'lucia',
    daysAgo: 16,
    areaLabel: 'Redland',
    name: 'Nube',
    description: 'Deaf, fearless and very fond of radiators. She needs an indoor home.',
    coat: 'white',
    sex: 'f',
    ageMonths: 48,
    poses: ['asleep'],
    savedBy: 'maya',
    ending: 'adopted',
  },
  {
    ...caredFor,
    by: 'kwame',
    daysAgo: 9,
    areaLabel: 'Keynsham',
    name: 'Professor',
    description:
      'My neighbour has moved into a care home and cannot take him. He would like a quiet lap and someone to talk to.',
    breed: 'Siamese',
    coat: 'colourpoint',
    sex: 'm',
    ageMonths: 132,
    goodWith: ['cats'],
    contactMode: 'phone',
    phone: '07700 900461',
    poses: ['loaf'],
  },
  {
    ...caredFor,
    neutered: false,
    by: 'priya',
    daysAgo: 3,
    areaLabel: 'Bedminster',
    name: 'Clover',
    description:
      'Born in an allotment shed and fostered since she was six weeks old. She fetches hair bands, sleeps on feet, and would love a busy family.',
    breed: 'Domestic (mixed breed)',
    coat: 'calico',
    sex: 'f',
    ageMonths: 5,
    goodWith: ['children'],
    poses: ['portrait', 'boxed', 'asleep'],
    savedBy: 'maya',
  },
  {
    kind: 'missing',
    by: 'ruth',
    daysAgo: 5,
    areaLabel: 'Clifton',
    name: 'Soot',
    description: 'Slipped out while a sofa was being delivered. She comes to the sound of a tin.',
    coat: 'black',
    sex: 'f',
    chipped: true,
    contactMode: 'phone',
    phone: '07700 900123',
    poses: ['sitting'],
  },
  {
    kind: 'missing',
    by: 'maya',
    daysAgo: 2,
    areaLabel: 'Southville',
    name: 'Biscuit',
    description:
      "Indoor cat, shy with strangers. Please check sheds and garages, and don't chase him.",
    coat: 'ginger',
    sex: 'm',
    ageMonths: 36,
    chipped: true,
    poses: ['portrait', 'sitting'],
  },
  {
    kind: 'stray',
    by: 'lucia',
    daysAgo: 0,
    areaLabel: 'Totterdown',
    description: 'Hungry, no collar, and on our wall since breakfast. Safe in our kitchen for now.',
    coat: 'ginger',
    poses: ['loaf'],
  },
]

async function addListing({ residents, picture, backdate }: Town, listing: DemoListing) {
  const { by, daysAgo, poses, savedBy, ending, ...content } = listing
  const { api } = residents[by]
  const { id } = await api.createListing({
    id: randomUUID(),
    photos: await Promise.all(
      poses.map(pose => picture(residents[by], { coat: content.coat, pose }))
    ),
    contactMode: 'message',
    lastSeenOn: addDays(today(), -daysAgo),
    ...areas[content.areaLabel],
    ...content,
  })
  await backdate('listings', id, daysAgo * 24 * 60 + 40)
  if (savedBy) await residents[savedBy].api.saveListing({ id })
  if (ending) await api.setListingStatus({ id, status: ending })
}

export async function addListings(town: Town): Promise<void> {
  const { maya, priya } = town.residents
  await maya.api.setAlertArea({ ...areas.Southville, radiusKm: 5 })
  await priya.api.setAlertArea({ ...areas.Easton, radiusKm: 10 })
  for (const listing of listings) await addListing(town, listing)
}
