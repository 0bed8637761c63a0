import { EventEmitter } from 'node:events'
import { ApiError } from '@whiskerhood/shared'
import pg from 'pg'
import type { Logger } from 'pino'
import sql, { type Sql } from 'sql-template-tag'
import type { Settings } from '../settings'
import type { Announce, OnAnnounced } from './announcements'
import { createServicePool } from './pool'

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
}

export interface Database extends Queries {
  /** For libraries that bring their own SQL. */
  pool: pg.Pool
  transaction<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result>
  onAnnounced: OnAnnounced
  close(): Promise<void>
}

/** Every text is prepared once a connection, so pass lists as arrays, never as joined values. */
const statementNames = new Map<string, string>()

function prepared({ text, values }: Sql): pg.QueryConfig {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`
  statementNames.set(text, name)
  return { name, text, values }
}

/** SQLSTATE classes that a second try may not meet: connection, deadlock, resources, shutdown. */
const PASSING_FAULT = /^(08|40|53|57)/

async function execute(client: pg.Pool | pg.PoolClient, query: Sql): Promise<pg.QueryResult> {
  try {
    return await client.query(prepared(query))
  } catch (cause) {
    if (cause instanceof pg.DatabaseError && !PASSING_FAULT.test(cause.code ?? '')) throw cause
    throw new ApiError('unavailable', { cause })
  }
}

function queriesOn(client: pg.Pool | pg.PoolClient, announce: Announce): Queries {
  const all = async <Row>(query: Sql) => (await execute(client, query)).rows as Row[]
  return {
    all,
    first: async <Row>(query: Sql) => (await all<Row>(query))[0],
    async one<Row>(query: Sql) {
      const [row] = await all<Row>(query)
      if (!row) throw new ApiError('not_found')
      return row
    },
    run: async query => (await execute(client, query)).rowCount ?? 0,
    announce,
  }
}

export function openDatabase(settings: Settings, log: Logger): Database {
  const pool = createServicePool(settings, log)
  const listeners = new EventEmitter()
  const announce: Announce = (name, news) => listeners.emit(name, news)
  return {
    ...queriesOn(pool, announce),
    pool,
    onAnnounced: (name, listener) => listeners.on(name, listener),
    async transaction(work) {
      const client = await pool.connect().catch((cause: unknown) => {
        throw new ApiError('unavailable', { cause })
      })
      const held: Parameters<Announce>[] = []
      const tx = queriesOn(client, (name, news) => held.push([name, news]))
      let isBroken = false
      try {
        await tx.run(sql`BEGIN`)
        const result = await work(tx)
        await tx.run(sql`COMMIT`)
        for (const [name, news] of held) announce(name, news)
        return result
      } catch (error) {
        await client.query('ROLLBACK').catch(() => (isBroken = true))
        throw error
      } finally {
        client.release(isBroken)
      }
    },
    close: () => pool.end(),
  }
}
