import { buffer } from 'node:stream/consumers'
import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'
import { listenOnLoopback } from './loopback'

interface ReceivedMail {
  to: string
  subject: string
  text: string
  /** By lower-case name. */
  headers: Record<string, string>
  receivedAt: string
}

export type Inbox = Awaited<ReturnType<typeof openInbox>>

/** A real SMTP server that keeps what it is sent in memory, newest first. */
export async function openInbox() {
  const mails: ReceivedMail[] = []

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({ subject = '', text = '', headers }) => {
          mails.unshift({
            to: envelope.rcptTo.map(({ address }) => address).join(', '),
            subject,
            text,
            headers: Object.fromEntries(headers.map(({ key, value }) => [key, value])),
            receivedAt: new Date().toISOString(),
          })
          done()
        }, done)
    },
  })
  // A sender that is killed mid-mail resets its connection, which is no fault of the inbox.
  smtp.on('error', () => undefined)

  const mailTo = (address: string) => mails.filter(mail => mail.to === address)

  return {
    url: `smtp://127.0.0.1:${await listenOnLoopback(smtp.server)}`,
    mails,
    mailTo,
    newestCode(address: string): string {
      const [code] = mailTo(address).flatMap(mail => /^\d{6}\b/.exec(mail.subject) ?? [])
      if (!code) throw new Error(`No code has been mailed to ${address}`)
      return code
    },
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  }
}
