import {
  alertToggleNames,
  type AlertToggle,
  type Language,
  type Translated,
} from '@whiskerhood/shared'
import type { Mail } from './mailer'

export interface AlertMailContent {
  subject: string
  paragraphs: string[]
  /** The deep link of what it is about, as in `/posts/1`. */
  link: string
}

interface Addressing {
  language: Language
  toggle: AlertToggle
  publicUrl: string
  unsubscribeUrl: string
}

const openLabel: Translated = { en: 'Open it in Whiskerhood:', es: 'Ábrelo en Whiskerhood:' }

const reason: Translated<(toggleName: string) => string> = {
  en: name => `You get this because “${name}” is on in your Whiskerhood settings. To turn it off:`,
  es: name => `Lo recibes porque tienes activado «${name}» en Whiskerhood. Para desactivarlo:`,
}

export const alertMail = (
  { subject, paragraphs, link }: AlertMailContent,
  { language, toggle, publicUrl, unsubscribeUrl }: Addressing
): Omit<Mail, 'to'> => ({
  subject,
  text: [
    ...paragraphs,
    `${openLabel[language]}\n${publicUrl}/open${link}`,
    `${reason[language](alertToggleNames[toggle][language])}\n${unsubscribeUrl}?lang=${language}`,
  ].join('\n\n'),
  headers: {
    'Auto-Submitted': 'auto-generated',
    // RFC 8058: the mail program's own Unsubscribe button posts to this address.
    'List-Unsubscribe': `<${unsubscribeUrl}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  },
})
