import { ApiError, type Input } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { addJob } from '../../db/job-queue'
import type { Parts } from '../../parts'
import { releaseReviews } from '../clinics/reviews'
import { closeCasesReportedOnlyBy, keepOpenCasesAgainst } from '../reports/departures'
import { redeemCode } from './codes'

type Wishes = Input<'deleteMe'>

/** Ends the account's sign-ins and hides all that it made. Its address is free again at once. */
async function closeAccount(tx: Queries, id: string, { reviews }: Wishes): Promise<void> {
  await tx.run(sql`
    WITH closed AS (UPDATE members SET deleted_at = now() WHERE id = ${id} RETURNING email),
      signed_out AS (DELETE FROM sessions WHERE member_id = ${id}),
      locked_out AS (DELETE FROM passkeys WHERE member_id = ${id})
    DELETE FROM mailed_codes WHERE email = (TABLE closed)`)
  await tx.run(sql`
    WITH unused AS (DELETE FROM photos WHERE owner_id = ${id} AND NOT attached)
    UPDATE photo_uses SET hidden = true
    WHERE photo_id IN (SELECT id FROM photos WHERE owner_id = ${id})`)
  await keepOpenCasesAgainst(tx, id)
  await closeCasesReportedOnlyBy(tx, id)
  await releaseReviews(tx, id, { remove: reviews === 'delete' })
  await addJob(tx, 'purgeAccount', { id })
}

export async function deleteAccount({ db, sockets }: Parts, id: string, wishes: Wishes) {
  await db.transaction(tx => closeAccount(tx, id, wishes))
  sockets.closeMember(id)
}

/** For someone without the app, who shows with a mailed code that the address is theirs. */
export async function deleteAccountWithCode(
  parts: Parts,
  { email, code, ...wishes }: Wishes & { email: string; code: string },
  client: string
): Promise<void> {
  const id = await redeemCode(
    parts,
    { purpose: 'deleteAccount', email, code, client },
    async tx => {
      const member = await tx.first<{ id: string }>(sql`
      SELECT id FROM members WHERE email = ${email} AND deleted_at IS NULL`)
      if (!member) throw new ApiError('no_account')
      await closeAccount(tx, member.id, wishes)
      return member.id
    }
  )
  parts.sockets.closeMember(id)
}

/** Foreign keys take every row of theirs, and triggers put the counts right and drop the files. */
export async function purgeAccount(db: Queries, id: string): Promise<void> {
  await db.run(sql`DELETE FROM members WHERE id = ${id} AND deleted_at IS NOT NULL`)
}

export const checkAccount = (db: Queries, id: string) =>
  db.one<{ exists: boolean }>(sql`
    SELECT EXISTS (SELECT FROM members WHERE id = ${id} AND deleted_at IS NULL)`)
