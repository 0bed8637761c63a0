export const conversations = {
  title: 'Mensajes',
  unread_one: '{{count}} sin leer',
  unread_other: '{{count}} sin leer',
  emptyTitle: 'Aún no hay mensajes',
  emptyBody: 'Pregunta por un gato o saluda a alguien del barrio.',
  start: 'Empezar una conversación',
  new: 'Nuevo mensaje',
  search: 'Buscar personas',
  whoTitle: '¿Para quién es?',
  typing: 'escribiendo…',
  draft: 'Borrador: {{text}}',
  mute: 'Silenciar la conversación',
  unmute: 'Dejar de silenciar',
  muted: 'Silenciada',
  mutedDone: 'Silenciada. No recibirás avisos ni correos sobre ella.',
  unmuted: 'Volverás a recibir avisos de esta conversación.',
  clear: 'Vaciar la conversación',
  clearTitle: '¿Vaciar esta conversación?',
  clearBody:
    'Los mensajes desaparecerán para siempre de todos tus teléfonos. {{name}} los conserva.',
  clearConfirm: 'Vaciar',
  cleared: 'Conversación vaciada',
  stranger: '{{name}} no es alguien a quien sigas.',
  report: 'Denunciar',
  blocked: 'Has bloqueado a {{name}}, así que nadie puede escribir aquí.',
  closed: 'Esta conversación ya no admite mensajes.',
}

export const messages = {
  one: 'Mensaje',
  photo: 'Foto',
  addPhoto: 'Añadir una foto',
  readMark: 'Confirmación de lectura',
  statuses: { waiting: 'Aún sin enviar', failed: 'No enviado', sent: 'Enviado', read: 'Leído' },
  today: 'Hoy',
  yesterday: 'Ayer',
  new: 'Mensajes nuevos',
  loadOlder: 'Cargar mensajes anteriores',
  jumpToLatest: 'Ir al último mensaje',
  emptyTitle: 'Di hola',
  emptyBody: 'Lo que escribas aquí le llega a {{name}} y a ningún otro miembro.',
  delete: 'Eliminar para ambos',
  deleteTitle: '¿Eliminar este mensaje?',
  deleteBody: 'Desaparecerá para ambos, aunque puede que ya se haya leído.',
  deleted: 'Mensaje eliminado',
  hidden: 'Has denunciado este mensaje',
}

export const scams = {
  money:
    'Cuidado: pedir dinero o una señal es una estafa habitual. No pagues nunca antes de ver al gato en persona.',
  code: 'Cuidado: pedir un código de verificación es una estafa habitual. No compartas nunca un código que hayas recibido.',
}
