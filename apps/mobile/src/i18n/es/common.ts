export const common = {
  appName: 'Whiskerhood',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  copy: 'Copiar texto',
  copied: 'Copiado',
  delete: 'Eliminar',
  discard: 'Descartar',
  done: 'Listo',
  edit: 'Editar',
  options: 'Más opciones',
  retry: 'Reintentar',
  save: 'Guardar',
  send: 'Enviar',
  loading: 'Cargando',
  openSettings: 'Abrir ajustes',
  showMore: 'Ver más',
  edited: 'editado',
  hidden: 'Oculto para los demás',
  counter: '{{used}} / {{max}}',
  checkFields: 'Corrige lo que está marcado arriba.',
  keepEditing: 'Seguir editando',
  discardChanges: '¿Descartar los cambios?',
  discardChangesBody: 'Lo que has cambiado no se guardará.',
}

export const trouble = {
  loadTitle: 'No se ha podido cargar',
  goneTitle: 'Aquí no hay nada',
  crashTitle: 'Esta pantalla ha fallado',
  crashBody: 'Tus borradores y envíos pendientes están a salvo.',
  offline: 'Sin conexión. Todo se enviará después.',
  damaged: 'Algo guardado en este teléfono estaba dañado y no se ha podido leer.',
  unreadable:
    'No se ha podido leer lo guardado en este teléfono. Libera espacio e inténtalo de nuevo.',
}

export const time = {
  now: 'ahora',
  minutes: '{{value}}\u00A0min',
  hours: '{{value}}\u00A0h',
  days: '{{value}}\u00A0d',
}

export const pickers = {
  date: 'Elige una fecha',
  time: 'Elige una hora',
  clear: 'Borrar {{label}}',
}

export const outbox = {
  title: 'Envíos pendientes',
  waiting: 'En espera',
  notSent: 'No se ha enviado. {{reason}}',
  refused_one: 'No se ha podido enviar {{count}} elemento.',
  refused_other: 'No se han podido enviar {{count}} elementos.',
  review: 'Revisar',
  discardTitle: '¿Descartar esto?',
  discardBody: 'No se ha enviado y se borrará de este teléfono.',
  emptyTitle: 'Todo está enviado',
  emptyBody: 'Lo que escribas sin conexión esperará aquí hasta que pueda salir.',
}
