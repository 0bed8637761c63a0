import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage'
import { ApiError } from '@whiskerhood/shared'
import type { z } from 'zod'

/** The version of what is stored under these keys. A new one needs a migration from the last. */
const FORMAT = 'v1'

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>

/**
 * One kind of record. Each has a key of its own, since Android fails on values near 2 MB. A record
 * that is not JSON, or does not fit the `outline` it is read with, is reported and dropped.
 */
export interface Shelf<Value> {
  all(outline?: z.ZodType): Promise<Record<string, Value>>
  get(key: string, outline?: z.ZodType): Promise<Value | undefined>
  /** Rejects with `storage_full` if the phone cannot save it. */
  set(key: string, value: Value): Promise<void>
  remove(key: string): Promise<void>
}

interface ShelfOptions {
  store: KeyValueStore
  /** Once it is aborted nothing more is written, so late work cannot undo a wipe. */
  signal?: AbortSignal
  onDamaged: () => void
}

const prefixOf = (path: string[]) => `${[FORMAT, ...path].join('/')}/`

const keysUnder = async (store: KeyValueStore, prefix: string) =>
  (await store.getAllKeys()).filter(key => key.startsWith(prefix))

export function openShelf<Value>(path: string[], options: ShelfOptions): Shelf<Value> {
  const { store, signal, onDamaged } = options
  const prefix = prefixOf(path)

  async function read(keys: string[], outline?: z.ZodType): Promise<Record<string, Value>> {
    const records: Record<string, Value> = {}
    for (const [key, text] of keys.length > 0 ? await store.multiGet(keys) : []) {
      if (text === null) continue
      try {
        const value = JSON.parse(text) as Value
        outline?.parse(value)
        records[key.slice(prefix.length)] = value
      } catch {
        onDamaged()
        // A full phone may refuse even this, and the app must still start.
        await store.multiRemove([key]).catch(() => undefined)
      }
    }
    return records
  }

  return {
    all: async outline => read(await keysUnder(store, prefix), outline),
    get: async (key, outline) => (await read([prefix + key], outline))[key],
    async set(key, value) {
      if (signal?.aborted) throw new ApiError('unauthorized')
      await store.multiSet([[prefix + key, JSON.stringify(value)]]).catch((cause: unknown) => {
        throw new ApiError('storage_full', { cause })
      })
    },
    remove: key => store.multiRemove([prefix + key]),
  }
}

export type AccountStorage = ReturnType<typeof openStorage>

/** What one account keeps on the phone. Its `owner` is a member's id, or a name for the guest. */
export function openStorage({ owner, ...options }: ShelfOptions & { owner: string }) {
  const shelf = <Value>(name: string) => openShelf<Value>([owner, name], options)

  return {
    shelf,

    /** Moves another owner's records of one kind to this account. */
    async takeOver(previousOwner: string, name: string): Promise<void> {
      const theirs = openShelf([previousOwner, name], options)
      for (const [key, value] of Object.entries(await theirs.all())) {
        await shelf(name).set(key, value)
        await theirs.remove(key)
      }
    },

    async wipe(): Promise<void> {
      const keys = await keysUnder(options.store, prefixOf([owner]))
      if (keys.length > 0) await options.store.multiRemove(keys)
    },
  }
}
