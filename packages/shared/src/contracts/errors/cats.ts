export const catErrors = {
  log_full: {
    status: 409,
    en: 'The note for that day is full. Shorten it, then try again.',
    es: 'La nota de ese día está llena. Acórtala y vuelve a intentarlo.',
  },
}
