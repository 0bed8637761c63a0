import { ApiError } from '@whiskerhood/shared'
import sql, { join, raw } from 'sql-template-tag'
import { assignGiven } from '../../db/assignments'
import type { EntryTable } from './columns'
import type { Revising } from './revisions'

export interface EntryKey {
  catId: string
  id: string
}

/** The cat's entry, if it has one with that id. One that it had is `already_deleted`. */
export async function findEntry<Entry>(
  { tx }: Revising,
  { table, columns }: EntryTable,
  { catId, id }: EntryKey
): Promise<Entry | undefined> {
  const isEntry = sql`cat_id = ${catId} AND id = ${id}`
  if (await tx.run(sql`SELECT FROM deleted_health_entries WHERE ${isEntry}`)) {
    throw new ApiError('already_deleted')
  }
  return tx.first(sql`SELECT ${columns} FROM ${table} WHERE ${isEntry}`)
}

export async function insertEntry<Entry>(
  { tx, ownerId, revision }: Revising,
  { table, columns }: EntryTable,
  { catId, id }: EntryKey,
  values: Record<string, unknown>
): Promise<Entry> {
  const inserted = await tx.first<Entry>(sql`
    INSERT INTO ${table} (id, owner_id, cat_id, revision, ${raw(Object.keys(values).join())})
    VALUES (${id}, ${ownerId}, ${catId}, ${revision}, ${join(Object.values(values))})
    ON CONFLICT (id) DO NOTHING RETURNING ${columns}`)
  if (!inserted) throw new ApiError('id_taken')
  return inserted
}

/** Leaves a column alone when its value is `undefined`. */
export const updateEntry = <Entry>(
  { tx, revision }: Revising,
  { table, columns }: EntryTable,
  { catId, id }: EntryKey,
  values: Record<string, unknown>
) =>
  tx.one<Entry>(sql`
    UPDATE ${table} SET revision = ${revision}, ${assignGiven(values)}
    WHERE cat_id = ${catId} AND id = ${id} RETURNING ${columns}`)

export async function removeEntry(
  { tx, revision }: Revising,
  { table }: EntryTable,
  { catId, id }: EntryKey
): Promise<void> {
  await tx.run(sql`
    WITH removed AS (DELETE FROM ${table} WHERE cat_id = ${catId} AND id = ${id} RETURNING *)
    INSERT INTO deleted_health_entries SELECT id, owner_id, cat_id, ${revision} FROM removed
    ON CONFLICT DO NOTHING`)
}
