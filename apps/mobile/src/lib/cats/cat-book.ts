import { createStore } from 'zustand'
import { shallow } from 'zustand/shallow'
import type { OutboxStore, Queued } from '../outbox/write'
import { withChanges, type Change } from './changes'
import { emptyBook } from './records'
import type { SyncedRecords } from './synced-records'

const recordKinds = Object.keys(emptyBook())

export const queuedChanges = (items: Queued<string, unknown>[]) =>
  items.filter((item): item is Queued<string, Change> => recordKinds.includes(item.kind))

/**
 * What the screens show: the synced records with the outbox laid over them. A change is stored in
 * the outbox alone, so it is never half saved, and discarding it undoes it.
 */
export function openCatBook(synced: SyncedRecords['store'], outbox: OutboxStore) {
  const book = createStore(emptyBook)
  let sources: unknown[] = []

  function rebuild(): void {
    const { snapshot } = synced.getState()
    const unsent = queuedChanges(outbox.getState().items).map(item => item.payload)
    if (!snapshot || shallow(sources, [snapshot, ...unsent])) return
    sources = [snapshot, ...unsent]
    book.setState(withChanges(snapshot.records, unsent))
  }

  synced.subscribe(rebuild)
  outbox.subscribe(rebuild)
  return book
}
