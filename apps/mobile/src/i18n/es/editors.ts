export const editors = {
  title: 'Título',
  pin: 'Lugar en el mapa',
  reason: 'Motivo del cambio',
  reasonHint: 'Solo lo ve el equipo de moderación.',
}

export const moments = {
  entryOpensAt: { day: 'La inscripción abre el', time: 'La inscripción abre a las' },
  votingOpensAt: { day: 'La votación abre el', time: 'La votación abre a las' },
  votingEndsAt: { day: 'La votación termina el', time: 'La votación termina a las' },
  startsAt: { day: 'Empieza el', time: 'Empieza a las' },
  endsAt: { day: 'Termina el', time: 'Termina a las' },
}
