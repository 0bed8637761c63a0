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

/** Android may end the app behind the camera or the gallery. What was picked then waits here. */
async function offerInterruptedPick() {
  const pending = await ImagePicker.getPendingResultAsync().catch(() => null)
  if (!pending || !('assets' in pending) || !pending.assets) return null
  const count = pending.assets.length
  const isWanted = await confirm({
    title: i18n.t('photos.interruptedTitle', { count }),
    body: i18n.t('photos.interruptedBody', { count }),
    confirmLabel: i18n.t('photos.useInterrupted', { count }),
    cancelLabel: i18n.t('common.discard'),
  })
  return isWanted ? pending.assets : null
}

async function openPicker(source: PhotoSource, limit: number) {
  if (source === 'camera' && !(await askForCamera())) return []
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
      }))
  return assets ?? []
}

async function chooseFiles(source: PhotoSource, limit: number) {
  const files = (await offerInterruptedPick()) ?? (await openPicker(source, limit))
  // Some Android galleries ignore the limit.
  if (files.length > limit) showToast(i18n.t('photos.noRoom', { count: limit }))
  return files.slice(0, limit)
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
