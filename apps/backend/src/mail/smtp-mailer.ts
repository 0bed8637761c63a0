import { ApiError } from '@whiskerhood/shared'
import { createTransport } from 'nodemailer'
import { z } from 'zod'
import type { Settings } from '../settings'
import type { Mailer } from './mailer'

/** Short enough that a hung mail server is reported before the app's 15 s run out. */
const TIMEOUT_MS = 8000

const refusedRecipient = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([501, 550, 551, 553]),
})

export function createSmtpMailer({ smtpUrl, mailFrom, contactEmail }: Settings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from: mailFrom, replyTo: contactEmail })
      } catch (cause) {
        const isRefusal = refusedRecipient.safeParse(cause).success
        throw new ApiError(isRefusal ? 'address_refused' : 'mail_unavailable', { cause })
      }
    },
  }
}
