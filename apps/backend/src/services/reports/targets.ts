import type { ReportTargetType } from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import { reportableSince } from '../messages/deletion'

/** A kind of thing that can be reported. Its SQL reads the thing's row as `item`. */
export interface ReportTarget {
  /** A table with `id`, `hidden` and `deleted_at`. */
  table: string
  authorColumn?: string
  /** The words that a moderator judges. */
  text: Sql
  /** The deep link at which its author finds it. */
  link: Sql
  /** Who may report it. By default anyone with no block against its author, until it is taken down. */
  reportableBy?: (memberId: string) => Sql
  /**
   * It has one reader, so one report hides it. Telling its author would give that reader away, so
   * they hear only of a moderator's decision.
   */
  isPrivate?: true
  /** Whether hiding it wrongly does harm by the hour. It then leads the queue, and sends mail. */
  isUrgent?: Sql
}

export const reportTargets: Record<ReportTargetType, ReportTarget> = {
  comment: { table: 'comments', text: sql`item.text`, link: sql`'/posts/' || item.post_id` },
  listing: {
    table: 'listings',
    text: sql`concat_ws(E'\\n', item.name, item.breed, item.area_label, item.description, item.phone)`,
    link: sql`'/listings/' || item.id`,
    isUrgent: sql`item.kind = 'missing' AND item.status = 'open'`,
  },
  message: {
    table: 'messages',
    authorColumn: 'sender_id',
    text: sql`item.text`,
    link: sql`'/messages/' || item.recipient_id`,
    isPrivate: true,
    // Neither a block nor a quick deletion lets its sender escape the report.
    reportableBy: memberId => sql`item.recipient_id = ${memberId}
      AND (item.deleted_at IS NULL OR item.deleted_at >= ${reportableSince})`,
  },
  post: { table: 'posts', text: sql`item.text`, link: sql`'/posts/' || item.id` },
  profile: {
    table: 'members',
    authorColumn: 'id',
    text: sql`concat_ws(E'\\n', item.display_name, item.city, item.bio)`,
    link: sql`'/profile'`,
    // Blocking someone must not be a way to escape their report.
    reportableBy: () => sql`item.deleted_at IS NULL`,
  },
  review: {
    table: 'reviews',
    text: sql`concat_ws(E'\\n', item.stars || '/5', item.text)`,
    link: sql`'/clinics/' || item.clinic_id`,
  },
}
