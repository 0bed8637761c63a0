import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { alertTitlesOf } from './support/alerts'
import { addPhoto, addPost, idsOf, outcomeOf, statusOf } from './support/calls'
import { caseOf, decide, report, reportByAll } from './support/reports'
import { startTestServer } from './support/server'

const server = await startTestServer()
const moderator = await server.moderator()
const crowd = await Promise.all(['Ana', 'Ben', 'Cy', 'Di', 'Ed', 'Flo'].map(server.member))
const three = crowd.slice(0, 3)
const [ana, ben, cy] = three
const isInFeed = async (id: string) => idsOf(await server.guest().listFeed({})).includes(id)

describe('hiding', () => {
  it('takes three different members, and tells the author, who still sees it', async () => {
    const author = await server.member()
    const { id } = await addPost(author)
    await reportByAll([ana, ana, ana, ben], 'post', id)
    expect(await isInFeed(id)).toBe(true)

    expect((await report(cy, 'post', id)).targetHidden).toBe(true)
    expect(await isInFeed(id)).toBe(false)
    expect((await author.api.getPost({ id })).hidden).toBe(true)
    expect(await alertTitlesOf(author, 'hiddenByReports')).toEqual([
      'Your post was reported, and hidden for a moderator to review',
    ])
  })

  it.each([3, 6])('happens once when %i reports race', async count => {
    const author = await server.member()
    const { id } = await addPost(author)
    await reportByAll(crowd.slice(0, count), 'post', id)
    expect(await isInFeed(id)).toBe(false)
    expect((await caseOf(moderator, id))?.reporterCount).toBe(count)
    expect(await alertTitlesOf(author, 'hiddenByReports')).toHaveLength(1)
  })

  it('cannot be repeated by the same members until the item changes', async () => {
    const author = await server.member()
    const { id } = await addPost(author)
    await reportByAll(three, 'post', id)
    await decide(moderator, id, 'hide')
    await decide(moderator, id, 'restore')
    await reportByAll(crowd.slice(0, 5), 'post', id)
    expect(await isInFeed(id)).toBe(true)

    await author.api.editPost({ id, text: 'Something worse' })
    await report(ana, 'post', id)
    expect(await isInFeed(id)).toBe(false)
  })

  it("masks a profile's bio and avatar, a new avatar too, for all but its owner", async () => {
    const owner = await server.member()
    await owner.api.updateMe({ bio: 'Kittens for cash' })
    const post = await addPost(owner)
    await reportByAll(three, 'profile', owner.id)
    const photo = await addPhoto(owner)
    await owner.api.updateMe({ avatarId: photo.id })

    expect(await ana.api.getMember({ id: owner.id })).toMatchObject({ bio: null, avatar: null })
    expect((await ana.api.getPost({ id: post.id })).author.avatarUrl).toBeNull()
    expect(await statusOf(photo.url, ana)).toBe(404)
    expect(await owner.api.getMember({ id: owner.id })).toMatchObject({
      hidden: true,
      bio: 'Kittens for cash',
      avatar: { id: photo.id, restricted: true },
    })
  })
})

describe('a report', () => {
  it('keeps the words and photos for moderators alone, until it is resolved', async () => {
    const author = await server.member()
    const photo = await addPhoto(author)
    const { id } = await addPost(author, { text: 'Send a deposit', photos: [photo] })
    await report(ana, 'post', id, { reason: 'scam', note: 'He asked me too' })
    await author.api.editPost({ id, text: 'Nice weather' })
    expect((await caseOf(moderator, id))?.current?.text).toBe('Nice weather')
    await author.api.deletePost({ id })

    const snapshot = { text: 'Send a deposit', photos: [{ id: photo.id, restricted: true }] }
    expect(await caseOf(moderator, id)).toMatchObject({
      current: null,
      reports: [{ reporter: { id: ana.id }, reason: 'scam', note: 'He asked me too', snapshot }],
    })
    const statuses = [undefined, ana, moderator].map(viewer => statusOf(photo.url, viewer))
    expect(await Promise.all(statuses)).toEqual([404, 404, 200])

    await decide(moderator, id, 'hide')
    expect(await caseOf(moderator, id)).toBeUndefined()
    expect(await server.query('SELECT FROM photos WHERE id = $1', photo.id)).toEqual([])
    expect(await server.query(`SELECT FROM reports WHERE snapshot = 'Send a deposit'`)).toEqual([])
  })

  it('is made once however often it is sent, even after a decision', async () => {
    const post = await addPost(await server.member())
    const id = randomUUID()
    await Promise.all([1, 2].map(() => report(ana, 'post', post.id, { id })))
    expect((await caseOf(moderator, post.id))?.reports).toHaveLength(1)

    await decide(moderator, post.id, 'dismiss')
    expect((await report(ana, 'post', post.id, { id })).status).toBe('dismissed')
    expect(await outcomeOf(report(ben, 'post', post.id, { id }))).toBe('409 id_taken')
    expect(await caseOf(moderator, post.id)).toBeUndefined()
  })

  it("is refused for one's own item, the wrong type, or an item that a moderator hid", async () => {
    const { id } = await addPost(ana)
    expect(await outcomeOf(report(ana, 'post', id))).toBe('400 invalid_input')
    expect(await outcomeOf(report(ben, 'comment', id))).toBe('404 not_found')
    await report(ben, 'post', id)
    await decide(moderator, id, 'hide')
    expect(await outcomeOf(report(cy, 'post', id))).toBe('404 not_found')
  })

  it('is refused after sixty in an hour', async () => {
    const zealot = await server.member()
    const { id } = await addPost(ana)
    await reportByAll(Array(60).fill(zealot), 'post', id)
    expect(await outcomeOf(report(zealot, 'post', id))).toBe('429 rate_limited')
  })
})
