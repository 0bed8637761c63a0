import type { Competition } from '@whiskerhood/shared'
import sql, { empty } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { raiseAlert } from '../alerts/raise'

/** Tells entrants, once, that voting has opened or how it ended: in one competition, or in all. */
export async function announceStages(tx: Queries, onlyId?: string): Promise<void> {
  const movedOn = await tx.all<Pick<Competition, 'id' | 'status'>>(sql`
    UPDATE competitions c SET announced = status_of(c)
    WHERE announced < status_of(c) ${onlyId ? sql`AND id = ${onlyId}` : empty}
    RETURNING id, announced AS status`)
  for (const { id, status } of movedOn) {
    await raiseAlert(tx, {
      kind: status === 'voting' ? 'votingOpened' : 'competitionEnded',
      to: sql`
        SELECT DISTINCT owner_id FROM entries WHERE competition_id = ${id} AND deleted_at IS NULL`,
      subjectId: id,
    })
  }
}
