import type { MemberSummary } from '@whiskerhood/shared'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { pickPhotos, usePicking, type PhotoSource } from '../../lib/photos/picker'
import { showMenu } from '../../store/overlays'
import { Button } from '../ui/Button'
import { Portrait } from './Portrait'

interface Props {
  member: MemberSummary
  photo: AnyPhoto | null
  onChange: (photo: AnyPhoto | null) => void
}

export function AvatarPicker({ member, photo, onChange }: Props) {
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
      photo !== null && {
        label: t('profile.removePhoto'),
        icon: Trash,
        isDestructive: true,
        onPress: () => onChange(null),
      },
    ])

  return (
    <View className="flex-row items-center gap-4">
      <Portrait member={member} photo={photo} />
      <Button
        variant="outline"
        className="shrink"
        icon={Camera}
        label={t(photo ? 'profile.changePhoto' : 'profile.addPhoto')}
        isBusy={isPicking}
        onPress={openMenu}
      />
    </View>
  )
}
