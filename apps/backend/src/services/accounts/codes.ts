import { randomInt } from 'node:crypto'
import {
  ApiError,
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_SECONDS,
  type Language,
} from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { codeMail, type CodePurpose } from '../../mail/code-mail'
import type { Parts } from '../../parts'
import { keyedHash } from '../keyed-hash'
import type { RateLimits } from '../rate-limits'

const MAX_WRONG_TRIES = 5

const isFresh = sql`created_at > now() - make_interval(mins => ${CODE_LIFETIME_MINUTES})`

interface CodeRequest {
  purpose: CodePurpose
  email: string
  /** Who is asking, for rate limits. */
  client: string
}

/** A client gets only a share of an address's limits, so that a stranger leaves its owner some. */
const shareOf = (email: string, client: string) => `${client} ${email}`

async function refundCode(limits: RateLimits, email: string, client: string): Promise<void> {
  await limits.refund('codesForAddressFromClient', shareOf(email, client))
  await limits.refund('codesForAddress', email)
}

/** Mails a new code, which ends the address's earlier one for the same purpose. */
export async function mailCode(
  { db, limits, mailer, settings }: Parts,
  { purpose, email, client, language }: CodeRequest & { language: Language }
): Promise<void> {
  await limits.spend('codesFromClient', client)
  await db.transaction(async tx => {
    await limits.spend('codesForAddressFromClient', shareOf(email, client), tx)
    await limits.spend('codesForAddress', email, tx)
  })

  const code = String(randomInt(1_000_000)).padStart(6, '0')
  const codeHash = keyedHash(settings, purpose, email, code)
  try {
    const stored = await db.run(sql`
      INSERT INTO mailed_codes AS earlier (email, purpose, code_hash, language)
      VALUES (${email}, ${purpose}, ${codeHash}, ${language})
      ON CONFLICT (email, purpose) DO UPDATE
      SET code_hash = ${codeHash}, language = ${language}, wrong_tries = 0, created_at = now()
      WHERE earlier.created_at < now() - make_interval(secs => ${CODE_RESEND_SECONDS})
        OR earlier.wrong_tries >= ${MAX_WRONG_TRIES}`)
    if (!stored) throw new ApiError('code_just_sent', { retryAfterSeconds: CODE_RESEND_SECONDS })
    await mailer.send({ to: email, ...codeMail(code, purpose, language) })
  } catch (error) {
    // No mail went out, so this try must not stand in the way of the next.
    await db.run(sql`DELETE FROM mailed_codes WHERE email = ${email} AND code_hash = ${codeHash}`)
    await refundCode(limits, email, client)
    throw error
  }
}

/**
 * Checks a code and runs `work` in the transaction that uses it up, with the language of its mail.
 * If `work` throws, the code stays usable.
 */
export async function redeemCode<Result>(
  { db, limits, settings }: Parts,
  { purpose, email, client, code }: CodeRequest & { code: string },
  work: (tx: Queries, language: Language) => Promise<Result>
): Promise<Result> {
  await limits.spend('signInTriesFromClient', client)
  await limits.spend('signInTriesForAddressFromClient', shareOf(email, client))

  const isAddressed = sql`email = ${email} AND purpose = ${purpose}`
  const isRight = sql`code_hash = ${keyedHash(settings, purpose, email, code)}`
  // One statement compares and counts, so guesses sent together get no extra tries.
  const attempt = await db.first<{ isRight: boolean }>(sql`
    UPDATE mailed_codes SET wrong_tries = wrong_tries + (NOT ${isRight})::int
    WHERE ${isAddressed} AND ${isFresh} AND wrong_tries < ${MAX_WRONG_TRIES}
    RETURNING ${isRight} AS "isRight"`)
  if (!attempt) throw new ApiError('code_expired')
  if (!attempt.isRight) throw new ApiError('code_wrong')
  await limits.refund('signInTriesForAddressFromClient', shareOf(email, client))

  const result = await db.transaction(async tx => {
    const used = await tx.first<{ language: Language }>(sql`
      DELETE FROM mailed_codes WHERE ${isAddressed} AND ${isRight} RETURNING language`)
    if (!used) throw new ApiError('code_expired')
    return work(tx, used.language)
  })
  await refundCode(limits, email, client)
  return result
}

export async function clearExpiredCodes(db: Queries): Promise<void> {
  await db.run(sql`DELETE FROM mailed_codes WHERE NOT ${isFresh}`)
}
