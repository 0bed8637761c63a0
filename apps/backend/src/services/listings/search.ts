import type { Input, ListingPin, ListingSummary } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { listNearest } from '../../db/nearby'
import { visibleTo, type ViewerId } from '../visibility'
import { pinColumns, summaryColumns } from './columns'
import { passesFilters } from './filters'

/** The index sorts only by distance, so the newest listing is the one nearest to a far-off day. */
const newest = sql`l.created_epoch <-> 1e10`

const searchFor = (viewer: ViewerId, input: Input<'listListingPins'>) => ({
  table: 'listings',
  alias: 'l',
  where: sql`${passesFilters(input)} AND ${visibleTo(viewer, 'l')}`,
})

export const listListings = (db: Queries, viewer: ViewerId, input: Input<'listListings'>) =>
  listNearest<ListingSummary>(
    db,
    {
      ...searchFor(viewer, input),
      columns: summaryColumns(viewer),
      ...(input.sort === 'newest' ? { distance: newest } : { cells: 'listing_cells' }),
    },
    input
  )

export const listListingPins = (db: Queries, viewer: ViewerId, input: Input<'listListingPins'>) =>
  listNearest<ListingPin>(db, { ...searchFor(viewer, input), columns: pinColumns }, input)
