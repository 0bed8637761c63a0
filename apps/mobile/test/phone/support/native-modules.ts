import { jest } from '@jest/globals'

process.env.EXPO_PUBLIC_API_URL = 'https://whiskerhood.test'

// Node, unlike a phone, warns when an AbortSignal has over ten listeners.
require('node:events').setMaxListeners(50)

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

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'))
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
  setNotificationHandler() {},
  getAllScheduledNotificationsAsync: async () => [],
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync() {},
  clearLastNotificationResponse() {},
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: async () => ({ granted: true }),
}))
jest.mock('expo-crypto', () => require('node:crypto'))
jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  registerRootComponent: jest.fn(),
}))
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///breeds.tflite' }) }),
  },
}))
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }))
jest.mock('expo-camera', () => {
  const permission = [{ granted: true }, jest.fn(), jest.fn()]
  return { CameraView: 'CameraView', useCameraPermissions: () => permission }
})
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}))
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  getLinkingURL: jest.fn(),
}))
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 51.455, longitude: -2.597 } }),
}))
// Android's dialog is answered at once, with 1 March 2020.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {
    open: (dialog: { onValueChange: (event: object, day: Date) => void }) =>
      dialog.onValueChange({}, new Date(2020, 2, 1)),
    dismiss() {},
  },
}))
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker: 'MapMarker',
}))
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }))
jest.mock('../../../assets/breeds.tflite', () => 1)
jest.mock('react-native-passkeys', () => ({ isSupported: () => true }))

// No server runs under Jest, so the socket stays unconnected.
require('socket.io-client').Socket.prototype.connect = jest.fn()
