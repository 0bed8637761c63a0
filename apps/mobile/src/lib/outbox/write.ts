import type { ErrorCode } from '@whiskerhood/shared'
import type { ParseKeys } from 'i18next'
import type { StoreApi } from 'zustand'

/** One kind of change that can wait for a connection. Its payload is saved on the phone as JSON. */
export interface Write<Payload> {
  /** Names it under Unsent items. */
  label: ParseKeys
  /** What the member wrote, to show there. */
  text?(payload: Payload): string | undefined
  /** Writes in one lane go in order. Lanes do not wait for each other. */
  lane(payload: Payload): string
  /**
   * Marks a toggle, such as a like. Only the last wish in its lane is sent, and a refused one is
   * dropped, since it holds nothing to lose.
   */
  isWish?: true
  /** Calls the server and puts the answer in the cache. It may run more than once. */
  send(payload: Payload): Promise<void>
  /** Frees what the payload held on to, once it is sent or discarded. */
  release?(payload: Payload): Promise<void>
}

export type WritesOf<Payloads> = { [Kind in keyof Payloads]: Write<Payloads[Kind]> }

export interface Queued<Kind, Payload> {
  /** Its place in the queue. A counter, because a phone's clock can jump. */
  order: number
  kind: Kind
  payload: Payload
  queuedAt: string
  /** Set once the server has refused it. It then waits for Retry or Discard. */
  refusal?: ErrorCode
}

/** The queue, for what only watches it. */
export type OutboxStore = Pick<
  StoreApi<{ items: Queued<string, unknown>[] }>,
  'getState' | 'subscribe'
>

export const defineWrite = <Payload>(write: Write<Payload>) => write
