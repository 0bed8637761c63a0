const { palettes } = require('./src/theme/tokens')

const roles = Object.keys(palettes.light)

module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(roles.map(role => [role, `rgb(var(--${role}) / <alpha-value>)`])),
    },
    fontFamily: {
      regular: 'Inter_400Regular',
      strong: 'Inter_600SemiBold',
      heavy: 'Inter_700Bold',
    },
    fontSize: {
      section: ['24px', '32px'],
      title: ['20px', '28px'],
      header: ['18px', '24px'],
      body: ['16px', '24px'],
      // On iOS a line height pushes the text of a one-line input off centre.
      input: '16px',
      small: ['14px', '20px'],
      caption: ['12px', '16px'],
      tab: ['11px', '14px'],
    },
    borderRadius: { tag: '8px', control: '12px', card: '16px', sheet: '20px', full: '9999px' },
  },
}
