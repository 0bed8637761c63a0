const light = {
  page: '#FFF9F0',
  card: '#FFFFFF',
  tint: '#FFF2E1',
  /** The groove of a segmented control, and skeletons. */
  track: '#F5EADA',
  /** The chosen segment. */
  raised: '#FFFFFF',
  primary: '#FF715B',
  'on-primary': '#1F2933',
  link: '#B93A26',
  highlight: '#FFD580',
  'on-highlight': '#1F2933',
  ink: '#1F2933',
  muted: '#5F6673',
  divider: '#E5E5E5',
  outline: '#8C8479',
  success: '#147A3A',
  warning: '#A14A08',
  danger: '#B91C1C',
  info: '#0369A1',
  /** Laid over a photo or behind a dialog, always with an opacity. */
  scrim: '#000000',
  'on-scrim': '#FFFFFF',
}

const dark: typeof light = {
  page: '#0D1117',
  card: '#161B22',
  tint: '#21262D',
  track: '#21262D',
  raised: '#3A414A',
  primary: '#E89D5C',
  'on-primary': '#0D1117',
  link: '#E89D5C',
  highlight: '#FFD580',
  'on-highlight': '#1F2933',
  ink: '#F0F6FC',
  muted: '#9BA4AE',
  divider: '#30363D',
  outline: '#6E7681',
  success: '#3FB950',
  warning: '#D29922',
  danger: '#F85149',
  info: '#58A6FF',
  scrim: '#000000',
  'on-scrim': '#FFFFFF',
}

/** Each role is also a class name, as in `bg-card` or `border-divider`. */
export const palettes = { light, dark }

export type ColorRole = keyof typeof light

export const themeChoices = ['light', 'dark', 'system'] as const

export type ThemeChoice = (typeof themeChoices)[number]

/** The mark and the drawings keep these in both themes. */
export const artwork = {
  fur: '#FF715B',
  features: '#1F2933',
  cream: '#FFE4B2',
  gold: '#FFD580',
  cardboard: '#E6B673',
}

/** Grounds for initials, which are drawn in `on-highlight`. */
export const avatarColors = ['#FFE4B2', '#CDE8D5', '#D6E4F7', '#F9D6D0', '#E4DAF5', '#CDEBEA']

/** How far text grows with the system's size. Beyond this, a small phone breaks words in two. */
export const maxTextScale = { body: 2, title: 1.7, section: 1.5, bar: 1.3, tab: 1.2 }

export const shadows = {
  raised: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  floating: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.22)' },
}

/** Reanimated skips these by itself when the system asks for reduced motion. */
export const motion = { quick: 150, usual: 250, spring: { stiffness: 280, damping: 20, mass: 1 } }
