export const generalErrors = {
  invalid_input: {
    status: 400,
    en: 'Something in that request is not valid.',
    es: 'Algo en esa solicitud no es válido.',
  },
  forbidden: {
    status: 403,
    en: 'You are not allowed to do that.',
    es: 'No tienes permiso para hacer eso.',
  },
  not_found: {
    status: 404,
    en: 'This is no longer available.',
    es: 'Esto ya no está disponible.',
  },
  id_taken: {
    status: 409,
    en: 'That id is already in use.',
    es: 'Ese identificador ya está en uso.',
  },
  already_deleted: {
    status: 410,
    en: 'This was created and has since been deleted.',
    es: 'Esto se creó y después se eliminó.',
  },
  too_large: {
    status: 413,
    en: 'That is too large to send.',
    es: 'Es demasiado grande para enviarlo.',
  },
  rate_limited: {
    status: 429,
    en: 'That was too many tries. Wait a little, then try again.',
    es: 'Demasiados intentos. Espera un poco y vuelve a probar.',
  },
  internal: {
    status: 500,
    en: 'Something went wrong. Try again.',
    es: 'Algo ha fallado. Inténtalo de nuevo.',
  },
  unavailable: {
    status: 503,
    en: 'Whiskerhood is unavailable for a moment. Try again shortly.',
    es: 'Whiskerhood no está disponible ahora. Inténtalo en un momento.',
  },
  // The app raises the rest itself.
  storage_full: {
    status: 507,
    en: 'This phone could not save that. Free some space and try again.',
    es: 'El teléfono no ha podido guardarlo. Libera espacio e inténtalo de nuevo.',
  },
  offline: {
    status: 503,
    en: 'No connection. Check your network and try again.',
    es: 'Sin conexión. Comprueba la red e inténtalo de nuevo.',
  },
  timeout: {
    status: 504,
    en: 'This is taking too long. Try again.',
    es: 'Está tardando demasiado. Inténtalo de nuevo.',
  },
}
