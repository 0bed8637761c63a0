import { randomUUID } from 'expo-crypto'
import { editsBetween, type Change } from '../lib/cats/changes'
import type { OwnCat, OwnRecord, RecordOf } from '../lib/cats/records'
import type { Payloads } from '../lib/writes'
import { enqueue } from './use-outbox'

// Each of these works offline, and resolves with whether the change is safe on the phone.

type Fields<Kind> = Omit<RecordOf<Kind>, 'kind' | 'id' | 'createdAt'>

const queue = (change: Pick<Change, 'action' | 'record'> & { edits?: object }) =>
  enqueue(change.record.kind, { id: randomUUID(), ...change } as Payloads[OwnRecord['kind']])

const newRecord = <Kind extends OwnRecord['kind']>(kind: Kind, fields: Fields<Kind>) =>
  ({ ...fields, kind, id: randomUUID(), createdAt: new Date().toISOString() }) as RecordOf<Kind>

export const addRecord = <Kind extends OwnRecord['kind']>(kind: Kind, fields: Fields<Kind>) =>
  queue({ action: 'add', record: newRecord(kind, fields) })

/** `record` is the record as the member saw it, which may by now be out of date. */
export async function editRecord<Edited extends OwnRecord>(
  record: Edited,
  values: NoInfer<Partial<Edited>>
) {
  const edits = editsBetween(record, values)
  return Object.keys(edits).length === 0 || queue({ action: 'edit', record, edits })
}

export const deleteRecord = (record: OwnRecord) => queue({ action: 'delete', record })

/** The photo is a change of its own, so that a refused photo cannot cost the rest. */
export async function editCat(cat: OwnCat, { photo = cat.photo, ...card }: Partial<Fields<'cat'>>) {
  return (await editRecord(cat, card)) && editRecord(cat, { photo })
}

export async function addCat({ photo, ...card }: Fields<'cat'>): Promise<boolean> {
  const record = newRecord('cat', { ...card, photo: null })
  if (!(await queue({ action: 'add', record }))) return false
  await editRecord(record, { photo })
  return true
}
