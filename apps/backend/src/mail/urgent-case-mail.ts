import type { Translated } from '@whiskerhood/shared'
import type { Mail } from './mailer'

export const urgentCaseMail: Translated<Omit<Mail, 'to'>> = {
  en: {
    subject: 'Urgent: reports have hidden a missing cat',
    text: [
      'Three members have reported a missing-cat listing, so it is hidden until a moderator decides. If the reports are false, its owner is losing time.',
      'Open Whiskerhood and go to Profile, Moderation, Reports. It is at the top.',
      'You get this e-mail because you are a moderator.',
    ].join('\n\n'),
  },
  es: {
    subject: 'Urgente: unas denuncias han ocultado a un gato perdido',
    text: [
      'Tres miembros han denunciado el anuncio de un gato perdido, así que está oculto hasta que moderación decida. Si las denuncias son falsas, su familia está perdiendo tiempo.',
      'Abre Whiskerhood y ve a Perfil, Moderación, Denuncias. Es el primero de la lista.',
      'Recibes este correo porque formas parte del equipo de moderación.',
    ].join('\n\n'),
  },
}
