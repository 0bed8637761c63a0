import { describe, expect, it } from 'vitest'
import { outcomeOf, statusOf } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()

async function open(path: string, init?: RequestInit) {
  const reply = await fetch(server.url + path, init)
  return { status: reply.status, html: await reply.text() }
}

it.each([
  ['/rules', 'Community rules', 'Normas de la comunidad'],
  ['/privacy', 'Privacy notice', 'Aviso de privacidad'],
])("serves %s in both languages, with the operator's contact", async (path, english, spanish) => {
  const headers = { 'accept-language': 'es-MX,es;q=0.9' }
  const [es, en] = await Promise.all([
    open(path, { headers }),
    open(`${path}?lang=en`, { headers }),
  ])
  expect(en.html).toContain(`<h1>${english}</h1>`)
  expect(es.html).toContain(`<h1>${spanish}</h1>`)
  expect(es.html.match(/<\w+/g)).toEqual(en.html.match(/<\w+/g))
  for (const { html } of [en, es]) {
    expect(html).toContain('mailto:help@whiskerhood.test')
    expect(html).not.toMatch(/undefined|<script/)
  }
})

it('serves every file that a page asks for', async () => {
  const files = (await open('/rules')).html.match(/\/assets\/[^"]+/g) ?? []
  const statuses = await Promise.all(files.map(file => statusOf(server.url + file)))
  expect(new Set(statuses)).toEqual(new Set([200]))
})

it('answers an error with a page, and with JSON under the API', async () => {
  expect(await open('/nowhere?lang=es')).toEqual({
    status: 404,
    html: expect.stringContaining('<h1>Aquí no hay nada</h1>'),
  })
  expect((await open('/unsubscribe/%E0/a/b')).status).toBe(400)
  expect(JSON.parse((await open('/api/v1/nowhere')).html).code).toBe('not_found')
})

describe('the page that deletes an account', () => {
  const post = (fields: Record<string, string> | string) =>
    open('/delete-account', { method: 'POST', body: new URLSearchParams(fields) })

  it('keeps a bad address, as text, beside its message', async () => {
    const { status, html } = await post({ email: '"><b>maya' })
    expect(status).toBe(400)
    expect(html).toContain('value="&quot;&gt;&lt;b&gt;maya"')
    expect(html).toContain('Enter an address like name@example.com.')
  })

  it.each(['', 'email=a&email=b', 'code=1&email[a]=b', `email=${'a'.repeat(300_000)}`])(
    'refuses malformed form %#',
    async body => expect([400, 413]).toContain((await post(body)).status)
  )

  it('answers alike for any address, until its code is entered', async () => {
    const { email } = await server.member()
    const stranger = 'stranger@example.com'
    const known = await post({ email })
    expect((await post({ email: stranger })).html).toBe(known.html.replaceAll(email, stranger))
    const { html } = await post({ email: stranger, code: server.inbox.newestCode(stranger) })
    expect(html).toContain('No account uses this address')
  })

  it('takes its own code, and no sign-in code', async () => {
    const { email, api } = await server.member()
    await server.guest().requestCode({ email })
    expect((await post({ email, code: server.inbox.newestCode(email) })).status).toBe(400)
    expect(await outcomeOf(api.getMe())).toBe('ok')

    await post({ email })
    expect(server.inbox.mailTo(email)[0]?.subject).toMatch(/delete your Whiskerhood account$/)
    await post({ email, code: server.inbox.newestCode(email) })
    expect(await outcomeOf(api.getMe())).toBe('401 unauthorized')
  })
})
