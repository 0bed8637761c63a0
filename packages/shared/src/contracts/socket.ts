import type { ErrorBody } from './errors'

/**
 * What the server tells a member's phones, and each event's payload. Events can be lost or arrive
 * out of order, so a client fetches again whenever it connects. No payload holds `undefined`.
 */
export interface ServerEvents {
  /** The error of an event that was sent without asking for an acknowledgement. */
  refused: ErrorBody
}
