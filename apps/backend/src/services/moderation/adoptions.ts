import { ApiError, type Adoption, type Input, type PageInput } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database, Queries } from '../../db/database'
import { oldestFirst, paging } from '../../db/paging'
import { listingCardOf } from '../listings/columns'
import { memberSummaryOf } from '../members/summary'
import { visibleTo } from '../visibility'
import { recordAction } from './log'

/** Read as a guest would, so that blocking a moderator keeps nothing from them. */
const isAdopted = sql`adopted.status = 'adopted' AND ${visibleTo(undefined, 'adopted')}`

export async function listAdoptions(db: Queries, moderatorId: string, input: PageInput) {
  const page = paging<Adoption>(oldestFirst('adopted.ended_at', 'adopted.id', 'adoptedAt'), input)
  return page.toPage(
    await db.all(sql`
      SELECT adopted.id, adopted.ended_at AS "adoptedAt",
        ${listingCardOf(undefined, 'adopted.id')} AS listing,
        ${memberSummaryOf('adopted.author_id')} AS author
      FROM listings adopted
      WHERE ${isAdopted} AND adopted.adoption_confirmed IS NULL
        AND adopted.author_id <> ${moderatorId} AND ${page.after}
      ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  )
}

interface Claim {
  authorId: string
  name: string | null
  confirmed: boolean | null
}

export const decideAdoption = (
  db: Database,
  moderatorId: string,
  { id, confirmed, reason }: Input<'decideAdoption'>
) =>
  db.transaction(async tx => {
    const claim = await tx.one<Claim>(sql`
      SELECT author_id AS "authorId", name, adoption_confirmed AS confirmed FROM listings adopted
      WHERE id = ${id} AND ${isAdopted} FOR NO KEY UPDATE`)
    if (claim.authorId === moderatorId) throw new ApiError('own_adoption')
    if (claim.confirmed === confirmed) return
    if (claim.confirmed !== null) throw new ApiError('already_decided')

    await tx.run(sql`UPDATE listings SET adoption_confirmed = ${confirmed} WHERE id = ${id}`)
    await recordAction(tx, {
      moderatorId,
      action: confirmed ? 'confirmAdoption' : 'declineAdoption',
      subjectId: id,
      subjectName: claim.name ?? undefined,
      memberId: claim.authorId,
      reason,
    })
  })
