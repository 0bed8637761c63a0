export const moderation = {
  title: 'Moderación',
  notForYou: 'Esta pantalla es para el equipo de moderación.',
  safety: 'Seguridad',
  urgent: 'Gato perdido',
  urgentNotice:
    'Unas denuncias han ocultado a un gato perdido. Si son falsas, su familia está perdiendo tiempo.',
  reviewNow: 'Revisar ahora',
  isHidden: 'Oculto',
  isDeleted: 'Ya eliminado',
  reporters_one: '{{count}} miembro',
  reporters_other: '{{count}} miembros',
  asReported: 'Tal como se denunció',
  asItIs: 'Tal como está ahora',
  history: 'Decisiones anteriores',
  reason: 'Motivo',
  reasonHint: 'Queda en el registro con tu nombre. Solo lo ve el equipo de moderación.',
  uphold: 'Ratificar',
  queue: {
    title: 'Denuncias',
    waiting_zero: 'No hay nada pendiente',
    waiting_one: '{{count}} caso pendiente',
    waiting_other: '{{count}} casos pendientes',
    manyWaiting: 'Más de {{count}} casos pendientes',
    emptyTitle: 'Todo en orden',
    emptyBody: 'Lo que denuncien los miembros esperará aquí una decisión.',
  },
  hidden: {
    title: 'Contenido oculto',
    emptyTitle: 'No hay nada oculto',
    emptyBody: 'El contenido oculto aparece aquí para que puedas restaurarlo.',
  },
  suspended: {
    title: 'Cuentas suspendidas',
    emptyTitle: 'No hay cuentas suspendidas',
    emptyBody: 'Puedes suspender una cuenta desde una denuncia o desde su perfil.',
  },
  log: {
    title: 'Registro de moderación',
    by: 'Por {{name}} · {{timeAgo}}',
    formerModerator: 'alguien que ya no modera',
    emptyTitle: 'Aún no hay decisiones',
    emptyBody: 'Aquí queda cada decisión, con quién la tomó y por qué.',
  },
  decisions: {
    hide: {
      action: 'Ocultar',
      title: '¿Por qué incumple las normas?',
      done: 'Denuncias ratificadas',
    },
    restore: { action: 'Restaurar', title: '¿Por qué debe volver a verse?', done: 'Restaurado' },
    dismiss: {
      action: 'Desestimar',
      title: '¿Por qué no hace falta actuar?',
      done: 'Denuncias desestimadas',
    },
  },
  statuses: {
    suspended: {
      action: 'Suspender',
      title: 'Suspender a {{name}}',
      hint: 'Solo podrá leer. Verá este motivo, pero no tu nombre.',
      done: 'Has suspendido a {{name}}',
    },
    active: {
      action: 'Readmitir',
      title: 'Readmitir a {{name}}',
      hint: 'Podrá volver a escribir de inmediato. Solo el equipo de moderación ve este motivo.',
      done: 'Has readmitido a {{name}}',
    },
  },
  actions: {
    dismiss: 'Denuncias desestimadas',
    hide: 'Contenido ocultado',
    reinstate: 'Cuenta readmitida',
    restore: 'Contenido restaurado',
    suspend: 'Cuenta suspendida',
  },
}

export const suspension = {
  title: 'Estado de la cuenta',
  strip: 'Tu cuenta está suspendida y solo puedes leer.',
  why: '¿Por qué?',
  intro:
    'El equipo de moderación ha suspendido tu cuenta. Puedes seguir leyendo, cerrar sesión o eliminarla, pero no publicar, enviar mensajes ni cambiar nada.',
  since: 'Suspendida el {{date}}',
  appealTitle: '¿Es un error?',
  appeal: 'Escribe a {{email}} desde la dirección con la que inicias sesión.',
  write: 'Escribir un correo',
  endedTitle: 'Tu cuenta está activa',
  endedBody: 'Puedes publicar, comentar y enviar mensajes.',
}
