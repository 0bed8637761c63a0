import { randomUUID } from 'node:crypto'
import type { Actor } from '@whiskerhood/dev-server/actors'
import type { Sandbox } from '@whiskerhood/dev-server/sandbox'
import { visitListing } from '@whiskerhood/dev-server/visitor'
import { addComment, addPhoto, addPost } from './calls'
import { addCat, addDailyLog, addVaccination, addWeight } from './cats'
import {
  addClinic,
  addClinicRequest,
  addCompetition,
  addEntry,
  addEvent,
  enter,
  moveOn,
} from './community'
import { addListing, bristol, northOf } from './listings'
import { addMessage } from './messages'
import { decide, report } from './reports'
import { addSighting, sightingsSeenBy } from './sightings'

type Town = Awaited<ReturnType<typeof foundTown>>

/** What is there before the member arrives. */
export async function foundTown(server: Sandbox) {
  const [tom, ana, moderator] = await Promise.all([
    server.member('Tom'),
    server.member('Ana'),
    server.moderator(),
  ])
  const [taking, voting] = [await addCompetition(moderator), await addCompetition(moderator)]
  const entry = await addEntry(tom, voting.id)
  await moveOn(moderator, voting.id, 'voting')
  await tom.api.setAlertArea({ ...bristol, radiusKm: 10 })
  return {
    server,
    tom,
    ana,
    moderator,
    competition: taking,
    entry: { competitionId: voting.id, entryId: entry.id },
    post: await addPost(tom, { photos: [await addPhoto(tom)] }),
    missing: await addListing(tom),
    clinic: await addClinic(moderator),
    event: await addEvent(moderator),
  }
}

async function socialise(maya: Actor, { server, tom, ana, post }: Town) {
  await maya.api.updateMe({ bio: 'Two cats', avatarId: (await addPhoto(maya)).id })
  await maya.api.setAlertToggle({ toggle: 'events', isOn: false })
  await maya.api.startAddingPasskey()
  // Making a passkey takes a browser.
  await server.query(
    `INSERT INTO passkeys VALUES ($1::uuid, $2, $1, '', 0, 'Phone')`,
    randomUUID(),
    maya.id
  )
  await server.guest().requestCode({ email: maya.email })
  await addPhoto(maya)

  const own = await addPost(maya, { photos: [await addPhoto(maya)] })
  for (const [member, other, { id }] of [
    [maya, tom, post],
    [tom, maya, own],
  ] as const) {
    await member.api.followMember({ id: other.id })
    await member.api.likePost({ id })
    await addComment(member, id)
    await addMessage(member, other, { photoId: (await addPhoto(member, 'private')).id })
  }
  await maya.api.blockMember({ id: ana.id })
}

async function keepCats(maya: Actor, { server, tom, moderator, missing, competition }: Town) {
  const photo = await addPhoto(maya)
  const cat = await addCat(maya, { photoId: photo.id })
  for (const add of [addVaccination, addWeight, addDailyLog]) await add(maya, cat.id)
  // A second log of the same day, an edit and a deletion each leave a trace for other phones.
  await addDailyLog(maya, cat.id)
  await maya.api.editCat({ id: cat.id, editId: randomUUID(), name: 'Clover' })
  const mistake = { id: randomUUID(), catId: cat.id }
  await addWeight(maya, cat.id, mistake)
  await maya.api.deleteWeight(mistake)
  await enter(maya, competition.id, cat.id)

  const own = await addListing(maya, { catId: cat.id, photos: [photo] })
  await addPost(maya, { listingId: own.id })
  for (const [member, { id }] of [
    [maya, missing],
    [tom, own],
  ] as const) {
    await member.api.saveListing({ id })
    await addSighting(member, id, { photos: [await addPhoto(member, 'private')] })
  }
  await visitListing(server, missing.id, { email: maya.email, sharesEmail: 'on' }).report()
  await visitListing(server, own.id).report()
  for (const { id } of await sightingsSeenBy(maya, own.id))
    await maya.api.blockSightingSender({ id })

  await addListing(maya, { kind: 'stray', ...northOf(bristol, 1) })
  const { id } = await addListing(maya, {
    kind: 'adoption',
    contactMode: 'phone',
    phone: '07700900123',
  })
  await maya.api.setListingStatus({ id, status: 'adopted' })
  await moderator.api.decideAdoption({ id, confirmed: true, reason: 'Checked' })
  await maya.api.setAlertArea({ ...bristol, radiusKm: 5 })
}

async function joinIn(maya: Actor, { tom, moderator, clinic, entry, event }: Town) {
  await maya.api.castVote(entry)
  await maya.api.joinEvent({ id: event.id })
  await maya.api.writeReview({ clinicId: clinic.id, stars: 4, text: 'Kind and quick.' })
  const { id } = await addClinicRequest(maya, { name: 'Hill Vets' })
  await moderator.api.decideClinicRequest({ id, status: 'rejected', reason: 'It has closed' })

  const rude = await addPost(maya, { photos: [await addPhoto(maya)] })
  await report(tom, 'post', rude.id)
  await decide(moderator, rude.id, 'hide')
  await moderator.api.setMemberStatus({ id: maya.id, status: 'suspended', reason: 'Rude' })
}

/** Uses every feature, and has the town answer, without touching anything else of the town's. */
export async function useEveryFeature(member: Actor, town: Town) {
  for (const live of [socialise, keepCats, joinIn]) await live(member, town)
}
