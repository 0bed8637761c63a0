import { randomUUID } from 'node:crypto'
import { ApiError, isEventOver, type Input } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database } from '../../db/database'
import { raiseAlert } from '../alerts/raise'
import { recordAction } from '../moderation/log'
import { getEvent, lockEvent } from './events'

/** What those who joined are told about when it changes. The capacity makes no odds to them. */
const planColumns = sql`title, description, place, lat, lng, starts_at, ends_at, time_zone`

const planOf = (given: Input<'createEvent'>) => sql`${given.title}, ${given.description},
  ${given.place}, ${given.lat}, ${given.lng}, ${given.startsAt}, ${given.endsAt}, ${given.timeZone}`

const volunteersOf = (id: string) => sql`SELECT member_id FROM event_joins WHERE event_id = ${id}`

export const createEvent = (db: Database, moderatorId: string, input: Input<'createEvent'>) =>
  db.transaction(async tx => {
    const { id, title, capacity } = input
    const inserted = await tx.run(sql`
      INSERT INTO events (id, capacity, ${planColumns}) VALUES (${id}, ${capacity}, ${planOf(input)})
      ON CONFLICT (id) DO NOTHING`)
    const event = await getEvent(tx, moderatorId, id)
    if (!inserted) return event
    if (isEventOver(event)) throw new ApiError('ends_in_past')
    const action = 'createEvent'
    await recordAction(tx, { moderatorId, action, subjectId: id, subjectName: title })
    return event
  })

export const editEvent = (db: Database, moderatorId: string, input: Input<'editEvent'>) =>
  db.transaction(async tx => {
    const { id, title, capacity, reason } = input
    const before = await lockEvent(tx, moderatorId, id)
    if (isEventOver(before)) throw new ApiError('event_over')
    if (capacity < before.joinedCount) throw new ApiError('capacity_too_low')

    await tx.run(sql`UPDATE events SET capacity = ${capacity} WHERE id = ${id}`)
    const replanned = await tx.run(sql`
      UPDATE events SET (${planColumns}) = (${planOf(input)})
      WHERE id = ${id} AND (${planColumns}) <> (${planOf(input)})`)
    const edited = await getEvent(tx, moderatorId, id)
    if (isEventOver(edited)) throw new ApiError('ends_in_past')

    if (replanned) {
      const to = volunteersOf(id)
      await raiseAlert(tx, { kind: 'eventChanged', to, subjectId: id, occasion: randomUUID() })
    }
    if (replanned || capacity !== before.capacity) {
      const action = 'editEvent'
      await recordAction(tx, { moderatorId, action, subjectId: id, subjectName: title, reason })
    }
    return edited
  })

export const cancelEvent = (
  db: Database,
  moderatorId: string,
  { id, reason }: Input<'cancelEvent'>
) =>
  db.transaction(async tx => {
    const event = await lockEvent(tx, moderatorId, id)
    if (event.status === 'cancelled') return event
    if (isEventOver(event)) throw new ApiError('event_over')

    await tx.run(sql`UPDATE events SET cancellation_reason = ${reason} WHERE id = ${id}`)
    await raiseAlert(tx, { kind: 'eventCancelled', to: volunteersOf(id), subjectId: id })
    const action = 'cancelEvent'
    await recordAction(tx, { moderatorId, action, subjectId: id, subjectName: event.title, reason })
    return getEvent(tx, moderatorId, id)
  })
