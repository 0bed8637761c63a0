import { randomUUID } from 'node:crypto'
import { ApiError } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import { describe, expect, it, vi } from 'vitest'
import type { Queries } from '../src/db/database'
import { mailAlert } from '../src/services/alerts/mail-alert'
import { raiseAlert } from '../src/services/alerts/raise'
import { finishJobs } from './support/alerts'
import { addComment, addPost, idsOf } from './support/calls'
import { addListing } from './support/listings'
import { openLine } from './support/messages'
import { startTestServer } from './support/server'

const server = await startTestServer()
const { db } = server.parts

/** Tom's cat is missing, and `tell` alerts Maya to it, in the app and by mail. */
async function missingCat() {
  const [maya, tom] = await Promise.all([server.member('Maya'), server.member('Tom')])
  const listing = await addListing(tom, { name: 'Biscuit' })
  return {
    maya,
    tom,
    listing,
    tell: (tx: Queries) =>
      raiseAlert(tx, {
        kind: 'lostCatNearby',
        to: maya.id,
        subjectId: listing.id,
        actorId: tom.id,
      }),
    mails: () => server.inbox.mailTo(maya.email).filter(mail => mail.subject.includes('Biscuit')),
  }
}

it.each([
  ['commits', ['follow', 'lostCatNearby', 'follow'], 1],
  ['rolls back', ['follow', 'follow'], 0],
])('sends nothing before its transaction %s', async (ending, kinds, mailCount) => {
  const { maya, tom, tell, mails } = await missingCat()
  const [line, tomsLine] = [await openLine(server.url, maya), await openLine(server.url, tom)]
  async function hearOfFollower() {
    const follower = await server.member()
    await follower.api.followMember({ id: maya.id })
    await expect.poll(() => line.heard('alert:new').at(-1)?.actor?.id).toBe(follower.id)
  }

  const outcome = db.transaction(async tx => {
    await tell(tx)
    await hearOfFollower()
    if (ending === 'rolls back') throw new Error(ending)
    return ending
  })
  expect(await outcome.catch(error => error.message)).toBe(ending)
  await hearOfFollower()
  await finishJobs(server)

  expect(line.heard('alert:new').map(alert => alert.kind)).toEqual(kinds)
  expect(tomsLine.heard('alert:new')).toEqual([])
  expect(mails()).toHaveLength(mailCount)
})

it('sends a repeated comment once, as Activity lists it, and adds no job', async () => {
  const [maya, tom] = await Promise.all([server.member('Maya'), server.member('Tom')])
  const { id: replyToId, postId } = await addComment(maya, (await addPost(tom)).id)
  const line = await openLine(server.url, maya)
  const id = randomUUID()
  await finishJobs(server)

  await db.transaction(async tx => {
    // Anything that added a job would wait for this lock for ever.
    await tx.run(sql`LOCK graphile_worker.jobs IN SHARE MODE`)
    for (let sent = 0; sent < 2; sent++) await addComment(tom, postId, { id, replyToId })
  })
  await tom.api.followMember({ id: maya.id })

  const { items } = await maya.api.listAlerts({})
  expect(items).toHaveLength(2)
  await expect.poll(() => line.heard('alert:new').toReversed()).toEqual(items)
})

describe('its mail', () => {
  type Story = Awaited<ReturnType<typeof missingCat>>
  const changes = {
    'a block': ({ maya, tom }: Story) => sql`INSERT INTO blocks VALUES (${maya.id}, ${tom.id})`,
    'hiding its subject': ({ listing }: Story) =>
      sql`UPDATE listings SET hidden = true WHERE id = ${listing.id}`,
    'its toggle': ({ maya }: Story) =>
      sql`INSERT INTO alert_toggles VALUES (${maya.id}, 'listingsNearby', false)`,
  }

  it.each(Object.entries(changes))('is stopped by %s while it waits', async (_, change) => {
    const story = await missingCat()
    await db.transaction(async tx => {
      await story.tell(tx)
      await tx.run(change(story))
    })
    await finishJobs(server)
    expect(story.mails()).toEqual([])
  })

  it('is tried again after a failure, and goes once however often its job runs', async () => {
    const { maya, tell, mails } = await missingCat()
    vi.spyOn(server.parts.mailer, 'send').mockRejectedValueOnce(new ApiError('mail_unavailable'))
    await tell(db)
    await finishJobs(server)
    expect(mails()).toHaveLength(1)

    for (const id of idsOf(await maya.api.listAlerts({}))) await mailAlert(server.parts, id)
    expect(mails()).toHaveLength(1)
  })
})
