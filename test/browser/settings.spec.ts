import { expect, test } from './support/fixtures'
import { button, heading, option, tab } from './support/screen'

const LIGHT_INK = 'rgb(31, 41, 51)'
const DARK_INK = 'rgb(240, 246, 252)'

test('acceptance 11: theme and language change at once, and persist', async ({
  server,
  openApp,
}) => {
  const maya = await server.member('Maya')
  const page = await openApp({ as: maya, at: '/settings' })
  await expect(heading(page, 'Settings')).toHaveCSS('color', LIGHT_INK)

  await option(page, 'Dark').click()
  await option(page, 'Español').click()
  await expect(heading(page, 'Ajustes')).toHaveCSS('color', DARK_INK)
  await button(page, 'Atrás').click()
  await expect(tab(page, 'Perfil')).toBeVisible()

  await page.reload()
  await expect(heading(page, 'Aún no hay publicaciones')).toHaveCSS('color', DARK_INK)
  await expect.poll(async () => (await maya.api.getMe()).language).toBe('es')
})

test('until a choice is made, both follow the phone', async ({ openApp }) => {
  const page = await openApp({ at: '/settings', locale: 'es-MX', colorScheme: 'dark' })
  await expect(heading(page, 'Ajustes')).toHaveCSS('color', DARK_INK)
  await page.emulateMedia({ colorScheme: 'light' })
  await expect(heading(page, 'Ajustes')).toHaveCSS('color', LIGHT_INK)

  const inFrench = await openApp({ at: '/settings', locale: 'fr-FR' })
  await expect(heading(inFrench, 'Settings')).toBeVisible()
})
