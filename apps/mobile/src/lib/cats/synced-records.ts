import type { Client, Output } from '@whiskerhood/shared'
import { createStore } from 'zustand'
import { oneAtATime } from '../one-at-a-time'
import type { AccountStorage } from '../storage'
import { openSavedRecords, type Snapshot } from './saved-records'

type Changes = Output<'listCatChanges'>

interface SyncState {
  /** Null until the phone's copy has been read. */
  snapshot: Snapshot | null
  /** Why the last pull failed. */
  error: unknown
}

/** Every page before any is shown: half a history could make a replaced dose look overdue. */
async function fetchChanges(api: Client, after: number): Promise<Changes> {
  const page = await api.listCatChanges({ after })
  if (!page.hasMore) return page
  const rest = await fetchChanges(api, page.revision)
  return {
    ...rest,
    records: [...page.records, ...rest.records],
    deletedIds: [...page.deletedIds, ...rest.deletedIds],
  }
}

function advance(snapshot: Snapshot, changes: Changes) {
  const records = new Map(snapshot.records)
  const deleted = new Set(changes.deletedIds)
  const changedIds = changes.records.map(({ id }) => id)
  for (const record of changes.records) records.set(record.id, record)
  for (const [id, record] of records) {
    if (deleted.has(id) || (record.kind !== 'cat' && deleted.has(record.catId))) {
      records.delete(id)
      changedIds.push(id)
    }
  }
  return { next: { records, revision: changes.revision }, changedIds }
}

export type SyncedRecords = ReturnType<typeof openSyncedRecords>

/**
 * The records as the server last had them. Nothing is read before the first pull, so that years of
 * logs do not hold up the app's start.
 */
export function openSyncedRecords(storage: AccountStorage, api: Client) {
  const saved = openSavedRecords(storage)
  const store = createStore<SyncState>(() => ({ snapshot: null, error: null }))

  async function catchUp(): Promise<void> {
    const snapshot = store.getState().snapshot ?? (await saved.load())
    store.setState({ snapshot, error: null })

    const changes = await fetchChanges(api, snapshot.revision ?? 0)
    if (changes.revision === snapshot.revision) return
    const { next, changedIds } = advance(snapshot, changes)
    await saved.save(next, changedIds)
    store.setState({ snapshot: next })
  }

  return {
    store,
    /** Resolves once all that the server had at the time of the call is saved on the phone. */
    pull: oneAtATime(() =>
      catchUp().catch((error: unknown) => {
        store.setState({ error })
        throw error
      })
    ),
  }
}
