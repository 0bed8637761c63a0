import type { ServerEvents } from '@whiskerhood/shared'
import { io } from 'socket.io-client'
import { setOnline } from '../store/connection'
import { onResume, probeServer } from './connection'

const LONGEST_BACKOFF_MS = 15_000
const DELAY_AFTER_REFUSAL_MS = 3000

interface SocketOptions {
  serverUrl: string
  /** A guest has none, and their socket never connects. */
  token: string | undefined
  signal: AbortSignal
  onTokenRefused: () => void
}

/** What can be listened to. After `connect`, fetch whatever may have been missed. */
export interface SocketEvents extends ServerEvents {
  connect: undefined
}

export type AccountSocket = ReturnType<typeof openSocket>

/** One account's live line to the server. It closes for good when `signal` aborts. */
export function openSocket({ serverUrl, token, signal, onTokenRefused }: SocketOptions) {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: { token },
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: LONGEST_BACKOFF_MS,
  })
  let nextTry: ReturnType<typeof setTimeout> | undefined

  function connectNow(): void {
    if (!socket.connected) socket.disconnect().connect()
  }

  /** Socket.IO comes back by itself after a drop, but not once the server has turned it away. */
  function keepTrying(): void {
    clearTimeout(nextTry)
    if (!socket.active) nextTry = setTimeout(connectNow, DELAY_AFTER_REFUSAL_MS)
  }

  socket.on('connect', () => setOnline(true))
  socket.on('disconnect', keepTrying)
  socket.on('connect_error', ({ message }) => {
    if (message === 'unauthorized') return onTokenRefused()
    keepTrying()
    void probeServer(serverUrl)
  })
  signal.addEventListener('abort', () => {
    clearTimeout(nextTry)
    socket.off().disconnect()
  })

  return {
    start(): void {
      if (!token) return
      socket.connect()
      onResume(signal, connectNow)
    },

    /** Listens until the returned function is called, or the account closes. */
    on<Name extends keyof SocketEvents>(
      name: Name,
      listener: (payload: SocketEvents[Name]) => void
    ): () => void {
      socket.on<string>(name, listener)
      return () => void socket.off<string>(name, listener)
    },
  }
}
