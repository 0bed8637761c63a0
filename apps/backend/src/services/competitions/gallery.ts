import {
  idField,
  instantField,
  type Entry,
  type Input,
  type Page,
  type RankedEntry,
} from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import { z } from 'zod'
import type { Queries } from '../../db/database'
import { newestFirst, paging, type Order, type Paging } from '../../db/paging'
import { memberSummaryOf } from '../members/summary'
import { memberVisibleTo } from '../visibility'
import { entryPhoto, leaderboardOrder, stageOf } from './competitions'

export const entryColumns = sql`
  e.id, e.competition_id AS "competitionId", e.cat_name AS "catName", e.vote_count AS votes,
  e.created_at AS "createdAt", ${memberSummaryOf('e.owner_id')} AS owner, ${entryPhoto} AS photo`

/** A competition's entries with their `rank`, which is the same whoever looks. */
export const rankedEntries = (competitionId: string | Sql) => sql`
  SELECT e.*, row_number() OVER (ORDER BY ${leaderboardOrder}) AS rank
  FROM entries e WHERE e.competition_id = ${competitionId} AND e.deleted_at IS NULL`

const leaderFirst: Order<RankedEntry> = {
  columns: ['-e.vote_count', 'e.created_at', 'e.id'],
  direction: 'ASC',
  keySchema: z.tuple([z.int32(), instantField, idField]),
  keyOf: entry => [-entry.votes, entry.createdAt, entry.id],
}

/** Only an empty page leaves it open whether the competition is there. */
async function toPage<Row>(db: Queries, competitionId: string, page: Paging<Row>, rows: Row[]) {
  if (rows.length === 0) await db.one(stageOf(competitionId))
  return page.toPage(rows)
}

export async function listEntries(
  db: Queries,
  viewerId: string,
  input: Input<'listEntries'>
): Promise<Page<Entry>> {
  const page = paging<Entry>(newestFirst('e.created_at', 'e.id'), input)
  const entries = await db.all<Entry>(sql`
    SELECT ${entryColumns} FROM entries e
    WHERE e.competition_id = ${input.competitionId} AND e.deleted_at IS NULL
      AND ${page.after} AND ${memberVisibleTo(viewerId, 'e.owner_id')}
    ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  return toPage(db, input.competitionId, page, entries)
}

export async function listLeaderboard(
  db: Queries,
  viewerId: string,
  input: Input<'listLeaderboard'>
): Promise<Page<RankedEntry>> {
  const page = paging<RankedEntry>(leaderFirst, input)
  // The page keeps its source's order. Sorting it again would have every entry ranked first.
  const entries = await db.all<RankedEntry>(sql`
    SELECT ${entryColumns}, e.rank
    FROM (${rankedEntries(input.competitionId)} ORDER BY ${page.orderBy}) e
    WHERE ${page.after} AND ${memberVisibleTo(viewerId, 'e.owner_id')} LIMIT ${page.size}`)
  return toPage(db, input.competitionId, page, entries)
}
