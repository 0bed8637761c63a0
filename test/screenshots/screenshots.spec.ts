import { languages } from '@whiskerhood/shared'
import { colorSchemes, showIn } from '../browser/support/theme'
import { tour } from '../tour/walk'
import { saveSheet } from './sheet'

const FOLDER = 'screenshots'
const phones = [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
]

tour('pictures of every screen and page', async ({ walk }) => {
  const sheets = new Map<string, string[][]>()

  for (const language of languages) {
    await walk(language, async (page, name, loaded) => {
      const rows = sheets.get(name) ?? phones.map(() => [])
      sheets.set(name, rows)
      for (const [row, phone] of phones.entries()) {
        await page.setViewportSize(phone)
        await loaded()
        for (const colorScheme of colorSchemes) {
          await showIn(page, colorScheme)
          const path = `${FOLDER}/${language}-${colorScheme}-${phone.width}/${name}.png`
          await page.screenshot({ path, fullPage: true })
          rows[row].push(path)
        }
      }
    })
  }

  for (const [name, rows] of sheets) await saveSheet(rows, `${FOLDER}/${name}.png`)
})
