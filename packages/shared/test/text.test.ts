import fc from 'fast-check'
import { expect, it } from 'vitest'
import { cleanText, countCharacters, fitsLength, issuesIn, textField } from '../src'

const seeded = { seed: 2027, numRuns: 300 }

it('counts each of these as one character, in any order', () => {
  const character = fc.constantFrom('a', 'ñ', 'n\u0303', '猫', '🐈‍⬛', '👩🏽‍❤️‍💋‍👨🏿', '🇪🇸', '1️⃣')
  fc.assert(
    fc.property(fc.array(character, { minLength: 1 }), characters => {
      const text = characters.join('')
      expect(countCharacters(` ${text}\n`)).toBe(characters.length)
      expect(fitsLength(text, characters.length)).toBe(true)
      expect(fitsLength(text, characters.length - 1)).toBe(false)
    }),
    seeded
  )
})

it('cleans any text into what PostgreSQL can store, once and for all', () => {
  const unit = fc.constantFrom('a', ' ', '\0', '\r', '\n', '\ud83d', '\udc08', '\u200d', '\u0007')
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      const cleaned = cleanText(text)
      expect(cleaned.isWellFormed() && !/[\0\r]/.test(cleaned)).toBe(true)
      expect(cleanText(cleaned)).toBe(cleaned)
    }),
    seeded
  )
})

it('refuses one letter under a pile of combining marks', () => {
  expect(fitsLength(`a${'\u0301'.repeat(1000)}`, 30)).toBe(false)
})

it('explains a wrong length in the language asked for', () => {
  const { error } = textField({ min: 2, max: 30 }).safeParse(' a ', issuesIn('es'))
  expect(error.issues.map(issue => issue.message)).toEqual(['Usa al menos 2 caracteres.'])
})
