import type { Language, Translated } from '@whiskerhood/shared'

const HOUR = 60
const DAY = 24 * HOUR

const justNow: Translated = { en: 'Just now', es: 'Ahora mismo' }

function inLargestUnit(minutes: number): [number, Intl.RelativeTimeFormatUnit] {
  if (minutes >= DAY) return [minutes / DAY, 'day']
  return minutes >= HOUR ? [minutes / HOUR, 'hour'] : [minutes, 'minute']
}

/** The server knows no reader's time zone, so pages and mail say how long ago something was. */
export function describeMinutesAgo(minutes: number): Translated {
  if (minutes < 2) return justNow
  const [amount, unit] = inLargestUnit(minutes)
  const wordsIn = (language: Language) =>
    new Intl.RelativeTimeFormat(language)
      .format(-Math.round(amount), unit)
      .replace(/^./, letter => letter.toUpperCase())
  return { en: wordsIn('en'), es: wordsIn('es') }
}
