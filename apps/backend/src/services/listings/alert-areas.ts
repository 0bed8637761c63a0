import { radiiKm, snapToGrid, type Area, type Output } from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { withinKmOf } from '../../db/nearby'

type AlertArea = NonNullable<Output<'getAlertArea'>['area']>

export async function getAlertArea(db: Queries, memberId: string) {
  const area = await db.first<AlertArea>(sql`
    SELECT lat, lng, radius_km AS "radiusKm" FROM alert_areas WHERE member_id = ${memberId}`)
  return { area: area ?? null }
}

export async function setAlertArea(db: Queries, memberId: string, area: Area) {
  const { lat, lng } = snapToGrid(area)
  await db.run(sql`
    INSERT INTO alert_areas (member_id, lat, lng, radius_km)
    VALUES (${memberId}, ${lat}, ${lng}, ${area.radiusKm})
    ON CONFLICT (member_id)
    DO UPDATE SET lat = excluded.lat, lng = excluded.lng, radius_km = excluded.radius_km`)
  return getAlertArea(db, memberId)
}

export async function removeAlertArea(db: Queries, memberId: string): Promise<void> {
  await db.run(sql`DELETE FROM alert_areas WHERE member_id = ${memberId}`)
}

/** The members whose alert area holds a listing. The widest radius is what the index can search by. */
export const neighboursOf = (listingId: string): Sql => sql`
  SELECT a.member_id FROM listings l, alert_areas a
  WHERE l.id = ${listingId} AND ${withinKmOf('a.spot', sql`l.spot`, Math.max(...radiiKm))}
    AND a.spot <-> l.spot <= chord(a.radius_km)`
