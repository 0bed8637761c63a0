import { ApiError, type Input } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'
import { memberVisibleTo } from '../visibility'
import { stageOf, type Stage } from './competitions'

/** Voters share the lock. Announcing the result waits for it, so no vote lands after that. */
async function requireVoting(tx: Queries, competitionId: string): Promise<void> {
  const { status } = await tx.one<Stage>(sql`${stageOf(competitionId)} FOR SHARE`)
  if (status !== 'voting') throw new ApiError('voting_not_open')
}

export const castVote = (
  db: Database,
  memberId: string,
  { competitionId, entryId }: Input<'castVote'>
) =>
  db.transaction(async tx => {
    await requireVoting(tx, competitionId)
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
  db.transaction(async tx => {
    await requireVoting(tx, competitionId)
    await tx.run(sql`
      DELETE FROM votes WHERE competition_id = ${competitionId} AND member_id = ${memberId}`)
  })
