import type { Locator, Page } from '@playwright/test'
import type { Actor } from '@whiskerhood/dev-server/actors'
import type { Sandbox } from '@whiskerhood/dev-server/sandbox'
import { addListing } from '../../apps/backend/test/support/listings'
import { addMessage } from '../../apps/backend/test/support/messages'
import { chooseFromMenu, say, statusMark, threadOn, write } from './support/chat'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import { recordedPush, tapNotification } from './support/push-recorder'
import {
  answerDialog,
  article,
  button,
  catPhotos,
  field,
  heading,
  pickFromGallery,
  text,
} from './support/screen'

const neighbours = (server: Sandbox) => Promise.all([server.member('Maya'), server.member('Tom')])
const chatWith = ({ id }: Actor) => `/messages/${id}`

const setInFront = (page: Page, isInFront: boolean) =>
  page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true })
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))
    },
    isInFront ? 'visible' : 'hidden'
  )

test('two phones chat live, and agree after one was offline and restarted', async ({
  server,
  openApp,
}) => {
  const [maya, tom] = await neighbours(server)
  const mayas = await openApp({ as: maya })
  const toms = await openApp({ as: tom, at: '/messages' })
  await expect(heading(toms, 'No messages yet')).toBeVisible()

  await button(mayas, 'Messages').click()
  await button(mayas, 'Start a conversation').click()
  await field(mayas, 'Search people').fill('tom')
  await button(mayas, 'Tom').click()
  await write(mayas, 'Have you seen Biscuit?')
  await expect(statusMark(mayas, 'Have you seen', 'Sent')).toBeVisible()

  await button(toms, /Maya.*Have you seen Biscuit\?.*1 unread/).click()
  await expect(text(toms, 'New messages')).toBeVisible()
  await expect(statusMark(mayas, 'Have you seen', 'Read')).toBeVisible()

  await field(toms, 'Message').fill('Is this him?')
  await expect(text(mayas, 'typing…')).toBeVisible()
  await button(toms, 'Add a photo').click()
  await pickFromGallery(toms, await catPhotos(1))
  await expect(button(toms, 'Remove photo 1')).toBeVisible()
  const photo = mayas.waitForResponse(reply => reply.url().endsWith('/thumb.jpg') && reply.ok())
  const spoken = mayas.waitForEvent('console', line => line.text().endsWith('says: Is this him?'))
  await button(toms, 'Send').click()
  await spoken
  await expect(button(article(mayas, 'Is this him?'), 'Photo')).toBeVisible()
  await photo
  await expect(text(mayas, 'typing…')).toBeHidden()

  const goOnline = await goOffline(mayas, server)
  await write(mayas, 'That is him!')
  await write(mayas, 'On my way')
  await field(mayas, 'Message').fill('Half a thought')
  await write(toms, 'Number 12, green door')
  await mayas.reload()
  await expect(article(mayas, 'Waiting')).toHaveCount(2)
  await expect(article(mayas, 'Is this him?')).toBeVisible()
  await expect(field(mayas, 'Message')).toHaveValue('Half a thought')

  await goOnline()
  for (const phone of [mayas, toms]) {
    await expect
      .poll(() => threadOn(phone))
      .toEqual([
        'Have you seen Biscuit?',
        'Is this him?',
        'Number 12, green door',
        'That is him!',
        'On my way',
      ])
  }
  await expect(statusMark(mayas, 'On my way', 'Read')).toBeVisible()
})

test('nothing is read in the background, and a second phone agrees on the count', async ({
  server,
  openApp,
}) => {
  const [maya, tom] = await neighbours(server)
  await say(maya, tom, 'Any news?')
  const phone = await openApp({ as: maya, at: chatWith(tom) })
  await expect.poll(() => server.parts.sockets.isHere(maya.id)).toBe(true)
  const tablet = await openApp({ as: maya })
  await expect(article(phone, 'Any news?')).toBeVisible()

  await setInFront(phone, false)
  await say(tom, maya, 'Found him')
  await say(tom, maya, 'He is fine')
  await expect(button(tablet, 'Messages, 2 unread')).toBeVisible()
  await expect
    .poll(async () => (await recordedPush(phone)).shown)
    .toMatchObject([{ title: 'Tom', body: 'He is fine' }])
  const [notification] = (await recordedPush(phone)).shown
  expect((await tom.api.getConversation({ memberId: maya.id })).theirReadSeq).toBe(0)

  await setInFront(phone, true)
  await expect(text(phone, 'New messages')).toBeVisible()
  await expect(button(tablet, 'Messages')).toBeVisible()
  expect((await recordedPush(phone)).shown).toEqual([])

  await tapNotification(tablet, notification)
  await expect.poll(() => threadOn(tablet)).toEqual(['Any news?', 'Found him', 'He is fine'])
})

test('a first message can be written offline, from a profile', async ({ server, openApp }) => {
  const [maya, tom] = await neighbours(server)
  const page = await openApp({ as: maya, at: `/members/${tom.id}` })
  await expect(button(page, 'Message')).toBeVisible()
  const goOnline = await goOffline(page, server)
  await button(page, 'Message').click()
  await write(page, 'He is in my shed')

  await page.goto('/messages')
  await expect(button(page, /Tom.*Not sent yet.*He is in my shed/)).toBeVisible()
  await goOnline()
  await expect(button(page, /Tom.*Sent.*He is in my shed/)).toBeVisible()
})

test('older history loads without a jump, and a button leads back to the latest', async ({
  server,
  openApp,
}) => {
  const [maya, tom] = await neighbours(server)
  await maya.api.followMember({ id: tom.id })
  for (let number = 1; number <= 100; number++) await say(maya, tom, `Note ${number}.`)
  const page = await openApp({ as: maya, at: chatWith(tom) })
  await expect(article(page, 'Note 100.')).toBeInViewport()

  const held = []
  await page.route('**/messages?before=70*', route => held.push(route))
  // In strokes, as a finger does. One leap from the end can be undone by a list that still follows it.
  const scrollUpTo = (goal: Locator) =>
    expect(async () => {
      await page.mouse.move(200, 300)
      await page.mouse.wheel(0, -500)
      await expect(goal).toBeInViewport({ ratio: 1, timeout: 300 })
    }).toPass({ intervals: [50] })
  await scrollUpTo(page.getByRole('progressbar'))
  const { y } = await article(page, 'Note 70.').boundingBox()

  await expect.poll(() => held.length).toBe(1)
  await held[0].continue()
  await expect(article(page, 'Note 69.')).toBeVisible()
  await say(tom, maya, 'Read them all')
  await expect
    .poll(async () => (await article(page, 'Note 70.').boundingBox()).y)
    .toBeCloseTo(y, -1)

  await scrollUpTo(article(page, 'Note 1.'))
  expect(await page.getByRole('article').count()).toBeLessThanOrEqual(40)
  await button(page, 'Jump to latest').click()
  await expect(article(page, 'Read them all')).toBeInViewport()
  await expect(button(page, 'Jump to latest')).toBeHidden()
})

test('a conversation names its cat, and opens at its first new message', async ({
  server,
  openApp,
}) => {
  const [maya, tom] = await neighbours(server)
  const { id: listingId } = await addListing(tom, { name: 'Mochi' })
  await addMessage(maya, tom, { text: 'Tell me everything', listingId })
  for (let number = 1; number <= 25; number++) await say(tom, maya, `Part ${number}.`)
  const page = await openApp({ as: maya, at: '/messages' })
  await button(page, /Tom.*About Mochi.*25 unread/).click()
  await expect(button(page, 'Tom About Mochi')).toBeVisible()
  await expect(text(page, 'New messages')).toBeInViewport()
  await expect(button(page, 'Jump to latest')).toBeVisible()
  await write(page, 'Thank you')
  await expect(article(page, 'Thank you')).toBeInViewport()
})

test('an old enquiry stays under its listing when the chat catches up', async ({
  server,
  openApp,
}) => {
  const [maya, tom] = await neighbours(server)
  await addMessage(maya, tom, { text: 'She is still here', listingId: (await addListing(maya)).id })
  await Promise.all(Array.from({ length: 20 }, async () => addMessage(await server.member(), maya)))
  const page = await openApp({ as: maya, at: '/profile' })
  await expect(button(page, 'Messages, 20 unread')).toBeVisible()
  await expect.poll(() => server.parts.sockets.isHere(maya.id)).toBe(true)
  await button(page, 'My Listings').click()
  await expect(button(page, /Tom.*She is still here/)).toBeVisible()

  const fetchedAgain = page.waitForResponse(/listingId=/)
  server.parts.sockets.io.disconnectSockets()
  await fetchedAgain
  await expect(button(page, /Tom.*She is still here/)).toBeVisible()
})

test('a message is copied, linked and deleted, and a conversation muted and cleared', async ({
  server,
  openApp,
}) => {
  const [maya, tom] = await neighbours(server)
  await say(tom, maya, 'See example.com/cats')
  await say(maya, tom, 'Wrong chat')
  const permissions = ['clipboard-read', 'clipboard-write']
  const mayas = await openApp({ as: maya, at: chatWith(tom), permissions })
  const toms = await openApp({ as: tom, at: chatWith(maya) })

  await expect(mayas.getByRole('link', { name: 'example.com/cats' })).toBeVisible()
  await button(mayas, /^See example/).press('Enter')
  await expect(button(mayas, 'Open https://example.com/cats')).toBeVisible()
  await button(mayas, 'Copy text').click()
  await expect(button(mayas, 'Copy text')).toBeHidden()
  await button(mayas, /^Wrong chat/).click()
  await button(mayas, 'Copy text').click()
  await expect.poll(() => mayas.evaluate(() => navigator.clipboard.readText())).toBe('Wrong chat')

  await button(mayas, /^Wrong chat/).click()
  await button(mayas, 'Delete for both').click()
  await answerDialog(mayas, 'Delete')
  for (const phone of [mayas, toms]) {
    await expect.poll(() => threadOn(phone)).toEqual(['See example.com/cats', 'Message deleted'])
  }

  await chooseFromMenu(mayas, 'Mute conversation')
  await expect(text(mayas, /^Muted\./)).toBeVisible()
  await chooseFromMenu(mayas, 'Clear conversation')
  await answerDialog(mayas, 'Clear')
  await button(mayas, 'Messages').click()
  await expect(heading(mayas, 'No messages yet')).toBeVisible()

  await write(toms, 'Still there?')
  await expect(button(mayas, /Tom.*Still there\?.*Muted.*1 unread/)).toBeVisible()
  expect((await recordedPush(mayas)).shown).toEqual([])
  await button(mayas, 'Back').click()
  await expect(button(mayas, 'Messages')).toBeVisible()
  expect(await threadOn(toms)).toHaveLength(3)
})
