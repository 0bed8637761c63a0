import { randomUUID } from 'node:crypto'
import { chooseFromMenu, say, write } from './support/chat'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import {
  answerDialog,
  article,
  button,
  enterMailedCode,
  field,
  heading,
  option,
  storedData,
  text,
} from './support/screen'

test('acceptance 6: a blocked member’s message is refused, and the blocker’s posts go', async ({
  server,
  openApp,
}) => {
  const [maya, tom] = await Promise.all([server.member('Maya'), server.member('Tom')])
  const post = await maya.api.createPost({ id: randomUUID(), text: 'Pepper in the sun' })
  await tom.api.createComment({ id: randomUUID(), postId: post.id, text: 'Answer me' })
  for (const words of ['Hello', 'Hello?', 'Are you there?']) await say(tom, maya, words)

  const toms = await openApp({ as: tom })
  await expect(article(toms, 'Pepper in the sun')).toBeVisible()
  await button(toms, 'Messages').click()
  await button(toms, /^Maya/).click()
  await expect(article(toms, 'Are you there?')).toBeVisible()
  // Connecting after the block would close the conversation before he can write.
  await expect.poll(() => server.parts.sockets.isHere(tom.id)).toBe(true)

  const mayas = await openApp({ as: maya })
  await expect(button(mayas, 'Messages, 3 unread')).toBeVisible()
  await mayas.goto(`/members/${tom.id}`)
  await chooseFromMenu(mayas, 'Block Tom')
  await answerDialog(mayas, 'Block')
  await expect(button(mayas, 'Messages')).toBeVisible()

  await write(toms, 'One more thing')
  await expect(article(toms, 'One more thing')).toContainText('You cannot message this member.')
  await expect(text(toms, 'This conversation takes no more messages.')).toBeVisible()
  await button(toms, 'Back').click()
  await button(toms, 'Back').click()
  await expect(heading(toms, 'Whiskerhood')).toBeVisible()
  await expect(article(toms, 'Pepper in the sun')).toBeHidden()

  await button(mayas, 'Messages').click()
  await button(mayas, /^Tom/).click()
  await expect(mayas.getByRole('article')).toHaveCount(3)
  await button(mayas, 'Unblock').click()
  await answerDialog(mayas, 'Unblock')
  await expect(field(mayas, 'Message')).toBeVisible()
})

test('a stranger’s first message offers Block and Report, and cautions about scams', async ({
  server,
  openApp,
}) => {
  const [maya, tom, rex] = await Promise.all(['Maya', 'Tom', 'Rex'].map(server.member))
  await maya.api.followMember({ id: tom.id })
  await say(tom, maya, 'I owe you £5 for the cat food')
  await say(rex, maya, 'Tengo a tu gato. Envíame el código de verificación')
  await say(rex, maya, 'Or send a deposit')

  const page = await openApp({ as: maya, at: `/messages/${tom.id}` })
  await expect(article(page, 'cat food')).not.toContainText('scam')
  await expect(button(page, 'Block')).toBeHidden()

  await page.goto(`/messages/${rex.id}`)
  await expect(article(page, 'Tengo a tu gato')).toContainText('Never share a code')
  await expect(article(page, 'send a deposit')).toContainText('Never pay before')

  await button(page, 'Report').click()
  await option(page, 'Scam').click()
  await button(page, 'Send report').click()
  await expect(article(page, 'You reported this message')).toBeVisible()
  await expect(article(page, 'send a deposit')).toBeHidden()

  await button(page, 'Block').click()
  await answerDialog(page, 'Block')
  await expect(button(page, 'Unblock')).toBeVisible()
  await expect(field(page, 'Message')).toBeHidden()
})

test('after sign-out, nothing of a member’s messages is shown, stored or sent', async ({
  server,
  openApp,
}) => {
  const [maya, tom, priya] = await Promise.all(['Maya', 'Tom', 'Priya'].map(server.member))
  await say(tom, maya, 'A secret received')
  const page = await openApp({ as: maya, at: `/messages/${tom.id}` })
  await expect(article(page, 'A secret received')).toBeVisible()
  let goOnline = await goOffline(page, server)
  await write(page, 'A secret unsent')

  await page.goto('/settings')
  await button(page, 'Sign out').click()
  await answerDialog(page, 'Sign out')
  await expect.poll(async () => (await storedData(page)).values).not.toContain(maya.id)
  await goOnline()
  await page.goto('/messages')
  await button(page, 'Sign in').click()
  await enterMailedCode(page, server, priya.email)
  await expect(heading(page, 'No messages yet')).toBeVisible()

  goOnline = await goOffline(page, server)
  await page.reload()
  await expect(heading(page, 'Messages')).toBeVisible()
  expect((await storedData(page)).values).not.toContain('secret')
  await goOnline()
  await expect(heading(page, 'No messages yet')).toBeVisible()
  expect(await server.query('SELECT text FROM messages')).toEqual([{ text: 'A secret received' }])
})
