import type { Entry } from '@whiskerhood/shared'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Trash from 'lucide-react-native/icons/trash'
import UserRound from 'lucide-react-native/icons/user-round'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useRemoveEntry, useWithdrawEntry } from '../../hooks/api/use-entries'
import { useOpenMember } from '../../hooks/use-open-member'
import { showMenu } from '../../store/overlays'
import { useMember } from '../../store/session'
import { ReasonSheet } from '../moderation/ReasonSheet'
import { IconButton } from '../ui/IconButton'

export function EntryMenuButton({ entry }: { entry: Entry }) {
  const { t } = useTranslation()
  const { id, owner, catName } = entry
  const member = useMember()
  const openMember = useOpenMember()
  const withdrawal = useWithdrawEntry(entry)
  const removal = useRemoveEntry(id)
  const [isRemoving, setIsRemoving] = useState(false)
  const isOwn = member?.id === owner.id

  const openMenu = () =>
    showMenu([
      !isOwn && {
        label: t('entries.viewOwner', { name: owner.displayName }),
        icon: UserRound,
        onPress: () => openMember(owner.id),
      },
      (isOwn || member?.role === 'moderator') && {
        label: t(isOwn ? 'entries.withdraw' : 'entries.remove'),
        icon: Trash,
        isDestructive: true,
        onPress: isOwn ? withdrawal.run : () => setIsRemoving(true),
      },
    ])

  return (
    <>
      <IconButton
        icon={Ellipsis}
        color="muted"
        label={t('entries.options', { name: catName })}
        onPress={openMenu}
      />
      {isRemoving && (
        <ReasonSheet
          subjectId={id}
          title={t('entries.withdrawTitle', { name: catName })}
          hint={t('entries.removeHint')}
          confirmLabel={t('entries.remove')}
          isDestructive
          onSubmit={removal.run}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  )
}
