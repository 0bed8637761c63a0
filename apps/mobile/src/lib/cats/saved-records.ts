import type { CatRecord } from '@whiskerhood/shared'
import { z } from 'zod'
import type { AccountStorage } from '../storage'

/** What the server held at one revision. */
export interface Snapshot {
  records: ReadonlyMap<string, CatRecord>
  /** Null until the phone has had everything once. */
  revision: number | null
}

/**
 * Ids are random, so their ends spread the records evenly over 256 values. A key for each record
 * would slow every listing of the keys, and one value for all would outgrow Android's 2 MB.
 */
const bucketOf = (id: string) => id.slice(-2)

const bucketOutline = z.array(z.object({ id: z.string(), kind: z.string() }))

/** The phone's stored copy of the member's cats and health records. */
export function openSavedRecords(storage: AccountStorage) {
  const buckets = storage.shelf<CatRecord[]>('cat-records')
  const sync = storage.shelf<{ revision: number | null; count: number }>('cat-sync')

  return {
    async load(): Promise<Snapshot> {
      const [saved, last] = await Promise.all([buckets.all(bucketOutline), sync.get('last')])
      const records = new Map(
        Object.values(saved)
          .flat()
          .map(record => [record.id, record])
      )
      // A wrong count means a damaged value, so everything is fetched again.
      return { records, revision: last?.count === records.size ? last.revision : null }
    },

    /** Writes only the values that hold a changed record, and the revision after them. */
    async save({ records, revision }: Snapshot, changedIds: string[]): Promise<void> {
      const changed = new Map<string, CatRecord[]>(changedIds.map(id => [bucketOf(id), []]))
      for (const record of records.values()) changed.get(bucketOf(record.id))?.push(record)
      await Promise.all([...changed].map(([key, bucket]) => buckets.set(key, bucket)))
      await sync.set('last', { revision, count: records.size })
    },
  }
}
