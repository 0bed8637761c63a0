import type { PhotoVisibility } from '@whiskerhood/shared'
import { randomUUID } from 'expo-crypto'
import * as ImagePicker from 'expo-image-picker'
import { openSettings } from 'expo-linking'
import { create } from 'zustand'
import { i18n } from '../../i18n'
import { confirm, showError, showToast } from '../../store/overlays'
import { currentAccount } from '../../store/session'
import { convertPhoto } from './conversion'
import type { LocalPhoto } from './local-photos'

export type PhotoSource = 'camera' | 'gallery'

/** Where photos are being picked from right now. A form waits for them before it can be sent. */
export const usePicking = create<PhotoSource | null>(() => null)

async function askForCamera(): Promise<boolean> {
  if ((await ImagePicker.requestCameraPermissionsAsync()).granted) return true
  const wantsSettings = await confirm({
    title: i18n.t('photos.cameraOffTitle'),
    body: i18n.t('photos.cameraOffBody'),
    confirmLabel: i18n.t('common.openSettings'),
  })
  if (wantsSettings) await openSettings()
  return false
}

async function chooseFiles(source: PhotoSource, limit: number) {
  if (source === 'camera' && !(await askForCamera())) return []
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
      }))
  // Some Android galleries ignore the limit.
  if (assets && assets.length > limit) showToast(i18n.t('photos.noRoom', { count: limit }))
  return assets?.slice(0, limit) ?? []
}

/** Lets the person take or choose photos, and keeps them. One that cannot be read is explained. */
export async function pickPhotos(
  source: PhotoSource,
  { limit, visibility }: { limit: number; visibility: PhotoVisibility }
): Promise<LocalPhoto[]> {
  const picked: LocalPhoto[] = []
  usePicking.setState(source, true)
  // One after another: each holds a full-size bitmap while it is converted.
  for (const file of (await chooseFiles(source, limit).catch(showError)) ?? []) {
    try {
      const { uri, format, ...size } = await convertPhoto(file)
      const id = `${randomUUID()}.${format}`
      await currentAccount().photos.keep(uri, id)
      picked.push({ id, ...size, alt: null, visibility })
    } catch (error) {
      showError(error)
    }
  }
  usePicking.setState(null, true)
  return picked
}
