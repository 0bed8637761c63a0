import Camera from 'lucide-react-native/icons/camera'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import type { LocalPhoto } from '../../lib/photos/local-photos'
import { usePicking } from '../../lib/photos/picker'
import { showMenu } from '../../store/overlays'
import { Button } from '../ui/Button'
import { photoSourceItems } from './source-items'

interface Props {
  hasPhoto: boolean
  onChange: (photo: LocalPhoto | null) => void
}

/** Adds, changes or removes the one portrait of a member or a cat. */
export function PhotoMenuButton({ hasPhoto, onChange }: Props) {
  const { t } = useTranslation()
  const isPicking = usePicking() !== null

  const openMenu = () =>
    showMenu([
      ...photoSourceItems('public', onChange),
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
