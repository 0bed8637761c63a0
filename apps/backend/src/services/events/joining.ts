import { ApiError, isEventOver } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database } from '../../db/database'
import { getEvent, lockEvent } from './events'

export const joinEvent = (db: Database, memberId: string, id: string) =>
  db.transaction(async tx => {
    const event = await lockEvent(tx, memberId, id)
    if (event.joined) return event
    if (isEventOver(event)) throw new ApiError('event_over')
    if (event.joinedCount >= event.capacity) throw new ApiError('event_full')
    await tx.run(sql`INSERT INTO event_joins (event_id, member_id) VALUES (${id}, ${memberId})`)
    return getEvent(tx, memberId, id)
  })

export const leaveEvent = (db: Database, memberId: string, id: string) =>
  db.transaction(async tx => {
    const event = await lockEvent(tx, memberId, id)
    if (!event.joined) return event
    if (isEventOver(event)) throw new ApiError('event_over')
    await tx.run(sql`DELETE FROM event_joins WHERE event_id = ${id} AND member_id = ${memberId}`)
    return getEvent(tx, memberId, id)
  })
