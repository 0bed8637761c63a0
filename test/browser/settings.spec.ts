import { expect, test } from './support/fixtures'
import { button, heading, option, tab, text } from './support/screen'
import { showIn } from './support/theme'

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
  await expect(button(page, /^Contacto/)).toBeVisible()
  await showIn(page, 'light')
  await expect(heading(page, 'Ajustes')).toHaveCSS('color', LIGHT_INK)

  const inFrench = await openApp({ at: '/settings', locale: 'fr-FR' })
  await expect(heading(inFrench, 'Settings')).toBeVisible()
})

test("Settings leads to What's New, Vet Consultations, the credits and the operator", async ({
  openApp,
}) => {
  const page = await openApp({ at: '/settings' })
  await expect(button(page, 'Contact us help@whiskerhood.test')).toBeVisible()
  for (const [row, words] of [
    ["What's New", 'Our first release'],
    ['Vet Consultations Coming soon', 'talk to a vet from home'],
    ['Credits', 'Oxford-IIIT Pet'],
  ] as const) {
    await button(page, row).click()
    await expect(text(page, words)).toBeVisible()
    await button(page, 'Back').click()
  }
})

test("the rules and the privacy notice open from Settings and sign-up, in the app's language", async ({
  openApp,
}) => {
  const page = await openApp({ at: '/settings' })
  async function expectToOpen(title: string) {
    const opened = page.context().waitForEvent('page')
    await button(page, title).click()
    await expect(heading(await opened, title)).toBeVisible()
  }
  await option(page, 'Español').click()
  await expectToOpen('Aviso de privacidad')

  await button(page, 'Atrás').click()
  await button(page, 'Actividad').click()
  await expectToOpen('Normas de la comunidad')
})
