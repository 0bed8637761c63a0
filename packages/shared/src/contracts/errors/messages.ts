export const messageErrors = {
  blocked: {
    status: 403,
    en: 'You cannot message this member.',
    es: 'No puedes enviar mensajes a esta persona.',
  },
  // The app raises this itself, for a `rate_limited` that lasts too long to wait out.
  too_many_conversations: {
    status: 403,
    en: 'You have written to many new people. Try again in an hour.',
    es: 'Has escrito a muchas personas nuevas. Inténtalo de nuevo dentro de una hora.',
  },
}
