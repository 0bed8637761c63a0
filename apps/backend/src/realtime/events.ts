import { ApiError, clientEvents, parseInput, type ClientEventName } from '@whiskerhood/shared'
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

/** Takes an event through the same steps as a write over HTTP, and resolves with its reply. */
export async function serveEvent(
  parts: Parts,
  { token, viewer }: SocketCaller,
  name: string,
  payload: unknown
): Promise<unknown> {
  await parts.limits.spend('writes', viewer.id)
  if (!isEventName(name)) throw new ApiError('not_found', { message: 'There is no such event.' })
  // Asked each time, since the socket may have been opened before a suspension.
  authorize(await authenticate(parts.db, token), { access: 'member', method: 'POST' })
  const handler = handlers[name] as Handler<unknown>
  return (await handler(parts, viewer.id, parseInput(clientEvents[name], payload))) ?? {}
}
