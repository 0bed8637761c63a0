export const settings = {
  title: 'Ajustes',
  theme: 'Tema',
  themes: { light: 'Claro', dark: 'Oscuro', system: 'Sistema' },
  language: 'Idioma',
  languageName: 'Español',
  account: 'Cuenta',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutBody: 'Tus borradores y datos guardados se borrarán de este teléfono.',
  signOutUnsent_one: 'Queda {{count}} elemento sin enviar. Se perderá, junto con tus borradores.',
  signOutUnsent_other:
    'Quedan {{count}} elementos sin enviar. Se perderán, junto con tus borradores.',
  signedOut: 'Sesión cerrada',
}
