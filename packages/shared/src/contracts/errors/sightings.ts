export const sightingErrors = {
  search_over: {
    status: 409,
    en: 'This listing has ended, so nothing more can be sent to it.',
    es: 'Este anuncio ha terminado y ya no admite avisos.',
  },
  sender_refused: {
    status: 403,
    en: 'This listing does not take anything from your address.',
    es: 'Este anuncio no admite avisos desde tu dirección.',
  },
}
