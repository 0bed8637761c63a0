import type { AlertToggle, Language } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import { alertMail, type AlertMailContent } from '../../mail/alert-mail'
import { allowClosedMailbox } from '../../mail/mailer'
import type { Parts } from '../../parts'
import { hasToggleOn } from './toggles'
import { unsubscribeUrl } from './unsubscribe'

/**
 * Mails a member in their language, with one-click unsubscribe, unless they have the toggle off.
 * It rejects only when another try might succeed.
 */
export async function mailMember(
  { db, mailer, settings }: Pick<Parts, 'db' | 'mailer' | 'settings'>,
  memberId: string,
  toggle: AlertToggle,
  write: (language: Language) => AlertMailContent
): Promise<void> {
  const member = await db.first<{ email: string; language: Language }>(sql`
    SELECT m.email, m.language FROM members m
    WHERE m.id = ${memberId} AND m.deleted_at IS NULL AND ${hasToggleOn('m.id', toggle)}`)
  if (!member) return

  const mail = alertMail(write(member.language), {
    language: member.language,
    toggle,
    publicUrl: settings.publicUrl,
    unsubscribeUrl: unsubscribeUrl(settings, { memberId, toggle }),
  })
  await mailer.send({ to: member.email, ...mail }).catch(allowClosedMailbox)
}
