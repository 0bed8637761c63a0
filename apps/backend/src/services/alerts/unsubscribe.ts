import { timingSafeEqual } from 'node:crypto'
import { alertToggleField, ApiError, idField, type AlertToggle } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import { z } from 'zod'
import type { Queries } from '../../db/database'
import type { Settings } from '../../settings'
import { keyedHash } from '../keyed-hash'

interface Subscription {
  memberId: string
  toggle: AlertToggle
}

const signedLink = z.object({
  memberId: idField,
  toggle: alertToggleField,
  signature: z.string().regex(/^[\w-]{43}$/),
})

const sign = (settings: Settings, { memberId, toggle }: Subscription) =>
  keyedHash(settings, 'unsubscribe', memberId, toggle)

/** Signed, so that it needs no sign-in and can do nothing but turn this one toggle off. */
export function unsubscribeUrl(settings: Settings, { memberId, toggle }: Subscription): string {
  const signature = sign(settings, { memberId, toggle }).toString('base64url')
  return `${settings.publicUrl}/unsubscribe/${memberId}/${toggle}/${signature}`
}

/** What the parts of an unsubscribe link stand for, or `not_found` unless this server made it. */
export function readUnsubscribeLink(settings: Settings, parts: unknown): Subscription {
  const link = signedLink.safeParse(parts).data
  if (!link || !timingSafeEqual(Buffer.from(link.signature, 'base64url'), sign(settings, link))) {
    throw new ApiError('not_found')
  }
  return link
}

export async function unsubscribe(db: Queries, { memberId, toggle }: Subscription): Promise<void> {
  await db.run(sql`
    INSERT INTO alert_toggles (member_id, toggle, is_on, unsubscribed_at)
    SELECT id, ${toggle}, false, now() FROM members WHERE id = ${memberId}
    ON CONFLICT (member_id, toggle) DO UPDATE SET is_on = false, unsubscribed_at = now()`)
}
