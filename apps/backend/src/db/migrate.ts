import { runMigrations } from 'graphile-worker'
import { runner } from 'node-pg-migrate'
import pg from 'pg'
import type { Logger } from 'pino'
import { packageFolder } from '../paths'
import { SettingsError } from '../settings'
import { jobLogger } from './job-queue'

export async function migrate(databaseUrl: string, log: Logger): Promise<void> {
  const client = new pg.Client(databaseUrl)
  await client.connect().catch((cause: unknown) => {
    throw new SettingsError(`Whiskerhood cannot connect to DATABASE_URL: ${String(cause)}`)
  })
  try {
    // Servers that start together take turns. The lock ends with the connection.
    await client.query(`SELECT pg_advisory_lock(hashtext('whiskerhood migrations'))`)
    await runMigrations({ connectionString: databaseUrl, logger: jobLogger(log) })
    const applied = await runner({
      dbClient: client,
      dir: packageFolder('migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: message => log.debug(message),
    })
    for (const { name } of applied) log.info({ migration: name }, 'migrated')
  } finally {
    await client.end()
  }
}
