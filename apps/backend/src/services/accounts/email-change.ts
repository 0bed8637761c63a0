import { ApiError, CODE_LIFETIME_MINUTES, type Input, type Me } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { emailChangedMail } from '../../mail/account-mail'
import { allowClosedMailbox } from '../../mail/mailer'
import type { Parts } from '../../parts'
import { mailCode, redeemCode } from './codes'
import { getMe } from './me'
import type { Viewer } from './sessions'

const RECENT_SIGN_IN_MINUTES = 15

/** Whoever picks up an unlocked phone must not be able to take its account for good. */
async function requireSignInWithin(db: Queries, viewer: Viewer, minutes: number): Promise<void> {
  const isRecent = await db.run(sql`
    SELECT FROM sessions
    WHERE id = ${viewer.sessionId} AND created_at > now() - make_interval(mins => ${minutes})`)
  if (!isRecent) throw new ApiError('recent_sign_in_required')
}

/** An address that has an account gets a code like any other, so asking reveals nothing. */
export async function requestEmailChange(
  parts: Parts,
  viewer: Viewer,
  { email }: Input<'requestEmailChange'>,
  client: string
): Promise<void> {
  const me = await getMe(parts.db, viewer.id)
  if (email === me.email) throw new ApiError('email_unchanged')
  await requireSignInWithin(parts.db, viewer, RECENT_SIGN_IN_MINUTES)
  await mailCode(parts, { purpose: 'changeEmail', email, client, language: me.language })
}

export async function changeEmail(
  parts: Parts,
  viewer: Viewer,
  { email, code }: Input<'changeEmail'>,
  client: string
): Promise<Me> {
  const { db, mailer, settings } = parts
  const me = await getMe(db, viewer.id)
  if (email === me.email) return me
  await requireSignInWithin(db, viewer, RECENT_SIGN_IN_MINUTES + CODE_LIFETIME_MINUTES)

  return redeemCode(parts, { purpose: 'changeEmail', email, code, client }, async tx => {
    const changed = await tx.run(sql`
      UPDATE members SET email = ${email} WHERE id = ${me.id}
        AND NOT EXISTS (SELECT FROM members WHERE email = ${email} AND deleted_at IS NULL)`)
    if (!changed) throw new ApiError('email_taken')

    // Sent before the commit, so that no change goes untold. A closed mailbox is no obstacle.
    const notice = emailChangedMail[me.language](email, settings.contactEmail)
    await mailer.send({ to: me.email, ...notice }).catch(allowClosedMailbox)
    return { ...me, email }
  })
}
