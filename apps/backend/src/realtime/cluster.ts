import { EventEmitter, once } from 'node:events'
import { createAdapter } from '@socket.io/postgres-adapter'
import { createPool } from '../db/pool'
import type { Parts } from '../parts'

/** PostgreSQL refuses a NOTIFY of 8,000 bytes, which the adapter's own threshold lets through. */
const MAX_NOTIFY_BYTES = 7999

/** Shares events with the other servers through PostgreSQL. Resolves once it hears theirs. */
export async function joinCluster({ db, log, settings, sockets: { io } }: Parts) {
  // The adapter keeps this pool's one connection to listen on, and speaks through the services'.
  const pool = createPool(settings, log, { max: 1 })
  pool.query = db.pool.query.bind(db.pool)

  const listener = new EventEmitter()
  pool.on('connect', client => {
    // After a cut the adapter asks for a new connection, and never gives the old one back.
    client.once('end', () => client.release(true))
    // Its only query here is LISTEN.
    client.once('drain', () => listener.emit('listening'))
  })

  io.adapter(
    createAdapter(pool, {
      payloadThreshold: MAX_NOTIFY_BYTES,
      errorHandler: err => log.warn({ err }, 'socket event not shared'),
    })
  )
  await once(listener, 'listening')

  // What other servers said during a cut is lost. A phone that reconnects catches up.
  listener.on('listening', () => {
    for (const socket of io.sockets.sockets.values()) socket.conn.close()
  })

  return { leave: () => pool.end() }
}
