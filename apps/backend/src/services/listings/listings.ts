import {
  idField,
  instantField,
  type Listing,
  type ListingSummary,
  type PageInput,
} from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'
import { z } from 'zod'
import type { Queries } from '../../db/database'
import { paging, type Order } from '../../db/paging'
import { visibleTo, type ViewerId } from '../visibility'
import { listingColumns, summaryColumns } from './columns'

/** A query for the listing's row that finds none unless the viewer may see it. */
export const visibleListing = (viewer: ViewerId, id: string): Sql =>
  sql`SELECT l.* FROM listings l WHERE l.id = ${id} AND ${visibleTo(viewer, 'l')}`

export const getListing = (db: Queries, viewer: ViewerId, id: string) =>
  db.one<Listing>(sql`SELECT ${listingColumns(viewer)} FROM (${visibleListing(viewer, id)}) l`)

const openThenNewest: Order<ListingSummary> = {
  columns: [`(l.status = 'open')::int`, 'l.created_at', 'l.id'],
  direction: 'DESC',
  keySchema: z.tuple([z.literal([0, 1]), instantField, idField]),
  keyOf: ({ status, createdAt, id }) => [Number(status === 'open'), createdAt, id],
}

export async function listMyListings(db: Queries, memberId: string, input: PageInput) {
  const page = paging<ListingSummary>(openThenNewest, input)
  return page.toPage(
    await db.all(sql`
      SELECT ${summaryColumns(memberId)} FROM listings l
      WHERE l.author_id = ${memberId} AND ${page.after} AND ${visibleTo(memberId, 'l')}
      ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  )
}
