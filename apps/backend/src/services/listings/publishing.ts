import { ApiError, type Input, type Listing } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'
import { addJob } from '../../db/job-queue'
import type { Parts } from '../../parts'
import { setPhotos } from '../photos/attachments'
import { createOnce } from '../safe-repeats'
import { storedContent } from './content'
import { getListing } from './listings'
import { lockOwnListing } from './ownership'

/** Enough to put a mistake right, and too few to drag one pin from town to town. */
const CORRECTIONS_SPREAD = 3

async function insertListing(tx: Queries, authorId: string, input: Input<'createListing'>) {
  const { id, kind, catId, relistedFromId, photos } = input
  const { columns, values } = storedContent(input)
  // A link to a cat that is gone, or has not synced yet, must not hold up the listing.
  const inserted = await tx.run(sql`
    INSERT INTO listings (id, author_id, kind, cat_id, relisted_from_id, ${columns})
    VALUES (${id}, ${authorId}, ${kind},
      (SELECT id FROM cats WHERE id = ${catId} AND owner_id = ${authorId}),
      (SELECT id FROM listings
        WHERE id = ${relistedFromId} AND author_id = ${authorId} AND status <> 'open'),
      ${values})
    ON CONFLICT (id) DO NOTHING`)
  if (!inserted) return undefined
  await setPhotos(tx, { table: 'listings', id, authorId }, photos)
  await addJob(tx, 'spreadListing', { id })
  return getListing(tx, authorId, id)
}

export function createListing(
  { db, limits }: Pick<Parts, 'db' | 'limits'>,
  authorId: string,
  input: Input<'createListing'>
): Promise<Listing> {
  const { id, kind } = input
  const limit = kind === 'adoption' ? 'adoptionListings' : 'mailedListings'

  const insert = () =>
    db.transaction(async tx => {
      const listing = await insertListing(tx, authorId, input)
      if (listing) await limits.spend(limit, authorId, tx)
      return listing
    })

  const read = () => getListing(db, authorId, id)
  return createOnce(db, { table: 'listings', id, authorId, insert, read })
}

/** Another place, coat or day can mean other neighbours and other matches. */
async function spreadCorrection(tx: Queries, id: string): Promise<void> {
  const isAllowed = await tx.run(sql`
    UPDATE listings SET corrections = corrections + 1
    WHERE id = ${id} AND corrections < ${CORRECTIONS_SPREAD}`)
  if (isAllowed) await addJob(tx, 'spreadListing', { id })
}

export const editListing = (db: Database, authorId: string, input: Input<'editListing'>) =>
  db.transaction(async tx => {
    const { id } = input
    const { kind, status } = await lockOwnListing(tx, authorId, id)
    if (kind !== input.kind) throw new ApiError('wrong_listing_kind')
    if (status !== 'open') throw new ApiError('listing_ended')

    const { columns, values } = storedContent(input)
    const { isCorrection } = await tx.one<{ isCorrection: boolean }>(sql`
      UPDATE listings l SET (${columns}) = (${values}) FROM listings was
      WHERE l.id = ${id} AND was.id = l.id
      RETURNING (l.spot, l.coat, l.last_seen_on)
        IS DISTINCT FROM (was.spot, was.coat, was.last_seen_on) AS "isCorrection"`)
    if (isCorrection) await spreadCorrection(tx, id)
    await setPhotos(tx, { table: 'listings', id, authorId }, input.photos)
    return getListing(tx, authorId, id)
  })
