import { useStore } from 'zustand'
import { showError } from '../store/overlays'
import { currentAccount, useAccount } from '../store/session'

/** `undefined` discards the draft. */
export const saveDraft = (key: string, draft: unknown) =>
  void currentAccount().drafts.save(key, draft).catch(showError)

/** Like `useState`, but it survives a restart, and follows a guest who signs in. */
export function useDraft<Draft>(key: string, empty: Draft) {
  const draft = useStore(useAccount().drafts.store, drafts => drafts[key] as Draft | undefined)
  const setDraft = (next: Draft) => saveDraft(key, next === empty ? undefined : next)
  return [draft ?? empty, setDraft] as const
}
