import { expect, it } from 'vitest'
import { i18n } from '../src/i18n'
import * as en from '../src/i18n/en'
import * as es from '../src/i18n/es'

/** Each key that has text, with the values that the text is given. */
function outline(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, text]) => {
    if (typeof text !== 'string') return outline(text, `${prefix}${key}.`)
    return text.trim() ? `${prefix}${key} ${(text.match(/{{\w+}}/g) ?? []).sort()}` : []
  })
}

it('has every text in both languages, with the same placeholders', () => {
  expect(outline(es).sort()).toEqual(outline(en).sort())
})

it('falls back to English', () => {
  i18n.addResource('en', 'translation', 'untranslated', 'Only in English')
  expect(i18n.t('untranslated', { lng: 'es' })).toBe('Only in English')
})
