import { createRequire } from 'node:module'
import { expect, type Page } from '@playwright/test'
import type { Sandbox } from '@whiskerhood/dev-server/sandbox'
import type { Language } from '@whiskerhood/shared'
import { createInstance } from 'i18next'
import { button, field, option } from '../browser/support/screen'

// To Node, the app's files are CommonJS.
const require = createRequire(import.meta.url)

function wordingIn(lng: Language) {
  const translation = { ...require(`@whiskerhood/mobile/src/i18n/${lng}/index.ts`) }
  const i18n = createInstance()
  void i18n.init({ lng, resources: { [lng]: { translation } }, initAsync: false })
  return i18n.t
}

export type Hands = ReturnType<typeof handsOn>

/** Works controls by the keys of their labels, so that one tour serves every language. */
export function handsOn(page: Page, server: Sandbox, language: Language) {
  const t = wordingIn(language)
  const press = (key: string, values = {}) => button(page, t(key, values)).first().click()
  const placeChip = button(page, t('places.change', { name: 'Bristol' }))

  return {
    page,
    server,
    t,
    press,
    choose: (key: string) => option(page, t(key)).click(),
    type: (key: string, words: string) => field(page, t(key)).fill(words),
    /** Waits for a sheet or a next step, by one of its buttons. */
    see: (key: string, values = {}) => expect(button(page, t(key, values))).toBeInViewport(),
    /** The phone may remember its place from an earlier stop. */
    async locate() {
      await placeChip.or(button(page, t('places.useLocation'))).waitFor()
      if (await placeChip.isHidden()) await press('places.useLocation')
      await placeChip.waitFor()
    },
  }
}
