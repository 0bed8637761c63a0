import type { Logger } from 'pino'
import { openDatabase, type Database } from './db/database'
import { migrate } from './db/migrate'
import type { Mailer } from './mail/mailer'
import { createSmtpMailer } from './mail/smtp-mailer'
import { createSockets, type Sockets } from './realtime/sockets'
import { createRateLimits, type RateLimits } from './services/rate-limits'
import type { Settings } from './settings'

/** Everything outside the process that the server works with. */
export interface Parts {
  settings: Settings
  log: Logger
  db: Database
  mailer: Mailer
  limits: RateLimits
  sockets: Sockets
}

/** Runs pending migrations, then connects. The caller closes `db` when it is done. */
export async function openParts(settings: Settings, log: Logger): Promise<Parts> {
  await migrate(settings.databaseUrl, log)
  const db = openDatabase(settings, log)
  return {
    settings,
    log,
    db,
    mailer: createSmtpMailer(settings),
    limits: createRateLimits(db, settings),
    sockets: createSockets(),
  }
}
