export const activity = {
  title: 'Actividad',
  unread_one: 'Actividad, {{count}} sin leer',
  unread_other: 'Actividad, {{count}} sin leer',
  new: 'Nuevo',
  choose: 'Elige tus avisos',
  emptyTitle: 'Todo en calma',
  emptyBody: 'Aquí verás los comentarios, tus nuevos seguidores y los avisos de gatos cercanos.',
}

export const notifications = {
  title: 'Notificaciones',
  settings: 'Ajustes de notificaciones',
  undetermined:
    'Permite las notificaciones para enterarte al momento de avistamientos, mensajes y vacunas.',
  allow: 'Permitir notificaciones',
  denied:
    'Whiskerhood no tiene permiso para notificar en este teléfono: los avisos solo se ven en la aplicación.',
  closedApp:
    'Con la aplicación cerrada solo te llegan los correos y los recordatorios de vacunas. Lo que desactives aquí te seguirá esperando en la aplicación.',
  hints: {
    myListings: 'Cuando alguien puede haber visto o encontrado a tu gato',
    listingsNearby:
      'Anuncios nuevos en tu zona de avisos. Los gatos perdidos y encontrados, también por correo.',
    messages: 'Por correo solo si un mensaje sigue sin leer',
    comments: 'En tus publicaciones y tus comentarios',
    follows: 'Cuando alguien empieza a seguirte',
    vaccineReminders: 'Una semana antes de cada dosis, y la víspera',
    competitions: 'Cuando se abre la votación, y los resultados',
    events: 'Cambios en los eventos a los que te has apuntado',
  },
}
