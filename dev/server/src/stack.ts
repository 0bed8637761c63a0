import { createLog } from '@whiskerhood/backend/log'
import { openParts, type Parts } from '@whiskerhood/backend/parts'
import { startServer } from '@whiskerhood/backend/server'
import { readSettings } from '@whiskerhood/backend/settings'
import cors from 'cors'
import express from 'express'
import { openInbox, type Inbox } from './inbox'
import { reservePort, LOOPBACK } from './loopback'

type Environment = Record<string, string | undefined>

/** A running server and the inbox that it mails to. */
export interface Stack {
  url: string
  inbox: Inbox
  parts: Parts
  stop(): Promise<void>
}

interface StackOptions {
  /** At least `DATABASE_URL` and `MEDIA_DIR`. */
  environment: Environment
  /** A phone app has no origin. The browser preview has one, which the server must let in. */
  previewOrigin?: string
  logTo?: { write(line: string): void }
}

/** The settings of a server on this machine, apart from where it stores things. */
export const localEnvironment = (port: number, inbox: Pick<Inbox, 'url'>) => ({
  HOST: LOOPBACK,
  PORT: String(port),
  PUBLIC_URL: `http://localhost:${port}`,
  SMTP_URL: inbox.url,
  MAIL_FROM: 'Whiskerhood <hello@whiskerhood.test>',
  CONTACT_EMAIL: 'help@whiskerhood.test',
  SECRET_KEY: 'for-this-machine-only-and-no-secret',
})

export async function startStack(options: StackOptions): Promise<Stack> {
  const { environment, previewOrigin, logTo } = options
  const inbox = await openInbox()
  const port = Number(environment.PORT ?? (await reservePort()))
  const settings = readSettings({ ...localEnvironment(port, inbox), ...environment })
  const app = express()
  if (previewOrigin) {
    settings.passkeyOrigins.push(previewOrigin)
    app.use(cors({ origin: previewOrigin, exposedHeaders: 'retry-after', maxAge: 600 }))
  }
  const parts = await openParts(settings, createLog(settings, logTo))
  const server = await startServer(parts, app)

  return {
    url: settings.publicUrl,
    inbox,
    parts,
    async stop() {
      await server.stop()
      await inbox.close()
    },
  }
}
