import { mergeLogs, mergeNotes, type DailyLog } from '@whiskerhood/shared'
import { shallow } from 'zustand/shallow'
import { oldestFirst } from '../ordering'
import { emptyBook, type CatBook, type OwnRecord } from './records'

/** Something that the member did to a record. It waits in the outbox, so its shape is stored. */
export interface Change<Changed = OwnRecord> {
  id: string
  action: 'add' | 'edit' | 'delete'
  /** The new record, or the record as the member saw it before the change. */
  record: Changed
  edits?: Partial<Changed>
}

/** Only what differs is sent, so that another phone's edits of the other fields stand. */
export const editsBetween = <Edited extends OwnRecord>(record: Edited, values: Partial<Edited>) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !shallow(value, record[name as keyof Edited]))
  ) as Partial<Edited>

type Records = Map<string, OwnRecord>

/** A log is found by its day, since it may have joined another and taken that one's id. */
const findCurrent = (records: Records, record: OwnRecord) =>
  records.get(record.id) ??
  (record.kind === 'dailyLog'
    ? [...records.values()].find(
        other =>
          other.kind === 'dailyLog' && other.day === record.day && other.catId === record.catId
      )
    : undefined)

function changeLog(current: DailyLog, { action, record, edits }: Change<DailyLog>): DailyLog {
  // Under the new id, later changes reach it even if another phone has deleted the one it joins.
  if (action === 'add' && current.id !== record.id)
    return { ...record, ...mergeLogs(current, record) }
  const { note } = { ...record, ...edits }
  return { ...current, ...edits, note: mergeNotes(current.note, record.note, note) }
}

function apply(records: Records, change: Change): void {
  const { action, record, edits } = change
  const current = findCurrent(records, record)
  if (!current) {
    if (action === 'add') records.set(record.id, record)
  } else if (action === 'delete') {
    records.delete(current.id)
  } else if (current.kind === 'dailyLog') {
    records.set(current.id, changeLog(current, change as Change<DailyLog>))
  } else {
    records.set(current.id, { ...current, ...edits } as OwnRecord)
  }
}

/** What the server will hold once it has taken the unsent changes. Cats come oldest first. */
export function withChanges(synced: ReadonlyMap<string, OwnRecord>, unsent: Change[]): CatBook {
  const records = new Map(synced)
  for (const change of unsent) apply(records, change)

  const book = emptyBook()
  for (const record of records.values()) {
    const ofItsKind: OwnRecord[] = book[record.kind]
    if (record.kind === 'cat' || records.has(record.catId)) ofItsKind.push(record)
  }
  book.cat.sort(oldestFirst)
  return book
}
