export const badges = {
  title: 'Insignias',
  earned: 'Conseguidas',
  locked: 'Por conseguir',
  earnedOn: 'Conseguida el {{date}}',
  progress: '{{progress}} de {{goal}}',
  criteria: {
    firstPost: 'Haz una publicación.',
    communityVoice: 'Escribe {{goal}} comentarios.',
    rescuer: 'Encuentra hogar a un gato con un anuncio, confirmado por moderación.',
    volunteer: 'Asiste a un evento de voluntariado.',
    dedicatedVolunteer: 'Asiste a {{goal}} eventos de voluntariado.',
    contender: 'Inscribe un gato en un concurso.',
  },
}

export const adoptions = {
  title: 'Adopciones por confirmar',
  emptyTitle: 'Nada que confirmar',
  emptyBody: 'Aquí aparecen los anuncios que otros miembros marcan como adoptados.',
  yes: {
    label: 'Confirmar',
    title: 'Confirmar adopción',
    hint: 'Quien publicó el anuncio consigue la insignia «Rescatista».',
    suggestion: 'La adopción está comprobada.',
    done: 'Adopción confirmada',
  },
  no: {
    label: 'Descartar',
    title: 'No confirmar',
    hint: 'El anuncio sigue como adoptado, pero no da ninguna insignia.',
    done: 'Adopción sin confirmar',
  },
}
