export const profile = {
  title: 'Perfil',
  open: 'Perfil de {{name}}',
  memberSince: 'Miembro desde {{date}}',
  posts: 'Publicaciones',
  emptyTitle: 'Saluda al vecindario',
  emptyBody: 'Aquí se irán reuniendo tus publicaciones.',
  noPostsBody: 'Aquí se irá reuniendo lo que publique {{name}}.',
  follow: 'Seguir',
  unfollow: 'Dejar de seguir',
  followsYou: 'Te sigue',
  nobody: 'Todavía nadie',
  followers: {
    title: 'Seguidores',
    counted_one: 'Seguidor',
    counted_other: 'Seguidores',
    empty: 'Aquí aparecerán las personas que sigan este perfil.',
  },
  following: {
    title: 'Siguiendo',
    counted: 'Siguiendo',
    empty: 'Aquí aparecerán las personas a las que siga este perfil.',
  },
  suspended: 'Esta cuenta está suspendida.',
  hidden: 'Han denunciado tu perfil, así que los demás no ven tu biografía ni tu foto.',
  edit: 'Editar perfil',
  photoOf: 'Foto de {{name}}',
  addPhoto: 'Añadir foto',
  changePhoto: 'Cambiar foto',
  removePhoto: 'Quitar foto',
  bio: 'Biografía (opcional)',
  bioHint: 'Unas palabras sobre ti y tus gatos. Cualquier miembro puede leerlas.',
  saved: 'Perfil guardado',
}

export const search = {
  title: 'Buscar',
  field: 'Personas y publicaciones',
  findPeople: 'Buscar personas',
  noResults: 'Sin resultados',
  members: {
    label: 'Personas',
    introTitle: 'Encuentra a tus vecinos',
    intro: 'Escribe el principio de un nombre o un apellido.',
    advice: 'Revisa cómo se escribe o prueba solo con las primeras letras.',
  },
  posts: {
    label: 'Publicaciones',
    introTitle: 'Encuentra una publicación',
    intro: 'Prueba con el nombre de un gato, una calle o un tema.',
    advice: 'Escribe palabras completas o prueba con menos.',
  },
}

export const blocks = {
  title: 'Miembros bloqueados',
  block: 'Bloquear',
  blockNamed: 'Bloquear a {{name}}',
  blockTitle: '¿Bloquear a {{name}}?',
  blockBody:
    'Esta persona no podrá verte, seguirte ni escribirte, ni tú a ella. No recibirá ningún aviso.\n\nLos demás seguirán viendo sus comentarios en tus publicaciones. Puedes eliminarlos en Ajustes, Miembros bloqueados.',
  blocked: 'Has bloqueado a {{name}}',
  hint: 'Toca un nombre para denunciar a esa persona o eliminar sus comentarios en tus publicaciones.',
  deleteComments: 'Eliminar sus comentarios',
  deleteCommentsTitle: '¿Eliminar los comentarios de {{name}}?',
  deleteCommentsBody:
    'Nadie volverá a ver lo que escribió en tus publicaciones. No se puede deshacer.',
  commentsDeleted: 'Ya no hay comentarios de {{name}} en tus publicaciones',
  unblock: 'Desbloquear',
  unblockNamed: 'Desbloquear a {{name}}',
  unblockTitle: '¿Desbloquear a {{name}}?',
  unblockBody: 'Podrá volver a verte y escribirte, y tú también. Los seguimientos no se recuperan.',
  unblocked: 'Has desbloqueado a {{name}}',
  emptyTitle: 'No has bloqueado a nadie',
  emptyBody:
    'Puedes bloquear a alguien desde su perfil, una publicación, un comentario o una conversación.',
}

export const reports = {
  actions: {
    comment: 'Denunciar comentario',
    listing: 'Denunciar anuncio',
    message: 'Denunciar mensaje',
    post: 'Denunciar publicación',
    profile: 'Denunciar perfil',
    review: 'Denunciar reseña',
  },
  intro: 'Solo el equipo de moderación sabe quién envía una denuncia.',
  reason: '¿Qué ocurre?',
  reasons: { spam: 'Spam', abuse: 'Abuso', scam: 'Estafa', other: 'Otro' },
  note: 'Nota (opcional)',
  send: 'Enviar denuncia',
  sent: 'Gracias. El equipo de moderación lo revisará.',
}
