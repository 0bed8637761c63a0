import { randomBytes } from 'node:crypto'
import { ApiError } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import type { Parts } from '../../parts'
import type { Settings } from '../../settings'

const CHALLENGE_SECONDS = 300

const isFresh = sql`created_at > now() - make_interval(secs => ${CHALLENGE_SECONDS})`

const relyingPartyId = (settings: Settings) => new URL(settings.publicUrl).hostname

/** What starts a WebAuthn ceremony: for `memberId` to add a passkey, or for anyone to sign in. */
export async function startCeremony({ db, settings }: Parts, memberId: string | null) {
  const challenge = randomBytes(32)
  await db.run(sql`
    INSERT INTO passkey_challenges (challenge, member_id) VALUES (${challenge}, ${memberId})`)
  return {
    challenge: new Uint8Array(challenge),
    rpID: relyingPartyId(settings),
    timeout: CHALLENGE_SECONDS * 1000,
  }
}

/** What the answer to that ceremony must match. Checking it uses the challenge up. */
export const ceremonyExpectations = ({ db, settings }: Parts, memberId: string | null) => ({
  expectedOrigin: settings.passkeyOrigins,
  expectedRPID: relyingPartyId(settings),
  expectedChallenge: async (challenge: string) =>
    (await db.run(sql`
      DELETE FROM passkey_challenges
      WHERE challenge = ${Buffer.from(challenge, 'base64url')}
        AND member_id IS NOT DISTINCT FROM ${memberId} AND ${isFresh}`)) > 0,
})

/** The WebAuthn library throws a plain error for every way in which an answer can be wrong. */
export function refuseAnswer(cause: unknown): never {
  throw cause instanceof ApiError ? cause : new ApiError('passkey_refused', { cause })
}

export async function clearExpiredChallenges(db: Queries): Promise<void> {
  await db.run(sql`DELETE FROM passkey_challenges WHERE NOT ${isFresh}`)
}
