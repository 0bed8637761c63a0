import { readdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { legs } from '../tour/legs'
import { colorSchemes, showIn, type ColorScheme } from '../tour/theme'
import { tour } from '../tour/walk'
import { expect } from './support/fixtures'

const NAVIGATORS = 'apps/mobile/src/navigation'
const TEMPLATES = 'apps/backend/templates'

/** Chromium logs every refusal, and this one is how the server asks a newcomer for their name. */
const FORM_ANSWER = /Failed to load resource: .* 422 /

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
  await walk('en', async (page, name) => {
    for (const colorScheme of colorSchemes) {
      await showIn(page, colorScheme)
      const findings = await seriousFindings(page, name, colorScheme)
      expect.soft(findings, `${name}, ${colorScheme}`).toEqual([])
    }
    const logged = (await page.consoleMessages())
      .filter(message => ['error', 'warning'].includes(message.type()))
      .map(message => message.text())
      .filter(line => !FORM_ANSWER.test(line))
    await page.clearConsoleMessages()
    expect.soft(logged, `The console at ${name}`).toEqual([])
  })
})

tour('the tour stops at every screen and page', () => {
  const routes = filesIn(NAVIGATORS, '.tsx').flatMap(
    ({ text }) => text.match(/\w+(?=: \{\s*screen:)|\w+(?=: \w+Screen,)(?<!screen)/g) ?? []
  )
  const pages = filesIn(TEMPLATES, '.eta')
    .filter(({ name, text }) => name !== 'layout' && /layout\(|<!doctype/.test(text))
    .map(({ name }) => `web-${name.replace(/-e[ns]$/, '')}`)
  const visited = legs.flatMap(({ stops }) => stops.map(({ name }) => name.split('.')[0]))

  expect(new Set(visited)).toEqual(new Set([...routes, ...pages]))
})
