import type { Me, MemberSummary } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useStatusChange } from '../../hooks/api/use-moderation'
import { ReasonSheet } from './ReasonSheet'

export const otherStatus = { active: 'suspended', suspended: 'active' } as const

interface Props {
  member: MemberSummary
  /** The status to give them. */
  status: Me['status']
  onClose: () => void
}

/** Suspends or reinstates a member. */
export function StatusSheet({ member, status, onClose }: Props) {
  const { t } = useTranslation()
  return (
    <ReasonSheet
      subjectId={`${member.id}/${status}`}
      title={t(`moderation.statuses.${status}.title`, { name: member.displayName })}
      hint={t(`moderation.statuses.${status}.hint`)}
      confirmLabel={t(`moderation.statuses.${status}.action`)}
      isDestructive={status === 'suspended'}
      onSubmit={useStatusChange(member, status).run}
      onClose={onClose}
    />
  )
}
