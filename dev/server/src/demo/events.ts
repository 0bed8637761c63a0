import { randomUUID } from 'node:crypto'
import type { Sent } from '@whiskerhood/shared'
import type { Resident } from './accounts'
import { inDays, TOWN_TIME_ZONE } from './calendar'
import type { Town } from './town'

interface DemoEvent extends Omit<Sent<'createEvent'>, 'id' | 'startsAt' | 'endsAt' | 'timeZone'> {
  daysAhead: number
  hours: [string, string]
  volunteers: Resident[]
}

const shelter = { place: 'Old Dairy Cat Shelter, St Werburghs', lat: 51.4703, lng: -2.5761 }

const events: DemoEvent[] = [
  {
    title: 'Paint the kitten room',
    description: 'Old clothes are a good idea. Brushes and tea are on us.',
    ...shelter,
    daysAhead: -9,
    hours: ['10:00', '15:00'],
    capacity: 6,
    volunteers: ['maya', 'priya', 'kwame'],
  },
  {
    title: 'Socialise shy kittens',
    description:
      'Sit quietly with six kittens from a farm litter, so that they learn that people are good news. No experience needed.',
    ...shelter,
    daysAhead: 2,
    hours: ['14:00', '16:00'],
    capacity: 2,
    volunteers: ['priya', 'hana'],
  },
  {
    title: 'Build shelters for street cats',
    description:
      'We turn storage boxes and straw into warm beds for the colony by the docks. Bring gloves if you have them.',
    place: 'The boat shed, Spike Island',
    lat: 51.4469,
    lng: -2.6121,
    daysAhead: 5,
    hours: ['10:00', '13:00'],
    capacity: 12,
    volunteers: ['maya', 'tom', 'lucia', 'kwame'],
  },
  {
    title: 'Sort the pet food bank',
    description: 'Help sort donations and pack parcels for owners who are having a hard month.',
    place: 'Community hall, Easton',
    lat: 51.4632,
    lng: -2.5688,
    daysAhead: 12,
    hours: ['17:30', '19:30'],
    capacity: 8,
    volunteers: ['lucia'],
  },
]

export async function addEvents({ stack, residents }: Town): Promise<void> {
  const moderator = residents.ruth.api
  for (const { daysAhead, hours, volunteers, ...details } of events) {
    const timesIn = (days: number) => ({
      startsAt: inDays(days, hours[0]),
      endsAt: inDays(days, hours[1]),
    })
    const id = randomUUID()
    await moderator.createEvent({
      id,
      ...details,
      ...timesIn(Math.abs(daysAhead)),
      timeZone: TOWN_TIME_ZONE,
    })
    for (const name of volunteers) await residents[name].api.joinEvent({ id })
    if (daysAhead > 0) continue

    // The API puts no event in the past.
    const { startsAt, endsAt } = timesIn(daysAhead)
    await stack.parts.db.pool.query(
      'UPDATE events SET starts_at = $2, ends_at = $3 WHERE id = $1',
      [id, startsAt, endsAt]
    )
    for (const name of volunteers.slice(0, -1)) {
      await moderator.markAttendance({ id, memberId: residents[name].id, attended: true })
    }
  }
}
