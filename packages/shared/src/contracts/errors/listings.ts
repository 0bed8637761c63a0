export const listingErrors = {
  listing_ended: {
    status: 409,
    en: 'This listing has ended. You can list the cat again.',
    es: 'Este anuncio ha terminado. Puedes volver a publicarlo.',
  },
  wrong_listing_kind: {
    status: 422,
    en: 'That does not apply to this kind of listing.',
    es: 'Eso no corresponde a este tipo de anuncio.',
  },
  // The app raises this itself, for a `rate_limited` that lasts too long to wait out.
  too_many_listings: {
    status: 403,
    en: 'You have published many listings today. Try again tomorrow.',
    es: 'Hoy has publicado muchos anuncios. Inténtalo de nuevo mañana.',
  },
}
