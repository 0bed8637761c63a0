import type { Input, Page, PageInput, VolunteerEvent } from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { withinArea } from '../../db/nearby'
import { newestFirst, oldestFirst, paging } from '../../db/paging'

const selectEvents = (viewerId: string, events: Sql) => sql`
  SELECT e.id, e.title, e.description, e.place, e.lat, e.lng, e.starts_at AS "startsAt",
    e.ends_at AS "endsAt", e.time_zone AS "timeZone", e.status,
    e.cancellation_reason AS "cancellationReason", e.capacity, e.joined_count AS "joinedCount",
    mine.member_id IS NOT NULL AS joined, mine.attended IS TRUE AS attended
  FROM (SELECT e.*, status_of(e) AS status FROM events e ${events}) e
  LEFT JOIN event_joins mine ON mine.event_id = e.id AND mine.member_id = ${viewerId}`

export const getEvent = (db: Queries, viewerId: string, id: string) =>
  db.one<VolunteerEvent>(selectEvents(viewerId, sql`WHERE e.id = ${id}`))

/** Every change to an event or its roster takes this lock first, so they happen one at a time. */
export async function lockEvent(tx: Queries, viewerId: string, id: string) {
  await tx.one(sql`SELECT FROM events WHERE id = ${id} FOR NO KEY UPDATE`)
  return getEvent(tx, viewerId, id)
}

const listWhere =
  <Given extends PageInput>(
    choose: (input: Given, viewerId: string) => { where: Sql; order: typeof newestFirst }
  ) =>
  async (db: Queries, viewerId: string, input: Given): Promise<Page<VolunteerEvent>> => {
    const { where, order } = choose(input, viewerId)
    const page = paging<VolunteerEvent>(order('e.starts_at', 'e.id', 'startsAt'), input)
    const chosen = sql`WHERE ${where} AND ${page.after} ORDER BY ${page.orderBy} LIMIT ${page.size}`
    return page.toPage(
      await db.all(sql`${selectEvents(viewerId, chosen)} ORDER BY ${page.orderBy}`)
    )
  }

export const listNearbyEvents = listWhere<Input<'listEvents'>>(area => ({
  where: sql`${withinArea('e.spot', area)} AND e.ends_at > now() AND e.cancellation_reason IS NULL`,
  order: oldestFirst,
}))

export const listMyEvents = listWhere<Input<'listMyEvents'>>(({ scope }, viewerId) => {
  const joined = sql`e.id = ANY (ARRAY(SELECT event_id FROM event_joins WHERE member_id = ${viewerId}))`
  return scope === 'upcoming'
    ? { where: sql`${joined} AND e.ends_at > now()`, order: oldestFirst }
    : { where: sql`${joined} AND e.ends_at <= now()`, order: newestFirst }
})

export const listAllEvents = listWhere(() => ({ where: sql`TRUE`, order: newestFirst }))
