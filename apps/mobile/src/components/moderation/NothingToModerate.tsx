import { useTranslation } from 'react-i18next'
import { EmptyState } from '../ui/EmptyState'

export function NothingToModerate({ list }: { list: 'queue' | 'hidden' | 'suspended' | 'log' }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      scene="nap"
      title={t(`moderation.${list}.emptyTitle`)}
      body={t(`moderation.${list}.emptyBody`)}
    />
  )
}
