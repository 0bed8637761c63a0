export const settings = {
  title: 'Ajustes',
  theme: 'Tema',
  themes: { light: 'Claro', dark: 'Oscuro', system: 'Sistema' },
  language: 'Idioma',
  languageName: 'Español',
  account: 'Cuenta',
  alerts: 'Avisos',
  about: 'Acerca de',
  contact: 'Contacto',
  version: 'Versión {{version}}',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutBody: 'Tus borradores y datos guardados se borrarán de este teléfono.',
  signOutUnsent_one: 'Queda {{count}} elemento sin enviar. Se perderá, junto con tus borradores.',
  signOutUnsent_other:
    'Quedan {{count}} elementos sin enviar. Se perderán, junto con tus borradores.',
  signedOut: 'Sesión cerrada',
}

export const changeEmail = {
  title: 'Cambiar de correo',
  heading: 'Usa otra dirección',
  intro: 'Ahora entras con {{email}}. Enviaremos un código a la dirección nueva para comprobarla.',
  newEmail: 'Correo nuevo',
  signInFirst: 'Antes, confirma que eres tú',
  checkNew: 'Mira tu correo nuevo',
  done: 'Correo cambiado',
}

export const deleteAccount = {
  title: 'Eliminar cuenta',
  action: 'Eliminar mi cuenta',
  confirmTitle: '¿Eliminar tu cuenta?',
  confirmBody: 'Nadie podrá recuperarla.',
  confirm: 'Eliminar para siempre',
  keep: 'Conservar mi cuenta',
  done: 'Tu cuenta se ha eliminado',
}

export const consultations = {
  title: 'Consultas veterinarias',
  comingSoon: 'Próximamente',
  body: 'Podrás hablar con un veterinario desde casa. Si tu gato está mal ahora, llama a una clínica.',
  findClinic: 'Buscar una clínica',
}

export const whatsNew = {
  title: 'Novedades',
  heading: 'Nuestra primera versión',
  missing: {
    title: 'Trae a casa a un gato perdido',
    body: 'Avisa al barrio, imprime un cartel y recibe avistamientos, incluso de quien no tiene la aplicación.',
  },
  adoption: {
    title: 'Adopta cerca de ti',
    body: 'Encuentra gatos que buscan hogar, en una lista o en el mapa.',
  },
  neighbours: {
    title: 'Conoce a gente gatuna',
    body: 'Publica, comenta y envía mensajes. Lo que escribas sin conexión se enviará después.',
  },
  health: {
    title: 'Cuida de tus gatos',
    body: 'Apunta vacunas, pesos y un diario, con un recordatorio antes de cada dosis.',
  },
  breeds: { title: 'Adivina la raza', body: 'Haz una foto. Nunca sale de tu teléfono.' },
  clinics: {
    title: 'Encuentra veterinario',
    body: 'Clínicas cercanas, con reseñas de otros miembros.',
  },
  community: {
    title: 'Participa',
    body: 'Preséntate a concursos, haz voluntariado y gana insignias.',
  },
}

export const credits = {
  title: 'Créditos',
  intro: 'Whiskerhood se apoya en el trabajo que otras personas han compartido. Gracias.',
  uses: {
    places: 'Pueblos y ciudades',
    breedModel: 'El detector de razas está adaptado de',
    breedPhotos: 'Aprendió con las fotos de',
    look: 'Tipografía e iconos',
  },
}
