import type { Me, MemberSummary } from '@whiskerhood/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { otherStatus, StatusSheet } from './StatusSheet'

/** Suspend for an active member, Reinstate for a suspended one. */
export function StatusButton({ member, status }: { member: MemberSummary; status: Me['status'] }) {
  const { t } = useTranslation()
  const [change, setChange] = useState<{ member: MemberSummary; status: Me['status'] }>()
  const offered = otherStatus[status]
  return (
    <>
      <Button
        isCompact
        variant="outline"
        label={t(`moderation.statuses.${offered}.action`)}
        aria-label={t(`moderation.statuses.${offered}.title`, { name: member.displayName })}
        onPress={() => setChange({ member, status: offered })}
      />
      {change && <StatusSheet {...change} onClose={() => setChange(undefined)} />}
    </>
  )
}
