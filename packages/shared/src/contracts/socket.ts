import type { Alert } from './alerts'
import type { ErrorBody } from './errors'

/**
 * What the server tells a member's phones, and each event's payload. Events can be lost or arrive
 * out of order, so a client fetches again whenever it connects. No payload holds `undefined`.
 */
export interface ServerEvents {
  'alert:new': Alert
  /** One of the member's phones has read this alert and every older one. */
  'alert:read': { id: string }
  /** The error of an event that was sent without asking for an acknowledgement. */
  refused: ErrorBody
}
