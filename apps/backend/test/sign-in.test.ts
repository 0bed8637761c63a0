import { randomUUID } from 'node:crypto'
import { bearer, connect, signIn } from '@whiskerhood/dev-server/actors'
import { reservePort } from '@whiskerhood/dev-server/loopback'
import { describe, expect, it } from 'vitest'
import { outcomeOf } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()
const withoutMail = await startTestServer({ SMTP_URL: `smtp://127.0.0.1:${await reservePort()}` })
const profile = { displayName: 'Maya' }

async function askForCode(email = `${randomUUID()}@example.com`) {
  const guest = server.guest()
  await guest.requestCode({ email })
  const code = server.inbox.newestCode(email)
  const enter = (typed: string) => outcomeOf(guest.verifyCode({ email, code: typed, profile }))
  return { guest, email, code, enter, wrongCode: code === '000000' ? '000001' : '000000' }
}

const ageCode = (email: string, interval: string) =>
  server.query(
    'UPDATE mailed_codes SET created_at = created_at - $2::interval WHERE email = $1',
    email,
    interval
  )

describe('a mailed code', () => {
  it('asks a new address for a profile, and stays usable until it has one', async () => {
    const { guest, email, code } = await askForCode()
    expect(await outcomeOf(guest.verifyCode({ email, code }))).toBe('422 profile_required')

    const { token } = await guest.verifyCode({
      email,
      code,
      profile: { displayName: '  Maya \n O. ', city: ' ' },
    })
    expect(await connect(server.url, bearer(token)).getMe()).toMatchObject({
      email,
      displayName: 'Maya O.',
      city: null,
      role: 'member',
    })
  })

  it('ignores the case and spaces of an address, and the spaces in a pasted code', async () => {
    const { id, email } = await server.member()
    const typed = ` ${email.toUpperCase()} `
    await server.guest().requestCode({ email: typed })
    const code = server.inbox.newestCode(email).replace(/^.../, '$& ')
    expect((await server.guest().verifyCode({ email: typed, code })).member.id).toBe(id)
  })

  it('works once, even when entered twice at the same moment', async () => {
    const { code, enter } = await askForCode()
    const outcomes = await Promise.all([enter(code), enter(code)])
    expect(outcomes.sort()).toEqual(['400 code_expired', 'ok'])
  })

  it.each([
    ['9 minutes 50 seconds', 'ok'],
    ['10 minutes 1 second', '400 code_expired'],
  ])('after %s: %s', async (age, outcome) => {
    const { email, code, enter } = await askForCode()
    await ageCode(email, age)
    expect(await enter(code)).toBe(outcome)
  })

  it('survives four wrong tries', async () => {
    const { code, wrongCode, enter } = await askForCode()
    for (let tries = 0; tries < 4; tries++) expect(await enter(wrongCode)).toBe('400 code_wrong')
    expect(await enter(code)).toBe('ok')
  })

  it('ends at five wrong tries, however many are sent together', async () => {
    const { code, wrongCode, enter } = await askForCode()
    const outcomes = await Promise.all(Array.from({ length: 12 }, () => enter(wrongCode)))
    expect(outcomes.filter(outcome => outcome === '400 code_wrong')).toHaveLength(5)
    expect(await enter(code)).toBe('400 code_expired')
  })

  it('comes in the language asked for, and names its purpose', async () => {
    await server.guest().requestCode({ email: 'lucia@example.com', language: 'es' })
    expect(server.inbox.mailTo('lucia@example.com')[0].subject).toMatch(
      /^\d{6} es tu código para iniciar sesión/
    )
  })
})

describe('limits on codes', () => {
  it('holds back a second code until the first is used', async () => {
    const { guest, email, code, enter } = await askForCode()
    expect(await outcomeOf(guest.requestCode({ email }))).toBe('429 code_just_sent')
    expect(await enter(code)).toBe('ok')
    expect(await outcomeOf(guest.requestCode({ email }))).toBe('ok')
  })

  it("leaves an address's owner a way in after a stranger has asked and guessed all they may", async () => {
    const email = 'besieged@example.com'
    const stranger = server.guest()
    for (let asked = 0; asked < 15; asked++) {
      await outcomeOf(stranger.requestCode({ email }))
      await ageCode(email, '11 minutes')
    }
    expect(server.inbox.mailTo(email)).toHaveLength(5)
    const guess = (code: string) => outcomeOf(stranger.verifyCode({ email, code }))
    for (let tries = 0; tries < 30; tries++) await guess('000000')

    const { code, wrongCode, enter } = await askForCode(email)
    expect(await guess(wrongCode)).toBe('429 rate_limited')
    expect(await enter(code)).toBe('ok')
  })

  it('mails an address twelve unused codes an hour, whoever asks', async () => {
    const email = 'pestered@example.com'
    for (let sent = 0; sent < 12; sent++) {
      await askForCode(email)
      await ageCode(email, '1 minute')
    }
    await expect(askForCode(email)).rejects.toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: expect.any(Number),
    })
    expect(server.inbox.mailTo(email)).toHaveLength(12)
  })

  it('stops one client at a hundred, and lets twenty others in through the same proxy', async () => {
    const flooder = server.guest()
    for (let sent = 0; sent < 100; sent++) {
      await outcomeOf(flooder.requestCode({ email: 'flood@example.com' }))
    }
    expect(await outcomeOf(flooder.requestCode({ email: 'next@example.com' }))).toBe(
      '429 rate_limited'
    )
    const people = await Promise.all(Array.from({ length: 20 }, () => server.member()))
    expect(new Set(people.map(person => person.id)).size).toBe(20)
  })

  it('says when mail cannot be sent, and does not count that try', async () => {
    for (let tries = 0; tries < 8; tries++) {
      expect(await outcomeOf(withoutMail.guest().requestCode({ email: 'a@example.com' }))).toBe(
        '503 mail_unavailable'
      )
    }
  })
})

describe('a token', () => {
  it('ends at sign-out, leaving other phones signed in', async () => {
    const phone = await server.member()
    const tablet = await signIn(server, phone, server.guest())
    await phone.api.signOut()
    expect(await outcomeOf(phone.api.getMe())).toBe('401 unauthorized')
    expect(await outcomeOf(phone.api.listFeed({}))).toBe('401 unauthorized')
    expect((await tablet.api.getMe()).id).toBe(phone.id)
  })

  it('reaches no table or log, and neither does a code', async () => {
    const { token, email } = await server.member()
    const { code } = await askForCode(email)
    const stored = JSON.stringify([
      await server.query(`SELECT encode(token_hash, 'escape') FROM sessions`),
      await server.query(`SELECT encode(code_hash, 'escape') FROM mailed_codes`),
      await server.query('SELECT key FROM rate_limits'),
      server.logLines,
    ])
    expect(stored).toContain('/auth/verify')
    expect(stored).not.toMatch(new RegExp(`${token}|${email}|\\b${code}\\b`))
  })
})

it('changes only the account fields that are sent', async () => {
  const { api } = await server.member('Maya')
  await api.updateMe({ city: 'Bristol' })
  expect(await api.updateMe({ language: 'es' })).toMatchObject({
    displayName: 'Maya',
    city: 'Bristol',
    language: 'es',
  })
  expect(await api.updateMe({ city: '' })).toMatchObject({ city: null, language: 'es' })
})
