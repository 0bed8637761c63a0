import { useNavigation } from '@react-navigation/native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useRemoveClinic } from '../../hooks/api/use-clinics'
import { showMenu } from '../../store/overlays'
import { ReasonSheet } from '../moderation/ReasonSheet'
import { IconButton } from '../ui/IconButton'

/** What a moderator can do to a clinic. */
export function ClinicMenuButton({ id }: { id: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isRemoving, setIsRemoving] = useState(false)
  const removal = useRemoveClinic(id, () => navigation.goBack())

  const openMenu = () =>
    showMenu([
      {
        label: t('clinics.correct'),
        icon: Pencil,
        onPress: () => navigation.navigate('EditClinic', { id }),
      },
      {
        label: t('clinics.remove'),
        icon: Trash,
        isDestructive: true,
        onPress: () => setIsRemoving(true),
      },
    ])

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.options')} onPress={openMenu} />
      {isRemoving && (
        <ReasonSheet
          subjectId={id}
          title={t('clinics.removeTitle')}
          hint={t('clinics.removeHint')}
          confirmLabel={t('clinics.remove')}
          isDestructive
          onSubmit={removal.run}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  )
}
