import { randomUUID } from 'node:crypto'
import { expect, test } from './support/fixtures'
import { goOffline } from './support/network'
import { enablePasskeys } from './support/passkeys'
import { recordedPush } from './support/push-recorder'
import { answerDialog, button, field, heading, storedData, text } from './support/screen'

test('changing e-mail long after signing in asks for a new sign-in first', async ({
  server,
  openApp,
}) => {
  const maya = await server.member('Maya')
  await server.query(`UPDATE sessions SET created_at = now() - interval '1 day'`)
  const page = await openApp({ as: maya, at: '/settings' })

  await button(page, `E-mail ${maya.email}`).click()
  await field(page, 'New e-mail').fill(maya.email)
  await button(page, 'Send me a code').click()
  await expect(text(page, 'That is the address you already use.')).toBeVisible()
  await field(page, 'New e-mail').fill('Maya@Example.org ')
  await button(page, 'Send me a code').click()

  await expect(heading(page, 'First, show that it is you')).toBeVisible()
  await field(page, 'Code').fill(server.inbox.newestCode(maya.email))
  await expect(heading(page, 'Check your new e-mail')).toBeVisible()
  await field(page, 'Code').fill(server.inbox.newestCode('maya@example.org'))

  await expect(button(page, 'E-mail maya@example.org')).toBeVisible()
  await expect(maya.api.getMe()).rejects.toMatchObject({ code: 'unauthorized' })
  await page.reload()
  await expect(button(page, 'E-mail maya@example.org')).toBeVisible()
})

test('someone who has lost their old mailbox changes it with a passkey', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ as: await server.member(), at: '/settings/passkeys' })
  await enablePasskeys(page)
  await button(page, 'Add a passkey').click()
  await expect(text(page, /^Added /)).toBeVisible()
  await server.query(`UPDATE sessions SET created_at = now() - interval '1 day'`)

  await page.goto('/settings/email')
  await field(page, 'New e-mail').fill('maya@example.org')
  await button(page, 'Send me a code').click()
  await button(page, 'Sign in with a passkey').click()
  await expect(heading(page, 'Check your new e-mail')).toBeVisible()
  await field(page, 'Code').fill(server.inbox.newestCode('maya@example.org'))
  await expect(text(page, 'E-mail changed')).toBeVisible()
})

test('deleting the account needs a connection, and leaves nothing on the phone', async ({
  server,
  openApp,
}) => {
  const maya = await server.member('Maya')
  await maya.api.createPost({ id: randomUUID(), text: 'Pepper found the sun' })
  const page = await openApp({ as: maya, at: '/settings' })
  const deleteAccount = async () => {
    await button(page, 'Delete my account').click()
    await answerDialog(page, 'Delete for good')
  }
  await button(page, 'Delete account').click()
  await expect(text(page, 'Former member')).toBeVisible()

  const goOnline = await goOffline(page, server)
  await deleteAccount()
  await expect(text(page, 'No connection.')).toBeVisible()
  await goOnline()
  await deleteAccount()

  await expect(heading(page, 'No posts yet')).toBeVisible()
  expect((await storedData(page)).values).not.toMatch(new RegExp(`${maya.id}|${maya.token}|Pepper`))
  expect((await recordedPush(page)).calls).toContain('cancelAll')
  await expect.poll(() => server.query('SELECT FROM members')).toEqual([])
})

test('a web page deletes an account after a mailed code, and its phone then forgets it', async ({
  server,
  openApp,
}) => {
  const maya = await server.member('Maya')
  const { email } = maya
  await maya.api.createCat({ id: randomUUID(), name: 'Pepper' })
  const phone = await openApp({ as: maya, at: '/cats' })
  await expect(text(phone, 'Pepper')).toBeVisible()

  const page = await openApp({ at: `${server.url}/privacy?lang=es`, javaScriptEnabled: false })
  await page.getByRole('link', { name: 'en la web' }).click()
  await field(page, 'Correo electrónico').fill(email.toUpperCase())
  await button(page, 'Enviarme un código').click()

  await page.getByRole('checkbox').check()
  await field(page, 'Código').fill('12')
  await button(page, 'Eliminar mi cuenta para siempre').click()
  await expect(page.getByRole('alert')).toHaveText('Escribe los seis dígitos del correo.')
  await expect(page.getByRole('checkbox')).toBeChecked()

  await field(page, 'Código').fill(server.inbox.newestCode(email).replace(/.../, '$& '))
  await button(page, 'Eliminar mi cuenta para siempre').click()
  await expect(heading(page, 'Tu cuenta se ha eliminado')).toBeVisible()

  await expect(text(phone, 'Your account is deleted')).toBeVisible()
  expect((await storedData(phone)).values).not.toContain(maya.id)
  expect((await recordedPush(phone)).calls).toContain('cancelAll')
})
