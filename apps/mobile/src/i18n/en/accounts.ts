export const signIn = {
  title: 'Sign in',
  welcome: 'Welcome to Whiskerhood',
  intro: 'New or returning, enter your e-mail and we will send you a code. No password needed.',
  sessionEnded: 'Your sign-in has ended. Sign in again, and anything unsent will go out.',
  email: 'E-mail',
  sendCode: 'Send me a code',
  withPasskey: 'Sign in with a passkey',
  codeTitle: 'Check your e-mail',
  codeIntro: 'We sent a six-digit code to {{email}}. It works for {{minutes}} minutes.',
  code: 'Code',
  continue: 'Continue',
  resend: 'Send a new code',
  resent: 'A new code is on its way',
  changeEmail: 'Use another address',
  profileTitle: 'What should we call you?',
  profileIntro:
    'Neighbours see your name and city beside what you post. Your e-mail stays private.',
  displayName: 'Display name',
  city: 'City (optional)',
  join: 'Join Whiskerhood',
  signedIn: 'Signed in as {{name}}',
  guestTitle: 'Join the neighbourhood',
  guestBody: 'Sign in to post, comment and keep up with cat people near you.',
}

export const passkeys = {
  title: 'Passkeys',
  add: 'Add a passkey',
  added: 'Passkey added',
  thisPhone: 'This phone',
  addedOn: 'Added {{date}}',
  lastUsedOn: 'Last used {{date}}',
  remove: 'Remove',
  removeNamed: 'Remove {{name}}',
  removeTitle: 'Remove this passkey?',
  removeBody: 'You can still sign in with a code sent to your e-mail.',
  removed: 'Passkey removed',
  emptyTitle: 'Sign in without a code',
  emptyBody: 'A passkey lets you in with your face, fingerprint or screen lock.',
}

export const profile = {
  title: 'Profile',
  memberSince: 'Member since {{date}}',
  posts: 'Posts',
  emptyTitle: 'Say hello',
  emptyBody: 'Your posts will gather here.',
}
