import { createContext, use, type ComponentType } from 'react'
import type { TextInputProps } from 'react-native'
import type { ThemeChoice } from '../theme/tokens'
import type { BreedModel } from './breed-model'
import type { DatePickerProps } from './date-picker'
import type { Locator } from './locator'
import type { MapProps } from './map'
import type { PhotoFiles } from './photo-files'
import type { PhotoViewerProps } from './photo-viewer'
import type { PushChannel } from './push-channel'

/** What the app needs that only a phone has. The entry point hands it in. */
export interface Device {
  serverUrl: string
  secrets: {
    get(key: string): Promise<string | null>
    set(key: string, value: string): Promise<void>
    remove(key: string): Promise<void>
  }
  loadBreedModel: () => Promise<BreedModel>
  locator: Locator
  photoFiles: PhotoFiles
  /** Removes the copies of photos that the picker, the camera and the image views keep. */
  clearPhotoCaches?: () => Promise<void>
  push: PushChannel
  /** Has the screen reader say this, after what it is saying. */
  announce: (text: string) => void
  /** Opens the system's share sheet. */
  share: (text: string) => Promise<unknown>
  /** Makes the keyboard, pickers and other parts that the system draws follow the app's theme. */
  setSystemTheme: (theme: ThemeChoice) => void
  /** Takes over Android's back button until the returned function is called. */
  interceptBack: (onBack: () => void) => () => void
  DatePicker: ComponentType<DatePickerProps>
  /** Null in a build without a key for Google Maps, whose view would crash. */
  MapView: ComponentType<MapProps> | null
  PhotoViewer: ComponentType<PhotoViewerProps>
  /** A text input that lifts its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>
}

export const DeviceContext = createContext<Device | null>(null)

export function useDevice(): Device {
  const device = use(DeviceContext)
  if (!device) throw new Error('useDevice was called outside the App')
  return device
}
