import { jest } from '@jest/globals'

process.env.EXPO_PUBLIC_API_URL = 'https://whiskerhood.test'

// Hermes has none of these.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Locale',
  'Segmenter',
  'DisplayNames',
]) {
  Reflect.deleteProperty(Intl, name)
}

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)

// Nothing is laid out under Jest, so the list is told that it has a phone's room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(100),
  }
})

jest.mock('expo-secure-store', () => {
  const keychain = new Map()
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  }
})
jest.mock('expo-notifications', () => ({
  ...jest.requireActual<object>('expo-notifications'),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: true }),
}))
jest.mock('expo-crypto', () => require('node:crypto'))
// The tests build without a key, so they fail if anything mounts a map.
jest.mock('react-native-maps', () => ({}))
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }))
jest.mock('../../../assets/breeds.tflite', () => 1)
jest.mock('react-native-passkeys', () => ({ isSupported: () => true }))

// No server runs under Jest, so the socket stays unconnected.
require('socket.io-client').Socket.prototype.connect = jest.fn()
