import type { Cat, Input, Page } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import { assignGiven } from '../../db/assignments'
import type { Database, Queries } from '../../db/database'
import { oldestFirst, paging } from '../../db/paging'
import { getMemberSummary } from '../members/summary'
import { setPhotos } from '../photos/attachments'
import { createOnce } from '../safe-repeats'
import { visibleTo } from '../visibility'
import { catColumns, entryTables } from './columns'
import { isNewEdit, revise, reviseCat, unlessAlreadyDeleted } from './revisions'

const getCat = (tx: Queries, id: string) =>
  tx.one<Cat>(sql`SELECT ${catColumns} FROM cats c WHERE c.id = ${id}`)

const setCatPhoto = (tx: Queries, authorId: string, id: string, photoId: string | null) =>
  setPhotos(tx, { table: 'cats', id, authorId }, photoId ? [{ id: photoId }] : [])

/** Cats are reported as part of a profile, so they hide when it does. */
export async function listMemberCats(
  db: Queries,
  viewerId: string,
  input: Input<'listMemberCats'>
): Promise<Page<Cat>> {
  const page = paging<Cat>(oldestFirst('c.created_at', 'c.id'), input)
  const visibleOwner = sql`
    SELECT id FROM members m WHERE id = ${input.id} AND ${visibleTo(viewerId, 'm', 'id')}`
  const cats = await db.all<Cat>(sql`
    SELECT ${catColumns} FROM cats c
    WHERE c.owner_id = (${visibleOwner}) AND c.is_public AND c.deleted_at IS NULL AND ${page.after}
    ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  if (cats.length === 0) await getMemberSummary(db, viewerId, input.id)
  return page.toPage(cats)
}

export function createCat(db: Database, ownerId: string, input: Input<'createCat'>): Promise<Cat> {
  const { id, name, birthDate, ageEstimate, breed, sex = 'unknown', isPublic = true } = input
  return revise(db, ownerId, ({ tx, revision }) =>
    createOnce(tx, {
      table: 'cats',
      id,
      authorId: ownerId,
      authorColumn: 'owner_id',
      async insert() {
        const inserted = await tx.run(sql`
          INSERT INTO cats (id, owner_id, revision, name, birth_date,
            estimated_months, estimated_on, breed, sex, is_public)
          VALUES (${id}, ${ownerId}, ${revision}, ${name}, ${birthDate},
            ${ageEstimate?.months}, ${ageEstimate?.on}, ${breed}, ${sex}, ${isPublic})
          ON CONFLICT (id) DO NOTHING`)
        if (!inserted) return undefined
        if (input.photoId) await setCatPhoto(tx, ownerId, id, input.photoId)
        return getCat(tx, id)
      },
      read: () => getCat(tx, id),
    })
  )
}

export function editCat(db: Database, ownerId: string, input: Input<'editCat'>): Promise<Cat> {
  const { id, name, birthDate, ageEstimate, breed, sex, isPublic, photoId } = input
  const given = assignGiven({
    name,
    birth_date: birthDate,
    estimated_months: ageEstimate && ageEstimate.months,
    estimated_on: ageEstimate && ageEstimate.on,
    breed,
    sex,
    is_public: isPublic,
  })
  return reviseCat(db, ownerId, id, async ({ tx, revision }) => {
    if (!(await isNewEdit(tx, id, input.editId))) return getCat(tx, id)
    await tx.run(sql`UPDATE cats SET revision = ${revision}, ${given} WHERE id = ${id}`)
    if (photoId !== undefined) await setCatPhoto(tx, ownerId, id, photoId)
    return getCat(tx, id)
  })
}

export const deleteCat = (db: Database, ownerId: string, id: string): Promise<void> =>
  reviseCat(db, ownerId, id, async ({ tx, revision }) => {
    await tx.run(sql`
      UPDATE cats SET revision = ${revision}, deleted_at = now(), name = '', birth_date = NULL,
        estimated_months = NULL, estimated_on = NULL, breed = NULL, sex = DEFAULT
      WHERE id = ${id}`)
    for (const { table } of entryTables)
      await tx.run(sql`DELETE FROM ${table} WHERE cat_id = ${id}`)
  }).catch(unlessAlreadyDeleted)
