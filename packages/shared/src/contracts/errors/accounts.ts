export const accountErrors = {
  unauthorized: {
    status: 401,
    en: 'Sign in to continue.',
    es: 'Inicia sesión para continuar.',
  },
  suspended: {
    status: 403,
    en: 'Your account is suspended, so you can only read.',
    es: 'Tu cuenta está suspendida y solo puedes leer.',
  },
  code_wrong: {
    status: 400,
    en: 'That code is not right. Check the newest e-mail.',
    es: 'El código no es correcto. Mira el último correo.',
  },
  code_expired: {
    status: 400,
    en: 'That code no longer works. Ask for a new one.',
    es: 'Ese código ya no sirve. Pide uno nuevo.',
  },
  code_just_sent: {
    status: 429,
    en: 'We have just sent you a code. Give it a moment to arrive.',
    es: 'Acabamos de enviarte un código. Espera un momento a que llegue.',
  },
  profile_required: {
    status: 422,
    en: 'Choose a display name to finish signing up.',
    es: 'Elige un nombre para terminar de registrarte.',
  },
  mail_unavailable: {
    status: 503,
    en: 'We could not send the e-mail. Try again in a moment.',
    es: 'No hemos podido enviar el correo. Inténtalo en un momento.',
  },
  address_refused: {
    status: 422,
    en: 'That address does not accept mail. Check its spelling.',
    es: 'Esa dirección no acepta correo. Comprueba que esté bien escrita.',
  },
  passkey_refused: {
    status: 400,
    en: 'That passkey did not work. Try again, or use your e-mail.',
    es: 'La llave de acceso no ha funcionado. Prueba otra vez o usa tu correo.',
  },
}
