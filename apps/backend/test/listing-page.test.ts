import { randomUUID } from 'node:crypto'
import { visitListing } from '@whiskerhood/dev-server/visitor'
import { expect, it } from 'vitest'
import { outcomeOf, statusOf } from './support/calls'
import { addListing } from './support/listings'
import { startTestServer } from './support/server'
import { addSighting, sightingsSeenBy } from './support/sightings'

const server = await startTestServer()
const urlOf = (id: string, rest = '') => `${server.url}/listings/${id}${rest}`
const read = async (id: string, rest?: string) => (await fetch(urlOf(id, rest))).text()
const headOf = (html: string) => html.slice(0, html.indexOf('</head>'))
const byPhone = { contactMode: 'phone', phone: '+447700900123' } as const

it('has a link preview, a link into the app and both languages, and needs no script', async () => {
  const { id, photos } = await addListing(await server.member(), { name: 'Biscuit' })
  const html = await read(id)
  expect(html).toContain('<meta property="og:title" content="Missing: Biscuit">')
  expect(html).toContain(`<meta property="og:image" content="${photos[0].url}">`)
  expect(html).toContain(`href="whiskerhood://listings/${id}"`)
  expect(html).not.toMatch(/noindex|<script/)
  expect(await read(id, '?lang=es')).toMatch(
    /lang="es"[^]*Perdido: Biscuit[^]*He visto a este gato/
  )
})

it.each(['', '/poster'])('keeps what a member wrote as text at %j', async rest => {
  const markup = '"><img src=x>'
  const listing = { name: markup, description: markup, areaLabel: markup, breed: markup }
  const html = await read((await addListing(await server.member(), listing)).id, rest)
  expect(html).toContain('&quot;&gt;&lt;img src=x&gt;')
  expect(html).not.toContain('<img src=x')
})

it.each([byPhone, { description: 'Ring +447700900123' }])(
  'keeps a phone number out of previews and search engines: %j',
  async listing => {
    const html = await read((await addListing(await server.member(), listing)).id)
    expect(html).toContain('+447700900123')
    expect(headOf(html)).toContain('noindex')
    expect(headOf(html)).not.toContain('7700900123')
  }
)

it('shows no phone number of a suspended member', async () => {
  const maya = await server.member()
  const { id } = await addListing(maya, byPhone)
  expect(await read(id, '/poster')).toContain(byPhone.phone)
  await server.query(`UPDATE members SET status = 'suspended' WHERE id = $1`, maya.id)
  expect((await read(id)) + (await read(id, '/poster'))).not.toContain(byPhone.phone)
})

it('says that a listing has ended, and links to its relisting', async () => {
  const maya = await server.member()
  const { id } = await addListing(maya, byPhone)
  await maya.api.setListingStatus({ id, status: 'found' })
  expect(await read(id, '/poster')).toContain('This cat is back home')
  expect(await read(id)).not.toMatch(/<form|7700900123/)

  const again = await addListing(maya, { relistedFromId: id })
  expect(await read(id)).toContain(`href="/listings/${again.id}?lang=en"`)
})

it('has no page for a deleted listing or a cut-off link', async () => {
  const maya = await server.member()
  const { id } = await addListing(maya)
  await maya.api.deleteListing({ id })
  const urls = [urlOf(id), urlOf(id, '/poster'), urlOf(id, '/sighting'), urlOf(id.slice(0, 20))]
  expect(await Promise.all(urls.map(url => statusOf(url)))).toEqual([404, 404, 404, 404])
})

it('shows only the form of a missing cat that reports have hidden, until a moderator decides', async () => {
  const [maya, ...reporters] = await Promise.all([1, 2, 3, 4].map(() => server.member()))
  const { id } = await addListing(maya, { name: 'Biscuit', ...byPhone })
  const stray = await addListing(maya, { kind: 'stray' })
  for (const { api } of reporters) {
    for (const targetId of [id, stray.id]) {
      await api.createReport({ id: randomUUID(), targetType: 'listing', targetId, reason: 'scam' })
    }
  }

  expect(await statusOf(urlOf(stray.id))).toBe(404)
  expect(await read(id)).toContain('<form')
  expect(await read(id)).not.toMatch(/Biscuit|Southville|7700900123|\/media\//)
  expect(await outcomeOf(server.guest().checkTakesSightings({ listingId: id }))).toBe('ok')
  await visitListing(server, id).report()
  await addSighting(await server.member(), id)
  expect(await sightingsSeenBy(maya, id)).toHaveLength(2)

  const { api } = await server.moderator()
  const [urgent] = (await api.listOpenCases({})).items
  await api.decideCase({ id: urgent.id, decision: 'hide', reason: 'A hoax' })
  expect(await statusOf(urlOf(id))).toBe(404)
})
