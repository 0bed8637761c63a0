export const eventErrors = {
  ends_in_past: {
    status: 400,
    en: 'That end has already passed. Choose a later one.',
    es: 'Ese final ya ha pasado. Elige uno posterior.',
  },
  event_full: {
    status: 409,
    en: 'Event is full.',
    es: 'El evento está completo.',
  },
  event_over: {
    status: 409,
    en: 'This event has ended or was cancelled.',
    es: 'Este evento ha terminado o se ha cancelado.',
  },
  event_not_held: {
    status: 409,
    en: 'Attendance can be marked once the event has started.',
    es: 'La asistencia se puede marcar cuando el evento haya empezado.',
  },
  capacity_too_low: {
    status: 409,
    en: 'More members than that have already joined.',
    es: 'Ya se han apuntado más personas.',
  },
}
