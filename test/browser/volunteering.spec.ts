import { addDays, today } from '@whiskerhood/shared'
import { addEvent, inHours } from '../../apps/backend/test/support/community'
import { addListing } from '../../apps/backend/test/support/listings'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import { pick } from './support/pickers'
import { answerDialog, article, button, field, heading, option, text } from './support/screen'

test('acceptance 7: a third member is told that the event is full', async ({ server, openApp }) => {
  const { id } = await addEvent(await server.moderator(), { capacity: 2 })
  const [maya, tom, priya] = await Promise.all(['Maya', 'Tom', 'Priya'].map(server.member))
  for (const { api } of [maya, tom]) await api.joinEvent({ id })

  const page = await openApp({ as: priya, at: '/profile' })
  await button(page, 'Volunteer Events').click()
  await button(page, 'Use my location').click()
  await expect(button(page, /^Shelter clean/)).toBeVisible()
  const goOnline = await goOffline(page, server)
  await button(page, /^Shelter clean/).click()
  await expect(heading(page, 'Shelter clean')).toBeVisible()
  await goOnline()
  await button(page, 'Join').click()
  await expect(text(page, 'Event is full')).toBeVisible()
  await expect(text(page, '2 of 2 joined')).toBeVisible()
  expect(await priya.api.getEvent({ id })).toMatchObject({ joinedCount: 2, joined: false })

  await tom.api.leaveEvent({ id })
  await button(page, 'Join').click()
  await expect(text(page, 'You are going')).toBeVisible()
  await button(page, 'Leave').click()
  await answerDialog(page, 'Leave')
  await expect(text(page, '1 of 2 joined')).toBeVisible()
  await button(page, 'Back').click()
  await expect(button(page, /^Shelter clean/)).toContainText('1 spot left')
})

test('a moderator publishes an event in another time zone, changes it and cancels it', async ({
  server,
  openApp,
}) => {
  const [ruth, maya] = await Promise.all([server.moderator(), server.member()])
  const day = addDays(today(), 5)
  const osaka = { lat: 34.69, lng: 135.5 }
  const page = await openApp({
    as: ruth,
    at: '/moderation/events',
    timezoneId: 'Europe/London',
    location: osaka,
  })
  await button(page, 'New event').click()
  await field(page, 'Title').fill('Open day')
  await field(page, 'Description').fill('Show visitors around.')
  await field(page, 'Number of spots').fill('many')
  await field(page, 'Meeting place').fill('The old dairy')
  await button(page, 'Use my location').click()
  await expect(option(page, 'Tokyo time')).toBeChecked()
  await expect(option(page, 'London time')).not.toBeChecked()
  await button(page, 'Save').click()
  await expect(text(page, 'Enter a whole number from 1 to 999.')).toBeVisible()
  await expect(text(page, 'Choose a day and a time.')).toHaveCount(2)

  await field(page, 'Number of spots').fill(' 8 ')
  for (const [moment, time] of [
    ['Starts', '10:00'],
    ['Ends', '11:30'],
  ]) {
    await pick(page, `${moment} on`, day)
    await pick(page, `${moment} at`, time)
  }
  await button(page, 'Save').click()
  await button(page, /^Open day.*10:00.*11:30.*local time/).click()
  const [event] = (await ruth.api.listAllEvents({})).items
  expect(event).toMatchObject({ startsAt: `${day}T01:00:00.000Z`, capacity: 8 })

  await maya.api.joinEvent({ id: event.id })
  const volunteer = await openApp({ as: maya, at: '/events' })
  await option(volunteer, 'Joined').click()
  await button(volunteer, /^Open day/).click()

  await button(page, 'Edit event').click()
  await field(page, 'Meeting place').fill('The new barn')
  await field(page, 'Reason for the change').fill('Flooded')
  await button(page, 'Save').click()
  await expect(text(volunteer, 'The new barn')).toBeVisible()
  expect((await maya.api.getEvent({ id: event.id })).startsAt).toBe(event.startsAt)

  await button(page, 'Cancel event').click()
  await page.getByRole('textbox').fill('Snow is forecast.')
  await button(page, 'Cancel event').last().click()
  await expect(text(volunteer, 'Snow is forecast.')).toBeVisible()
  await expect(button(volunteer, /^(Join|Leave)$/)).toHaveCount(0)
})

test("marked attendance and a confirmed adoption show as badges on the member's profile", async ({
  server,
  openApp,
}) => {
  const [ruth, maya] = await Promise.all([server.moderator(), server.member('Maya')])
  await maya.api.joinEvent({ id: (await addEvent(ruth, { startsAt: inHours(-1) })).id })
  const { id } = await addListing(maya, { kind: 'adoption', name: 'Clover', lastSeenOn: null })
  await maya.api.setListingStatus({ id, status: 'adopted' })

  const page = await openApp({ as: ruth, at: '/moderation' })
  await button(page, /^Adoptions to confirm/).click()
  await button(article(page, 'Clover'), 'Confirm').click()
  await button(page, 'Confirm adoption').click()
  await expect(heading(page, 'Nothing to confirm')).toBeVisible()
  await button(page, 'Back').click()

  await button(page, 'Manage events').click()
  await button(page, /^Shelter clean/).click()
  await button(page, 'Attendance').click()
  const attended = page.getByRole('checkbox', { name: 'Attended: Maya' })
  await attended.click()
  await expect(attended).toBeChecked()

  await page.goto(`/members/${maya.id}`)
  await expect(text(page, /^(Rescuer|Volunteer)$/)).toHaveText(['Rescuer', 'Volunteer'])
})
