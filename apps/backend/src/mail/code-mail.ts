import { CODE_LIFETIME_MINUTES, type Language, type Translated } from '@whiskerhood/shared'
import type { Mail } from './mailer'

/** What each kind of code is for. A code works for its own purpose alone. */
const purposes = {
  changeEmail: { en: 'use this address on Whiskerhood', es: 'usar esta dirección en Whiskerhood' },
  deleteAccount: { en: 'delete your Whiskerhood account', es: 'eliminar tu cuenta de Whiskerhood' },
  sighting: {
    en: 'send your sighting or claim on Whiskerhood',
    es: 'enviar tu aviso sobre un gato en Whiskerhood',
  },
  signIn: { en: 'sign in to Whiskerhood', es: 'iniciar sesión en Whiskerhood' },
} satisfies Record<string, Translated>

export type CodePurpose = keyof typeof purposes

const wording: Translated<(code: string, purpose: string) => Omit<Mail, 'to'>> = {
  en: (code, purpose) => ({
    subject: `${code} is your code to ${purpose}`,
    text: [
      `Use this code to ${purpose}:`,
      code,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Never give it to anyone, even someone who says they have found your cat.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  }),
  es: (code, purpose) => ({
    subject: `${code} es tu código para ${purpose}`,
    text: [
      `Usa este código para ${purpose}:`,
      code,
      `Sirve una sola vez, durante ${CODE_LIFETIME_MINUTES} minutos. No se lo des a nadie, aunque diga que ha encontrado a tu gato.`,
      'Si no lo has pedido, puedes ignorar este correo.',
    ].join('\n\n'),
  }),
}

export const codeMail = (code: string, purpose: CodePurpose, language: Language) =>
  wording[language](code, purposes[purpose][language])
