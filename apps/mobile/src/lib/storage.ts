import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage'
import { ApiError } from '@whiskerhood/shared'

/** The version of what is stored under these keys. A new one needs a migration from the last. */
const FORMAT = 'v1'

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>

/** One kind of record. Each has a key of its own, since Android fails on values near 2 MB. */
export interface Shelf<Value> {
  all(): Promise<Record<string, Value>>
  get(key: string): Promise<Value | undefined>
  /** Rejects with `storage_full` if the phone cannot save it. */
  set(key: string, value: Value): Promise<void>
  remove(key: string): Promise<void>
}

interface StorageOptions {
  store: KeyValueStore
  /** A member's id, or a name for the guest. */
  owner: string
  /** Once it is aborted nothing more is written, so late work cannot undo a wipe. */
  signal: AbortSignal
  onDamaged: () => void
}

const prefixOf = (...path: string[]) => `${[FORMAT, ...path].join('/')}/`

export type AccountStorage = ReturnType<typeof openStorage>

/** What one account keeps on the phone. */
export function openStorage({ store, owner, signal, onDamaged }: StorageOptions) {
  const keysUnder = async (prefix: string) =>
    (await store.getAllKeys()).filter(key => key.startsWith(prefix))

  function shelf<Value>(name: string, shelfOwner = owner): Shelf<Value> {
    const prefix = prefixOf(shelfOwner, name)

    async function read(keys: string[]): Promise<Record<string, Value>> {
      const records: Record<string, Value> = {}
      for (const [key, text] of keys.length > 0 ? await store.multiGet(keys) : []) {
        try {
          if (text !== null) records[key.slice(prefix.length)] = JSON.parse(text) as Value
        } catch {
          onDamaged()
          await store.multiRemove([key])
        }
      }
      return records
    }

    return {
      all: async () => read(await keysUnder(prefix)),
      get: async key => (await read([prefix + key]))[key],
      async set(key, value) {
        if (signal.aborted) throw new ApiError('unauthorized')
        await store.multiSet([[prefix + key, JSON.stringify(value)]]).catch((cause: unknown) => {
          throw new ApiError('storage_full', { cause })
        })
      },
      remove: key => store.multiRemove([prefix + key]),
    }
  }

  return {
    shelf: <Value>(name: string) => shelf<Value>(name),

    /** Moves another owner's records of one kind to this account. */
    async takeOver(previousOwner: string, name: string): Promise<void> {
      const theirs = shelf(name, previousOwner)
      for (const [key, value] of Object.entries(await theirs.all())) {
        await shelf(name).set(key, value)
        await theirs.remove(key)
      }
    },

    async wipe(): Promise<void> {
      const keys = await keysUnder(prefixOf(owner))
      if (keys.length > 0) await store.multiRemove(keys)
    },
  }
}
