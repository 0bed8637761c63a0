export const settings = {
  title: 'Settings',
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark', system: 'System' },
  language: 'Language',
  languageName: 'English',
  account: 'Account',
  alerts: 'Alerts',
  about: 'About',
  contact: 'Contact us',
  version: 'Version {{version}}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutBody: 'Your drafts and saved data will be removed from this phone.',
  signOutUnsent_one: '{{count}} item has not been sent yet. It will be lost, with your drafts.',
  signOutUnsent_other:
    '{{count}} items have not been sent yet. They will be lost, with your drafts.',
  signedOut: 'Signed out',
}

export const changeEmail = {
  title: 'Change e-mail',
  heading: 'Use another address',
  intro: 'You now sign in with {{email}}. We will send a code to the new address, to check it.',
  newEmail: 'New e-mail',
  signInFirst: 'First, show that it is you',
  checkNew: 'Check your new e-mail',
  done: 'E-mail changed',
}

export const deleteAccount = {
  title: 'Delete account',
  action: 'Delete my account',
  confirmTitle: 'Delete your account?',
  confirmBody: 'Nobody will be able to bring it back.',
  confirm: 'Delete for good',
  keep: 'Keep my account',
  done: 'Your account is deleted',
}

export const consultations = {
  title: 'Vet Consultations',
  comingSoon: 'Coming soon',
  body: 'You will be able to talk to a vet from home. If your cat is unwell now, call a clinic.',
  findClinic: 'Find a clinic',
}

export const whatsNew = {
  title: "What's New",
  heading: 'Our first release',
  missing: {
    title: 'Bring a missing cat home',
    body: 'Alert the neighbours, print a poster and get sightings, even from people without the app.',
  },
  adoption: { title: 'Adopt nearby', body: 'Find cats that need a home, in a list or on the map.' },
  neighbours: {
    title: 'Meet cat people',
    body: 'Post, comment and send messages. What you write offline goes out later.',
  },
  health: {
    title: 'Look after your cats',
    body: 'Keep vaccinations, weights and a daily log, with a reminder before each dose.',
  },
  breeds: { title: 'Guess the breed', body: 'Take a photo. It never leaves your phone.' },
  clinics: { title: 'Find a vet', body: 'Clinics near you, with reviews from other members.' },
  community: {
    title: 'Join in',
    body: 'Enter competitions, volunteer at events and earn badges.',
  },
}

export const credits = {
  title: 'Credits',
  intro: 'Whiskerhood is built on work that others have shared. Thank you.',
  uses: {
    places: 'Towns and cities',
    breedModel: 'The breed detector is adapted from',
    breedPhotos: 'It learnt from the photos of',
    look: 'Typeface and icons',
  },
}
