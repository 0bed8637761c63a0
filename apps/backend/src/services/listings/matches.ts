import {
  addDays,
  coats,
  coatsLike,
  type ListingSummary,
  type Page,
  type PageInput,
} from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { listNearest } from '../../db/nearby'
import { visibleTo, type ViewerId } from '../visibility'
import { summaryColumns } from './columns'
import { oneOfEach } from './filters'
import { visibleListing } from './listings'

const MATCH_KM = 10

/** When a stray can have been found, in days since the cat was last seen. People misremember. */
const FOUND_AFTER_DAYS = { least: -2, most: 180 }

type Cat = Pick<ListingSummary, 'kind' | 'status' | 'coat' | 'lastSeenOn' | 'lat' | 'lng'> & {
  authorId: string
}

/** The open listings of the opposite kind that may be about the same cat, nearest first. */
export async function listMatches(
  db: Queries,
  viewer: ViewerId,
  { id, ...page }: PageInput & { id: string }
): Promise<Page<ListingSummary>> {
  const { kind, status, coat, lat, lng, lastSeenOn, authorId } = await db.one<Cat>(sql`
    SELECT kind, status, coat, lat, lng, last_seen_on AS "lastSeenOn", author_id AS "authorId"
    FROM (${visibleListing(viewer, id)}) l`)
  if (status !== 'open' || !lastSeenOn) return { items: [], nextCursor: null }

  const { least, most } = FOUND_AFTER_DAYS
  const sought =
    kind === 'missing'
      ? { kind: 'stray', from: least, to: most }
      : { kind: 'missing', from: -most, to: -least }
  const traits = [[sought.kind], ['unknown', ...(coat ? coatsLike(coat) : coats)]]
  const where = sql`l.status = 'open' AND match_traits(l.kind, l.coat) @@ ${oneOfEach(traits)}
    AND l.last_seen_on BETWEEN ${addDays(lastSeenOn, sought.from)} AND ${addDays(lastSeenOn, sought.to)}
    AND l.author_id <> ${authorId} AND ${visibleTo(viewer, 'l')}`
  return listNearest(
    db,
    { table: 'listings', alias: 'l', columns: summaryColumns(viewer), where },
    { lat, lng, radiusKm: MATCH_KM, ...page }
  )
}
