import { readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'

const MAX_MEGABYTES = 8

/** A folder of ours that must not ship, or the preview's packages. */
const FORBIDDEN = /^(?!.*node_modules).*(^|\/)(dev|test|tools)\/|node_modules\/react-native-web\//

for (const platform of ['ios', 'android']) {
  const folder = join('apps/mobile/dist/_expo/static/js', platform)
  const files = readdirSync(folder).map(name => join(folder, name))
  const sources = files
    .filter(file => file.endsWith('.map'))
    .flatMap(file => (JSON.parse(readFileSync(file, 'utf8')) as { sources: string[] }).sources)
  const megabytes = files
    .filter(file => !file.endsWith('.map'))
    .reduce((sum, file) => sum + statSync(file).size / 1e6, 0)

  const faults = sources.filter(source => FORBIDDEN.test(source)).map(source => `holds ${source}`)
  if (!sources.some(source => source.endsWith('native/phone.ts')))
    faults.push('lacks the phone entry')
  if (megabytes > MAX_MEGABYTES) faults.push(`is over ${MAX_MEGABYTES} MB`)

  console.log(`${platform}: ${megabytes.toFixed(1)} MB, ${sources.length} modules`)
  for (const fault of faults) console.error(`The ${platform} bundle ${fault}`)
  if (faults.length > 0) process.exitCode = 1
}
