import { randomUUID } from 'node:crypto'
import { addDays, addMonths, today, type Level, type Sent } from '@whiskerhood/shared'
import type { Drawing } from '../drawings/draw-cat'
import type { Resident } from './accounts'
import type { Town } from './town'

interface DemoCat extends Omit<Sent<'createCat'>, 'id'> {
  owner: Resident
  coat: Drawing['coat']
  /** Each is due a year after it was given. */
  doses?: { vaccine: string; dueInDays: number; notes?: string }[]
  /** One a month, oldest first. */
  grams?: number[]
  /** One a day, from yesterday back. */
  logs?: [appetite: Level, mood: Level, note?: string][]
}

const monthsAgo = (months: number) => addMonths(today(), -months)

const cats: DemoCat[] = [
  {
    owner: 'maya',
    name: 'Pepper',
    coat: 'grey',
    breed: 'British Shorthair',
    sex: 'f',
    birthDate: monthsAgo(28),
    doses: [
      { vaccine: 'FVRCP', dueInDays: -358, notes: 'Last of the kitten course.' },
      { vaccine: 'FVRCP', dueInDays: 7, notes: 'A little sleepy for a day afterwards.' },
      { vaccine: 'FeLV', dueInDays: 190 },
    ],
    grams: [3600, 3700, 3850, 3800, 3950, 4050, 4000, 4100, 4200, 4150, 4250, 4300],
    logs: [
      ['normal', 'high', 'Chased the feather wand for ten whole minutes.'],
      ['normal', 'normal'],
      ['low', 'normal', 'Left half her breakfast. Hairball in the afternoon.'],
      ['high', 'normal'],
    ],
  },
  {
    owner: 'tom',
    name: 'Marmalade',
    coat: 'ginger',
    breed: 'Maine Coon',
    sex: 'm',
    birthDate: monthsAgo(51),
    doses: [{ vaccine: 'FeLV', dueInDays: -12 }],
    grams: [7400, 7650, 7600],
  },
  {
    owner: 'lucia',
    name: 'Canela',
    coat: 'calico',
    breed: 'Domestic (mixed breed)',
    sex: 'f',
    ageEstimate: { months: 24, on: monthsAgo(14) },
    doses: [{ vaccine: 'Rabia', dueInDays: 120 }],
  },
  {
    owner: 'hana',
    name: 'Miso',
    coat: 'colourpoint',
    breed: 'Siamese',
    sex: 'm',
    birthDate: monthsAgo(9),
    grams: [2300, 2650, 2950, 3200],
  },
  {
    owner: 'kwame',
    name: 'Domino',
    coat: 'tuxedo',
    breed: 'Domestic (mixed breed)',
    sex: 'm',
    birthDate: addDays(monthsAgo(14 * 12), -1),
    grams: [5100],
  },
]

async function addCat({ residents, picture }: Town, demo: DemoCat): Promise<void> {
  const { owner, coat, doses = [], grams = [], logs = [], ...card } = demo
  const { api } = residents[owner]
  const photo = await picture(residents[owner], { coat, pose: 'portrait' })
  const { id: catId } = await api.createCat({ id: randomUUID(), photoId: photo.id, ...card })
  const newEntry = () => ({ id: randomUUID(), catId })

  for (const { dueInDays, ...dose } of doses) {
    const nextDueOn = addDays(today(), dueInDays)
    const givenOn = addMonths(nextDueOn, -12)
    await api.createVaccination({ ...newEntry(), ...dose, givenOn, nextDueOn })
  }
  for (const [index, weight] of grams.entries()) {
    const measuredOn = addDays(monthsAgo(grams.length - 1 - index), -3)
    await api.createWeight({ ...newEntry(), measuredOn, grams: weight })
  }
  for (const [index, [appetite, mood, note]] of logs.entries()) {
    const day = addDays(today(), -1 - index)
    await api.createDailyLog({ ...newEntry(), day, appetite, mood, note })
  }
}

export async function addCats(town: Town): Promise<void> {
  await Promise.all(cats.map(cat => addCat(town, cat)))
}
