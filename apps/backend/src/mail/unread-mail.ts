import type { Language, MemberSummary, Translated } from '@whiskerhood/shared'
import type { AlertMailContent } from './alert-mail'

const wording: Translated<(name: string) => Omit<AlertMailContent, 'link'>> = {
  en: name => ({
    subject: `${name} sent you a message`,
    paragraphs: [`A message from ${name} is waiting for you in Whiskerhood.`],
  }),
  es: name => ({
    subject: `${name} te ha enviado un mensaje`,
    paragraphs: [`Tienes un mensaje de ${name} sin leer en Whiskerhood.`],
  }),
}

/** It never quotes the message: mail is less private, and outlives a deletion. */
export const unreadMail = (
  sender: Pick<MemberSummary, 'id' | 'displayName'>,
  language: Language
): AlertMailContent => ({
  ...wording[language](sender.displayName),
  link: `/messages/${sender.id}`,
})
