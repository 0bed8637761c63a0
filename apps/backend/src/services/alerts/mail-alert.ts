import { alertKinds, describeAlert, type AlertDetails, type AlertKind } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Parts } from '../../parts'
import { getAlerts } from './activity'
import { alertSources } from './kinds'
import type { MailContext } from './kinds/source'
import { mailMember } from './mail-member'

function contentOf<Kind extends AlertKind>(
  alert: { kind: Kind; details: AlertDetails[Kind] },
  context: MailContext
) {
  const { title, link } = describeAlert(alert, context.language)
  const paragraphs = alertSources[alert.kind].mail?.(alert.details, context) ?? []
  return { subject: title, paragraphs: [title, ...paragraphs], link }
}

/** Reads the alert afresh, so a block, a deletion or an unsubscribe since it was raised holds. */
export async function mailAlert(parts: Parts, id: string): Promise<void> {
  const { db, settings } = parts
  const isDue = await db.run(sql`SELECT FROM alerts WHERE id = ${id} AND NOT mailed`)
  const [alert] = isDue ? await getAlerts(db, [id]) : []
  const toggle = alert && alertKinds[alert.kind].toggle
  if (!toggle) return

  await mailMember(parts, alert.recipientId, toggle, language =>
    contentOf(alert, { language, publicUrl: settings.publicUrl })
  )
  await db.run(sql`UPDATE alerts SET mailed = true WHERE id = ${id}`)
}
