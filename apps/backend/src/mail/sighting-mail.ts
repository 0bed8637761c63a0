import { scamCautions, scamSignIn, type AlertDetails, type Language } from '@whiskerhood/shared'
import { describeMinutesAgo } from '../time-ago'

const labels = {
  en: { place: 'Where', time: 'When', note: 'Their note', phone: 'Phone', email: 'E-mail' },
  es: { place: 'Dónde', time: 'Cuándo', note: 'Su nota', phone: 'Teléfono', email: 'Correo' },
}

const onTheMap = {
  en: 'Pinned on the map in the app',
  es: 'Marcado en el mapa de la aplicación',
}

/** Everything that was sent, so that the owner can act without opening the app. */
export function sightingParagraphs(
  { place, minutesEarlier, note, phone, email }: AlertDetails['sighting'],
  language: Language
): string[] {
  const line = (name: keyof typeof labels.en, value: string | null) =>
    value ? [`${labels[language][name]}: ${value}`] : []
  const sign = scamSignIn([place, note].join('\n'))
  return [
    ...(sign ? [scamCautions[sign][language]] : []),
    ...line('place', place ?? onTheMap[language]),
    ...line('time', describeMinutesAgo(minutesEarlier)[language]),
    // On one line and in quotes, so that a stranger's words cannot pass for ours.
    ...line('note', note && `“${note.replace(/\s+/g, ' ')}”`),
    ...line('phone', phone),
    ...line('email', email),
  ]
}
