import { readdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { legs } from '../tour/legs'
import { tour } from '../tour/walk'
import { expect, test } from './support/fixtures'
import { button, catPhotos, field, pickFromGallery } from './support/screen'
import { colorSchemes, showIn, type ColorScheme } from './support/theme'

const NAVIGATORS = 'apps/mobile/src/navigation'
const TEMPLATES = 'apps/backend/templates'

/** What a stop logs with nothing wrong. */
const expectedLogs: Record<string, RegExp> = {
  // Chromium logs every refusal, and this one is how the server asks a newcomer for their name.
  SignIn: /^Failed to load resource: .* 422 /,
  // The preview's model runner always asks for a GPU, and has no option not to.
  BreedDetector: /^(No available adapters|Failed to create default WebGPU device)/,
}

const screenOf = (stop: string) => stop.split('.')[0]

const filesIn = (folder: string, ending: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith(ending))
    .map(path => ({ name: basename(path, ending), text: readFileSync(join(folder, path), 'utf8') }))

async function seriousFindings(page: Page, name: string, colorScheme: ColorScheme) {
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? '/* Loaded */' : undefined
  const axe = new AxeBuilder({ page, axeSource })
    // No page has frames, and without this mode axe opens a second tab for every check.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
  // The themes differ only in colour.
  if (colorScheme === 'dark') axe.withRules(['color-contrast', 'link-in-text-block'])
  // This rule asks for a stop of the Tab key in each scrolling box. A phone scrolls any by itself.
  if (!name.startsWith('web-')) axe.disableRules('scrollable-region-focusable')
  const { violations } = await axe.analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`)
    )
}

tour('no screen or page has a serious fault of access, or logs a warning', async ({ walk }) => {
  const themes = [...colorSchemes]
  await walk('en', async (page, name) => {
    // Starting in the theme that the last stop ended in spares a redraw.
    for (const colorScheme of themes.reverse()) {
      await showIn(page, colorScheme)
      const findings = await seriousFindings(page, name, colorScheme)
      expect.soft(findings, `${name}, ${colorScheme}`).toEqual([])
    }
    const logged = (await page.consoleMessages())
      .filter(message => ['error', 'warning'].includes(message.type()))
      .map(message => message.text())
      .filter(line => !expectedLogs[screenOf(name)]?.test(line))
    await page.clearConsoleMessages()
    expect.soft(logged, `The console at ${name}`).toEqual([])
  })
})

test('the tour stops at every screen and page', () => {
  const routes = filesIn(NAVIGATORS, '.tsx').flatMap(
    ({ text }) => text.match(/\w+(?=: \{\s*screen:)|\w+(?=: \w+Screen,)(?<!screen)/g) ?? []
  )
  const pages = filesIn(TEMPLATES, '.eta')
    .filter(({ name, text }) => name !== 'layout' && /layout\(|<!doctype/.test(text))
    .map(({ name }) => `web-${name.replace(/-e[ns]$/, '')}`)
  const visited = legs.flatMap(({ stops }) => stops.map(({ name }) => screenOf(name)))

  expect(new Set(visited)).toEqual(new Set([...routes, ...pages]))
})

test('a refused form scrolls to its first error, each time', async ({ server, openApp }) => {
  const page = await openApp({
    as: await server.member(),
    at: '/publish/missing',
    location: 'denied',
    viewport: { width: 320, height: 480 },
  })
  await pickFromGallery(page, await catPhotos(1))
  await field(page, 'Description').fill('Ginger, with a white chin.')

  for (let attempt = 0; attempt < 2; attempt++) {
    await button(page, 'Remove photo 1').scrollIntoViewIfNeeded()
    await expect(page.getByRole('alert').first()).not.toBeInViewport()
    await button(page, 'Publish').click()
    await expect(page.getByRole('alert').first()).toBeInViewport()
  }
})
