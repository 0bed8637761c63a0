import {
  ApiError,
  isErrorCode,
  type ClientEventName,
  type clientEvents,
  type ErrorBody,
  type EventReply,
  type ServerEvents,
} from '@whiskerhood/shared'
import { io } from 'socket.io-client'
import type { z } from 'zod'
import { setOnline } from '../store/connection'
import { onResume, probeServer } from './connection'
import { TIMEOUT_MS } from './http'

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
interface SocketEvents extends ServerEvents {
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

  /** A line that gives no reply is dead, whatever the phone believes. Closing it reconnects. */
  function hangUp(cause: unknown): never {
    socket.io.engine.close()
    throw new ApiError('timeout', { cause })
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

    /** Emits an event and resolves with its reply. Nothing is buffered: waiting is the outbox's job. */
    async ask<Name extends ClientEventName>(
      name: Name,
      payload: z.input<(typeof clientEvents)[Name]>
    ): Promise<EventReply<Name>> {
      if (!socket.connected) throw new ApiError('offline')
      const asking = socket.timeout(TIMEOUT_MS).emitWithAck<string>(name, payload)
      const reply = (await asking.catch(hangUp)) as EventReply<Name> & { error?: ErrorBody }
      if (!reply.error) return reply
      const { code } = reply.error
      throw new ApiError(isErrorCode(code) ? code : 'invalid_input', reply.error)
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
