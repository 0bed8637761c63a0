export const settings = {
  title: 'Settings',
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark', system: 'System' },
  language: 'Language',
  languageName: 'English',
  account: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutBody: 'Your drafts and saved data will be removed from this phone.',
  signOutUnsent_one: '{{count}} item has not been sent yet. It will be lost, with your drafts.',
  signOutUnsent_other:
    '{{count}} items have not been sent yet. They will be lost, with your drafts.',
  signedOut: 'Signed out',
}
