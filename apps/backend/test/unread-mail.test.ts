import type { Actor } from '@whiskerhood/dev-server/actors'
import type { Message } from '@whiskerhood/shared'
import { expect, it } from 'vitest'
import { addJob } from '../src/db/job-queue'
import { finishJobs } from './support/alerts'
import { addMessage } from './support/messages'
import { startTestServer } from './support/server'

const server = await startTestServer()
const pair = () => Promise.all([server.member('Maya'), server.member('Tom')])

/** The alert mail that a member has had, once this much more time has passed. */
async function mailAfter(minutes: number, { email }: Actor) {
  await server.query(
    `UPDATE messages SET mail_due_at = mail_due_at - $1 * interval '1 minute'`,
    minutes
  )
  await addJob(server.parts.db, 'sweepUnreadMessages', undefined)
  await finishJobs(server)
  return server.inbox.mailTo(email).filter(mail => mail.headers['list-unsubscribe'])
}

it('mails after ten minutes, and once for a conversation until it is read', async () => {
  const [maya, tom] = await pair()
  await addMessage(tom, maya)
  await addMessage(tom, maya)
  expect(await mailAfter(8, maya)).toEqual([])
  expect(await mailAfter(2, maya)).toMatchObject([{ subject: 'Tom sent you a message' }])

  const { conversationId, seq } = await addMessage(tom, maya)
  expect(await mailAfter(10, maya)).toHaveLength(1)

  await maya.api.markConversationRead({ conversationId, seq })
  await addMessage(tom, maya)
  expect(await mailAfter(10, maya)).toHaveLength(2)
  expect(await mailAfter(0, tom)).toEqual([])
})

it('writes in the recipient’s language, quotes nothing, and stops after one click', async () => {
  const [maya, tom] = await pair()
  await maya.api.updateMe({ language: 'es' })
  await addMessage(tom, maya, { text: 'The key is under the mat' })

  const [mail] = await mailAfter(10, maya)
  expect(mail.subject).toBe('Tom te ha enviado un mensaje')
  expect(mail.text).toContain(`/open/messages/${tom.id}`)
  expect(mail.text).not.toContain('under the mat')

  const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' })
  await fetch(mail.headers['list-unsubscribe'].slice(1, -1), { method: 'POST', body })
  await addMessage(await server.member(), maya)
  expect(await mailAfter(10, maya)).toHaveLength(1)
})

it.each<[string, (maya: Actor, tom: Actor, message: Message) => Promise<void>]>([
  ['read', (maya, _, message) => maya.api.markConversationRead(message)],
  ['cleared', (maya, _, message) => maya.api.clearConversation(message)],
  ['muted', (maya, _, message) => maya.api.muteConversation(message)],
  ['deleted', (_, tom, { id }) => tom.api.deleteMessage({ id })],
  ['from someone since blocked', (maya, tom) => maya.api.blockMember({ id: tom.id })],
])('mails nothing about a message that is %s', async (_, settle) => {
  const [maya, tom] = await pair()
  await settle(maya, tom, await addMessage(tom, maya))
  expect(await mailAfter(10, maya)).toEqual([])
})
