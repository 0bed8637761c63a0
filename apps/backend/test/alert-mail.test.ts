import type { Actor } from '@whiskerhood/dev-server/actors'
import { alertKinds, alertToggles, type AlertKind, type AlertToggle } from '@whiskerhood/shared'
import { expect, it } from 'vitest'
import { alertSources } from '../src/services/alerts/kinds'
import { mailMember } from '../src/services/alerts/mail-member'
import { startTestServer } from './support/server'

const server = await startTestServer()

/** Resolves with the mail that this sent, if any. */
async function mail(member: Actor, toggle: AlertToggle, subject = 'News') {
  const before = server.inbox.mailTo(member.email)
  await mailMember(server.parts, member.id, toggle, language => ({
    subject,
    paragraphs: [`In ${language}`],
    link: '/activity',
  }))
  return server.inbox.mailTo(member.email).find(each => !before.includes(each))
}

const unsubscribeLinkOf = async (member: Actor, toggle: AlertToggle) =>
  (await mail(member, toggle))?.headers['list-unsubscribe']?.slice(1, -1) ?? ''

const oneClick = (url: string) =>
  fetch(url, { method: 'POST', body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }) })

async function togglesOff({ api }: Actor) {
  const states = await api.getAlertToggles()
  return alertToggles.filter(toggle => !states[toggle].isOn)
}

it('gives every mailed kind a toggle to unsubscribe from', () => {
  const kinds = Object.keys(alertKinds) as AlertKind[]
  expect(kinds.filter(kind => alertSources[kind].mail && !alertKinds[kind].toggle)).toEqual([])
})

it("writes in the recipient's language, with a link that leads into the app", async () => {
  const maya = await server.member()
  await maya.api.updateMe({ language: 'es' })
  const { text = '' } = (await mail(maya, 'messages')) ?? {}
  expect(text).toMatch(/^In es\n[^]*tienes activado «Mensajes»/)

  const [link = ''] = /http\S+/.exec(text) ?? []
  expect(await (await fetch(link)).text()).toContain('href="whiskerhood://activity"')
})

it('keeps a line break in a subject from becoming a header', async () => {
  const sent = await mail(await server.member(), 'messages', 'Hi\r\nBcc: other@example.com')
  expect(sent?.subject).toBe('Hi Bcc: other@example.com')
  expect(sent?.headers.bcc).toBeUndefined()
})

it('unsubscribes from one kind on a POST, and never on a GET', async () => {
  const maya = await server.member()
  const url = await unsubscribeLinkOf(maya, 'messages')
  expect(server.inbox.mailTo(maya.email)[0]?.headers['list-unsubscribe-post']).toBe(
    'List-Unsubscribe=One-Click'
  )

  expect(await (await fetch(url)).text()).toContain('Turn off “Messages”?')
  expect(await togglesOff(maya)).toEqual([])

  expect((await oneClick(url)).status).toBe(200)
  expect((await oneClick(url)).status).toBe(200)
  expect(await togglesOff(maya)).toEqual(['messages'])
  expect(await mail(maya, 'messages')).toBeUndefined()
  expect(await mail(maya, 'myListings')).toBeDefined()
})

it('lets a suspended member unsubscribe', async () => {
  const maya = await server.member()
  await server.query(`UPDATE members SET status = 'suspended' WHERE id = $1`, maya.id)
  await oneClick(await unsubscribeLinkOf(maya, 'listingsNearby'))
  expect(await togglesOff(maya)).toEqual(['listingsNearby'])
})

it('refuses a link that was changed or cut short', async () => {
  const [maya, tom] = await Promise.all([server.member(), server.member()])
  const url = await unsubscribeLinkOf(maya, 'messages')
  for (const changed of [
    url.replace(maya.id, tom.id),
    url.replace('messages', 'myListings'),
    url.slice(0, -5),
  ]) {
    expect((await oneClick(changed)).status).toBe(404)
  }
  expect([...(await togglesOff(maya)), ...(await togglesOff(tom))]).toEqual([])
})

it('turns a toggle back on only for a phone that knows of the unsubscribe', async () => {
  const maya = await server.member()
  await oneClick(await unsubscribeLinkOf(maya, 'messages'))

  const { messages } = await maya.api.setAlertToggle({ toggle: 'messages', isOn: true })
  expect(messages.isOn).toBe(false)

  await maya.api.setAlertToggle({ ...messages, toggle: 'messages', isOn: true })
  await maya.api.setAlertToggle({ toggle: 'events', isOn: false })
  expect(await togglesOff(maya)).toEqual(['events'])
})
