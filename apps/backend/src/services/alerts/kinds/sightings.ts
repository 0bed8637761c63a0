import sql from 'sql-template-tag'
import { sightingParagraphs } from '../../../mail/sighting-mail'
import { sightingsFor } from '../../sightings/columns'
import type { ViewerId } from '../../visibility'
import type { AlertSources } from './source'

const source: AlertSources<'sighting'>['sighting'] = {
  details: (recipient: ViewerId) => sql`
    SELECT s.listing_id AS "listingId", s.place, s.note, s.phone, s.email,
      l.name AS "catName", actor.display_name AS "authorName",
      date_part('epoch', s.created_at - s.seen_at)::bigint / 60 AS "minutesEarlier"
    ${sightingsFor(recipient)} AND s.id = alert.subject_id`,
  mail: (sighting, { language }) => sightingParagraphs(sighting, language),
}

export const sightingAlertSources: AlertSources<'sighting' | 'claim'> = {
  sighting: source,
  claim: source,
}
