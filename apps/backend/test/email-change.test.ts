import { randomUUID } from 'node:crypto'
import { signIn, type Actor } from '@whiskerhood/dev-server/actors'
import { ApiError } from '@whiskerhood/shared'
import { expect, it, vi } from 'vitest'
import { outcomeOf } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()

async function askToMove({ api }: Actor, email = `${randomUUID()}@example.org`) {
  await api.requestEmailChange({ email: ` ${email.toUpperCase()} ` })
  return { email, code: server.inbox.newestCode(email) }
}

const accountAt = async (email: string) =>
  (await signIn(server, { email, displayName: 'Newcomer' }, server.guest())).id

it('moves the account to the address that got the code, and tells the old one once', async () => {
  const maya = await server.member()
  const change = await askToMove(maya)
  expect(await outcomeOf(maya.api.changeEmail({ ...change, code: 'x' }))).toBe('400 invalid_input')
  expect((await maya.api.getMe()).email).toBe(maya.email)

  await maya.api.changeEmail(change)
  expect((await maya.api.changeEmail(change)).email).toBe(change.email)

  const notices = server.inbox.mailTo(maya.email).filter(each => each.subject.includes('changed'))
  expect(notices).toMatchObject([{ text: expect.stringContaining('•••@example.org') }])
  expect(await accountAt(change.email)).toBe(maya.id)
  expect(await accountAt(maya.email)).not.toBe(maya.id)
})

it('needs a recent sign-in for both steps', async () => {
  const maya = await server.member()
  const change = await askToMove(maya)
  await server.query(
    `UPDATE sessions SET created_at = now() - interval '26 minutes' WHERE member_id = $1`,
    maya.id
  )
  expect(await outcomeOf(askToMove(maya))).toBe('403 recent_sign_in_required')
  expect(await outcomeOf(maya.api.changeEmail(change))).toBe('403 recent_sign_in_required')
})

it('says that an address is taken only to someone who can read its mail', async () => {
  const [maya, tom] = await Promise.all([server.member(), server.member()])
  expect(await outcomeOf(askToMove(maya, maya.email))).toBe('422 email_unchanged')
  const change = await askToMove(maya, tom.email)
  expect(await outcomeOf(maya.api.changeEmail(change))).toBe('409 email_taken')
})

it('has a code that cannot sign anyone in', async () => {
  const change = await askToMove(await server.member())
  expect(await outcomeOf(server.guest().verifyCode(change))).toBe('400 code_expired')
})

it('waits for the notice to go out, unless the old mailbox is closed', async () => {
  const maya = await server.member()
  const change = await askToMove(maya)
  vi.spyOn(server.parts.mailer, 'send')
    .mockRejectedValueOnce(new ApiError('mail_unavailable'))
    .mockRejectedValueOnce(new ApiError('address_refused'))

  expect(await outcomeOf(maya.api.changeEmail(change))).toBe('503 mail_unavailable')
  expect((await maya.api.getMe()).email).toBe(maya.email)
  await maya.api.changeEmail(change)
  expect((await maya.api.getMe()).email).toBe(change.email)
})
