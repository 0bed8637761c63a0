export const events = {
  title: 'Voluntariado',
  one: 'Evento de voluntariado',
  whyPlace: 'Elige un lugar para ver dónde puedes ayudar cerca.',
  scopes: { nearby: 'Cerca', upcoming: 'Mis planes', past: 'Pasados' },
  statuses: { started: 'En curso', past: 'Terminado', cancelled: 'Cancelado' },
  localTime: '{{time}} (hora local)',
  spotsLeft_one: 'Queda {{count}} plaza',
  spotsLeft_other: 'Quedan {{count}} plazas',
  noSpots: 'Sin plazas',
  spotsTaken: 'Plazas ocupadas: {{joinedCount}} de {{capacity}}',
  youJoined: 'Tienes plaza',
  youCame: 'Asististe',
  join: 'Apuntarme',
  leave: 'Dejar mi plaza',
  leaveTitle: '¿Dejar este evento?',
  leaveBody: 'Otra persona podrá ocupar tu plaza.',
  waitingToJoin: 'En espera de apuntarte',
  waitingToLeave: 'En espera de darte de baja',
  browse: 'Ver eventos cercanos',
  empty: {
    nearby: {
      title: 'No hay nada previsto aquí',
      body: 'Busca más lejos o vuelve dentro de unos días.',
    },
    upcoming: {
      title: 'Aún no tienes planes',
      body: 'Aquí aparecen los eventos a los que te apuntas.',
    },
    past: {
      title: 'No hay eventos pasados',
      body: 'Los eventos a los que te apuntas pasan aquí al terminar.',
    },
    all: {
      title: 'Aún no hay eventos',
      body: 'Publica uno y los miembros de la zona podrán apuntarse.',
    },
  },
}

export const eventEditor = {
  manage: 'Gestionar eventos',
  new: 'Nuevo evento',
  edit: 'Editar evento',
  description: 'Descripción',
  capacity: 'Número de plazas',
  place: 'Punto de encuentro',
  timeZone: 'Zona horaria',
  timeOf: 'Hora de {{city}}',
  timeZoneHint: 'El inicio y el final siguen la hora de esta zona.',
  saved: 'Evento guardado',
  cancel: 'Cancelar evento',
  cancelTitle: '¿Cancelar este evento?',
  cancelHint: 'Se avisará a quienes se apuntaron, y leerán esto.',
}

export const roster = {
  title: 'Asistencia',
  attended: 'Asistió',
  hint: 'Marca quién vino. Cuenta para sus insignias de voluntariado.',
  notYet: 'La asistencia se puede marcar cuando un evento ha empezado.',
  emptyTitle: 'Nadie se ha apuntado',
  emptyBody: 'Aquí aparecen los miembros que ocupan una plaza.',
}
