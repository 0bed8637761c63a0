import { z } from 'zod'
import type { Translated } from '../rules/languages'
import { meSchema } from './accounts'
import type { EndpointGroup } from './endpoint'
import { codeField, emailField, idField } from './fields'

/** Said before an account is deleted, in the app and on the web page alike. */
export const deletionWording = {
  intro: {
    en: 'This cannot be undone. You are signed out everywhere, and these are removed for good:',
    es: 'No se puede deshacer. Se cerrará tu sesión en todas partes y se borrará para siempre:',
  },
  removed: {
    en: [
      'Your profile, follows and badges',
      'Your posts, comments and photos',
      'Your conversations, for both people',
      'Your listings, with their pages, posters and sightings',
      'Your cats and their health records',
      'Your entries, votes and places at events',
    ],
    es: [
      'Tu perfil, a quién sigues y tus insignias',
      'Tus publicaciones, comentarios y fotos',
      'Tus conversaciones, para las dos personas',
      'Tus anuncios, con sus páginas, carteles y avistamientos',
      'Tus gatos y su historial de salud',
      'Tus participaciones, votos y plazas en eventos',
    ],
  },
  reviewsStay: {
    en: 'Otherwise they stay, signed “Former member”.',
    es: 'Si no, se conservarán con la firma «Antiguo miembro».',
  },
  deleteReviews: {
    en: 'Delete my clinic reviews too',
    es: 'Eliminar también mis reseñas de clínicas',
  },
} satisfies Record<string, Translated<string | string[]>>

export const accountChangeEndpoints = {
  requestEmailChange: {
    summary: 'Mail a code to the address that you want to use. Needs a recent sign-in',
    method: 'POST',
    path: '/me/email/code',
    access: 'member',
    input: z.object({ email: emailField }),
  },
  changeEmail: {
    summary: 'Move your account to the address that got the code. The old one gets a notice',
    method: 'PUT',
    path: '/me/email',
    access: 'member',
    input: z.object({ email: emailField, code: codeField }),
    output: meSchema,
  },
  deleteMe: {
    summary: 'Delete your account. Your reviews stay, without your name, unless you say otherwise',
    method: 'DELETE',
    path: '/me',
    access: 'member',
    allowSuspended: true,
    input: z.object({ reviews: z.enum(['keep', 'delete']).default('keep') }),
  },
  checkAccount: {
    summary: 'Ask whether an account still exists, as a phone does when its token is refused',
    method: 'GET',
    path: '/accounts/:id',
    access: 'guest',
    input: z.object({ id: idField }),
    output: z.object({ exists: z.boolean() }),
  },
} satisfies EndpointGroup
