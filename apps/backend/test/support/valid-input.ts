import { randomUUID } from 'node:crypto'
import { endpoints, today, type Endpoint, type EndpointName } from '@whiskerhood/shared'
import type { z } from 'zod'
import { inHours } from './community'
import { bristol } from './listings'
import type { Scene } from './scene'

type Things = Scene['things']

/** Values by field name. A function makes its value when it is needed. */
type Values = Record<string, unknown>

const photosOf = (photo: () => Promise<string>) => async () => [{ id: await photo(), alt: 'A cat' }]

const response = {
  clientDataJSON: 'AA',
  attestationObject: 'AA',
  authenticatorData: 'AA',
  signature: 'AA',
}

const usualValues = (things: Things): Values => ({
  ...bristol,
  id: randomUUID,
  editId: randomUUID,
  email: () => `${randomUUID()}@example.com`,
  avatarId: things.photos,
  catId: things.cats,
  entryId: things.entriesInVoting,
  listingId: things.listings,
  memberId: things.members,
  photoId: things.photos,
  photos: photosOf(things.photos),
  recipientId: things.members,
  relistedFromId: things.listings,
  replyToId: things.comments,
  targetId: things.members,
  ageEstimate: { months: 5, on: today() },
  credential: { id: 'AAAA', rawId: 'AAAA', type: 'public-key', response },
  cursor: '',
  endsAt: inHours(2),
  nextDueOn: '2099-01-01',
  phone: '07700900123',
  profile: { displayName: 'Maya', city: 'Bristol' },
  votingOpensAt: inHours(2),
  votingEndsAt: inHours(3),
})

const exceptions = (things: Things): Partial<Record<EndpointName, Values>> => ({
  createSighting: { listingId: things.othersListings, photos: photosOf(things.privatePhotos) },
  retractVote: { competitionId: () => things.entriesInVoting().then(things.competitions) },
  sendMessage: { photoId: things.privatePhotos },
})

/** A field that is not named above gets the first of these that its schema accepts. */
const plainValues = [
  ...['Some words', 5, 4000, true, today(), inHours(-1), '123456', 'Europe/London', ['cats']],
  ...['active', 'approved', 'closed', 'hide', 'messages', 'missing', 'normal', 'phone'],
  ...['profile', 'spam'],
]

/** In `/cats/:catId/weights/:id`, each field takes the thing that is named before it. */
function pathValues({ path }: Endpoint, things: Values): Values {
  const named = [...path.matchAll(/([\w-]+)\/:(\w+)/g)].flatMap(([, kind = '', field = '']) =>
    kind in things ? [[field, things[kind]] as const] : []
  )
  return Object.fromEntries(named)
}

/** Input that the endpoint accepts from the scene's caller. */
export async function validInput(name: EndpointName, { things }: Scene): Promise<Values> {
  const endpoint: Endpoint = endpoints[name]
  const known = {
    ...usualValues(things),
    ...pathValues(endpoint, things),
    ...exceptions(things)[name],
  }
  const input: Values = {}
  for (const [field, schema] of Object.entries<z.ZodType>(endpoint.input?.shape ?? {})) {
    const value = known[field] ?? plainValues.find(each => schema.safeParse(each).success)
    input[field] = typeof value === 'function' ? await (value as () => unknown)() : value
  }
  return input
}
