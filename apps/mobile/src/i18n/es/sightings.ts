export const sightings = {
  title: 'Avistamientos',
  one: 'Avistamiento',
  report: 'Lo he visto',
  intro: 'Solo lo verá su familia. Avisa aunque tengas dudas.',
  where: '¿Dónde has visto al gato?',
  day: 'Día',
  time: 'Hora',
  note: 'Nota (opcional)',
  noteExample: '¿Hacia dónde fue? ¿Parecía estar bien?',
  photo: 'Foto (opcional)',
  send: 'Enviar a su familia',
  sent: 'Enviado. ¡Gracias!',
  counts: {
    sightings_zero: 'Avistamientos',
    sightings_one: '{{count}} avistamiento',
    sightings_other: '{{count}} avistamientos',
    claims_zero: 'Posibles dueños',
    claims_one: '{{count}} posible dueño',
    claims_other: '{{count}} posibles dueños',
    sent_one: 'Tu aviso',
    sent_other: 'Tus {{count}} avisos',
  },
  latest: 'El último: {{time}}',
  roughly: 'Hacia el {{time}}',
  marker: 'Avistamiento {{number}}',
  show: 'Ver en el mapa',
  copyPin: 'Copiar las coordenadas',
  fromWeb: 'Enviado desde la página web',
  fromWebNoReply: 'Enviado desde la página web, sin datos de contacto',
  emptyTitle: 'Aún no hay avistamientos',
  emptyBody:
    'Aparecerán aquí en cuanto se envíen. Los carteles llegan a quien no tiene la aplicación.',
  remove: {
    label: 'Quitar',
    title: '¿Quitar este aviso?',
    body: 'Desaparecerá para las dos partes. No se puede deshacer.',
    done: 'Aviso quitado',
  },
  block: {
    label: 'Bloquear al remitente',
    title: '¿Bloquear a este remitente?',
    body: 'Desaparecerá todo lo que ha enviado y ninguno de tus anuncios admitirá más avisos desde su correo. No se puede deshacer.',
    done: 'Remitente bloqueado',
  },
  reviewTitle: 'Este anuncio se está revisando',
  reviewBody:
    'De momento no mostramos sus datos, pero su familia sigue recibiendo todos los avisos.',
}

export const claims = {
  title: 'Posibles dueños',
  emptyTitle: 'Nadie lo ha reclamado aún',
  emptyBody:
    'Si su familia no tiene la aplicación, puede reclamarlo desde la página web o el cartel.',
}

export const nextSteps = {
  title: 'Qué hacer ahora',
  published:
    'Tu anuncio está publicado y estamos avisando a los vecinos con alertas activas. Cada avistamiento te llegará aquí y por correo.',
  spread: 'Corre la voz',
  poster: 'Imprimir el cartel',
  look: 'Dónde buscar primero',
  steps: {
    indoors: {
      title: 'Vuelve a mirar en casa',
      body: 'En los armarios, bajo las camas y detrás de la lavadora.',
    },
    close: {
      title: 'Busca cerca de casa',
      body: 'Un gato asustado se esconde cerca y no hace ruido. Mira con linterna bajo coches, terrazas y setos.',
    },
    neighbours: {
      title: 'Llama a las puertas',
      body: 'Pide que te dejen mirar en trasteros, garajes y sótanos.',
    },
    dusk: {
      title: 'Sal otra vez de noche',
      body: 'Con la calle en calma, llámalo en voz baja, párate y escucha.',
    },
    door: {
      title: 'Déjale una entrada',
      body: 'Pon su cama o una prenda tuya usada por donde salió.',
    },
    chip: {
      title: 'Haz unas llamadas',
      body: 'Avisa al registro del microchip y a las clínicas y protectoras cercanas.',
    },
  },
  scams: 'No pagues ni des ningún código a quien diga que tiene a tu gato.',
}
