export const moderationErrors = {
  moderator_protected: {
    status: 409,
    en: 'A moderator cannot be suspended. Ask the operator to take the role away first.',
    es: 'No se puede suspender a quien modera. Pide antes al responsable que le retire el rol.',
  },
}
