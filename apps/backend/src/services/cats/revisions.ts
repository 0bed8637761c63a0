import { ApiError, hasErrorCode } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'

/** A transaction that may change one of a member's records, and must stamp it with `revision`. */
export interface Revising {
  tx: Queries
  ownerId: string
  revision: number
}

/**
 * Takes the member's next revision, and holds its lock to the commit. Their writes then commit in
 * order, so a phone that has seen one revision has missed none below it. Revisions keep up with the
 * clock, so that they pass every phone's even after the database is restored from a backup.
 */
export const revise = <Result>(
  db: Database,
  ownerId: string,
  work: (revising: Revising) => Promise<Result>
): Promise<Result> =>
  db.transaction(async tx => {
    const { revision } = await tx.one<{ revision: number }>(sql`
      INSERT INTO cat_revisions AS last VALUES (${ownerId}, extract(epoch FROM now()) * 1000)
      ON CONFLICT (owner_id) DO UPDATE SET revision = greatest(last.revision + 1, excluded.revision)
      RETURNING revision`)
    return work({ tx, ownerId, revision })
  })

/** The way in to every change of a cat or its health. Anyone but its owner gets `not_found`. */
export const reviseCat = <Result>(
  db: Database,
  ownerId: string,
  catId: string,
  work: (revising: Revising) => Promise<Result>
): Promise<Result> =>
  revise(db, ownerId, async revising => {
    const { isDeleted } = await revising.tx.one<{ isDeleted: boolean }>(sql`
      SELECT deleted_at IS NOT NULL AS "isDeleted" FROM cats
      WHERE id = ${catId} AND owner_id = ${ownerId}`)
    if (isDeleted) throw new ApiError('already_deleted')
    return work(revising)
  })

/** Notes an edit down, and tells whether it has arrived for the first time. */
export const isNewEdit = async (tx: Queries, catId: string, editId: string | undefined) =>
  !editId ||
  (await tx.run(sql`INSERT INTO cat_edits VALUES (${catId}, ${editId}) ON CONFLICT DO NOTHING`)) > 0

/** Deleting what is already deleted succeeds. */
export function unlessAlreadyDeleted(error: unknown): void {
  if (!hasErrorCode(error, 'already_deleted')) throw error
}
