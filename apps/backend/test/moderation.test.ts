import { describe, expect, it } from 'vitest'
import { alertTitlesOf, finishJobs } from './support/alerts'
import { addPhoto, addPost, idsOf, outcomeOf, readAllPages, statusOf } from './support/calls'
import { addListing } from './support/listings'
import { caseOf, decide, report, reportByAll } from './support/reports'
import { startTestServer } from './support/server'

const server = await startTestServer()
const [ruth, sam] = await Promise.all(['Ruth', 'Sam'].map(name => server.moderator(name)))
const [ana, ben] = await Promise.all(['Ana', 'Ben'].map(server.member))

describe('the report queue', () => {
  it('has one row an item, the longest waiting first', async () => {
    const [first, second] = [await addPost(sam), await addPost(sam)]
    await report(ana, 'post', first.id)
    await report(ana, 'post', second.id)
    await report(ben, 'post', first.id, { reason: 'abuse' })

    const { items } = await readAllPages(cursor => ruth.api.listOpenCases({ cursor, limit: 1 }))
    expect(items).toMatchObject([
      { targetId: first.id, reporterCount: 2, reasons: ['abuse', 'spam'] },
      { targetId: second.id, reporterCount: 1, reasons: ['spam'] },
    ])
  })

  it('is led by a hidden missing cat, of which each moderator hears once by mail', async () => {
    const owner = await server.member()
    await sam.api.updateMe({ language: 'es' })
    const reporters = [ana, ben, await server.member(), await server.member()]
    const adoption = await addListing(owner, { kind: 'adoption', lastSeenOn: undefined })
    const missing = await addListing(owner)
    for (const { id } of [adoption, missing]) await reportByAll(reporters, 'listing', id)

    const { items } = await readAllPages(cursor => ruth.api.listOpenCases({ cursor, limit: 1 }))
    expect(items.at(0)).toMatchObject({ targetId: missing.id, urgent: true })
    expect(items.at(-1)).toMatchObject({ targetId: adoption.id, urgent: false })
    await finishJobs(server)
    const urgentMailTo = ({ email }: typeof ana) =>
      server.inbox.mails
        .filter(mail => mail.to === email && mail.subject.startsWith('Urgent'))
        .map(mail => mail.subject)
    expect([ruth, sam, ana].map(urgentMailTo)).toEqual([
      ['Urgent: reports have hidden a missing cat'],
      ['Urgente: unas denuncias han ocultado a un gato perdido'],
      [],
    ])
  })

  it("ignores blocks, and keeps a moderator's own case from them", async () => {
    const post = await addPost(sam)
    await report(ana, 'post', post.id)
    await sam.api.blockMember({ id: ruth.id })
    const { id } = await caseOf(ruth, post.id)

    expect(await caseOf(sam, post.id)).toBeUndefined()
    expect(await outcomeOf(sam.api.getCase({ id }))).toBe('404 not_found')
    const dismissal = sam.api.decideCase({ id, decision: 'dismiss', reason: 'Mine' })
    expect(await outcomeOf(dismissal)).toBe('404 not_found')
  })
})

describe('a decision', () => {
  it("hides a post's photos from the public until it is restored", async () => {
    const author = await server.member()
    const photo = await addPhoto(author)
    const { id } = await addPost(author, { photos: [photo] })
    const statuses = () =>
      Promise.all([undefined, ana, author, ruth].map(viewer => statusOf(photo.thumbUrl, viewer)))
    await report(ana, 'post', id)

    await decide(ruth, id, 'hide')
    expect(await statuses()).toEqual([404, 404, 200, 200])
    expect(await caseOf(ruth, id)).toMatchObject({ openedAt: null, history: [{ action: 'hide' }] })

    await decide(ruth, id, 'restore')
    expect(await statuses()).toEqual([200, 200, 200, 200])
    expect(await alertTitlesOf(author, 'hiddenByModerator', 'restored')).toEqual([
      'A moderator restored your post',
      'A moderator hid your post for breaking the community rules',
    ])
  })

  it('needs a reason, and is recorded once when two moderators make it together', async () => {
    const post = await addPost(ben)
    await report(ana, 'post', post.id)
    const { id } = await caseOf(ruth, post.id)
    const unexplained = ruth.api.decideCase({ id, decision: 'hide', reason: ' ' })
    expect(await outcomeOf(unexplained)).toBe('400 invalid_input')

    await Promise.all(
      [ruth, sam].map(({ api }) => api.decideCase({ id, decision: 'hide', reason: 'An advert' }))
    )
    await sam.api.decideCase({ id, decision: 'dismiss', reason: 'Too late' })
    expect(await ruth.api.getCase({ id })).toMatchObject({
      hiddenAt: expect.any(String),
      history: [{ action: 'hide', reason: 'An advert', member: { id: ben.id } }],
    })
  })
})

it('shows with a case what else was upheld against its author', async () => {
  const author = await server.member()
  const [upheld, dismissed, open] = await Promise.all(
    Array.from({ length: 3 }, () => addPost(author))
  )
  for (const { id } of [upheld, dismissed, open]) await report(ana, 'post', id)
  await decide(ruth, upheld.id, 'hide')
  await decide(ruth, dismissed.id, 'dismiss')

  expect(await caseOf(sam, open.id)).toMatchObject({
    history: [],
    authorHistory: [{ action: 'hide' }],
  })
  expect((await caseOf(sam, upheld.id)).authorHistory).toEqual([])
})

describe('a suspension', () => {
  it('makes an account read-only until it is reinstated, and says why', async () => {
    const member = await server.member()
    const { id } = member
    const suspension = { id, status: 'suspended', reason: 'Asked for deposits' } as const
    await ruth.api.setMemberStatus(suspension)
    await sam.api.setMemberStatus(suspension)

    expect(await outcomeOf(addPost(member))).toBe('403 suspended')
    expect(await member.api.getSuspension()).toMatchObject({
      reason: 'Asked for deposits',
      contactEmail: server.parts.settings.contactEmail,
    })
    expect(idsOf(await sam.api.listSuspended({}))).toEqual([id])

    await sam.api.setMemberStatus({ id, status: 'active', reason: 'A mix-up' })
    expect(await outcomeOf(addPost(member))).toBe('ok')
    expect(await outcomeOf(member.api.getSuspension())).toBe('404 not_found')
    expect(idsOf(await sam.api.listSuspended({}))).toEqual([])
    expect(await alertTitlesOf(member, 'suspended', 'reinstated')).toHaveLength(2)
    const { items } = await ruth.api.listModerationLog({})
    expect(items.filter(entry => entry.member?.id === id)).toMatchObject([
      { action: 'reinstate', moderator: { id: sam.id }, reason: 'A mix-up' },
      { action: 'suspend', moderator: { id: ruth.id }, reason: 'Asked for deposits' },
    ])
  })

  it('cannot be put on a moderator', async () => {
    const call = ruth.api.setMemberStatus({ id: sam.id, status: 'suspended', reason: 'A coup' })
    expect(await outcomeOf(call)).toBe('409 moderator_protected')
  })
})
