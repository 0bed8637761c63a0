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
  recent_sign_in_required: {
    status: 403,
    en: 'Too long has passed since you signed in. Start again.',
    es: 'Ha pasado demasiado tiempo desde que iniciaste sesión. Empieza de nuevo.',
  },
  email_unchanged: {
    status: 422,
    en: 'That is the address you already use.',
    es: 'Esa es la dirección que ya usas.',
  },
  email_taken: {
    status: 409,
    en: 'That address already has an account. Use another one.',
    es: 'Esa dirección ya tiene una cuenta. Usa otra.',
  },
  no_account: {
    status: 404,
    en: 'No account uses this address, so there is nothing to delete.',
    es: 'Ninguna cuenta usa esta dirección, así que no hay nada que eliminar.',
  },
  passkey_refused: {
    status: 400,
    en: 'That passkey did not work. Try again, or use your e-mail.',
    es: 'La llave de acceso no ha funcionado. Prueba otra vez o usa tu correo.',
  },
}
