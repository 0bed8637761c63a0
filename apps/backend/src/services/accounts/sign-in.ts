import { ApiError, type Input, type Session } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Parts } from '../../parts'
import { redeemCode } from './codes'
import { startSession } from './sessions'

/** Signs a known address in, and a new one up. */
export const signInWithCode = (
  parts: Parts,
  { email, code, profile }: Input<'verifyCode'>,
  client: string
): Promise<Session> =>
  redeemCode(parts, { purpose: 'signIn', email, code, client }, async (tx, language) => {
    const known = await tx.first<{ id: string }>(sql`
      SELECT id FROM members WHERE email = ${email} AND deleted_at IS NULL`)
    if (known) return startSession(tx, known.id)

    if (!profile) throw new ApiError('profile_required')
    const created = await tx.one<{ id: string }>(sql`
      INSERT INTO members (email, display_name, city, language)
      VALUES (${email}, ${profile.displayName}, ${profile.city}, ${language}) RETURNING id`)
    return startSession(tx, created.id)
  })
