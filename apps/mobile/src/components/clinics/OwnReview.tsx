import type { Review } from '@whiskerhood/shared'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useDeleteReview, useUnsentReview } from '../../hooks/api/use-clinics'
import { showMenu } from '../../store/overlays'
import { useMember } from '../../store/session'
import { showQueuedMenu } from '../outbox/queued-actions'
import { QueuedStatus } from '../outbox/QueuedStatus'
import { HiddenTag } from '../ui/HiddenTag'
import { ReviewCard } from './ReviewCard'

interface Props {
  clinicId: string
  sent?: Review | null
  onEdit: () => void
}

/** The member's review as they last wrote it, whether or not the server has it yet. */
export function OwnReview({ clinicId, sent, onEdit }: Props) {
  const { t } = useTranslation()
  const author = useMember()
  const queued = useUnsentReview(clinicId)
  const deletion = useDeleteReview(clinicId)

  const openMenu = () =>
    showMenu([
      { label: t('reviews.edit'), icon: Pencil, onPress: onEdit },
      { label: t('reviews.delete'), icon: Trash, isDestructive: true, onPress: deletion.run },
    ])

  if (queued) {
    return (
      <ReviewCard
        review={{ ...queued.payload, author, updatedAt: queued.queuedAt }}
        onMenu={() => showQueuedMenu(queued)}
      >
        <QueuedStatus queued={queued} />
      </ReviewCard>
    )
  }
  return (
    sent && (
      <ReviewCard review={sent} onMenu={openMenu}>
        {sent.hidden && <HiddenTag />}
      </ReviewCard>
    )
  )
}
