import { randomUUID } from 'node:crypto'
import type { Actor } from '@whiskerhood/dev-server/actors'
import { connectSocket } from '@whiskerhood/dev-server/sockets'
import type { Sent, ServerEvents } from '@whiskerhood/shared'
import { onTestFinished } from 'vitest'

type Fields = Partial<Sent<'sendMessage'>>

export const messageTo = ({ id }: Actor, fields: Fields = {}) => ({
  id: randomUUID(),
  recipientId: id,
  text: 'A message',
  ...fields,
})

export const addMessage = ({ api }: Actor, recipient: Actor, fields?: Fields) =>
  api.sendMessage(messageTo(recipient, fields))

export const conversationOf = ({ api }: Actor, other: Actor) =>
  api.getConversation({ memberId: other.id })

/** A member's socket for the length of a test, and what it has heard. */
export async function openLine(url: string, { token }: Pick<Actor, 'token'>) {
  const socket = await connectSocket(url, token)
  onTestFinished(() => void socket.disconnect())
  const events: [string, unknown][] = []
  socket.onAny((name, payload) => events.push([name, payload]))
  return Object.assign(socket, {
    heard: <Name extends keyof ServerEvents>(wanted: Name) =>
      events
        .filter(([name]) => name === wanted)
        .map(([, payload]) => payload as ServerEvents[Name]),
  })
}
