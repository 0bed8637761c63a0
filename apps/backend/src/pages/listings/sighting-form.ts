import { randomUUID } from 'node:crypto'
import { listingPath } from '@whiskerhood/shared'
import type { Appeal } from '../../services/sightings/appeals'
import { minutesAgoChoices } from '../../services/sightings/visitors'
import { describeMinutesAgo } from '../../time-ago'

const sightingWording = {
  title: { en: 'I saw this cat', es: 'He visto a este gato' },
  intro: {
    en: 'Tell the owner, even if you are not sure. Only they will see it, and you need no account.',
    es: 'Avisa a su familia aunque tengas dudas. Nadie más lo verá y no necesitas una cuenta.',
  },
  place: { en: 'Where did you see the cat?', es: '¿Dónde lo has visto?' },
  noteHint: {
    en: 'Which way did it go? Did it look well?',
    es: '¿Hacia dónde fue? ¿Parecía estar bien?',
  },
  sharesEmail: {
    en: 'Show the owner my e-mail address, so that they can reply',
    es: 'Mostrar mi correo a su familia para que pueda responderme',
  },
  photo: { en: 'A photo (optional)', es: 'Una foto (opcional)' },
  send: { en: 'Send to the owner', es: 'Enviar a su familia' },
  sent: {
    en: 'The owner has been told. Please do not chase the cat. The listing’s page will say when the search is over.',
    es: 'Ya hemos avisado a su familia. Por favor, no persigas al gato. La página del anuncio dirá cuándo termina la búsqueda.',
  },
}

const claimWording: typeof sightingWording = {
  title: { en: 'This is my cat', es: 'Este gato es mío' },
  intro: {
    en: 'Tell the finder, and leave them a way to reach you. Only they will see it, and you need no account.',
    es: 'Avisa a quien lo encontró y déjale una forma de contacto. Nadie más lo verá y no necesitas una cuenta.',
  },
  place: { en: 'Where did you last see your cat?', es: '¿Dónde viste a tu gato por última vez?' },
  noteHint: {
    en: 'Mention something that the listing does not, such as a marking or a chip number.',
    es: 'Cuenta algo que no salga en el anuncio, como una mancha o el número del chip.',
  },
  sharesEmail: {
    en: 'Show the finder my e-mail address, so that they can reply',
    es: 'Mostrar mi correo a quien lo encontró para que pueda responderme',
  },
  photo: { en: 'A photo of your cat (optional)', es: 'Una foto de tu gato (opcional)' },
  send: { en: 'Send to the finder', es: 'Enviar a quien lo encontró' },
  sent: {
    en: 'The finder has been told. Never pay anyone to get your cat back.',
    es: 'Ya hemos avisado a quien lo encontró. No pagues nunca a nadie por recuperar a tu gato.',
  },
}

const times = minutesAgoChoices.map(minutes => ({
  value: String(minutes),
  label: describeMinutesAgo(minutes),
}))

/** What the templates need to draw the form. Its id makes sending it twice harmless. */
export function blankSightingForm(listingId: string, kind: Appeal['kind']) {
  const isClaim = kind === 'stray'
  const wording = isClaim ? claimWording : sightingWording
  return {
    isClaim,
    title: wording.title,
    wording,
    times,
    listingPath: listingPath(listingId),
    form: { values: { id: randomUUID() } },
  }
}
