import { expect, it } from 'vitest'
import * as en from '../src/i18n/en'
import * as es from '../src/i18n/es'

it('never lets a line break between a distance and its unit', () => {
  const distances = JSON.stringify([en, es]).match(/[\d}]\sk?m(?!\p{L})/gu)
  expect(distances).toContain('0\u00A0m')
  expect(distances.filter(distance => distance.includes(' '))).toEqual([])
})
