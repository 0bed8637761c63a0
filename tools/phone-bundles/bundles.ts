import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'

export const MAX_MEGABYTES = 8

export const platforms = ['ios', 'android']

/** The size of an exported bundle without its assets, and the files that it was made from. */
export function readBundle(platform: string) {
  const folder = join('apps/mobile/dist/_expo/static/js', platform)
  if (!existsSync(folder)) throw new Error('Run `npm run export:phone` first.')
  const files = readdirSync(folder).map(name => join(folder, name))
  return {
    sources: files
      .filter(file => file.endsWith('.map'))
      .flatMap(file => (JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] }).sources),
    megabytes: files
      .filter(file => !file.endsWith('.map'))
      .reduce((sum, file) => sum + statSync(file).size / 1e6, 0),
  }
}
