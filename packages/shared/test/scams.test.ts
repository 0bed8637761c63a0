import fc from 'fast-check'
import { expect, it } from 'vitest'
import { scamSignIn } from '../src'

const examples = [
  ['I have your cat. Send £50 and I will bring him back', 'money'],
  ['A small deposit holds the kitten for you', 'money'],
  ['You only cover the shipping costs', 'money'],
  ['Can you send me 40 pounds for petrol?', 'money'],
  ['Buy an Amazon gift card first', 'money'],
  ['Necesito un depósito para reservarla', 'money'],
  ['Hazme un Bizum y te lo llevo', 'money'],
  ['Son 80€ por el transporte', 'money'],
  ['Tienes que pagar antes de verla', 'money'],
  ['To prove you are the owner, read me the 6-digit code', 'code'],
  ["What's the code I've just sent you?", 'code'],
  ['I need your verification code', 'code'],
  ['Envíame el código de verificación', 'code'],
  ['¿Me pasas el código que te ha llegado?', 'code'],
  ['I think he is under our decking. Ginger, with a white chin?', null],
  ['She weighs about 9 pounds and needs feeding twice a day', null],
  ['Send me your postcode and I will pay you a visit', null],
  ['Pay attention to sheds and garages', null],
  ['Creo que lo he visto en el parque, apaga la luz y llámalo', null],
  ['Dime tu código postal y miro en esa página', null],
] as const

it.each(examples)('%s: %s', (text, sign) => {
  expect(scamSignIn(text)).toBe(sign)
})

it('gives the same answer whatever the case, spacing and form of the accents', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...examples),
      fc.constantFrom('  ', '\n', '\u00a0', ' \u200b'),
      fc.constantFrom('NFC', 'NFD'),
      ([text, sign], space, form) => {
        expect(scamSignIn(text.toUpperCase().replaceAll(' ', space).normalize(form))).toBe(sign)
      }
    ),
    { seed: 3 }
  )
})
