import { visitListing } from '@whiskerhood/dev-server/visitor'
import { expect, it } from 'vitest'
import { alertTitlesOf, finishJobs } from './support/alerts'
import { addPhoto, plainImage, statusOf } from './support/calls'
import { addListing } from './support/listings'
import { startTestServer } from './support/server'
import { sightingsSeenBy } from './support/sightings'

const server = await startTestServer()
const photo = await plainImage().jpeg().toBuffer()
const photoIdIn = (html: string) => /name="photoId" value="([^"]+)"/.exec(html)?.[1]

async function search(kind: 'missing' | 'stray' = 'missing') {
  const maya = await server.member('Maya')
  const { id } = await addListing(maya, { kind, name: 'Biscuit' })
  return { maya, id, visit: (typed?: Record<string, string>) => visitListing(server, id, typed) }
}

it('sends nothing before the code, and one sighting however often it is confirmed', async () => {
  const { maya, id, visit } = await search()
  const visitor = visit({ minutesAgo: '120', phone: '(415) 555-0132', email: 'walker@example.com' })
  const photoId = photoIdIn((await visitor.sendDetails(photo)).html)
  expect(server.inbox.mailTo('walker@example.com')[0].subject).toMatch(/sighting/)
  expect(await sightingsSeenBy(maya, id)).toEqual([])

  const replies = await Promise.all([1, 2].map(() => visitor.confirm({ photoId })))
  expect(replies.map(({ html }) => html.includes('The owner has been told'))).toEqual([true, true])
  const sightings = await sightingsSeenBy(maya, id)
  expect(sightings).toMatchObject([{ author: null, place: 'Mill Lane', phone: '4155550132' }])
  const [{ url }] = sightings[0].photos
  expect([await statusOf(url, maya), await statusOf(url)]).toEqual([200, 404])

  await finishJobs(server)
  expect(server.inbox.mailTo(maya.email)[0].text).toMatch(/Mill Lane[^]*2 hours ago[^]*4155550132/)
  expect(JSON.stringify(await server.query('TABLE sightings'))).not.toContain('walker@')
})

it('passes a claim on, with the address if its sender chose so', async () => {
  const { maya, id, visit } = await search('stray')
  await visit({ email: 'owner@example.com', sharesEmail: 'on' }).report()
  expect(await sightingsSeenBy(maya, id)).toMatchObject([{ email: 'owner@example.com' }])
  expect(await alertTitlesOf(maya, 'claim')).toEqual([
    'Someone says that the cat you found is theirs',
  ])
})

it('warns before a claim goes with no way to reply', async () => {
  const { visit } = await search('stray')
  const isWarned = async (typed: Record<string, string>) =>
    (await visit(typed).sendDetails()).html.includes('no way to reach you')
  expect(await isWarned({ phone: '' })).toBe(true)
  expect(await isWarned({ phone: '07700900123' })).toBe(false)
  expect(await isWarned({ sharesEmail: 'on' })).toBe(false)
})

it('keeps the words and the photo through a wrong number and a wrong code', async () => {
  const { visit } = await search()
  const refused = await visit({ note: '<b>On the wall</b>', phone: '123' }).sendDetails(photo)
  expect(refused.status).toBe(400)
  expect(refused.html).toMatch(/&lt;b&gt;On the wall[^]*id="phone-problem"/)

  const photoId = photoIdIn(refused.html)
  const visitor = visit({ note: 'On the wall', photoId })
  await visitor.sendDetails()
  const { html } = await visitor.confirm({ code: 'abc' })
  expect(html).toMatch(/On the wall[^]*id="code-problem"/)
  expect(photoIdIn(html)).toBe(photoId)
  expect((await visitor.confirm()).status).toBe(200)
})

it.each([
  ['is no picture', Buffer.from('words'), 415],
  ['is too large', Buffer.alloc(21 * 1024 * 1024), 413],
])('keeps the words when the file %s', async (_, file, expected) => {
  const { status, html } = await (await search()).visit({ note: 'On the wall' }).sendDetails(file)
  expect(status).toBe(expected)
  expect(html).toMatch(/Mill Lane[^]*On the wall[^]*id="photo-problem"/)
})

it('takes neither a sign-in code nor a photo that is someone else’s', async () => {
  const { maya, id, visit } = await search()
  const visitor = visit()
  await server.guest().requestCode({ email: visitor.fields.email })
  expect((await visitor.confirm()).status).toBe(400)

  await visitor.sendDetails()
  const { id: photoId } = await addPhoto(maya, 'private')
  expect((await visitor.confirm({ photoId })).status).toBe(422)
  expect(await sightingsSeenBy(maya, id)).toEqual([])
})

it('shuts a blocked address out of all the owner’s listings, and of nobody else’s', async () => {
  const { maya, id, visit } = await search()
  const pest = { email: 'pest@example.com' }
  await visit(pest).report()
  await visit(pest).report()
  const [sighting] = await sightingsSeenBy(maya, id)
  await maya.api.blockSightingSender({ id: sighting.id })

  expect(await sightingsSeenBy(maya, id)).toEqual([])
  expect(await alertTitlesOf(maya, 'sighting')).toEqual([])
  expect((await visitListing(server, (await addListing(maya)).id, pest).report()).status).toBe(403)
  expect((await (await search()).visit(pest).report()).status).toBe(200)
})

it('never names a member who uses the form, and holds them to blocks and suspension', async () => {
  const { maya, id, visit } = await search()
  const [tom, priya] = await Promise.all(['Tom', 'Priya'].map(server.member))
  await visit({ email: tom.email }).report()
  expect(await sightingsSeenBy(maya, id)).toMatchObject([{ author: null, email: null }])
  expect(await alertTitlesOf(maya, 'sighting')).toEqual(['Someone may have seen Biscuit'])

  await maya.api.blockMember({ id: tom.id })
  await server.query(`UPDATE members SET status = 'suspended' WHERE id = $1`, priya.id)
  for (const { email } of [tom, priya]) expect((await visit({ email }).report()).status).toBe(403)
})

it.each(['id[a]', 'photoId[a]', 'extra[a]', 'extra[900000000]'])(
  'reads no structure into the field name %s',
  async name => {
    const { visit } = await search()
    expect((await visit({ [name]: 'x' }).sendDetails()).status).toBeLessThan(500)
  }
)
