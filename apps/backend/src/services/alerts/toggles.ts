import { alertToggles, type AlertToggle, type Input, type ToggleStates } from '@whiskerhood/shared'
import sql, { raw, type Sql } from 'sql-template-tag'
import type { Queries } from '../../db/database'

/** Whether the member whose id is in `column` has the toggle on. */
export const hasToggleOn = (column: string, toggle: AlertToggle): Sql => sql`NOT EXISTS (
  SELECT FROM alert_toggles chosen
  WHERE chosen.member_id = ${raw(column)} AND chosen.toggle = ${toggle} AND NOT chosen.is_on)`

export async function getToggles(db: Queries, memberId: string): Promise<ToggleStates> {
  const rows = await db.all<ToggleStates[AlertToggle] & { name: AlertToggle }>(sql`
    SELECT name, is_on IS NOT FALSE AS "isOn", unsubscribed_at AS "unsubscribedAt"
    FROM unnest(${alertToggles}::text[]) name
      LEFT JOIN alert_toggles ON toggle = name AND member_id = ${memberId}`)
  return Object.fromEntries(rows.map(({ name, ...state }) => [name, state])) as ToggleStates
}

/** A wish made before the phone heard of an unsubscribe, and sent late, does not undo it. */
export async function setToggle(
  db: Queries,
  memberId: string,
  { toggle, isOn, unsubscribedAt }: Input<'setAlertToggle'>
): Promise<ToggleStates> {
  const lastHeard = unsubscribedAt && new Date(unsubscribedAt)
  await db.run(sql`
    INSERT INTO alert_toggles AS earlier (member_id, toggle, is_on)
    VALUES (${memberId}, ${toggle}, ${isOn})
    ON CONFLICT (member_id, toggle) DO UPDATE SET is_on = excluded.is_on
    WHERE NOT excluded.is_on OR earlier.unsubscribed_at IS NULL
      OR earlier.unsubscribed_at = ${lastHeard}`)
  return getToggles(db, memberId)
}
