import type { ModerationLogEntry } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useTimeAgo } from '../../hooks/use-time-ago'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'

export function LogEntryCard({ entry }: { entry: ModerationLogEntry }) {
  const { t } = useTranslation()
  const { action, moderator, member, subjectName, reason, createdAt } = entry
  const timeAgo = useTimeAgo(createdAt)
  const what = [t(`moderation.actions.${action}`), subjectName, member?.displayName]
  return (
    <Card role="article" className="gap-1 p-3.5">
      <Text variant="bodyStrong">{what.filter(Boolean).join(' · ')}</Text>
      {reason && <Text selectable>{reason}</Text>}
      <Text variant="small" color="muted">
        {t('moderation.log.by', {
          name: moderator?.displayName ?? t('moderation.log.formerModerator'),
          timeAgo,
        })}
      </Text>
    </Card>
  )
}
