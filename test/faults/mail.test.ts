import { expect, it } from 'vitest'
import { outcomeOf } from '../../apps/backend/test/support/calls'
import { addListing, bristol } from '../../apps/backend/test/support/listings'
import { prepareDeployment } from './support/deployment'

it.each(['silent', 'cut'] as const)(
  'with SMTP %s, says so at sign-in, still alerts in the app, and mails once it returns',
  async condition => {
    const { start, inbox, mailWire } = await prepareDeployment()
    const server = await start()
    const [owner, neighbour] = await Promise.all([server.member(), server.member()])
    await neighbour.api.setAlertArea({ ...bristol, radiusKm: 5 })
    inbox.mails.length = 0
    mailWire.set(condition)

    const signingIn = outcomeOf(server.member())
    await addListing(owner, { name: 'Biscuit' })
    await expect.poll(async () => (await neighbour.api.listAlerts({})).items).toHaveLength(1)
    expect(await signingIn).toBe('503 mail_unavailable')
    expect(inbox.mails).toEqual([])

    mailWire.set('sound')
    await expect
      .poll(() => inbox.mails, { timeout: 60_000 })
      .toMatchObject([{ to: neighbour.email, subject: expect.stringContaining('Biscuit') }])
  },
  120_000
)
