import { ApiError } from '@whiskerhood/shared'
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import sql from 'sql-template-tag'
import type { Queries } from '../db/database'
import type { Settings } from '../settings'
import { keyedHash } from './keyed-hash'

const MINUTE = 60
const HOUR = 60 * MINUTE

/** Guards against floods. Each server counts for itself, so they cost no query. */
const floodLimits = {
  reads: { points: 3000, duration: MINUTE },
  writes: { points: 600, duration: MINUTE },
  uploads: { points: 300, duration: 10 * MINUTE },
}

/** Guards against abuse. They are counted in PostgreSQL, across servers and restarts. */
const abuseLimits = {
  adoptionListings: { points: 40, duration: 24 * HOUR },
  codesForAddress: { points: 12, duration: HOUR },
  codesForAddressFromClient: { points: 5, duration: HOUR },
  codesFromClient: { points: 100, duration: HOUR },
  mailedListings: { points: 8, duration: 24 * HOUR },
  newConversations: { points: 30, duration: HOUR },
  reportsFromMember: { points: 60, duration: HOUR },
  sightings: { points: 10, duration: HOUR },
  signInTriesForAddressFromClient: { points: 30, duration: HOUR },
  signInTriesFromClient: { points: 300, duration: HOUR },
  visitorPhotos: { points: 30, duration: HOUR },
}

type AbuseLimit = keyof typeof abuseLimits
type Limit = keyof typeof floodLimits | AbuseLimit

export interface RateLimits {
  /**
   * Counts one use by `key`, and rejects with `rate_limited` past the limit. A use that is spent in
   * a transaction counts only if that commits.
   */
  spend(limit: Limit, key: string, tx?: Queries): Promise<void>
  /** Gives back a use that turned out to be harmless. */
  refund(limit: AbuseLimit, key: string): Promise<void>
}

const isAbuseLimit = (limit: Limit): limit is AbuseLimit => limit in abuseLimits

export function createRateLimits(db: Queries, settings: Settings): RateLimits {
  const inMemory: Partial<Record<Limit, RateLimiterMemory>> = {}

  const limiterOf = (limit: Limit, { client }: Queries) =>
    isAbuseLimit(limit)
      ? new RateLimiterPostgres({
          ...abuseLimits[limit],
          keyPrefix: limit,
          storeClient: client,
          storeType: 'client',
          tableName: 'rate_limits',
          tableCreated: true,
          clearExpiredByTimeout: false,
        })
      : (inMemory[limit] ??= new RateLimiterMemory(floodLimits[limit]))

  /** Keys are e-mail and network addresses, which the table has no need to know. */
  const storedKey = (limit: Limit, key: string) =>
    isAbuseLimit(limit) ? keyedHash(settings, limit, key).toString('base64url') : key

  return {
    async spend(limit, key, tx = db) {
      try {
        await limiterOf(limit, tx).consume(storedKey(limit, key))
      } catch (cause) {
        if (!(cause instanceof RateLimiterRes)) throw new ApiError('unavailable', { cause })
        const retryAfterSeconds = Math.max(1, Math.ceil(cause.msBeforeNext / 1000))
        throw new ApiError('rate_limited', { retryAfterSeconds })
      }
    },
    async refund(limit, key) {
      await limiterOf(limit, db).reward(storedKey(limit, key))
    },
  }
}

export async function clearExpiredLimits(db: Queries): Promise<void> {
  await db.run(sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`)
}
