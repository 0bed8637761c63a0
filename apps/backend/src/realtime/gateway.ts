import type { Server } from 'node:http'
import { ApiError, type ErrorBody } from '@whiskerhood/shared'
import type { Socket } from 'socket.io'
import { toApiError } from '../middleware/error-handler'
import type { Parts } from '../parts'
import { authenticate } from '../services/accounts/sessions'
import { deliverAlerts } from './alert-delivery'
import { joinCluster } from './cluster'
import { createEventServer } from './events'
import { roomsOf, type SocketCaller } from './sockets'

function refusalOf({ log }: Parts, thrown: unknown): ErrorBody {
  const error = toApiError(thrown)
  if (error.status >= 500) log.error({ err: error.cause ?? error }, error.code)
  return error.toJSON()
}

async function admit({ db, limits }: Parts, token: unknown): Promise<SocketCaller> {
  if (typeof token !== 'string') throw new ApiError('unauthorized')
  const viewer = await authenticate(db, token)
  await limits.spend('reads', viewer.id)
  return { token, viewer }
}

const isAcknowledger = (value: unknown): value is (reply: unknown) => void =>
  typeof value === 'function'

function answerEvents(parts: Parts, socket: Socket, caller: SocketCaller): void {
  const serve = createEventServer(parts, caller)
  socket.onAny((name: string, ...values: unknown[]) => {
    const acknowledge = values.find(isAcknowledger)
    serve(name, values[0]).then(acknowledge, (thrown: unknown) => {
      const error = refusalOf(parts, thrown)
      if (acknowledge) acknowledge({ error })
      else socket.emit('refused', error)
    })
  })
}

/** Accepts members' sockets on the HTTP server's port. */
export async function startGateway(parts: Parts, server: Server) {
  const { io } = parts.sockets
  const cluster = await joinCluster(parts)
  deliverAlerts(parts)

  io.use((socket, next) => {
    admit(parts, socket.handshake.auth.token).then(
      caller => {
        socket.data = caller
        next()
      },
      (thrown: unknown) => {
        const data = refusalOf(parts, thrown)
        next(Object.assign(new Error(data.code), { data }))
      }
    )
  })
  io.on('connection', socket => {
    void socket.join(roomsOf(socket.data.viewer))
    answerEvents(parts, socket, socket.data)
    // A sign-out since the admission found no socket to close, so the token is checked once more.
    authenticate(parts.db, socket.data.token).catch(() => socket.disconnect(true))
  })
  io.attach(server)

  return {
    async stop() {
      await io.close()
      await cluster.leave()
    },
  }
}
