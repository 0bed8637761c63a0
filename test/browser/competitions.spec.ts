import { addDays, today } from '@whiskerhood/shared'
import { addPhoto } from '../../apps/backend/test/support/calls'
import { addCat } from '../../apps/backend/test/support/cats'
import { addCompetition, addEntry, moveOn } from '../../apps/backend/test/support/community'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import { pick } from './support/pickers'
import { article, button, catPhotos, field, option, pickFromGallery, text } from './support/screen'

test("acceptance 8: a vote for one's own entry is refused, and one for another counts", async ({
  server,
  openApp,
}) => {
  const [ruth, maya, tom] = await Promise.all([
    server.moderator(),
    server.member(),
    server.member(),
  ])
  const { id } = await addCompetition(ruth)
  await addEntry(maya, id, 'Pepper')
  await addEntry(tom, id, 'Marmalade')
  await addEntry(tom, id, 'Toast')
  await moveOn(ruth, id, 'voting')

  const page = await openApp({ as: maya, at: '/profile' })
  await button(page, 'Competitions').click()
  await button(page, /^Best Nap/).click()
  await button(page, 'Vote: Pepper').click()
  await expect(text(page, 'You cannot vote for your own entry.')).toBeVisible()
  await expect(article(page, 'Pepper')).toContainText('0 votes')

  await button(page, 'Vote: Marmalade').click()
  await expect(article(page, 'Marmalade')).toContainText('1 vote')
  await expect(button(page, 'Your vote: Marmalade')).toBeVisible()

  const goOnline = await goOffline(page, server)
  await button(page, 'Vote: Toast').click()
  await expect(article(page, 'Toast')).toContainText(/0 votes.*Waiting/)
  await goOnline()
  await expect(button(page, 'Your vote: Toast')).toBeVisible()

  await option(page, 'Leaderboard').click()
  await expect(page.getByRole('article')).toHaveText([
    /^1Toast.*1 vote$/,
    /^2Pepper.*0 votes$/,
    /^3Marmalade.*0 votes$/,
  ])
})

test('entering a cat with a photo earns Contender', async ({ server, openApp }) => {
  const maya = await server.member()
  await addCat(maya, { name: 'Pepper' })
  await addCompetition(await server.moderator())

  const page = await openApp({ as: maya, at: '/profile' })
  await button(page, 'Competitions').click()
  await button(page, /^Best Nap/).click()
  await button(page, 'Enter a cat').click()
  await button(page, /^Pepper/).click()
  await button(page, 'Enter Pepper').click()
  await expect(text(page, 'Add a photo.')).toBeVisible()
  await pickFromGallery(page, await catPhotos(1))
  await expect(button(page, 'Remove photo 1')).toBeVisible()
  await button(page, 'Enter Pepper').click()
  await expect(article(page, 'Pepper')).toContainText('Your entry')

  await button(page, 'Back').click()
  await expect(button(page, /^Best Nap/)).toContainText('1 cat')
  await button(page, 'Back').click()
  await expect(text(page, 'Contender')).toBeVisible()
  await button(page, 'Badges').click()
  await expect(article(page, 'Contender')).toContainText('Earned')
  await expect(article(page, 'Community Voice')).toContainText('Write 50 comments.0 of 50')
})

test("an entry with the photo from the cat's card waits offline, and is then sent", async ({
  server,
  openApp,
}) => {
  const maya = await server.member()
  const photo = await addPhoto(maya)
  await addCat(maya, { name: 'Pepper', photoId: photo.id })
  const { id: competitionId } = await addCompetition(await server.moderator())

  const page = await openApp({ as: maya, at: `/competitions/${competitionId}` })
  await button(page, 'Enter a cat').click()
  await button(page, /^Pepper/).click()
  const goOnline = await goOffline(page, server)
  await button(page, "Use the photo on Pepper's card").click()
  await button(page, 'Enter Pepper').click()
  await expect(text(page, /^Waiting$/)).toBeVisible()

  await goOnline()
  await expect(article(page, 'Pepper')).toContainText('Your entry')
  const { items } = await maya.api.listEntries({ competitionId })
  expect(items).toMatchObject([{ photo: { id: photo.id } }])
})

test('a moderator schedules a competition and opens it early', async ({ server, openApp }) => {
  const maya = await server.member()
  const page = await openApp({ as: await server.moderator(), at: '/moderation/competitions' })
  await button(page, 'New competition').click()
  await field(page, 'Title').fill('Best Loaf')
  await field(page, 'Theme').fill('Paws tucked in.')
  for (const [moment, days] of [
    ['Entries open', 2],
    ['Voting opens', 9],
    ['Voting ends', 9],
  ] as const) {
    await pick(page, `${moment} on`, addDays(today(), days))
    await pick(page, `${moment} at`, '09:00')
  }
  await button(page, 'Save').click()
  await expect(text(page, 'Choose a time after voting opens.')).toBeVisible()
  await pick(page, 'Voting ends at', '21:00')
  await expect(text(page, 'Choose a time after voting opens.')).toBeHidden()
  await button(page, 'Save').click()

  await button(page, /^Best Loaf.*Scheduled/).click()
  expect((await maya.api.listCompetitions({})).items).toEqual([])
  await button(page, 'More options').click()
  await button(page, 'Open entries now').click()
  await page.getByRole('textbox').fill('Members asked')
  await button(page, 'Open entries now').click()
  await expect(text(page, 'Taking entries')).toBeVisible()
  expect((await maya.api.listCompetitions({})).items).toMatchObject([{ title: 'Best Loaf' }])
})
