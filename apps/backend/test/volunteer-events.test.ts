import { expect, it } from 'vitest'
import { alertTitlesOf } from './support/alerts'
import { idsOf, outcomeOf, readAllPages } from './support/calls'
import { addEvent, inHours, loggedAbout } from './support/community'
import { northOf } from './support/listings'
import { startTestServer } from './support/server'

const server = await startTestServer()
const ruth = await server.moderator('Ruth')
const [maya, tom, priya] = await Promise.all(['Maya', 'Tom', 'Priya'].map(server.member))

const endEvent = (id: string) =>
  server.query(
    'UPDATE events SET starts_at = $2, ends_at = $3 WHERE id = $1',
    id,
    inHours(-3),
    inHours(-1)
  )

it('lists the events of an area that are still on, soonest first', async () => {
  const leeds = { lat: 53.8008, lng: -1.5491 }
  const later = await addEvent(ruth, leeds)
  const underWay = await addEvent(ruth, { ...northOf(leeds, 9), startsAt: inHours(-1) })
  await addEvent(ruth, northOf(leeds, 11))
  await endEvent((await addEvent(ruth, leeds)).id)
  await ruth.api.cancelEvent({ id: (await addEvent(ruth, leeds)).id, reason: 'Snow' })

  const listed = await readAllPages(cursor =>
    maya.api.listEvents({ ...leeds, radiusKm: 10, cursor, limit: 1 })
  )
  expect(idsOf(listed)).toEqual([underWay.id, later.id])
})

it('refuses a member when the event is full, until someone leaves', async () => {
  const { id } = await addEvent(ruth)
  for (const { api } of [maya, tom, tom]) await api.joinEvent({ id })
  expect(await outcomeOf(priya.api.joinEvent({ id }))).toBe('409 event_full')

  await tom.api.leaveEvent({ id })
  expect(await tom.api.leaveEvent({ id })).toMatchObject({ joined: false, joinedCount: 1 })
  expect(await priya.api.joinEvent({ id })).toMatchObject({ joined: true, joinedCount: 2 })
})

it('gives 2 spots to exactly 2 of 50 members who ask at once', async () => {
  const { id } = await addEvent(ruth, { capacity: 2 })
  const members = await Promise.all(Array.from({ length: 50 }, () => server.member()))
  const outcomes = await Promise.all(members.map(({ api }) => outcomeOf(api.joinEvent({ id }))))

  expect(outcomes.filter(outcome => outcome === '409 event_full')).toHaveLength(48)
  const winners = members.filter((_, index) => outcomes[index] === 'ok')
  expect(idsOf(await ruth.api.listRoster({ id })).sort()).toEqual(idsOf({ items: winners }).sort())
  expect((await ruth.api.getEvent({ id })).joinedCount).toBe(2)
})

it('makes a past event read-only, except for its attendance', async () => {
  const volunteer = await server.member()
  const event = await addEvent(ruth, { title: 'Food drive' })
  const { id } = event
  await volunteer.api.joinEvent({ id })
  const mark = ({ id: memberId }) =>
    outcomeOf(ruth.api.markAttendance({ id, memberId, attended: true }))
  expect(await mark(volunteer)).toBe('409 event_not_held')
  expect(idsOf(await volunteer.api.listMyEvents({}))).toEqual([id])
  await endEvent(id)

  expect(await outcomeOf(tom.api.joinEvent({ id }))).toBe('409 event_over')
  expect(await outcomeOf(volunteer.api.leaveEvent({ id }))).toBe('409 event_over')
  expect(await outcomeOf(ruth.api.editEvent({ ...event, reason: 'Again' }))).toBe('409 event_over')
  expect(await outcomeOf(ruth.api.cancelEvent({ id, reason: 'Late' }))).toBe('409 event_over')

  expect([await mark(volunteer), await mark(volunteer), await mark(tom)]).toEqual([
    'ok',
    'ok',
    '404 not_found',
  ])
  expect(idsOf(await volunteer.api.listMyEvents({}))).toEqual([])
  expect((await volunteer.api.listMyEvents({ scope: 'past' })).items).toMatchObject([
    { id, status: 'past', attended: true },
  ])
  expect(await loggedAbout(ruth, 'Food drive')).toEqual(['Ruth: createEvent', 'Ruth: markAttended'])
})

it('tells those who joined of each change and of a cancellation, once', async () => {
  const volunteer = await server.member()
  const event = await addEvent(ruth, { title: 'Open day' })
  const { id } = event
  await volunteer.api.joinEvent({ id })
  const moved = { ...event, place: 'The new barn', reason: 'Flooded' }
  await ruth.api.editEvent(moved)
  await ruth.api.editEvent(moved)
  await ruth.api.editEvent({ ...moved, capacity: 9, reason: 'More room' })
  await ruth.api.editEvent({ ...moved, startsAt: inHours(25), reason: 'Later' })
  await ruth.api.cancelEvent({ id, reason: 'Snow' })
  await ruth.api.cancelEvent({ id, reason: 'Snow' })

  const newsOf = member => alertTitlesOf(member, 'eventChanged', 'eventCancelled')
  expect(await newsOf(volunteer)).toEqual([
    '“Open day” is cancelled',
    '“Open day” has changed',
    '“Open day” has changed',
  ])
  expect(await newsOf(maya)).toEqual([])
  expect(await outcomeOf(maya.api.joinEvent({ id }))).toBe('409 event_over')
  expect(await loggedAbout(ruth, 'Open day')).toEqual([
    'Ruth: cancelEvent, Snow',
    'Ruth: createEvent',
    'Ruth: editEvent, Flooded',
    'Ruth: editEvent, Later',
    'Ruth: editEvent, More room',
  ])
})

it('never has fewer spots than members who joined', async () => {
  const event = await addEvent(ruth)
  for (const { api } of [maya, tom]) await api.joinEvent({ id: event.id })
  const edit = ruth.api.editEvent({ ...event, capacity: 1, reason: 'Small van' })
  expect(await outcomeOf(edit)).toBe('409 capacity_too_low')
})

it.each([
  ['endsAt', inHours(1)],
  ['startsAt', '0000-01-01T00:00:00Z'],
  ['timeZone', 'Bristol/Harbour'],
  ['capacity', 0],
  ['capacity', 2.5],
  ['capacity', undefined],
])('names %s as the field at fault (%#)', async (field, value) => {
  const refusal = await addEvent(ruth, { [field]: value }).catch(error => error)
  expect(Object.keys(refusal.fields)).toEqual([field])
})

it('refuses an event that has already ended', async () => {
  const event = addEvent(ruth, { startsAt: inHours(-2), endsAt: inHours(-1) })
  expect(await outcomeOf(event)).toBe('400 ends_in_past')
})
