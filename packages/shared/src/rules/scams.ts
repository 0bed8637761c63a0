import type { Translated } from './languages'
import { foldText } from './text'

type ScamSign = 'code' | 'money'

export const scamCautions: Record<ScamSign, Translated> = {
  code: {
    en: 'Take care: asking for a verification code is a common scam. Never share a code that was sent to you.',
    es: 'Cuidado: pedir un código de verificación es una estafa habitual. No compartas nunca un código que hayas recibido.',
  },
  money: {
    en: 'Take care: asking for money or a deposit is a common scam. Never pay before you have seen the cat in person.',
    es: 'Cuidado: pedir dinero o una señal es una estafa habitual. No pagues nunca antes de ver al gato en persona.',
  },
}

const anyOf = (...phrases: string[]) => new RegExp(`\\b(?:${phrases.join('|')})\\b`)

const CODE_REQUEST = anyOf(
  '(?:verification|verify|security|confirmation|authentication|(?:log|sign) ?in|one time|sms|google(?: voice)?|whatsapp|digit) (?:code|pin|number)s?',
  '(?:send|text|tell|give|read|forward|share)(?: \\w+){0,2} (?:the|that|this|your) (?:pass)?code',
  'code (?:that )?(?:i|we|you)(?: \\w+){0,2} (?:sent|send|texted|get|got|received?)',
  '(?:sent|send|sending|text|texted) you an? code',
  'otp|2fa',
  '(?:codigo|clave|pin) (?:de|del|por) (?:verificacion|seguridad|confirmacion|acceso|google|whatsapp|sms|\\w+ (?:digitos|cifras))',
  '(?:(?:re)?envi|mand|pas|compart|dime|dame|das|dices|decir|dar)\\w* (?:el|ese|este|tu|su|un) codigo(?! postal)',
  'codigo que (?:te|le|has|ha|acab\\w+|recib\\w+)'
)

const MONEY_REQUEST = anyOf(
  'money|cash|deposits?|fees?|payments?|ransom|up ?front|(?:pre)?pay(?! (?:attention|(?:\\w+ )?a visit))',
  '(?:bank|wire) (?:transfer|details|account)|sort code|card (?:number|details)|(?:gift|credit|debit) ?cards?',
  '(?:shipping|delivery|transport|courier|vet) (?:costs?|bills?|charges?)',
  'dinero|efectivo|deposit[oa]\\w*|fianza|anticipo|por adelantado|transferencia|pag(?:o|os|a|as|ar\\w*|ame|ues?)',
  '(?:de|como) senal|tarjetas? (?:de )?(?:regalo|credito|debito)|numero de (?:cuenta|tarjeta)|cuenta bancaria',
  '(?:gastos|costes?|costos?|factura) del? (?:envio|transporte|veterinari[oa])',
  'paypal|venmo|zelle|cashapp|revolut|bizum|western union|moneygram|bitcoin|crypto|iban',
  '\\d+ ?(?:quid|gbp|eur|euros?|usd|dollars?|bucks|dolares|pesos)',
  // Alone, these two words are as likely to be a cat's weight.
  '(?:send|transfer|wire|need|envi|mand|necesit)\\w*(?: \\w+)? \\d+ ?(?:pounds|libras)'
)

const AMOUNT = /[£$€] ?\d|\d ?[£$€]/

/** Lower case, without accents, invisible characters or punctuation. */
const plainWords = (text: string) =>
  foldText(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/[^a-z\d£$€]+/g, ' ')

/** Which of the two common lost-pet and adoption scams a text resembles, in English or Spanish. */
export function scamSignIn(text: string): ScamSign | null {
  const words = plainWords(text)
  if (CODE_REQUEST.test(words)) return 'code'
  return MONEY_REQUEST.test(words) || AMOUNT.test(words) ? 'money' : null
}
