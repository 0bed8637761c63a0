import type { Translated } from '@whiskerhood/shared'
import type { Mail } from './mailer'

/** Enough for the owner to know it, and too little for anyone else who reads the old mailbox. */
const masked = (email: string) => email.replace(/(?<=^.).*(?=@)/, '•••')

export const emailChangedMail: Translated<
  (newEmail: string, contactEmail: string) => Omit<Mail, 'to'>
> = {
  en: (newEmail, contactEmail) => ({
    subject: 'Your Whiskerhood e-mail has changed',
    text: [
      `Your account now uses ${masked(newEmail)}. This address no longer signs in to it.`,
      `If that was not you, write to ${contactEmail} straight away.`,
    ].join('\n\n'),
  }),
  es: (newEmail, contactEmail) => ({
    subject: 'Tu correo de Whiskerhood ha cambiado',
    text: [
      `Tu cuenta usa ahora ${masked(newEmail)}. Esta dirección ya no sirve para entrar en ella.`,
      `Si no has sido tú, escribe cuanto antes a ${contactEmail}.`,
    ].join('\n\n'),
  }),
}
