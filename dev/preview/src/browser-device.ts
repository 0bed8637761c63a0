import type { Device } from '@whiskerhood/mobile/src/device/device'
import type { PushChannel } from '@whiskerhood/mobile/src/device/push-channel'
import { TextInput } from 'react-native'
import { serverUrl } from './addresses'
import { installBreedModel } from './breed-model'
import { DatePicker } from './DatePicker'
import { locator } from './locator'
import { DrawnMap } from './map/DrawnMap'
import { openPhotoFiles } from './photo-files'
import { PhotoViewer } from './PhotoViewer'
import { createInAppPush } from './push-channel'

declare global {
  /** Set by a browser test, which hands in a channel that records its calls. */
  var whiskerhoodPush: PushChannel | undefined
}

/** Stands in, in a browser, for what only a phone has. */
export const createBrowserDevice = async (): Promise<Device> => ({
  serverUrl,
  secrets: {
    get: key => Promise.resolve(localStorage.getItem(`keychain/${key}`)),
    set: (key, value) => Promise.resolve(localStorage.setItem(`keychain/${key}`, value)),
    remove: key => Promise.resolve(localStorage.removeItem(`keychain/${key}`)),
  },
  loadBreedModel: installBreedModel(),
  locator,
  photoFiles: await openPhotoFiles(),
  push: globalThis.whiskerhoodPush ?? createInAppPush(),
  share: text => Promise.resolve(alert(`A phone opens its share sheet with:\n\n${text}`)),
  announce: text => console.info(`A phone's screen reader says: ${text}`),
  setSystemTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme
  },
  interceptBack(onBack) {
    const listener = ({ key }: KeyboardEvent) => key === 'Escape' && onBack()
    window.addEventListener('keyup', listener)
    return () => window.removeEventListener('keyup', listener)
  },
  DatePicker,
  MapView: DrawnMap,
  PhotoViewer,
  SheetTextInput: TextInput,
})
