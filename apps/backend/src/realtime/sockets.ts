import type { ServerEvents } from '@whiskerhood/shared'
import { Server, type DefaultEventsMap } from 'socket.io'
import type { Viewer } from '../services/accounts/sessions'

/** A larger frame is not read: its own connection is closed with "message too big". */
const MAX_FRAME_BYTES = 1024 * 1024

const memberRoom = (id: string) => `member:${id}`
const sessionRoom = (id: string) => `session:${id}`

export const roomsOf = (viewer: Viewer) => [memberRoom(viewer.id), sessionRoom(viewer.sessionId)]

export interface SocketCaller {
  token: string
  viewer: Viewer
}

export type Sockets = ReturnType<typeof createSockets>

/** Reaches members' open sockets, on every server. */
export function createSockets() {
  const io = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketCaller>({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
  })
  return {
    io,

    /** Call it after the commit, since a phone may answer by fetching what changed. */
    emit<Name extends keyof ServerEvents>(
      memberIds: string[],
      name: Name,
      payload: ServerEvents[Name]
    ): void {
      // Socket.IO reads an empty list of rooms as "everyone".
      if (memberIds.length > 0) io.to(memberIds.map(memberRoom)).emit<string>(name, payload)
    },

    /** Whether the member has a socket on this server. */
    isHere: (memberId: string) => io.sockets.adapter.rooms.has(memberRoom(memberId)),

    /** For an event that each server sends to its own sockets. */
    emitHere<Name extends keyof ServerEvents>(
      memberId: string,
      name: Name,
      payload: ServerEvents[Name]
    ): void {
      io.local.to(memberRoom(memberId)).emit<string>(name, payload)
    },

    closeSession: (sessionId: string) => io.in(sessionRoom(sessionId)).disconnectSockets(true),
    closeMember: (memberId: string) => io.in(memberRoom(memberId)).disconnectSockets(true),
  }
}
