import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import type { Queued } from '../lib/outbox/write'
import type { Payloads } from '../lib/writes'
import { showError } from '../store/overlays'
import { currentAccount, useAccount } from '../store/session'

type Kind = keyof Payloads

export type QueuedWrite<Of extends Kind = Kind> = Queued<Of, Payloads[Of]>

/** Queues a write. Resolves false, having told the member, if the phone could not save it. */
export async function enqueue<Of extends Kind>(kind: Of, payload: Payloads[Of]): Promise<boolean> {
  try {
    await currentAccount().outbox.add(kind, payload)
    return true
  } catch (error) {
    showError(error)
    return false
  }
}

/** Something drawn from the unsent writes. It redraws its component only when that changes. */
export const useOutbox = <Result>(select: (items: QueuedWrite[]) => Result) =>
  useStore(
    useAccount().outbox.store,
    useShallow(state => select(state.items))
  )

/** The unsent writes of one kind, oldest first. */
export const useQueued = <Of extends Kind>(
  kind: Of,
  matches: (payload: Payloads[Of]) => boolean = () => true
) =>
  useOutbox(items =>
    items
      .filter((item): item is QueuedWrite<Of> => item.kind === kind)
      .filter(item => matches(item.payload))
  )
