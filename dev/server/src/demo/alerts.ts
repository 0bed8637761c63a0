import type { Town } from './town'

/** The other scenes raised the alerts. This gives them a past, and has the older ones read. */
export async function ageAlerts({ stack }: Town): Promise<void> {
  await stack.parts.db.pool.query(`
    UPDATE alerts SET created_at = coalesce(
      (SELECT created_at FROM comments WHERE id = subject_id),
      (SELECT created_at FROM listings WHERE id = subject_id),
      (SELECT created_at FROM sightings WHERE id = subject_id),
      created_at - interval '1 day'
    );
    UPDATE alerts SET read = created_at < now() - interval '3 hours'`)
}
