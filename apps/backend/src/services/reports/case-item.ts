import sql, { join, raw, type Sql } from 'sql-template-tag'
import { reportTargets, type ReportTarget } from './targets'

/** One value from the item of `report_cases c`, whatever its type. Null once the item is deleted. */
export function fromCaseItem(valueOf: (target: ReportTarget) => Sql): Sql {
  const branches = Object.entries(reportTargets).map(
    ([type, target]) => sql`WHEN '${raw(type)}' THEN (
      SELECT ${valueOf(target)} FROM ${raw(target.table)} item
      WHERE item.id = c.target_id AND item.deleted_at IS NULL)`
  )
  return sql`CASE c.target_type ${join(branches, ' ')} END`
}
