import { useNavigation } from '@react-navigation/native'
import type { MemberProfile } from '@whiskerhood/shared'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useBlock } from '../../hooks/api/use-blocks'
import { useReport } from '../../hooks/api/use-reports'
import { showMenu } from '../../store/overlays'
import { useMember } from '../../store/session'
import { otherStatus, StatusSheet } from '../moderation/StatusSheet'
import { IconButton } from '../ui/IconButton'

interface Props {
  member: MemberProfile
  onHidden: () => unknown
}

export function MemberMenuButton({ member, onHidden }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isModerator = useMember()?.role === 'moderator'
  const report = useReport({ targetType: 'profile', targetId: member.id, onHidden })
  const block = useBlock(member)
  const [newStatus, setNewStatus] = useState<MemberProfile['status']>()

  const openMenu = () =>
    showMenu([
      isModerator && {
        label: t(`moderation.statuses.${otherStatus[member.status]}.action`),
        icon: ShieldCheck,
        onPress: () => setNewStatus(otherStatus[member.status]),
      },
      report.menuItem,
      block.menuItem(() => navigation.goBack()),
    ])

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.options')} onPress={openMenu} />
      {newStatus && (
        <StatusSheet member={member} status={newStatus} onClose={() => setNewStatus(undefined)} />
      )}
    </>
  )
}
