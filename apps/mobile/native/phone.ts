import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import Constants from 'expo-constants'
import * as SecureStore from 'expo-secure-store'
import { cssInterop } from 'nativewind'
import { AccessibilityInfo, Appearance, BackHandler, Platform, Share } from 'react-native'
import type { Device } from '../src/device/device'
import { loadBreedModel } from './breed-model'
import { DatePicker } from './DatePicker'
import { GoogleMap } from './GoogleMap'
import { locator } from './locator'
import { clearPhotoCaches } from './photo-caches'
import { photoFiles } from './photo-files'
import { PhotoViewer } from './PhotoViewer'
import { push } from './push-channel'

const serverUrl = process.env.EXPO_PUBLIC_API_URL
if (!serverUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, and build again.")

const platformsWithMap = Constants.expoConfig?.extra?.platformsWithMap as string[] | undefined

export const phone: Device = {
  serverUrl: new URL(serverUrl).origin,
  secrets: {
    get: SecureStore.getItemAsync,
    // iOS may start the app while the phone is locked, and must not copy the token to another.
    set: (key, value) =>
      SecureStore.setItemAsync(key, value, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    remove: SecureStore.deleteItemAsync,
  },
  loadBreedModel,
  locator,
  photoFiles,
  clearPhotoCaches,
  push,
  // Without these options, VoiceOver drops it when the focus moves.
  announce: text =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true, priority: 'high' }),
  // Android ignores `url`, so a link goes inside the message.
  share: message => Share.share({ message }),
  setSystemTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  interceptBack(onBack) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => subscription.remove()
  },
  DatePicker,
  MapView: platformsWithMap?.includes(Platform.OS) ? GoogleMap : null,
  PhotoViewer,
  SheetTextInput: cssInterop(BottomSheetTextInput, { className: 'style' }),
}
