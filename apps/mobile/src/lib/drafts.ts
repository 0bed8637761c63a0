import { z } from 'zod'
import { createStore } from 'zustand'
import type { Shelf } from './storage'

const outline = z.union([z.string(), z.array(z.unknown()), z.object({})])

/** What a person has typed and not yet sent, saved as they type. */
export async function openDrafts(shelf: Shelf<unknown>) {
  const store = createStore<Record<string, unknown>>()(() => ({}))
  store.setState(await shelf.all(outline))
  return {
    store,
    /** `undefined` discards the draft. */
    save(key: string, draft: unknown): Promise<void> {
      store.setState({ [key]: draft })
      return draft === undefined ? shelf.remove(key) : shelf.set(key, draft)
    },
  }
}
