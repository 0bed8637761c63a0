export const messageErrors = {
  blocked: {
    status: 403,
    en: 'You cannot message this member.',
    es: 'No puedes enviar mensajes a esta persona.',
  },
}
