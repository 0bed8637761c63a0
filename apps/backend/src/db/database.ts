import { EventEmitter } from 'node:events'
import { ApiError, hasErrorCode } from '@whiskerhood/shared'
import pg from 'pg'
import type { Logger } from 'pino'
import sql, { type Sql } from 'sql-template-tag'
import type { Settings } from '../settings'
import type { Announce, OnAnnounced } from './announcements'
import { closePool, createServicePool } from './pool'

/** Runs SQL, on the pool or inside a transaction. */
export interface Queries {
  all<Row>(query: Sql): Promise<Row[]>
  first<Row>(query: Sql): Promise<Row | undefined>
  /** The first row, or a `not_found` error. */
  one<Row>(query: Sql): Promise<Row>
  /** How many rows the statement changed or returned. */
  run(query: Sql): Promise<number>
  /** Tells this server's listeners of a write: at once, or if and when the transaction commits. */
  announce: Announce
  /** Where these queries run, for a library that must run its own SQL in the same place. */
  client: pg.Pool | pg.PoolClient
}

export interface Database extends Queries {
  /** For libraries that bring their own SQL. */
  pool: pg.Pool
  transaction<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result>
  onAnnounced: OnAnnounced
  /** The same database, for work that may take longer than a caller would wait. */
  withTimeout(ms: number): Database
  close(): Promise<void>
}

/** Every text is prepared once a connection, so pass lists as arrays, never as joined values. */
const statementNames = new Map<string, string>()

function prepared({ text, values }: Sql, timeoutMs?: number) {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`
  statementNames.set(text, name)
  return { name, text, values, query_timeout: timeoutMs }
}

/** SQLSTATE classes that a second try may not meet: connection, deadlock, resources, shutdown. */
const PASSING_FAULT = /^(08|40|53|57)/

/** The row that a write refers to went between its check and its commit, as in a purge. */
const FOREIGN_KEY_VIOLATION = '23503'

function rethrow(cause: unknown): never {
  if (cause instanceof pg.DatabaseError && cause.code === FOREIGN_KEY_VIOLATION) {
    throw new ApiError('not_found', { cause })
  }
  if (cause instanceof pg.DatabaseError && !PASSING_FAULT.test(cause.code ?? '')) throw cause
  throw new ApiError('unavailable', { cause })
}

function queriesOn(
  client: pg.Pool | pg.PoolClient,
  announce: Announce,
  timeoutMs?: number
): Queries {
  const execute = (query: Sql) => client.query(prepared(query, timeoutMs)).catch(rethrow)
  const all = async <Row>(query: Sql) => (await execute(query)).rows as Row[]
  return {
    all,
    first: async <Row>(query: Sql) => (await all<Row>(query))[0],
    async one<Row>(query: Sql) {
      const [row] = await all<Row>(query)
      if (!row) throw new ApiError('not_found')
      return row
    },
    run: async query => (await execute(query)).rowCount ?? 0,
    announce,
    client,
  }
}

function databaseOn(pool: pg.Pool, listeners: EventEmitter, timeoutMs?: number): Database {
  const announce: Announce = (name, news) => listeners.emit(name, news)
  return {
    ...queriesOn(pool, announce, timeoutMs),
    pool,
    onAnnounced: (name, listener) => listeners.on(name, listener),
    withTimeout: ms => databaseOn(pool, listeners, ms),
    async transaction(work) {
      const client = await pool.connect().catch(rethrow)
      const held: Parameters<Announce>[] = []
      const tx = queriesOn(client, (name, news) => held.push([name, news]), timeoutMs)
      let isBroken = false
      try {
        await tx.run(sql`BEGIN`)
        const result = await work(tx)
        await tx.run(sql`COMMIT`)
        for (const [name, news] of held) announce(name, news)
        return result
      } catch (error) {
        // A ROLLBACK would wait behind a query that hangs. Dropping the connection rolls back too.
        isBroken = hasErrorCode(error, 'unavailable')
        if (!isBroken) await client.query('ROLLBACK').catch(() => (isBroken = true))
        throw error
      } finally {
        client.release(isBroken)
      }
    },
    close: () => closePool(pool),
  }
}

export const openDatabase = (settings: Settings, log: Logger): Database =>
  databaseOn(createServicePool(settings, log), new EventEmitter())
