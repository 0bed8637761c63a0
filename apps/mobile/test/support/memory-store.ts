import type { KeyValueStore } from '../../src/lib/storage'

/** A phone's storage, which outlives any one run of the app. */
export function createMemoryStore() {
  const values = new Map<string, string>()
  const store: KeyValueStore = {
    getAllKeys: async () => [...values.keys()],
    multiGet: async keys => keys.map(key => [key, values.get(key) ?? null]),
    multiSet: async pairs => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async keys => keys.forEach(key => values.delete(key)),
  }
  return { store, values }
}
