import { ApiError, type Entry, type Input } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'
import { raiseAlert } from '../alerts/raise'
import { recordAction } from '../moderation/log'
import { setPhotos } from '../photos/attachments'
import { createOnce } from '../safe-repeats'
import { stageOf, type Stage } from './competitions'
import { entryColumns } from './gallery'

export const enterCompetition = (
  db: Database,
  ownerId: string,
  { id, competitionId, catId, photos }: Input<'enterCompetition'>
): Promise<Entry> =>
  db.transaction(async tx => {
    const { status } = await tx.one<Stage>(sql`${stageOf(competitionId)} FOR NO KEY UPDATE`)
    const read = () => tx.one<Entry>(sql`SELECT ${entryColumns} FROM entries e WHERE e.id = ${id}`)

    async function insert() {
      // Checked first, so that a repeat succeeds even if entries have closed since.
      if (await tx.run(sql`SELECT FROM entries WHERE id = ${id}`)) return undefined
      if (status !== 'entries') throw new ApiError('entries_not_open')
      const cat = await tx.one<{ name: string }>(sql`
        SELECT name FROM cats WHERE id = ${catId} AND owner_id = ${ownerId} AND deleted_at IS NULL`)
      const inserted = await tx.run(sql`
        INSERT INTO entries (id, competition_id, owner_id, cat_id, cat_name)
        VALUES (${id}, ${competitionId}, ${ownerId}, ${catId}, ${cat.name}) ON CONFLICT DO NOTHING`)
      if (!inserted) throw new ApiError('already_entered')
      await setPhotos(tx, { table: 'entries', id, authorId: ownerId }, photos)
      return read()
    }

    const authorColumn = 'owner_id'
    return createOnce(tx, { table: 'entries', id, authorId: ownerId, authorColumn, insert, read })
  })

/** Locks the entry's competition, so that no vote for it is under way. */
const holdEntry = (tx: Queries, id: string) =>
  tx.one<{ ownerId: string; title: string }>(sql`
    SELECT e.owner_id AS "ownerId", c.title
    FROM entries e JOIN competitions c ON c.id = e.competition_id
    WHERE e.id = ${id} FOR NO KEY UPDATE OF c`)

const returnVotes = (tx: Queries, id: string) =>
  tx.run(sql`DELETE FROM votes WHERE entry_id = ${id}`)

export const withdrawEntry = (db: Database, memberId: string, id: string) =>
  db.transaction(async tx => {
    const { ownerId } = await holdEntry(tx, id)
    if (ownerId !== memberId) throw new ApiError('forbidden')
    // Letting go of the cat allows it to enter again, which a moderator's removal does not.
    await tx.run(sql`
      UPDATE entries SET deleted_at = now(), cat_id = NULL WHERE id = ${id} AND deleted_at IS NULL`)
    await returnVotes(tx, id)
  })

export const removeEntry = (
  db: Database,
  moderatorId: string,
  { id, reason }: Input<'removeEntry'>
) =>
  db.transaction(async tx => {
    const { ownerId, title } = await holdEntry(tx, id)
    const removed = await tx.run(sql`
      UPDATE entries SET deleted_at = now(), removal_reason = ${reason}
      WHERE id = ${id} AND deleted_at IS NULL`)
    if (!removed) return
    await returnVotes(tx, id)
    await raiseAlert(tx, { kind: 'entryRemoved', to: ownerId, subjectId: id })
    await recordAction(tx, {
      moderatorId,
      action: 'removeEntry',
      subjectId: id,
      subjectName: title,
      memberId: ownerId,
      reason,
    })
  })
