import {
  ApiError,
  competitionStatuses,
  type CompetitionStatus,
  type Input,
} from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'
import type { Viewer } from '../accounts/sessions'
import { recordAction } from '../moderation/log'
import { announceStages } from './announcements'
import { getCompetition, stageOf, type Stage } from './competitions'

const isBefore = (one: CompetitionStatus, other: CompetitionStatus) =>
  competitionStatuses.indexOf(one) < competitionStatuses.indexOf(other)

const lockCompetition = (tx: Queries, id: string) =>
  tx.one<Stage>(sql`${stageOf(id)} FOR NO KEY UPDATE`)

const detailColumns = sql`title, theme, published, entry_opens_at, voting_opens_at, voting_ends_at`

const detailsOf = (given: Input<'createCompetition'>) => sql`${given.title}, ${given.theme},
  ${given.published}, ${given.entryOpensAt}, ${given.votingOpensAt}, ${given.votingEndsAt}`

export const createCompetition = (
  db: Database,
  moderator: Viewer,
  input: Input<'createCompetition'>
) =>
  db.transaction(async tx => {
    const { id, title } = input
    const inserted = await tx.run(sql`
      INSERT INTO competitions (id, ${detailColumns}) VALUES (${id}, ${detailsOf(input)})
      ON CONFLICT (id) DO NOTHING`)
    if (inserted) {
      await recordAction(tx, {
        moderatorId: moderator.id,
        action: 'createCompetition',
        subjectId: id,
        subjectName: title,
      })
    }
    return getCompetition(tx, moderator, id)
  })

export const editCompetition = (db: Database, moderator: Viewer, input: Input<'editCompetition'>) =>
  db.transaction(async tx => {
    const { id, title, reason } = input
    const { status } = await lockCompetition(tx, id)
    const changed = await tx.run(sql`
      UPDATE competitions SET (${detailColumns}) = (${detailsOf(input)})
      WHERE id = ${id} AND (${detailColumns}) <> (${detailsOf(input)})`)
    const edited = await getCompetition(tx, moderator, id)
    if (!changed) return edited
    if (isBefore(edited.status, status)) throw new ApiError('stage_passed')

    await announceStages(tx, id)
    await recordAction(tx, {
      moderatorId: moderator.id,
      action: 'editCompetition',
      subjectId: id,
      subjectName: title,
      reason,
    })
    return edited
  })

export const advanceCompetition = (
  db: Database,
  moderator: Viewer,
  { id, status, reason }: Input<'advanceCompetition'>
) =>
  db.transaction(async tx => {
    const current = await lockCompetition(tx, id)
    if (isBefore(current.status, status)) {
      // Cut to the millisecond, since the column would round it, perhaps into the future.
      const nowIfReached = (stage: CompetitionStatus) =>
        sql`CASE WHEN ${!isBefore(status, stage)} THEN date_trunc('milliseconds', now()) END`
      await tx.run(sql`
        UPDATE competitions SET published = true,
          entry_opens_at = least(entry_opens_at, ${nowIfReached('entries')}),
          voting_opens_at = least(voting_opens_at, ${nowIfReached('voting')}),
          voting_ends_at = least(voting_ends_at, ${nowIfReached('closed')})
        WHERE id = ${id}`)
      await announceStages(tx, id)
      await recordAction(tx, {
        moderatorId: moderator.id,
        action: 'advanceCompetition',
        subjectId: id,
        subjectName: current.title,
        reason,
      })
    }
    return getCompetition(tx, moderator, id)
  })

export const deleteCompetition = (
  db: Database,
  moderatorId: string,
  { id, reason }: Input<'deleteCompetition'>
) =>
  db.transaction(async tx => {
    const found = await tx.one<{ title: string; hasEntries: boolean; isDeleted: boolean }>(sql`
      SELECT title, entry_count > 0 AS "hasEntries", deleted_at IS NOT NULL AS "isDeleted"
      FROM competitions WHERE id = ${id} FOR NO KEY UPDATE`)
    if (found.isDeleted) return
    if (found.hasEntries) throw new ApiError('has_entries')
    await tx.run(sql`UPDATE competitions SET deleted_at = now() WHERE id = ${id}`)
    const action = 'deleteCompetition'
    await recordAction(tx, { moderatorId, action, subjectId: id, subjectName: found.title, reason })
  })
