import { bearer, connect } from '@whiskerhood/dev-server/actors'
import { addPost } from '../../apps/backend/test/support/calls'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import { enablePasskeys } from './support/passkeys'
import {
  answerDialog,
  article,
  button,
  catPhotos,
  enterMailedCode,
  field,
  heading,
  pickFromGallery,
  storedData,
  tab,
  text,
} from './support/screen'

test('a passkey is added, signs in once an answer, and is removed', async ({ server, openApp }) => {
  const page = await openApp({ as: await server.member('Maya'), at: '/profile' })
  await enablePasskeys(page)
  const openPasskeys = async () => {
    await button(page, 'Settings').click()
    await button(page, 'Passkeys').click()
  }
  const signOutAndUsePasskey = async () => {
    await button(page, 'Back').click()
    await button(page, 'Sign out').click()
    await answerDialog(page, 'Sign out')
    await button(page, 'Sign in').click()
    await button(page, 'Sign in with a passkey').click()
  }

  await openPasskeys()
  await button(page, 'Add a passkey').click()
  await expect(text(page, /^Added /)).toBeVisible()
  const answer = page.waitForRequest('**/auth/passkey')
  await signOutAndUsePasskey()
  await expect(heading(page, 'Maya')).toBeVisible()

  // Synced passkeys count nothing, so the spent challenge alone has to refuse a second use.
  await server.query('UPDATE passkeys SET counter = 0')
  await expect(
    server.guest().signInWithPasskey((await answer).postDataJSON())
  ).rejects.toMatchObject({
    code: 'passkey_refused',
  })

  await openPasskeys()
  await expect(text(page, /^Last used /)).toBeVisible()
  await button(page, /^Remove /).click()
  await answerDialog(page, 'Remove')
  await expect(heading(page, 'Sign in without a code')).toBeVisible()
  await signOutAndUsePasskey()
  await expect(text(page, 'That passkey did not work.')).toBeVisible()
})

test('sign-out warns, and leaves nothing of the account for the next', async ({
  server,
  openApp,
}) => {
  const [ana, ben] = await Promise.all([server.member('Ana'), server.member('Ben')])
  const page = await openApp({ as: ana, at: '/compose' })
  const goOnline = await goOffline(page, server)
  await field(page, 'Your post').fill("Ana's secret")
  await pickFromGallery(page, await catPhotos(1))
  await button(page, 'Post').click()

  await tab(page, 'Profile').click()
  await button(page, 'Settings').click()
  await button(page, 'Sign out').click()
  await expect(page.getByRole('dialog')).toContainText('1 item has not been sent yet')
  await answerDialog(page, 'Sign out')
  await button(page, 'Sign in').click()
  await goOnline()
  await enterMailedCode(page, server, ben.email)
  await expect(heading(page, 'Ben')).toBeVisible()

  await goOffline(page, server)
  await page.reload()
  await expect(heading(page, 'Ben')).toBeVisible()
  const stored = await storedData(page)
  expect(stored.values).not.toMatch(new RegExp(`secret|${ana.id}|${ana.token}`))
  expect(stored.photoFiles).toBe(0)
  expect(await server.query('SELECT FROM posts')).toEqual([])
})

test('a refused token opens Sign-in, and unsent work goes out after it', async ({
  server,
  openApp,
}) => {
  const maya = await server.member('Maya')
  const { id } = await addPost(maya)
  const page = await openApp({ as: maya, at: `/posts/${id}` })
  await field(page, 'Add a comment').fill('Still here')
  const goOnline = await goOffline(page, server)
  await button(page, 'Send').click()
  await expect(article(page, 'Still here')).toContainText('Waiting')
  await server.query('DELETE FROM sessions')
  await goOnline()

  await expect(text(page, 'Your sign-in has ended.')).toBeVisible()
  await enterMailedCode(page, server, maya.email)
  await expect(button(article(page, 'Still here'), 'Reply to Maya')).toBeVisible()
})

test('a refused token keeps an open form for its member, and closes it for another', async ({
  server,
  openApp,
}) => {
  const [ana, ben] = await Promise.all([server.member('Ana'), server.member('Ben')])
  const page = await openApp({ as: ana, at: '/cats' })
  const endSignIn = async () => {
    const token = await page.evaluate(() => localStorage.getItem('keychain/token'))
    await connect(server.url, bearer(token)).signOut()
  }
  await button(page, 'Add cat').click()
  await field(page, 'Name').fill('Pepper')

  await endSignIn()
  await enterMailedCode(page, server, ana.email)
  await expect(field(page, 'Name')).toHaveValue('Pepper')
  await button(page, 'Cancel').click()
  await answerDialog(page, 'Keep editing')

  await endSignIn()
  await enterMailedCode(page, server, ben.email)
  await button(page, 'Add cat').click()
  await expect(field(page, 'Name')).toBeEmpty()
})

test('a token left in the keychain by an earlier install signs nobody in', async ({
  server,
  openApp,
}) => {
  const maya = await server.member('Maya')
  const page = await openApp({ at: '/profile' })
  await page.evaluate(token => localStorage.setItem('keychain/token', token), maya.token)
  await page.reload()
  await expect(button(page, 'Sign in')).toBeVisible()
  expect((await storedData(page)).values).not.toContain(maya.token)
})
