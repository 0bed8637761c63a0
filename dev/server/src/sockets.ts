import { io, type Socket } from 'socket.io-client'

/** A member's socket, opened like a phone's. It stays closed once it is dropped. */
export const connectSocket = (url: string, token: string) =>
  new Promise<Socket>((resolve, reject) => {
    const socket = io(url, {
      transports: ['websocket'],
      auth: { token },
      forceNew: true,
      reconnection: false,
    })
    socket.once('connect', () => resolve(socket)).once('connect_error', reject)
  })
