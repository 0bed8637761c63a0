export const decisionErrors = {
  own_adoption: {
    status: 403,
    en: 'Another moderator has to confirm your own adoption.',
    es: 'Tu propia adopción debe confirmarla otra persona del equipo de moderación.',
  },
  already_decided: {
    status: 409,
    en: 'A moderator has already decided this.',
    es: 'El equipo de moderación ya ha tomado una decisión.',
  },
}
