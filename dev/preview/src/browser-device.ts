import type { Device } from '@whiskerhood/mobile/src/device/device'
import { TextInput } from 'react-native'
import { serverUrl } from './addresses'
import { DatePicker } from './DatePicker'
import { openPhotoFiles } from './photo-files'
import { PhotoViewer } from './PhotoViewer'

/** Stands in, in a browser, for what only a phone has. */
export const createBrowserDevice = async (): Promise<Device> => ({
  serverUrl,
  secrets: {
    get: key => Promise.resolve(localStorage.getItem(`keychain/${key}`)),
    set: (key, value) => Promise.resolve(localStorage.setItem(`keychain/${key}`, value)),
    remove: key => Promise.resolve(localStorage.removeItem(`keychain/${key}`)),
  },
  photoFiles: await openPhotoFiles(),
  setSystemTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme
  },
  interceptBack(onBack) {
    const listener = ({ key }: KeyboardEvent) => key === 'Escape' && onBack()
    window.addEventListener('keyup', listener)
    return () => window.removeEventListener('keyup', listener)
  },
  DatePicker,
  PhotoViewer,
  SheetTextInput: TextInput,
})
