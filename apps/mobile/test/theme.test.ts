import nativewind from 'nativewind/preset'
import resolveConfig from 'tailwindcss/resolveConfig'
import { expect, it, vi } from 'vitest'
import { palettes } from '../src/theme/tokens'

// `border-NAME` would set both, and draw all four sides on a phone though not in a browser.
it('names no colour as NativeWind names a width on phones', () => {
  vi.stubEnv('NATIVEWIND_OS', 'ios')
  const widths = Object.keys(
    resolveConfig({ content: ['none'], presets: [nativewind] }).theme.borderWidth
  )
  expect(widths).toContain('hairline')
  expect(widths.filter(name => name in palettes.light)).toEqual([])
})
