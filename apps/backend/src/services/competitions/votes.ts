import { ApiError, type Input } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'
import { memberVisibleTo } from '../visibility'
import { stageOf, type Stage } from './competitions'

interface Vote {
  competitionId: string
  memberId: string
  /** Left out for a vote that is taken back. */
  entryId?: string
}

/** Makes the change while voting is open. After that, only a repeat of what stands succeeds. */
const changeVote = (db: Database, vote: Vote, change: (tx: Queries) => Promise<unknown>) =>
  db.transaction(async tx => {
    // Voters share the lock. Announcing the result waits for it, so no vote lands after that.
    const { status } = await tx.one<Stage>(sql`${stageOf(vote.competitionId)} FOR SHARE`)
    if (status === 'voting') await change(tx)
    else if (status !== 'closed' || !(await stands(tx, vote))) throw new ApiError('voting_not_open')
  })

async function stands(tx: Queries, { competitionId, memberId, entryId }: Vote): Promise<boolean> {
  const cast = await tx.first<{ entryId: string }>(sql`
    SELECT entry_id AS "entryId" FROM votes
    WHERE competition_id = ${competitionId} AND member_id = ${memberId}`)
  return cast?.entryId === entryId
}

export const castVote = (
  db: Database,
  memberId: string,
  { competitionId, entryId }: Input<'castVote'>
) =>
  changeVote(db, { competitionId, memberId, entryId }, async tx => {
    const { isOwn } = await tx.one<{ isOwn: boolean }>(sql`
      SELECT owner_id = ${memberId} AS "isOwn" FROM entries
      WHERE id = ${entryId} AND competition_id = ${competitionId} AND deleted_at IS NULL
        AND ${memberVisibleTo(memberId, 'owner_id')}`)
    if (isOwn) throw new ApiError('own_entry')
    await tx.run(sql`
      INSERT INTO votes (competition_id, member_id, entry_id)
      VALUES (${competitionId}, ${memberId}, ${entryId})
      ON CONFLICT (member_id, competition_id) DO UPDATE SET entry_id = excluded.entry_id`)
  })

export const retractVote = (db: Database, memberId: string, competitionId: string) =>
  changeVote(db, { competitionId, memberId }, tx =>
    tx.run(sql`
      DELETE FROM votes WHERE competition_id = ${competitionId} AND member_id = ${memberId}`)
  )
