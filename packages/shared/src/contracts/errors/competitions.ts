export const competitionErrors = {
  own_entry: {
    status: 403,
    en: 'You cannot vote for your own entry.',
    es: 'No puedes votar a tu propio gato.',
  },
  already_entered: {
    status: 409,
    en: 'This cat is already in the competition.',
    es: 'Este gato ya participa en el concurso.',
  },
  entries_not_open: {
    status: 409,
    en: 'This competition is not taking entries.',
    es: 'Este concurso no admite inscripciones.',
  },
  voting_not_open: {
    status: 409,
    en: 'Voting is not open.',
    es: 'La votación no está abierta.',
  },
  stage_passed: {
    status: 409,
    en: 'A competition cannot go back to an earlier stage.',
    es: 'Un concurso no puede volver a una fase anterior.',
  },
  has_entries: {
    status: 409,
    en: 'A competition with entries cannot be deleted. Close it instead.',
    es: 'Un concurso con participantes no se puede eliminar. Puedes cerrarlo.',
  },
}
