import type { Town } from './town'

/** The other scenes raised the alerts. This gives them their subjects' past, the older ones read. */
export async function ageAlerts({ stack }: Town): Promise<void> {
  await stack.parts.db.pool.query(`
    UPDATE alerts SET created_at = subject.at, read = subject.at < now() - interval '3 hours'
    FROM (
      SELECT id, created_at FROM comments
      UNION ALL SELECT id, created_at FROM listings
      UNION ALL SELECT id, created_at FROM sightings
      UNION ALL SELECT id, now() - interval '2 days' FROM members
      UNION ALL SELECT id, now() - interval '3 days' FROM member_badges
    ) subject (id, at)
    WHERE subject.id = subject_id`)
}
