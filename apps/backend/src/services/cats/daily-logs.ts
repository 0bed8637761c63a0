import {
  ApiError,
  fitsLength,
  MAX_MERGED_NOTE_LENGTH,
  mergeLogs,
  mergeNotes,
  type DailyLog,
  type Input,
} from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Database } from '../../db/database'
import { dailyLogs } from './columns'
import { findEntry, insertEntry, removeEntry, updateEntry, type EntryKey } from './entry-rows'
import { isNewEdit, reviseCat, unlessAlreadyDeleted, type Revising } from './revisions'

/** The log with that id, or the one that it joined. */
async function findLog(revising: Revising, { catId, id }: EntryKey) {
  const joined = await revising.tx.first<{ id: string }>(sql`
    SELECT log_id AS id FROM merged_logs WHERE cat_id = ${catId} AND id = ${id}`)
  return findEntry<DailyLog>(revising, dailyLogs, { catId, id: joined?.id ?? id })
}

function updateLog(revising: Revising, log: DailyLog, { appetite, mood, note }: Partial<DailyLog>) {
  if (note && !fitsLength(note, MAX_MERGED_NOTE_LENGTH)) throw new ApiError('log_full')
  return updateEntry<DailyLog>(revising, dailyLogs, log, { appetite, mood, note })
}

export const createDailyLog = (db: Database, ownerId: string, input: Input<'createDailyLog'>) =>
  reviseCat(db, ownerId, input.catId, async (revising): Promise<DailyLog> => {
    const { id, catId, day, appetite, mood, note = null } = input
    const earlier = await findLog(revising, input)
    if (earlier) return earlier

    const sameDay = await revising.tx.first<DailyLog>(sql`
      SELECT ${dailyLogs.columns} FROM daily_logs WHERE cat_id = ${catId} AND day = ${day}`)
    if (!sameDay) return insertEntry(revising, dailyLogs, input, { day, appetite, mood, note })

    await revising.tx.run(sql`INSERT INTO merged_logs VALUES (${id}, ${catId}, ${sameDay.id})`)
    return updateLog(revising, sameDay, mergeLogs(sameDay, { appetite, mood, note }))
  })

export const editDailyLog = (db: Database, ownerId: string, input: Input<'editDailyLog'>) =>
  reviseCat(db, ownerId, input.catId, async revising => {
    const log = await findLog(revising, input)
    if (!log) throw new ApiError('not_found')
    if (!(await isNewEdit(revising.tx, input.catId, input.editId))) return log
    const { seenNote = log.note, note = seenNote } = input
    return updateLog(revising, log, { ...input, note: mergeNotes(log.note, seenNote, note) })
  })

export const deleteDailyLog = (db: Database, ownerId: string, key: EntryKey) =>
  reviseCat(db, ownerId, key.catId, async revising => {
    const log = await findLog(revising, key)
    if (log) await removeEntry(revising, dailyLogs, log)
  }).catch(unlessAlreadyDeleted)
