import { listingPath, type AlertDetails } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import { visibleTo, type ViewerId } from '../../visibility'
import type { AlertSources, MailContext } from './source'

const details = (recipient: ViewerId) => sql`
  SELECT l.id, l.kind, l.status, l.name, l.area_label AS "areaLabel", l.description
  FROM listings l WHERE l.id = alert.subject_id AND ${visibleTo(recipient, 'l')}`

const seePhotos = {
  en: 'See the photos and get in touch, with or without the app:',
  es: 'Mira las fotos y ponte en contacto, con o sin la app:',
}

const mail = (listing: AlertDetails['lostCatNearby'], { language, publicUrl }: MailContext) => [
  `“${listing.description}”`,
  `${seePhotos[language]}\n${publicUrl}${listingPath(listing.id)}`,
]

export const listingAlertSources: AlertSources<
  'adoptionNearby' | 'lostCatNearby' | 'listingEnded' | 'listingMatch'
> = {
  adoptionNearby: { details },
  lostCatNearby: { details, mail },
  listingEnded: { details },
  listingMatch: {
    details: recipient => sql`
      SELECT other.*, own.name AS "ownName" FROM (${details(recipient)}) other, listings own
      WHERE own.id = alert.occasion::uuid AND own.deleted_at IS NULL`,
    mail,
  },
}
