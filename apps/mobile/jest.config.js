/** Packages that ship ES modules or JSX, on top of those that jest-expo already compiles. */
const compiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'kdbush',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'supercluster',
]

const projectFor = platform => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/phone/support/native-modules.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${compiled.join('|')})`],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/phone/support/no-styles.js' },
})

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 }
