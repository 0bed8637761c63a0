import type { PhotoVisibility } from '@whiskerhood/shared'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import { i18n } from '../../i18n'
import type { LocalPhoto } from '../../lib/photos/local-photos'
import { pickPhotos, type PhotoSource } from '../../lib/photos/picker'
import type { MenuItem } from '../../store/overlays'

/** Camera and Gallery, for the menu of something that takes one photo. */
export function photoSourceItems(
  visibility: PhotoVisibility,
  onPicked: (photo: LocalPhoto) => void
): MenuItem[] {
  async function pick(source: PhotoSource) {
    const [picked] = await pickPhotos(source, { limit: 1, visibility })
    if (picked) onPicked(picked)
  }
  return [
    { label: i18n.t('photos.camera'), icon: Camera, onPress: () => pick('camera') },
    { label: i18n.t('photos.gallery'), icon: Images, onPress: () => pick('gallery') },
  ]
}
