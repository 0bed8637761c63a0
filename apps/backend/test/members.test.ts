import { describe, expect, it } from 'vitest'
import { addPhoto, addPost, idsOf, outcomeOf, readAllPages, statusOf } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()
const threeMembers = () => Promise.all(['Ana', 'Ben', 'Cy'].map(server.member))

describe('a profile', () => {
  it('changes only the given fields, and never shows the address', async () => {
    const [ana, ben] = await threeMembers()
    const photo = await addPhoto(ana)
    await ana.api.updateMe({ bio: ' Two tabbies\r\nand a dog ', city: 'Bath', avatarId: photo.id })
    await ana.api.updateMe({ city: ' ' })

    const profile = await ben.api.getMember({ id: ana.id })
    expect(profile).toMatchObject({ bio: 'Two tabbies\nand a dog', city: null, avatar: photo })
    expect(JSON.stringify(profile)).not.toContain(ana.email)
    expect((await addPost(ana)).author.avatarUrl).toBe(photo.thumbUrl)
  })

  it('takes a bio of 300 characters as a person counts them', async () => {
    const { api } = await server.member()
    expect(await outcomeOf(api.updateMe({ bio: '🐈‍⬛'.repeat(300) }))).toBe('ok')
    expect(await outcomeOf(api.updateMe({ bio: 'a'.repeat(301) }))).toBe('400 invalid_input')
  })

  it('lets a replaced or removed avatar go', async () => {
    const ana = await server.member()
    const [first, second] = [await addPhoto(ana), await addPhoto(ana)]
    await ana.api.updateMe({ avatarId: first.id })
    await ana.api.updateMe({ avatarId: second.id })
    expect([await statusOf(first.url), await statusOf(second.url)]).toEqual([404, 200])

    expect((await ana.api.updateMe({ avatarId: null })).avatarUrl).toBeNull()
    expect(await statusOf(second.url)).toBe(404)
  })

  it("refuses a private photo or someone else's, and then changes nothing", async () => {
    const [ana, ben] = await threeMembers()
    for (const { id } of [await addPhoto(ana, 'private'), await addPhoto(ben)]) {
      await expect(ana.api.updateMe({ avatarId: id, bio: 'New' })).rejects.toMatchObject({
        code: 'photo_missing',
      })
    }
    expect((await ana.api.getMe()).bio).toBeNull()
  })
})

it('lists and counts followers and following, latest first', async () => {
  const [ana, ben, cy] = await threeMembers()
  for (const { api } of [ben, ben, cy]) await api.followMember({ id: ana.id })
  await ana.api.followMember({ id: cy.id })

  const followers = await readAllPages(cursor =>
    ben.api.listFollowers({ id: ana.id, limit: 1, cursor })
  )
  expect(idsOf(followers)).toEqual([cy.id, ben.id])
  expect(idsOf(await ben.api.listFollowing({ id: ana.id }))).toEqual([cy.id])
  expect(await ben.api.getMember({ id: ana.id })).toMatchObject({
    followerCount: 2,
    followingCount: 1,
    followed: true,
    followsYou: false,
  })

  await ben.api.unfollowMember({ id: ana.id })
  await server.query('DELETE FROM members WHERE id = $1', cy.id)
  expect(await ben.api.getMember({ id: ana.id })).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  })
})
