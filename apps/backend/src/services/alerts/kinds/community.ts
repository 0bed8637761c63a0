import sql from 'sql-template-tag'
import { rankedEntries } from '../../competitions/gallery'
import type { AlertSources } from './source'

type Kinds =
  | 'badge'
  | 'clinicRequestDecided'
  | 'votingOpened'
  | 'competitionEnded'
  | 'entryRemoved'
  | 'eventChanged'
  | 'eventCancelled'

export const communityAlertSources: AlertSources<Kinds> = {
  badge: { details: () => sql`SELECT code FROM member_badges WHERE id = alert.subject_id` },
  clinicRequestDecided: {
    details: () => sql`
      SELECT name, status = 'approved' AS "isApproved", moderator_note AS note
      FROM clinic_requests WHERE id = alert.subject_id`,
  },
  votingOpened: {
    details: () =>
      sql`SELECT id, title FROM competitions WHERE id = alert.subject_id AND deleted_at IS NULL`,
  },
  competitionEnded: {
    details: () => sql`
      SELECT c.id, c.title, c.entry_count AS "entryCount", best.cat_name AS "catName", best.rank
      FROM competitions c, LATERAL (${rankedEntries(sql`c.id`)}) best
      WHERE c.id = alert.subject_id AND best.owner_id = alert.recipient_id
      ORDER BY best.rank LIMIT 1`,
  },
  entryRemoved: {
    details: () => sql`
      SELECT c.id, c.title, e.cat_name AS "catName", e.removal_reason AS reason
      FROM entries e JOIN competitions c ON c.id = e.competition_id WHERE e.id = alert.subject_id`,
  },
  eventChanged: { details: () => sql`SELECT id, title FROM events WHERE id = alert.subject_id` },
  eventCancelled: {
    details: () =>
      sql`SELECT id, title, cancellation_reason AS reason FROM events WHERE id = alert.subject_id`,
  },
}
