import { ApiError, clientEvents, parseInput, type ClientEventName } from '@whiskerhood/shared'
import pLimit from 'p-limit'
import type { z } from 'zod'
import type { Parts } from '../parts'
import { authorize } from '../services/accounts/access'
import { authenticate } from '../services/accounts/sessions'
import { markRead, signalTyping } from '../services/messages/presence'
import { sendMessage } from '../services/messages/sending'
import type { SocketCaller } from './sockets'

type Handler<Input> = (parts: Parts, memberId: string, input: Input) => Promise<unknown>

const handlers: { [Name in ClientEventName]: Handler<z.output<(typeof clientEvents)[Name]>> } = {
  'message:send': async (...call) => ({ message: await sendMessage(...call) }),
  'message:read': markRead,
  typing: (parts, memberId, { conversationId }) => signalTyping(parts, memberId, conversationId),
}

const isEventName = (name: string): name is ClientEventName => Object.hasOwn(clientEvents, name)

async function serveEvent(
  parts: Parts,
  { token, viewer }: SocketCaller,
  name: string,
  payload: unknown
): Promise<unknown> {
  if (!isEventName(name)) throw new ApiError('not_found', { message: 'There is no such event.' })
  // Asked each time, since the socket may have been opened before a suspension.
  authorize(await authenticate(parts.db, token), { access: 'member', method: 'POST' })
  const handler = handlers[name] as Handler<unknown>
  return (await handler(parts, viewer.id, parseInput(clientEvents[name], payload))) ?? {}
}

/**
 * Takes a socket's events through the same steps as a write over HTTP, and resolves with each reply.
 * They take turns, so that messages sent without waiting keep their order.
 */
export function createEventServer(parts: Parts, caller: SocketCaller) {
  const inTurn = pLimit(1)
  return async (name: string, payload: unknown): Promise<unknown> => {
    await parts.limits.spend('writes', caller.viewer.id)
    return inTurn(serveEvent, parts, caller, name, payload)
  }
}
