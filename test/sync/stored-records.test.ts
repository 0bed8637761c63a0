import { expect, it, vi } from 'vitest'
import { addCat, addFullHouse, addWeight } from '../../apps/backend/test/support/cats'
import { startTestServer } from '../../apps/backend/test/support/server'
import { openPhone } from './phone'
import storedByFirstRelease from './stored-v1.json'

const server = await startTestServer()

it('keeps ten cats with two years of full logs in few, small values, and rewrites one for an edit', async () => {
  const owner = await server.member()
  await addFullHouse(server, owner, 'a'.repeat(1000))
  const phone = await openPhone(owner)
  await phone.sync()
  await phone.restart()

  const { values } = phone.disk
  expect(phone.book().dailyLog).toHaveLength(7300)
  expect(values.size).toBeLessThan(260)
  expect(Math.max(...[...values.values()].map(value => Buffer.byteLength(value)))).toBeLessThan(
    200_000
  )

  const before = new Map(values)
  const [log] = phone.book().dailyLog
  const pulls = vi.spyOn(owner.api, 'listCatChanges')
  await phone.change('edit', log, { mood: 'low' })
  await phone.sync()
  expect(pulls.mock.settledResults.flatMap(({ value }) => value.records)).toEqual([
    { ...log, mood: 'low' },
  ])
  expect([...values.keys()].filter(key => values.get(key) !== before.get(key))).toEqual([
    expect.stringContaining('/cat-records/'),
    expect.stringContaining('/cat-sync/'),
  ])
})

it('fetches again what a damaged value held', async () => {
  const owner = await server.member()
  const weight = await addWeight(owner, (await addCat(owner)).id)
  const phone = await openPhone(owner)
  await phone.sync()
  const [key] = [...phone.disk.values].find(([, value]) => value.includes(weight.id))
  phone.disk.values.set(key, '[{"kind":')

  await phone.restart()
  expect(phone.book().weight).toEqual([])
  await phone.sync()
  expect(phone.book().weight).toEqual([weight])
})

it('does not move past records that a full phone could not store', async () => {
  const owner = await server.member()
  const cat = await addCat(owner)
  const phone = await openPhone(owner)
  await phone.sync()
  await owner.api.editCat({ id: cat.id, name: 'Pep' })
  vi.spyOn(phone.disk.store, 'multiSet').mockRejectedValueOnce(new Error('disk is full'))
  await expect(phone.sync()).rejects.toMatchObject({ code: 'storage_full' })

  const reopened = await openPhone(owner, phone.disk)
  await reopened.sync()
  expect(reopened.book().cat).toMatchObject([{ name: 'Pep' }])
})

it('opens what version 1.0.0 stored, unsent changes included', async () => {
  const owner = await server.member()
  const phone = await openPhone(owner)
  for (const [key, value] of Object.entries(storedByFirstRelease)) {
    phone.disk.values.set(key.replace('MEMBER', owner.id), JSON.stringify(value))
  }
  await phone.restart()

  expect(phone.book()).toMatchObject({
    cat: [{ name: 'Pepper', ageEstimate: { months: 24, on: '2026-05-01' } }],
    vaccination: [{ vaccine: 'FVRCP', nextDueOn: '2027-05-01' }],
    weight: [{ grams: 4250, measuredOn: '2026-05-02' }],
    dailyLog: [{ day: '2026-05-03', note: 'Left breakfast' }],
  })
})
