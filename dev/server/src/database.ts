import { userInfo } from 'node:os'
import pg from 'pg'

class NoDatabaseError extends Error {
  constructor(cause: unknown) {
    const reason: unknown = cause instanceof AggregateError ? cause.errors[0] : cause
    super(
      [
        `Whiskerhood needs PostgreSQL and could not use it (${String(reason)}).`,
        'Start a PostgreSQL 15 or later server on localhost, or name one whose user may create databases:',
        '  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/whiskerhood npm run dev',
      ].join('\n')
    )
  }
}

/** A database on the server that `DATABASE_URL` or the `PG*` variables name, or else on localhost. */
export function databaseUrlFor(name: string): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username)
  const url = new URL(process.env.DATABASE_URL ?? `postgres:///?user=${user}`)
  url.pathname = `/${name}`
  return url.href
}

export async function withConnection<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 })
  await client.connect()
  return work(client).finally(() => client.end())
}

async function administer(statement: string): Promise<void> {
  try {
    await withConnection(databaseUrlFor('postgres'), client => client.query(statement))
  } catch (cause) {
    throw new NoDatabaseError(cause)
  }
}

export const createDatabase = (name: string, template = 'template0') =>
  administer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`
  )

export async function dropDatabase(name: string): Promise<void> {
  // WITH (FORCE) would fail for an ordinary user whenever autovacuum is at work there.
  await administer(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = ${pg.escapeLiteral(name)} AND usename = user`)
  await administer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`)
}

const NO_SUCH_DATABASE = '3D000'

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await withConnection(url, client => client.query('SELECT'))
  } catch (cause) {
    const isMissing = cause instanceof pg.DatabaseError && cause.code === NO_SUCH_DATABASE
    if (!isMissing) throw new NoDatabaseError(cause)
    await createDatabase(decodeURIComponent(new URL(url).pathname.slice(1)))
  }
}
