import { randomUUID } from 'node:crypto'
import { addDays, today } from '@whiskerhood/shared'
import { describe, expect, it } from 'vitest'
import { addPhoto, addPost, idsOf, outcomeOf, readAllPages, statusOf } from './support/calls'
import { addCat, addDailyLog, addVaccination, addWeight } from './support/cats'
import { startTestServer } from './support/server'

const server = await startTestServer()

describe('a cat', () => {
  it('is created once, and a late repeat undoes no edit', async () => {
    const [maya, tom] = [await server.member(), await server.member()]
    const { id } = await addCat(maya, { name: '  Pepper ' })
    await maya.api.editCat({ id, name: 'Pep' })

    expect(await addCat(maya, { id })).toMatchObject({
      name: 'Pep',
      sex: 'unknown',
      isPublic: true,
    })
    expect(await outcomeOf(addCat(tom, { id }))).toBe('409 id_taken')
  })

  it('changes only in the fields that an edit names', async () => {
    const maya = await server.member()
    const ageEstimate = { months: 30, on: '2026-05-01' }
    const { id } = await addCat(maya, { breed: 'azul RUSO', ageEstimate })

    expect(await maya.api.editCat({ id, sex: 'f' })).toMatchObject({
      breed: 'Russian Blue',
      ageEstimate,
      sex: 'f',
    })
    expect(
      await maya.api.editCat({ id, breed: ' ', ageEstimate: null, birthDate: '2024-02-29' })
    ).toMatchObject({
      name: 'Pepper',
      breed: null,
      ageEstimate: null,
      birthDate: '2024-02-29',
      sex: 'f',
    })
  })

  it.each([
    { name: ' ' },
    { name: 'a'.repeat(41) },
    { birthDate: '2026-02-30' },
    { birthDate: '0000-01-01' },
    { birthDate: '2026-03-01T00:00:00Z' },
    { birthDate: addDays(today(), 3) },
  ])('is refused with %o, at that field', async fields => {
    const refusal = await addCat(await server.member(), fields).catch(error => error)
    expect(Object.keys(refusal.fields)).toEqual(Object.keys(fields))
  })

  it('stays deleted, and takes its records and photo along', async () => {
    const maya = await server.member()
    const photo = await addPhoto(maya)
    const { id } = await addCat(maya, { photoId: photo.id })
    const weight = await addWeight(maya, id)
    await addVaccination(maya, id)
    await addDailyLog(maya, id)
    await maya.api.deleteCat({ id })

    expect(await outcomeOf(maya.api.deleteCat({ id }))).toBe('ok')
    expect(await outcomeOf(maya.api.deleteWeight(weight))).toBe('ok')
    expect(await outcomeOf(addCat(maya, { id }))).toBe('410 already_deleted')
    expect(await outcomeOf(maya.api.editCat({ id, name: 'Back' }))).toBe('410 already_deleted')
    expect(await outcomeOf(addWeight(maya, id))).toBe('410 already_deleted')
    expect(await maya.api.listCatChanges({})).toMatchObject({ records: [], deletedIds: [id] })
    expect(await statusOf(photo.url)).toBe(404)
  })

  it('leaves its photo to whatever else uses it', async () => {
    const maya = await server.member()
    const photo = await addPhoto(maya)
    const { id } = await addCat(maya, { photoId: photo.id })
    await addPost(maya, { photos: [photo] })
    await maya.api.deleteCat({ id })
    expect(await statusOf(photo.url)).toBe(200)
  })

  it("cannot take another member's photo", async () => {
    const { id: photoId } = await addPhoto(await server.member())
    expect(await outcomeOf(addCat(await server.member(), { photoId }))).toBe('422 photo_missing')
  })
})

describe("a member's profile", () => {
  it('lists their public cats alone', async () => {
    const [maya, tom] = [await server.member(), await server.member()]
    const shown = [await addCat(maya), await addCat(maya)]
    await addCat(maya, { isPublic: false })
    await maya.api.deleteCat(await addCat(maya))

    const listed = await readAllPages(cursor =>
      tom.api.listMemberCats({ id: maya.id, cursor, limit: 1 })
    )
    expect(idsOf(listed)).toEqual(idsOf({ items: shown }))
  })

  it("keeps a private cat's photo for its owner", async () => {
    const maya = await server.member()
    const photo = await addPhoto(maya)
    const { id } = await addCat(maya, { photoId: photo.id, isPublic: false })
    expect([await statusOf(photo.url), await statusOf(photo.url, maya)]).toEqual([404, 200])

    await maya.api.editCat({ id, isPublic: true })
    expect(await statusOf(photo.url)).toBe(200)
  })

  it('shows no cats while it is hidden', async () => {
    const [maya, tom] = [await server.member(), await server.member()]
    await addCat(maya)
    await server.query('UPDATE members SET hidden = true WHERE id = $1', maya.id)
    expect((await tom.api.listMemberCats({ id: maya.id })).items).toEqual([])
  })

  it('shows no cats across a block, either way', async () => {
    const [maya, tom] = [await server.member(), await server.member()]
    await Promise.all([addCat(maya), addCat(tom)])
    await server.query('INSERT INTO blocks VALUES ($1, $2)', maya.id, tom.id)

    expect(await outcomeOf(tom.api.listMemberCats({ id: maya.id }))).toBe('404 not_found')
    expect(await outcomeOf(maya.api.listMemberCats({ id: tom.id }))).toBe('404 not_found')
  })
})

describe.each(['member', 'moderator'] as const)('another %s', role => {
  it('can neither read nor change a health record', async () => {
    const [maya, other] = [await server.member(), await server[role]()]
    const { api } = other
    const cat = await addCat(maya)
    const theirCat = await addCat(other)
    const dose = await addVaccination(maya, cat.id, { notes: 'Private' })
    const weight = await addWeight(maya, cat.id)
    const log = await addDailyLog(maya, cat.id, { note: 'Private' })
    const before = await maya.api.listCatChanges({})

    expect((await api.listCatChanges({})).records).toEqual([theirCat])
    expect((await api.listMemberCats({ id: maya.id })).items).toEqual([cat])
    expect(await outcomeOf(api.editCat({ id: cat.id }))).toBe('404 not_found')
    expect(await outcomeOf(api.deleteCat(cat))).toBe('404 not_found')

    for (const [name, entry] of Object.entries({
      Vaccination: dose,
      Weight: weight,
      DailyLog: log,
    })) {
      for (const verb of ['create', 'edit', 'delete']) {
        expect(await outcomeOf(api[verb + name](entry))).toBe('404 not_found')
      }
      expect(await outcomeOf(api[`create${name}`]({ ...entry, id: randomUUID() }))).toBe(
        '404 not_found'
      )

      const underTheirCat = { ...entry, catId: theirCat.id }
      expect(await outcomeOf(api[`create${name}`](underTheirCat))).toBe('409 id_taken')
      expect(await outcomeOf(api[`edit${name}`](underTheirCat))).toBe('404 not_found')
      await api[`delete${name}`](underTheirCat)
    }
    expect(await maya.api.listCatChanges({})).toEqual(before)
  })
})
