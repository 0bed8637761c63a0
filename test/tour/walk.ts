import { expect, test, type Page, type Request } from '@playwright/test'
import { addDemoTown } from '@whiskerhood/dev-server/demo/index'
import { drawCat } from '@whiskerhood/dev-server/drawings/draw-cat'
import type { Language } from '@whiskerhood/shared'
import { testWithCamera } from '../browser/support/camera'
import { handsOn } from './hands'
import { findLandmarks } from './landmarks'
import { legs } from './legs'
import type { Inspect } from './stop'

const locales = { en: 'en-GB', es: 'es-ES' }
const wanted = new RegExp(process.env.SCREENS ?? '', 'i')

/** Runs in the page. A long list keeps a skeleton after its last row, out of view. */
async function isDrawn() {
  await new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn)))
  return ![
    ...document.querySelectorAll('[role=progressbar]:not([aria-hidden=true] *)'),
    ...[...document.images].filter(image => !image.complete),
  ].some(unfinished => unfinished.getBoundingClientRect().top < innerHeight)
}

/** Returns a wait for the page to have its data and its pictures. */
function watchLoading(page: Page) {
  const pending = new Set<Request>()
  page.on('request', request => pending.add(request))
  page.on('requestfinished', request => pending.delete(request))
  page.on('requestfailed', request => pending.delete(request))

  const isLoaded = async () => (await page.evaluate(isDrawn)) && pending.size === 0
  return () => expect.poll(isLoaded, { intervals: [50] }).toBe(true)
}

/** The navigator follows the browser's history, which spares a start of the app for each stop. */
async function followLink(page: Page, path: string) {
  await page.keyboard.press('Escape')
  await page.evaluate(to => {
    history.pushState(null, '', to)
    dispatchEvent(new PopStateEvent('popstate'))
  }, path)
}

interface Fixtures {
  /** Visits every stop on the demo town, or those whose name matches `SCREENS`. */
  walk: (language: Language, inspect: Inspect) => Promise<void>
}

export const tour = testWithCamera(() => drawCat({ scene: 0 })).extend<Fixtures>({
  async walk({ server, openApp }, provide) {
    const names = legs.flatMap(({ stops }) => stops.map(({ name }) => name))
    expect(names, 'A stop matches SCREENS').toContainEqual(expect.stringMatching(wanted))
    test.setTimeout(45 * 60_000)
    await addDemoTown(server)
    const landmarks = await findLandmarks(server)

    await provide(async (language, inspect) => {
      for (const { as, isOnWeb, stops } of legs) {
        const chosen = stops.filter(({ name }) => wanted.test(name))
        if (chosen.length === 0) continue

        const page = await openApp({
          as: await as?.(server),
          at: isOnWeb ? 'about:blank' : '/settings/credits',
          locale: locales[language],
          permissions: ['camera'],
        })
        const loaded = watchLoading(page)
        if (!isOnWeb) await page.getByRole('heading').first().waitFor()

        for (const { name, at, go } of chosen) {
          await test.step(name, async () => {
            const link = typeof at === 'string' ? at : at(landmarks)
            await (isOnWeb ? page.goto(new URL(link, server.url).href) : followLink(page, link))
            await loaded()
            expect(page.url(), 'The link leads somewhere').toContain(link)
            if (go) await go(handsOn(page, server, language)).then(loaded)
            await inspect(page, name, loaded)
          })
        }
        await page.close()
      }
    })
  },
})
