import { randomUUID } from 'node:crypto'
import type { Actor } from '@whiskerhood/dev-server/actors'
import type { Sent } from '@whiskerhood/shared'
import { addPhoto } from './calls'
import { addCat } from './cats'
import { bristol } from './listings'

export const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString()

export const addClinicRequest = ({ api }: Actor, clinic: Partial<Sent<'requestClinic'>> = {}) =>
  api.requestClinic({
    id: randomUUID(),
    name: 'Harbour Vets',
    address: '1 Quay Street',
    ...bristol,
    ...clinic,
  })

export async function addClinic(moderator: Actor, clinic?: Partial<Sent<'requestClinic'>>) {
  const { api } = moderator
  const { id } = await addClinicRequest(moderator, clinic)
  const { clinicId } = await api.decideClinicRequest({ id, status: 'approved', reason: 'Checked' })
  return api.getClinic({ id: String(clinicId) })
}

/** One that is taking entries, unless the overrides say otherwise. */
export const addCompetition = (
  { api }: Actor,
  overrides: Partial<Sent<'createCompetition'>> = {}
) =>
  api.createCompetition({
    id: randomUUID(),
    title: 'Best Nap',
    theme: 'Asleep anywhere.',
    published: true,
    entryOpensAt: inHours(-1),
    votingOpensAt: inHours(24),
    votingEndsAt: inHours(48),
    ...overrides,
  })

export const moveOn = ({ api }: Actor, id: string, status: Sent<'advanceCompetition'>['status']) =>
  api.advanceCompetition({ id, status, reason: 'Ready early' })

export const enter = async (owner: Actor, competitionId: string, catId: string) =>
  owner.api.enterCompetition({
    id: randomUUID(),
    competitionId,
    catId,
    photos: [await addPhoto(owner)],
  })

/** Enters a new cat. */
export const addEntry = async (owner: Actor, competitionId: string, name = 'Pepper') =>
  enter(owner, competitionId, (await addCat(owner, { name })).id)

export const addEvent = ({ api }: Actor, overrides: Partial<Sent<'createEvent'>> = {}) =>
  api.createEvent({
    id: randomUUID(),
    title: 'Shelter clean',
    description: 'Bring gloves.',
    place: 'The old dairy',
    ...bristol,
    startsAt: inHours(24),
    endsAt: inHours(27),
    timeZone: 'Europe/London',
    capacity: 2,
    ...overrides,
  })

/** What the moderation log holds about a subject, as "who: action, reason", in no particular order. */
export async function loggedAbout({ api }: Actor, subjectName: string) {
  const { items } = await api.listModerationLog({ limit: 100 })
  return items
    .filter(entry => entry.subjectName === subjectName)
    .map(
      ({ moderator, action, reason }) =>
        `${moderator?.displayName}: ${[action, reason].filter(Boolean).join(', ')}`
    )
    .sort()
}
