import type { Server } from 'node:http'
import { ApiError } from '@whiskerhood/shared'
import { toApiError } from '../middleware/error-handler'
import type { Parts } from '../parts'
import { authenticate } from '../services/accounts/sessions'
import { deliverAlerts } from './alert-delivery'
import { joinCluster } from './cluster'
import { roomsOf, type SocketCaller } from './sockets'

async function admit({ db, limits }: Parts, token: unknown): Promise<SocketCaller> {
  if (typeof token !== 'string') throw new ApiError('unauthorized')
  const viewer = await authenticate(db, token)
  await limits.spend('reads', viewer.id)
  return { token, viewer }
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
        const error = toApiError(thrown)
        next(Object.assign(new Error(error.code), { data: error.toJSON() }))
      }
    )
  })
  io.on('connection', socket => {
    void socket.join(roomsOf(socket.data.viewer))
  })
  io.attach(server)

  return {
    async stop() {
      await io.close()
      await cluster.leave()
    },
  }
}
