import { hasErrorCode } from '@whiskerhood/shared'

export interface Mail {
  to: string
  subject: string
  /** Plain text, so that nothing a member wrote can become markup. */
  text: string
  headers?: Record<string, string>
}

export interface Mailer {
  /** Resolves once the mail is accepted; rejects with `address_refused` or `mail_unavailable`. */
  send(mail: Mail): Promise<void>
}

/** For the `catch` of a notice: no later try would reach a mailbox that is closed. */
export function allowClosedMailbox(error: unknown): void {
  if (!hasErrorCode(error, 'address_refused')) throw error
}
