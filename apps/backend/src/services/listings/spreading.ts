import { MAX_PAGE_SIZE, type Listing, type ListingSummary } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'
import { raiseAlert } from '../alerts/raise'
import { neighboursOf } from './alert-areas'
import { getListing, visibleListing } from './listings'
import { listMatches } from './matches'

const tellOfMatch = (tx: Queries, own: ListingSummary, other: ListingSummary) =>
  raiseAlert(tx, {
    kind: 'listingMatch',
    to: own.author.id,
    subjectId: other.id,
    occasion: own.id,
    actorId: other.author.id,
  })

/** Its own author has the matches on screen, and hears of the nearest alone. */
async function tellOfMatches(tx: Queries, listing: Listing): Promise<void> {
  const { id, author } = listing
  const { items } = await listMatches(tx, author.id, { id, limit: MAX_PAGE_SIZE })
  for (const match of items) await tellOfMatch(tx, match, listing)
  if (items[0] && listing.kind === 'missing') await tellOfMatch(tx, listing, items[0])
}

/** Tells everyone whom a listing concerns, unless it has meanwhile ended or gone out of sight. */
export const spreadListing = (db: Database, id: string): Promise<void> =>
  db.transaction(async tx => {
    if (!(await tx.run(sql`${visibleListing(undefined, id)} AND l.status = 'open'`))) return
    const listing = await getListing(tx, undefined, id)
    // First, so that an owner's mail does not queue behind a whole town's.
    await tellOfMatches(tx, listing)
    await raiseAlert(tx, {
      kind: listing.kind === 'adoption' ? 'adoptionNearby' : 'lostCatNearby',
      to: neighboursOf(id),
      subjectId: id,
      actorId: listing.author.id,
    })
  })
