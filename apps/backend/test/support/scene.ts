import { randomUUID } from 'node:crypto'
import { bearer, connect, type Actor } from '@whiskerhood/dev-server/actors'
import type { Sandbox } from '@whiskerhood/dev-server/sandbox'
import { startSession } from '../../src/services/accounts/sessions'
import { addComment, addPhoto, addPost } from './calls'
import { addCat, addDailyLog, addVaccination, addWeight } from './cats'
import {
  addClinic,
  addClinicRequest,
  addCompetition,
  addEntry,
  addEvent,
  inHours,
  moveOn,
} from './community'
import { addListing } from './listings'
import { addMessage } from './messages'
import { caseOf, report } from './reports'
import { addSighting } from './sightings'

/** The id of a thing that is made when it is first asked for. */
function idOf(make: () => Promise<{ id: string } | undefined>) {
  let made: ReturnType<typeof make> | undefined
  return async () => String((await (made ??= make()))?.id)
}

function socialThings(caller: Actor, other: Actor) {
  const posts = idOf(() => addPost(caller))
  return {
    posts,
    comments: idOf(async () => addComment(caller, await posts())),
    members: () => Promise.resolve(other.id),
    messages: idOf(() => addMessage(caller, other)),
    conversations: idOf(async () => ({ id: (await addMessage(other, caller)).conversationId })),
    photos: idOf(() => addPhoto(caller)),
    privatePhotos: idOf(() => addPhoto(caller, 'private')),
    notifications: idOf(async () => {
      await other.api.followMember({ id: caller.id })
      return (await caller.api.listAlerts({})).items[0]
    }),
    reports: idOf(async () => {
      const { id } = await addPost(other)
      await report(caller, 'post', id)
      return caseOf(caller, id)
    }),
  }
}

function catThings(caller: Actor, other: Actor) {
  const cats = idOf(() => addCat(caller))
  const listings = idOf(() => addListing(caller))
  return {
    cats,
    vaccinations: idOf(async () => addVaccination(caller, await cats())),
    weights: idOf(async () => addWeight(caller, await cats())),
    logs: idOf(async () => addDailyLog(caller, await cats())),
    listings,
    othersListings: idOf(() => addListing(other)),
    sightings: idOf(async () => addSighting(other, await listings())),
    adoptions: idOf(async () => {
      const { id } = await addListing(other, { kind: 'adoption' })
      return other.api.setListingStatus({ id, status: 'adopted' })
    }),
  }
}

function communityThings(caller: Actor, other: Actor) {
  const competitions = idOf(() => addCompetition(caller))
  return {
    clinics: idOf(() => addClinic(caller)),
    'clinic-requests': idOf(() => addClinicRequest(caller)),
    competitions,
    entries: idOf(async () => addEntry(caller, await competitions())),
    entriesInVoting: idOf(async () => {
      const entry = await addEntry(other, await competitions())
      await moveOn(caller, entry.competitionId, 'voting')
      return entry
    }),
    events: idOf(async () => {
      const { id } = await addEvent(caller, { startsAt: inHours(-1) })
      return other.api.joinEvent({ id })
    }),
  }
}

/** Much quicker than signing up by mail, which adds up over a scene for every endpoint. */
async function addModerator({ parts, query, url }: Sandbox): Promise<Actor> {
  const id = randomUUID()
  await query(
    `INSERT INTO members (id, email, display_name, role) VALUES ($1, $2, 'Maya', 'moderator')`,
    id,
    `${id}@example.com`
  )
  const { token, member } = await startSession(parts.db, id)
  return { ...member, token, api: connect(url, bearer(token)) }
}

export type Scene = Awaited<ReturnType<typeof setScene>>

/** A moderator, and one thing of each kind for them to act on, under the name that paths give it. */
export async function setScene(server: Sandbox, other: Actor) {
  const caller = await addModerator(server)
  const things = {
    ...socialThings(caller, other),
    ...catThings(caller, other),
    ...communityThings(caller, other),
  }
  return { caller, things }
}

export async function setFullScene(server: Sandbox) {
  const scene = await setScene(server, await server.member())
  for (const make of Object.values(scene.things)) await make()
  return scene
}
