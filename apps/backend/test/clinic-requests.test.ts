import { describe, expect, it } from 'vitest'
import { alertTitlesOf } from './support/alerts'
import { idsOf, outcomeOf } from './support/calls'
import { addClinic, addClinicRequest, loggedAbout } from './support/community'
import { northOf } from './support/listings'
import { startTestServer } from './support/server'

const server = await startTestServer()
const [ruth, omar] = await Promise.all(['Ruth', 'Omar'].map(server.moderator))
const guest = server.guest()

describe('the warning of a duplicate', async () => {
  const malaga = { lat: 36.7213, lng: -4.4214 }
  const known = await addClinic(ruth, { name: 'Clínica Veterinaria Álamos', ...malaga })
  await addClinic(ruth, { name: 'Oak Veterinary Surgery', ...malaga })

  it.each([
    ['clinica veterinaria alamos', 0, true],
    ['Álamos Vets', 0.095, true],
    ['Los Alamos Animal Hospital', 0, true],
    ['Alamo Vet', 0, true],
    ['Álamos Vets', 0.105, false],
    ['Clínica Veterinaria Larios', 0, false],
    ['Elm Veterinary Surgery', 0, false],
    ["%_'); --", 0, false],
  ])('for "%s" at %f km is %s', async (name, km, warns) => {
    const { similar } = await ruth.api.findSimilarClinics({ name, ...northOf(malaga, km) })
    expect(idsOf({ items: similar })).toEqual(warns ? [known.id] : [])
  })

  it('reaches the moderator too', async () => {
    const { id } = await addClinicRequest(await server.member(), { name: 'Alamos', ...malaga })
    const { items } = await ruth.api.listPendingClinicRequests({})
    expect(items.find(each => each.id === id).similar).toMatchObject([{ id: known.id }])
  })
})

it('makes one clinic when two moderators approve a request at once', async () => {
  const maya = await server.member()
  const cork = { lat: 51.8985, lng: -8.4756 }
  const { id } = await addClinicRequest(maya, { name: 'Lee Vets', phone: '021 555 0100', ...cork })
  const decisions = await Promise.all(
    [ruth, omar, ruth, omar].map(({ api }) =>
      api.decideClinicRequest({ id, status: 'approved', reason: 'Thanks' })
    )
  )

  const { items } = await guest.listClinics({ ...cork, radiusKm: 5 })
  expect(items).toMatchObject([{ name: 'Lee Vets', phone: '0215550100', ...cork }])
  expect(new Set(decisions.map(each => each.clinicId))).toEqual(new Set([items[0].id]))
  expect(await alertTitlesOf(maya, 'clinicRequestDecided')).toEqual([
    'Your request for Lee Vets was approved',
  ])
  expect(await loggedAbout(ruth, 'Lee Vets')).toHaveLength(1)
})

it('shows a rejection and its note to the requester alone, and keeps to it', async () => {
  const [maya, tom] = await Promise.all([server.member(), server.member()])
  const { id } = await addClinicRequest(maya, { name: 'Paws Grooming' })
  await ruth.api.decideClinicRequest({ id, status: 'rejected', reason: 'Not a vet' })

  const approval = omar.api.decideClinicRequest({ id, status: 'approved', reason: 'Fine' })
  expect(await outcomeOf(approval)).toBe('409 already_decided')
  expect(await outcomeOf(maya.api.withdrawClinicRequest({ id }))).toBe('409 already_decided')
  expect((await maya.api.listMyClinicRequests({})).items).toMatchObject([
    { status: 'rejected', moderatorNote: 'Not a vet', clinicId: null },
  ])
  expect(idsOf(await tom.api.listMyClinicRequests({}))).toEqual([])
  expect(await loggedAbout(ruth, 'Paws Grooming')).toEqual(['Ruth: rejectClinic, Not a vet'])
})

it('takes a repeated request once, and never revives a withdrawn one', async () => {
  const maya = await server.member()
  const request = await addClinicRequest(maya)
  const { id } = request
  expect(await addClinicRequest(maya, { id })).toEqual(request)
  expect(await outcomeOf(omar.api.withdrawClinicRequest({ id }))).toBe('404 not_found')

  await maya.api.withdrawClinicRequest({ id })
  expect(await outcomeOf(addClinicRequest(maya, { id }))).toBe('410 already_deleted')
  expect(idsOf(await ruth.api.listPendingClinicRequests({}))).not.toContain(id)
})
