import fc from 'fast-check'
import { expect, it } from 'vitest'
import { phoneField } from '../src'

const decoration = fc.constantFrom('', ' ', '\u00a0', '-', '\u2011', '.', '(', '\u202d', '\u202c')
const typedDigit = fc.tuple(fc.integer({ min: 0, max: 9 }), decoration)

it('reads a number however it is decorated, and takes 7 to 15 digits alone', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('', '+'),
      fc.array(typedDigit, { minLength: 5, maxLength: 17 }),
      (plus, typed) => {
        const dialled = plus + typed.map(([digit]) => digit).join('')
        const fits = typed.length >= 7 && typed.length <= 15
        expect(phoneField.safeParse(plus + typed.flat().join('')).data).toBe(
          fits ? dialled : undefined
        )
      }
    ),
    { seed: 2027 }
  )
})
