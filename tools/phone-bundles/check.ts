import { MAX_MEGABYTES, platforms, readBundle } from './bundles'

/** A folder of ours that must not ship, or the preview's packages. */
const FORBIDDEN = /^(?!.*node_modules).*(^|\/)(dev|test|tools)\/|node_modules\/react-native-web\//

for (const platform of platforms) {
  const { sources, megabytes } = readBundle(platform)

  const faults = sources.filter(source => FORBIDDEN.test(source)).map(source => `holds ${source}`)
  if (!sources.some(source => source.endsWith('native/phone.ts')))
    faults.push('lacks the phone entry')
  if (megabytes > MAX_MEGABYTES) faults.push(`is over ${MAX_MEGABYTES} MB`)

  console.log(`${platform}: ${megabytes.toFixed(1)} MB, ${sources.length} modules`)
  for (const fault of faults) console.error(`The ${platform} bundle ${fault}`)
  if (faults.length > 0) process.exitCode = 1
}
