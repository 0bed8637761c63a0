import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import type { LocalPhoto } from '../../lib/photos/local-photos'
import { pickPhotos, usePicking, type PhotoSource } from '../../lib/photos/picker'
import { showMenu } from '../../store/overlays'
import { Button } from '../ui/Button'

interface Props {
  hasPhoto: boolean
  onChange: (photo: LocalPhoto | null) => void
}

/** Adds, changes or removes the one portrait of a member or a cat. */
export function PhotoMenuButton({ hasPhoto, onChange }: Props) {
  const { t } = useTranslation()
  const isPicking = usePicking() !== null

  async function pick(source: PhotoSource) {
    const [picked] = await pickPhotos(source, { limit: 1, visibility: 'public' })
    if (picked) onChange(picked)
  }

  const openMenu = () =>
    showMenu([
      { label: t('photos.camera'), icon: Camera, onPress: () => pick('camera') },
      { label: t('photos.gallery'), icon: Images, onPress: () => pick('gallery') },
      hasPhoto && {
        label: t('profile.removePhoto'),
        icon: Trash,
        isDestructive: true,
        onPress: () => onChange(null),
      },
    ])

  return (
    <Button
      variant="outline"
      className="shrink"
      icon={Camera}
      label={t(hasPhoto ? 'profile.changePhoto' : 'profile.addPhoto')}
      isBusy={isPicking}
      onPress={openMenu}
    />
  )
}
