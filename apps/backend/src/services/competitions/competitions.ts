import type { Competition, CompetitionDetail, Input, Page, PageInput } from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { newestFirst, oldestFirst, paging } from '../../db/paging'
import type { Viewer } from '../accounts/sessions'
import { photosOf } from '../photos/columns'
import { countVisibleTo, memberVisibleTo } from '../visibility'

const entries = {
  total: 'c.entry_count',
  rows: 'FROM entries e WHERE e.competition_id = c.id AND e.deleted_at IS NULL',
  member: 'e.owner_id',
}

/** Most votes first, and then the earlier entry, for `entries e`. */
export const leaderboardOrder = sql`-e.vote_count, e.created_at, e.id`

export const entryPhoto = sql`${photosOf('entries', 'e.id')} -> 0`

/** The title and status of a competition, to be read under a lock. */
export const stageOf = (id: string) => sql`
  SELECT c.title, status_of(c) AS status FROM competitions c
  WHERE c.id = ${id} AND c.deleted_at IS NULL`

export type Stage = Pick<Competition, 'title' | 'status'>

const competitionColumns = (viewerId: string) => sql`
  c.id, c.title, c.theme, c.published, status_of(c) AS status, c.entry_opens_at AS "entryOpensAt",
  c.voting_opens_at AS "votingOpensAt", c.voting_ends_at AS "votingEndsAt",
  ${countVisibleTo(viewerId, entries)} AS "entryCount",
  (SELECT ${entryPhoto} FROM entries e
    WHERE e.competition_id = c.id AND e.deleted_at IS NULL
      AND ${memberVisibleTo(viewerId, 'e.owner_id')}
    ORDER BY ${leaderboardOrder} LIMIT 1) AS cover`

type Scope = Input<'listCompetitions'>['scope'] | 'all'

const scopes: Record<Scope, { where: Sql; order: typeof newestFirst }> = {
  open: { where: sql`c.voting_ends_at > now() AND status_of(c) > 'draft'`, order: oldestFirst },
  past: { where: sql`c.voting_ends_at <= now() AND c.published`, order: newestFirst },
  all: { where: sql`TRUE`, order: newestFirst },
}

export async function listCompetitions(
  db: Queries,
  viewerId: string,
  input: PageInput & { scope: Scope }
): Promise<Page<Competition>> {
  const { where, order } = scopes[input.scope]
  const page = paging<Competition>(order('c.voting_ends_at', 'c.id', 'votingEndsAt'), input)
  return page.toPage(
    await db.all(sql`
      SELECT ${competitionColumns(viewerId)} FROM competitions c
      WHERE c.deleted_at IS NULL AND ${where} AND ${page.after}
      ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  )
}

export const getCompetition = (db: Queries, viewer: Viewer, id: string) =>
  db.one<CompetitionDetail>(sql`
    SELECT ${competitionColumns(viewer.id)},
      (SELECT entry_id FROM votes WHERE competition_id = c.id AND member_id = ${viewer.id})
        AS "votedEntryId",
      ARRAY(SELECT cat_id FROM entries
        WHERE competition_id = c.id AND owner_id = ${viewer.id} AND cat_id IS NOT NULL)
        AS "enteredCatIds"
    FROM competitions c
    WHERE c.id = ${id} AND c.deleted_at IS NULL
      AND (status_of(c) > 'draft' OR ${viewer.role === 'moderator'})`)
